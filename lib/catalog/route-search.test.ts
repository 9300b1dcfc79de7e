import { describe, expect, it } from 'vitest';

import { buildPreferences, buildRoute } from '@/__tests__/support/discover-factories';
import type { Route } from '@/lib/api/generated/types.gen';
import { EMPTY_FILTERS } from '@/lib/catalog/route-filters';
import { rankRoutes, type RouteSearch, searchRoutes } from '@/lib/catalog/route-search';

function findNames(routes: Route[], search: Partial<RouteSearch> = {}) {
  const rankedRoutes = rankRoutes(routes, buildPreferences(), (code) =>
    code === 'SE' ? 'Suède' : code,
  );
  return searchRoutes(rankedRoutes, { query: '', filters: EMPTY_FILTERS, ...search }).map(
    ({ route }) => route.name,
  );
}

describe('ranking', () => {
  it('orders by score, then popularity, then name', () => {
    const routes = [
      buildRoute({ name: 'Long', days: 10, popularity: 99 }),
      buildRoute({ name: 'Zinal', popularity: 40 }),
      buildRoute({ name: 'Écrins', popularity: 40 }),
      buildRoute({ name: 'Popular', popularity: 80 }),
    ];

    expect(findNames(routes)).toEqual(['Popular', 'Écrins', 'Zinal', 'Long']);
  });
});

describe('a route that scores 0', () => {
  const route = buildRoute({ name: 'Crest Trail', days: 60 });

  it.each(['', '   '])('is hidden for the blank query %j', (query) => {
    expect(findNames([route], { query })).toEqual([]);
  });

  it('is found by text', () => {
    expect(findNames([route], { query: 'crest' })).toEqual(['Crest Trail']);
  });

  it('is listed among the saved routes', () => {
    const routes = [route, buildRoute({ id: 'unsaved' })];

    expect(findNames(routes, { routeIds: new Set([route.id]) })).toEqual(['Crest Trail']);
  });
});

describe('text search', () => {
  const routes = [
    buildRoute({ name: 'Tour du Mont Blanc', region: 'Alps' }),
    buildRoute({ name: 'Kungsleden', region: 'Lapland', countryCode: 'SE' }),
    buildRoute({ name: 'Laugavegur', region: 'Þórsmörk' }),
    buildRoute({ name: "Fishermen's Trail", region: 'Alentejo' }),
    buildRoute({ name: 'GR20', region: 'Corsica' }),
    buildRoute({ name: 'GR 54', region: 'Écrins' }),
    buildRoute({ name: '熊野古道', region: 'Kii' }),
  ];

  it.each([
    ['  BLANC  mont ', 'Tour du Mont Blanc'],
    ['mont-blanc', 'Tour du Mont Blanc'],
    ['TMB', 'Tour du Mont Blanc'],
    ['lapland', 'Kungsleden'],
    ['suede', 'Kungsleden'],
    ['thorsmork', 'Laugavegur'],
    ['fishermen’s', "Fishermen's Trail"],
    ['fishermens', "Fishermen's Trail"],
    ['gr 20', 'GR20'],
    ['gr54', 'GR 54'],
    ['ecrins', 'GR 54'],
    ['córsica', 'GR20'],
    ['熊野', '熊野古道'],
  ])('finds %j', (query, expectedName) => {
    expect(findNames(routes, { query })).toEqual([expectedName]);
  });

  it('requires every term', () => {
    expect(findNames(routes, { query: 'blanc corsica' })).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(findNames(routes, { query: '[a*' })).toEqual([]);
  });

  it('combines with the filters', () => {
    expect(
      findNames(routes, { query: 'blanc', filters: { ...EMPTY_FILTERS, months: [1] } }),
    ).toEqual([]);
  });
});
