import type { Poi } from '@/lib/api/generated/types.gen';
import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import type { NavigationTarget } from '@/lib/navigation/recorder';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** A position this far past tonight's stop does not begin the next day. */
const STAGE_OVERRUN_KM = 0.5;
const OUTLINE_STAGE_OVERRUN_KM = 1;
const STOP_ZONE_MARGIN_M = 100;

/** Returns the chosen day, or a later one once the hiker has walked on past its end. */
export function getCurrentDay(
  { planRoute, days, stageIndex: chosenStageIndex }: NavigationTarget,
  routeKm: number,
): ItineraryDay {
  const overrunKm = planRoute.lineToleranceM > 0 ? OUTLINE_STAGE_OVERRUN_KM : STAGE_OVERRUN_KM;
  const currentDay = days.find(
    ({ stage, stageIndex }) => stageIndex >= chosenStageIndex && routeKm <= stage.endKm + overrunKm,
  );
  return currentDay ?? days[days.length - 1];
}

/** Returns tonight's or last night's stop if `position` is on the walk between it and the line. */
export function findNearbyStop(day: ItineraryDay, position: LatLon): Poi | null {
  const nearbyStop = [day.overnightPoi, day.startPoi].find(
    (stop) =>
      stop !== null && getDistanceM(position, stop) <= stop.distanceFromLineM + STOP_ZONE_MARGIN_M,
  );
  return nearbyStop ?? null;
}
