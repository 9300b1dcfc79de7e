import { getPointAtKm } from '@/lib/geo/line-queries';
import { clamp } from '@/lib/math';
import { getCurrentDay } from '@/lib/navigation/current-day';
import { matchPosition } from '@/lib/navigation/match-position';
import type { NavigationTarget, RecorderState } from '@/lib/navigation/recorder';
import { createProgress, type RouteProgress } from '@/lib/navigation/route-progress';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** Keeps a hiker who is at an overnight stop on the same side of it. */
const STAGE_END_MARGIN_KM = 0.5;

export interface PlanLocation {
  day: ItineraryDay;
  progress: RouteProgress;
}

function findDayAtKm(days: readonly ItineraryDay[], km: number): ItineraryDay {
  return days.find(({ stage }) => km <= stage.endKm) ?? days[days.length - 1];
}

/**
 * Finds the hiker's day and progress after an edit of the plan or its route. It goes by position,
 * because edits change stage indexes, stage ids and kilometres.
 */
export function locateOnChangedPlan(
  previous: NavigationTarget,
  { planRoute: { line }, days }: Pick<NavigationTarget, 'planRoute' | 'days'>,
  { progress, track }: RecorderState,
): PlanLocation {
  const previousLine = previous.planRoute.line;
  const { startKm, endKm } = getCurrentDay(previous, progress.routeKm).stage;
  const previousDayKm = clamp(
    progress.routeKm,
    startKm + STAGE_END_MARGIN_KM,
    endKm - STAGE_END_MARGIN_KM,
  );
  if (line === previousLine) return { day: findDayAtKm(days, previousDayKm), progress };

  const scaledKm = (previousDayKm * line.distanceKm) / previousLine.distanceKm;
  const dayKm = matchPosition(line, getPointAtKm(previousLine, previousDayKm), scaledKm).routeKm;
  const lastPoint = progress.furthestKm === null ? undefined : track.lastNode?.point;
  const position = lastPoint ?? getPointAtKm(previousLine, progress.routeKm);
  return {
    day: findDayAtKm(days, dayKm),
    progress: createProgress(matchPosition(line, position, dayKm).routeKm),
  };
}
