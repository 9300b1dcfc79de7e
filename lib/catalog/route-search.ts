import type { PreferencesData, Route } from '@/lib/api/generated/types.gen';
import { computeMatchScore } from '@/lib/catalog/match-score';
import { matchesFilters, type RouteFilters } from '@/lib/catalog/route-filters';
import { createSearchText, parseSearchTerms } from '@/lib/catalog/search-text';

export interface RankedRoute {
  route: Route;
  score: number;
  searchText: string;
}

export interface RouteSearch {
  query: string;
  filters: RouteFilters;
  /** Limits the results to these routes, whatever their score. */
  routeIds?: ReadonlySet<string>;
}

const nameCollator = new Intl.Collator();

function compareRank(first: RankedRoute, second: RankedRoute): number {
  return (
    second.score - first.score ||
    second.route.popularity - first.route.popularity ||
    nameCollator.compare(first.route.name, second.route.name)
  );
}

/** Does the work that is independent of the query, so that a keystroke only has to filter. */
export function rankRoutes(
  routes: readonly Route[],
  preferences: PreferencesData,
  formatCountry: (countryCode: string) => string,
): RankedRoute[] {
  return routes
    .map((route) => ({
      route,
      score: computeMatchScore(route, preferences),
      searchText: createSearchText(route, formatCountry(route.countryCode)),
    }))
    .sort(compareRank);
}

/** Keeps the rank order. A route that scores 0 appears only when asked for by text or by id. */
export function searchRoutes(
  rankedRoutes: readonly RankedRoute[],
  { query, filters, routeIds }: RouteSearch,
): RankedRoute[] {
  const terms = parseSearchTerms(query);
  const includesZeroScore = terms.length > 0 || routeIds !== undefined;
  return rankedRoutes.filter(
    ({ route, score, searchText }) =>
      (score > 0 || includesZeroScore) &&
      (routeIds?.has(route.id) ?? true) &&
      terms.every((term) => searchText.includes(term)) &&
      matchesFilters(route, filters),
  );
}
