import type { PreferencesData, Route } from '@/lib/api/generated/types.gen';
import { DIFFICULTIES } from '@/lib/catalog/route-traits';
import { clamp } from '@/lib/math';

const MAX_POINTS = { days: 30, season: 25, landscapes: 15, difficulty: 15, remoteness: 15 };
const PENALTY_PER_DAY = 5;

export type MatchCriterion = keyof typeof MAX_POINTS;

export interface MatchReason {
  criterion: MatchCriterion;
  result: 'full' | 'partial' | 'none';
}

/** Negative when the route is shorter than the preferred range, and 0 inside it. */
export function getDaysOutsideRange(route: Route, preferences: PreferencesData): number {
  return route.days - clamp(route.days, preferences.minDays, preferences.maxDays);
}

function computePoints(route: Route, preferences: PreferencesData): Record<MatchCriterion, number> {
  const { months, landscapes, difficulty, maxRemoteness } = preferences;
  const isInSeason =
    months.length === 0 || months.some((month) => route.bestMonths.includes(month));
  const matchedCount = landscapes.filter((landscape) =>
    route.landscapes.includes(landscape),
  ).length;
  const difficultyRank = DIFFICULTIES.indexOf(route.difficulty);
  const isDifficultyAllowed = difficulty.some(
    (allowed) => DIFFICULTIES.indexOf(allowed) >= difficultyRank,
  );

  return {
    days: MAX_POINTS.days - PENALTY_PER_DAY * Math.abs(getDaysOutsideRange(route, preferences)),
    season: isInSeason ? MAX_POINTS.season : 0,
    landscapes:
      landscapes.length === 0
        ? MAX_POINTS.landscapes
        : (MAX_POINTS.landscapes * matchedCount) / landscapes.length,
    difficulty: isDifficultyAllowed ? MAX_POINTS.difficulty : 0,
    remoteness: route.remoteness <= maxRemoteness ? MAX_POINTS.remoteness : 0,
  };
}

/** From 0 to 100, unrounded. The days term may be negative; only the total is clamped. */
export function computeMatchScore(route: Route, preferences: PreferencesData): number {
  const { days, season, landscapes, difficulty, remoteness } = computePoints(route, preferences);
  return clamp(days + season + landscapes + difficulty + remoteness, 0, 100);
}

/** One reason for each criterion on which the hiker has stated a preference. */
export function getMatchReasons(route: Route, preferences: PreferencesData): MatchReason[] {
  const points = computePoints(route, preferences);
  return (Object.keys(MAX_POINTS) as MatchCriterion[])
    .filter((criterion) => criterion !== 'season' || preferences.months.length > 0)
    .filter((criterion) => criterion !== 'landscapes' || preferences.landscapes.length > 0)
    .map((criterion) => {
      if (points[criterion] === MAX_POINTS[criterion]) return { criterion, result: 'full' };
      return { criterion, result: points[criterion] > 0 ? 'partial' : 'none' };
    });
}
