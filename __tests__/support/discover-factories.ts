import type { PreferencesData, Route } from '@/lib/api/generated/types.gen';
import { zRoute } from '@/lib/api/generated/zod.gen';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';

import { buildRouteDetail } from './route-factories';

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
