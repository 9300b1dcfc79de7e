import type { Fitness, Landscape, Route } from '@/lib/api/generated/types.gen';
import { type DayRange, MAX_DAYS, MIN_DAYS } from '@/lib/catalog/route-traits';

export const LOW_FITNESS_MAX_STAGE_KM = 15;
const MIN_POPULAR_SCORE = 70;

export interface RouteFilters extends DayRange {
  /** A route passes when any of these is among its best months. */
  months: number[];
  fitness: Fitness | null;
  /** A route passes when it has any of these. */
  landscapes: Landscape[];
  popularity: 'any' | 'quiet' | 'popular';
  needsTransportAccess: boolean;
}

export const FILTER_NAMES = [
  'duration',
  'months',
  'fitness',
  'landscapes',
  'popularity',
  'transport',
] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

export const EMPTY_FILTERS: RouteFilters = {
  minDays: MIN_DAYS,
  maxDays: MAX_DAYS,
  months: [],
  fitness: null,
  landscapes: [],
  popularity: 'any',
  needsTransportAccess: false,
};

const EMPTY_VALUES: Record<FilterName, Partial<RouteFilters>> = {
  duration: { minDays: MIN_DAYS, maxDays: MAX_DAYS },
  months: { months: [] },
  fitness: { fitness: null },
  landscapes: { landscapes: [] },
  popularity: { popularity: 'any' },
  transport: { needsTransportAccess: false },
};

export function clearFilters(filters: RouteFilters, names: readonly FilterName[]): RouteFilters {
  return names.reduce((result, name) => ({ ...result, ...EMPTY_VALUES[name] }), filters);
}

export function getActiveFilterNames(filters: RouteFilters): FilterName[] {
  const isActive: Record<FilterName, boolean> = {
    duration: filters.minDays > MIN_DAYS || filters.maxDays < MAX_DAYS,
    months: filters.months.length > 0,
    fitness: filters.fitness !== null,
    landscapes: filters.landscapes.length > 0,
    popularity: filters.popularity !== 'any',
    transport: filters.needsTransportAccess,
  };
  return FILTER_NAMES.filter((name) => isActive[name]);
}

export function matchesFitness({ difficulty, longestStageKm }: Route, fitness: Fitness): boolean {
  if (fitness === 'high') return true;
  if (fitness === 'medium') return difficulty !== 'expert';
  return (
    (difficulty === 'easy' || difficulty === 'moderate') &&
    longestStageKm <= LOW_FITNESS_MAX_STAGE_KM
  );
}

/** `maxDays` at its limit means "or more", so that empty filters hide no route. */
export function matchesFilters(route: Route, filters: RouteFilters): boolean {
  const { minDays, maxDays, months, fitness, landscapes, popularity } = filters;
  const isPopular = route.popularity >= MIN_POPULAR_SCORE;
  return (
    route.days >= minDays &&
    (route.days <= maxDays || maxDays === MAX_DAYS) &&
    (route.transportAccess || !filters.needsTransportAccess) &&
    (popularity === 'any' || isPopular === (popularity === 'popular')) &&
    (fitness === null || matchesFitness(route, fitness)) &&
    (months.length === 0 || months.some((month) => route.bestMonths.includes(month))) &&
    (landscapes.length === 0 || landscapes.some((name) => route.landscapes.includes(name)))
  );
}
