import { describe, expect, it } from 'vitest';

import { buildPreferences, buildRoute } from '@/__tests__/support/discover-factories';
import { computeMatchScore, getMatchReasons } from '@/lib/catalog/match-score';
import { getDifficultiesUpTo, getTopDifficulty } from '@/lib/catalog/route-traits';

describe('computeMatchScore', () => {
  it.each([
    [5, 100],
    [8, 100],
    [4, 95],
    [11, 85],
  ])('scores %i days against a range of 5 to 8 as %i', (days, expectedScore) => {
    expect(computeMatchScore(buildRoute({ days }), buildPreferences())).toBe(expectedScore);
  });

  it('lets a negative days term reduce the other terms', () => {
    expect(computeMatchScore(buildRoute({ days: 20 }), buildPreferences())).toBe(40);
  });

  it('clamps a negative total to 0', () => {
    expect(computeMatchScore(buildRoute({ days: 60 }), buildPreferences())).toBe(0);
  });

  it('gives all 25 season points for one shared month', () => {
    expect(computeMatchScore(buildRoute(), buildPreferences({ months: [1, 2, 9] }))).toBe(100);
  });

  it('withholds 25 points out of season', () => {
    expect(computeMatchScore(buildRoute({ bestMonths: [12, 1] }), buildPreferences())).toBe(75);
  });

  it('divides matched landscapes by chosen landscapes', () => {
    const route = buildRoute({ landscapes: ['mountains', 'forest', 'glaciers'] });
    const preferences = buildPreferences({ landscapes: ['mountains', 'coast'] });

    expect(computeMatchScore(route, preferences)).toBe(92.5);
  });

  it('gives full points when no months or landscapes are chosen', () => {
    expect(computeMatchScore(buildRoute(), buildPreferences({ months: [], landscapes: [] }))).toBe(
      100,
    );
  });

  it('allows every difficulty below the top one', () => {
    expect(
      computeMatchScore(
        buildRoute({ difficulty: 'easy' }),
        buildPreferences({ difficulty: ['hard'] }),
      ),
    ).toBe(100);
  });

  it('withholds 15 points above the top difficulty', () => {
    expect(computeMatchScore(buildRoute({ difficulty: 'expert' }), buildPreferences())).toBe(85);
  });

  it.each([
    [3, 100],
    [4, 85],
  ])('scores remoteness %i against a maximum of 3 as %i', (remoteness, expectedScore) => {
    expect(computeMatchScore(buildRoute({ remoteness }), buildPreferences())).toBe(expectedScore);
  });
});

describe('getMatchReasons', () => {
  it('grades each criterion', () => {
    const route = buildRoute({ days: 10, difficulty: 'expert' });
    const preferences = buildPreferences({ landscapes: ['mountains', 'coast'] });

    expect(getMatchReasons(route, preferences)).toEqual([
      { criterion: 'days', result: 'partial' },
      { criterion: 'season', result: 'full' },
      { criterion: 'landscapes', result: 'partial' },
      { criterion: 'difficulty', result: 'none' },
      { criterion: 'remoteness', result: 'full' },
    ]);
  });

  it('omits the criteria without a stated preference', () => {
    const reasons = getMatchReasons(buildRoute(), buildPreferences({ months: [], landscapes: [] }));

    expect(reasons.map(({ criterion }) => criterion)).toEqual(['days', 'difficulty', 'remoteness']);
  });
});

describe('difficulty order', () => {
  it('expands a top difficulty to the easier ones', () => {
    expect(getDifficultiesUpTo('hard')).toEqual(['easy', 'moderate', 'hard']);
  });

  it('finds the top difficulty in an unordered list', () => {
    expect(getTopDifficulty(['hard', 'easy'])).toBe('hard');
  });
});
