import type { PlanStage, Poi } from '@/lib/api/generated/types.gen';
import { getDistanceM } from '@/lib/geo/geo-point';

const SAME_LOCATION_M = 50;

/**
 * Returns the stage indexes of the nights before and after each day that returns to its own start.
 * Such a day is deliberate, often for acclimatisation, so automatic edits keep both nights.
 */
export function findRoundTripNights(stages: PlanStage[], pois: Poi[]): Set<number> {
  const poisById = new Map<string | null, Poi>(pois.map((poi) => [poi.id, poi]));
  const stops = stages.slice(0, -1).map((stage) => poisById.get(stage.overnightPoiId));

  const stageIndexes = new Set<number>();
  stops.forEach((stop, index) => {
    const previousStop = stops[index - 1];
    if (stop && previousStop && getDistanceM(stop, previousStop) <= SAME_LOCATION_M) {
      stageIndexes.add(index - 1).add(index);
    }
  });
  return stageIndexes;
}
