import type { PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import { findCheapestBoundaries, type BoundaryCandidate } from '@/lib/plan/boundary-search';
import { applyChanges, refuseEdit, type EditResult } from '@/lib/plan/edit-result';
import { getMaxStageCount, MAX_STAGE_COUNT, MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import {
  findPoisInRange,
  isLodgingPoi,
  isOvernightPoi,
  type PoiSource,
} from '@/lib/plan/plan-pois';
import { createStage, hasOvernightStop } from '@/lib/plan/plan-stage';
import { absorbRemovedNights, replaceStages } from '@/lib/plan/removed-nights';
import { findRoundTripNights } from '@/lib/plan/round-trips';

/** `stage` is an existing night to keep; otherwise a new night at `poiId`, if any. */
type NightCandidate = BoundaryCandidate & { stage?: PlanStage; poiId?: string };

/** In units of the squared target: 0.5 costs as much as two days that are each 50% off target. */
const PENALTIES = {
  noStop: 0.5,
  campOrShelter: 0.05,
  lodging: 0,
  existingStop: -0.01,
  annotatedStop: -0.2,
  bookingOnSameNight: -2,
  roundTripNight: -2,
};

/** Where a night without a stop may fall, in targets from its evenly spaced kilometre. */
const NO_STOP_OFFSETS = [0, -0.2, 0.2, -0.4, 0.4];

function getExistingNightPenalty(stage: PlanStage, isSameNight: boolean): number {
  if (stage.booking && isSameNight) return PENALTIES.bookingOnSameNight;
  if (stage.booking || stage.customStopName || stage.note || stage.restDayCount > 0) {
    return PENALTIES.annotatedStop;
  }
  return hasOvernightStop(stage) ? PENALTIES.existingStop : PENALTIES.noStop;
}

/**
 * Divides the plan into `stageCount` walking days of similar length. Nights prefer listed stops,
 * and above all those that the hiker has booked or annotated and those around a round-trip day.
 */
export function setStageCount(
  plan: PlanData,
  source: PoiSource,
  stageCount: number,
  createId: () => string,
): EditResult {
  if (!Number.isInteger(stageCount) || stageCount < 1) {
    throw new RangeError(`stageCount must be a positive integer, got ${stageCount}`);
  }
  if (stageCount === plan.stages.length) return applyChanges(plan, {});
  if (stageCount > MAX_STAGE_COUNT) return refuseEdit('tooManyStages');
  if (stageCount > getMaxStageCount(plan.sectionDistanceKm)) return refuseEdit('stageTooShort');

  const targetKm = plan.sectionDistanceKm / stageCount;
  const nights = plan.stages.slice(0, -1);
  const roundTripNights = findRoundTripNights(plan.stages, source.pois);

  function createCandidate(km: number, penalty: number): BoundaryCandidate {
    return { km, minStageKm: MIN_STAGE_KM, maxStageKm: Infinity, penalty: penalty * targetKm ** 2 };
  }

  function listCandidates(stageIndex: number): NightCandidate[] {
    if (stageIndex === stageCount - 1) {
      return [{ ...createCandidate(plan.sectionDistanceKm, 0), stage: plan.stages[nights.length] }];
    }

    const evenKm = (stageIndex + 1) * targetKm;
    const existingNights = nights.flatMap((stage, index) => {
      if (Math.abs(stage.endKm - evenKm) > targetKm) return [];
      const penalty = roundTripNights.has(index)
        ? PENALTIES.roundTripNight
        : getExistingNightPenalty(stage, index === stageIndex);
      return [{ ...createCandidate(stage.endKm, penalty), stage }];
    });
    const listedStops = findPoisInRange(source, {
      startKm: evenKm - targetKm,
      endKm: evenKm + targetKm,
    })
      .filter(isOvernightPoi)
      .map((poi) => {
        const penalty = isLodgingPoi(poi) ? PENALTIES.lodging : PENALTIES.campOrShelter;
        return { ...createCandidate(poi.routeKm, penalty), poiId: poi.id };
      });
    const unlistedStops = NO_STOP_OFFSETS.map((offset) =>
      createCandidate(evenKm + offset * targetKm, PENALTIES.noStop),
    );
    return [...existingNights, ...listedStops, ...unlistedStops];
  }

  const stages = findCheapestBoundaries({ stageCount, targetKm, listCandidates }).map(
    ({ km, stage, poiId }) => stage ?? createStage(createId(), km, poiId ?? null),
  );
  const removedNights = nights.filter((night) => !stages.includes(night));
  return replaceStages(plan, absorbRemovedNights(stages, removedNights));
}
