import { describe, expect, it } from 'vitest';

import { buildRoute } from '@/__tests__/support/discover-factories';
import type { Route } from '@/lib/api/generated/types.gen';
import {
  clearFilters,
  EMPTY_FILTERS,
  FILTER_NAMES,
  getActiveFilterNames,
  matchesFilters,
  matchesFitness,
  type RouteFilters,
} from '@/lib/catalog/route-filters';

const ACTIVE_FILTERS: RouteFilters = {
  minDays: 5,
  maxDays: 8,
  months: [7],
  fitness: 'low',
  landscapes: ['coast'],
  popularity: 'quiet',
  needsTransportAccess: true,
};

describe('matchesFitness', () => {
  it.each([
    ['low', 'moderate', 15, true],
    ['low', 'easy', 15.1, false],
    ['low', 'hard', 10, false],
    ['medium', 'hard', 30, true],
    ['medium', 'expert', 10, false],
    ['high', 'expert', 40, true],
  ] as const)(
    '%s fitness, %s route, %d km stage: %s',
    (fitness, difficulty, longestStageKm, expected) => {
      expect(matchesFitness(buildRoute({ difficulty, longestStageKm }), fitness)).toBe(expected);
    },
  );
});

describe('matchesFilters', () => {
  it.each<[Partial<RouteFilters>, Partial<Route>, boolean]>([
    [{}, { days: 55 }, true],
    [{ minDays: 5 }, { days: 5 }, true],
    [{ minDays: 5 }, { days: 4 }, false],
    [{ maxDays: 8 }, { days: 8 }, true],
    [{ maxDays: 8 }, { days: 9 }, false],
    [{ months: [1, 7] }, { bestMonths: [7, 8] }, true],
    [{ months: [1] }, { bestMonths: [7, 8] }, false],
    [{ landscapes: ['coast', 'forest'] }, { landscapes: ['forest'] }, true],
    [{ landscapes: ['coast'] }, { landscapes: ['forest'] }, false],
    [{ fitness: 'medium' }, { difficulty: 'expert' }, false],
    [{ popularity: 'popular' }, { popularity: 70 }, true],
    [{ popularity: 'popular' }, { popularity: 69 }, false],
    [{ popularity: 'quiet' }, { popularity: 69 }, true],
    [{ popularity: 'quiet' }, { popularity: 70 }, false],
    [{ needsTransportAccess: true }, { transportAccess: false }, false],
    [{ needsTransportAccess: false }, { transportAccess: false }, true],
  ])('filters %j, route %j: %s', (filters, route, expected) => {
    expect(matchesFilters(buildRoute(route), { ...EMPTY_FILTERS, ...filters })).toBe(expected);
  });
});

describe('active filters', () => {
  it('starts with none', () => {
    expect(getActiveFilterNames(EMPTY_FILTERS)).toEqual([]);
  });

  it('clears only the named filters', () => {
    const filters = clearFilters(ACTIVE_FILTERS, ['duration', 'fitness']);

    expect(getActiveFilterNames(filters)).toEqual([
      'months',
      'landscapes',
      'popularity',
      'transport',
    ]);
  });

  it('equals the empty filters once all are cleared', () => {
    expect(clearFilters(ACTIVE_FILTERS, FILTER_NAMES)).toEqual(EMPTY_FILTERS);
  });
});
