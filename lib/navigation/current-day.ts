import type { Poi } from '@/lib/api/generated/types.gen';
import { getDistanceM, type LatLon } from '@/lib/geo/geo-point';
import type { ItineraryDay } from '@/lib/plan/itinerary';

/** A stroll this far past tonight's stop does not begin the next day. */
const STAGE_OVERRUN_KM = 0.5;
const STOP_ZONE_MARGIN_M = 100;

/** Returns the chosen day, or a later one once the hiker has walked on past its end. */
export function getCurrentDay(
  days: readonly ItineraryDay[],
  chosenStageIndex: number,
  routeKm: number,
): ItineraryDay {
  const currentDay = days.find(
    ({ stage, stageIndex }) =>
      stageIndex >= chosenStageIndex && routeKm <= stage.endKm + STAGE_OVERRUN_KM,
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
