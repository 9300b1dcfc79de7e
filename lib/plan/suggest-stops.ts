import type { PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import type { KmRange } from '@/lib/geo/line-queries';
import { findCheapestBoundaries, type BoundaryCandidate } from '@/lib/plan/boundary-search';
import { refuseEdit, type RefusedEdit } from '@/lib/plan/edit-result';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { getStageDates, getStayMonths } from '@/lib/plan/plan-dates';
import { isSameKm, MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import { findPoisInRange, getOpening, isLodgingPoi, type PoiSource } from '@/lib/plan/plan-pois';
import { getStageDistanceKm, linkStages, relocateStageEnd } from '@/lib/plan/plan-stage';
import { findRoundTripNights } from '@/lib/plan/round-trips';

/** Why a night kept a stop that does not qualify. */
export type SuggestionMark = 'noLodging' | 'bookingKept' | 'stayKept';
export type NightOutcome = 'moved' | 'unchanged' | SuggestionMark;

export interface Suggestion {
  status: 'applied';
  plan: PlanData;
  targetKm: number;
  /** One per night, so none for the last stage. */
  outcomes: NightOutcome[];
}

/** `poi` is qualifying lodging, or null to keep the stage's present end. */
type StopCandidate = BoundaryCandidate & { poi: Poi | null };

const MIN_TARGET_FRACTION = 0.7;
const MAX_TARGET_FRACTION = 1.3;
const SHORT_LAST_STAGE_FRACTION = 0.3;

function getTargetKm({ sectionDistanceKm, stages }: PlanData): number {
  return sectionDistanceKm / stages.length;
}

function getOutcome(stage: PlanStage, poi: Poi | null, isRoundTripNight: boolean): NightOutcome {
  if (poi) return poi.id === stage.overnightPoiId ? 'unchanged' : 'moved';
  if (stage.booking) return 'bookingKept';
  return isRoundTripNight ? 'stayKept' : 'noLodging';
}

/**
 * Moves the nights to open lodging that balances the days: fewest nights without lodging first,
 * then the least squared deviation from the target. A night with a booking never moves, nor do
 * the nights around a round-trip day.
 */
export function suggestStops(plan: PlanData, source: PoiSource): Suggestion | RefusedEdit {
  if (plan.startDate === null) return refuseEdit('startDateRequired');

  const { stages, sectionDistanceKm } = plan;
  const dates = getStageDates(plan);
  const roundTripNights = findRoundTripNights(stages, source.pois);
  const targetKm = getTargetKm(plan);
  const minStageKm = Math.max(targetKm * MIN_TARGET_FRACTION, MIN_STAGE_KM);
  const maxStageKm = targetKm * MAX_TARGET_FRACTION;
  const maxKeptStageKm = Math.max(maxStageKm, ...stages.map(getStageDistanceKm));
  // Exceeds any plan's total squared deviation, so the count of such nights is minimized first.
  const noLodgingPenalty = sectionDistanceKm ** 2;

  function listCandidates(stageIndex: number, startRange: KmRange): StopCandidate[] {
    const stage = stages[stageIndex];
    const candidates: StopCandidate[] = [
      {
        km: stage.endKm,
        minStageKm: MIN_STAGE_KM,
        maxStageKm: maxKeptStageKm,
        penalty: noLodgingPenalty,
        poi: null,
      },
    ];
    const remainingStageCount = stages.length - 1 - stageIndex;
    if (remainingStageCount === 0) return candidates;

    const canMove = stage.booking === null && !roundTripNights.has(stageIndex);
    const months = getStayMonths(dates[stageIndex], stage.restDayCount);
    const minEndKm = sectionDistanceKm - remainingStageCount * maxKeptStageKm;
    const endRange = {
      startKm: Math.max(startRange.startKm + minStageKm, minEndKm),
      endKm: startRange.endKm + maxStageKm,
    };
    for (const poi of findPoisInRange(source, endRange)) {
      if (!isLodgingPoi(poi) || getOpening(poi, months) !== 'open') continue;
      const candidate = { km: poi.routeKm, minStageKm, maxStageKm, penalty: 0, poi };
      // The present stop goes first, so that it wins over other lodging at the same kilometre.
      if (poi.id === stage.overnightPoiId) candidates.unshift({ ...candidate, km: stage.endKm });
      else if (canMove) candidates.push(candidate);
    }
    return candidates;
  }

  const stops = findCheapestBoundaries({ stageCount: stages.length, targetKm, listCandidates });
  const suggestedStages = stops.map(({ km, poi }, index) =>
    poi ? relocateStageEnd(stages[index], km, poi.id) : stages[index],
  );
  return {
    status: 'applied',
    plan: { ...plan, stages: linkStages(suggestedStages) },
    targetKm,
    outcomes: stops
      .slice(0, -1)
      .map(({ poi }, index) => getOutcome(stages[index], poi, roundTripNights.has(index))),
  };
}

/** The last stage needs no lodging, so `suggestStops` shortens it if that gives a night lodging. */
export function hasShortLastStage(plan: PlanData): boolean {
  const lastStage = plan.stages[plan.stages.length - 1];
  return getStageDistanceKm(lastStage) < getTargetKm(plan) * SHORT_LAST_STAGE_FRACTION;
}

/** Returns the mark that `suggestion` gave a night, for as long as its stop and date are the same. */
export function getSuggestionMark(
  suggestion: Suggestion | null,
  { stage, stageIndex, date }: ItineraryDay,
): SuggestionMark | null {
  const outcome = suggestion?.outcomes[stageIndex];
  if (!suggestion || !outcome || outcome === 'moved' || outcome === 'unchanged') return null;

  const markedStage = suggestion.plan.stages[stageIndex];
  const isUnchanged =
    isSameKm(stage.endKm, markedStage.endKm) &&
    stage.overnightPoiId === markedStage.overnightPoiId &&
    stage.customStopName === markedStage.customStopName &&
    (outcome !== 'bookingKept' || stage.booking !== null) &&
    date === getStageDates(suggestion.plan)[stageIndex];
  return isUnchanged ? outcome : null;
}
