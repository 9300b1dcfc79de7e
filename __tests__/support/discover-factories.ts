import { buildId, buildRouteDetail, type RouteOptions } from '@/__tests__/support/route-factories';
import type { PreferencesData, Route } from '@/lib/api/generated/types.gen';
import { zRoute } from '@/lib/api/generated/zod.gen';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';

const BASE_ROUTE = zRoute.parse(buildRouteDetail({ days: 6 }));

/** Without overrides, scores 100 against `buildPreferences()`. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return { ...BASE_ROUTE, ...overrides };
}

export function buildPreferences(overrides: Partial<PreferencesData> = {}): PreferencesData {
  return {
    ...DEFAULT_PREFERENCES,
    minDays: 5,
    maxDays: 8,
    months: [7],
    landscapes: ['mountains'],
    difficulty: ['easy', 'moderate', 'hard'],
    maxRemoteness: 3,
    ...overrides,
  };
}

/** Against `buildPreferences()` these score 80, 100, 0, 75 and 85. */
export function buildCatalog() {
  const routeOptions: RouteOptions[] = [
    { name: 'Long Traverse', days: 12, difficulty: 'hard', stageEndKms: [25, 50, 75] },
    { name: 'July Circuit', days: 6, difficulty: 'hard' },
    { name: 'Winter Epic', days: 30, difficulty: 'expert', bestMonths: [1, 2] },
    {
      name: 'Spring Coast',
      days: 5,
      difficulty: 'easy',
      bestMonths: [3, 4, 5],
      countryCode: 'ES',
      stageEndKms: [10, 20],
    },
    { name: 'Expert Ridge', days: 7, difficulty: 'expert', transportAccess: false },
  ];
  return routeOptions.map((options, index) =>
    buildRouteDetail({ id: buildId(index + 1), ...options }),
  );
}
