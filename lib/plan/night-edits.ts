import type { Booking, PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import { applyChanges, type EditResult } from '@/lib/plan/edit-result';
import { getStageDates } from '@/lib/plan/plan-dates';
import { replaceStages } from '@/lib/plan/removed-nights';
import { setOvernightStop } from '@/lib/plan/stage-edits';

export type NightStop =
  { kind: 'listed'; poi: Poi } | { kind: 'custom'; name: string } | { kind: 'none' };

export interface NightChanges {
  stop: NightStop;
  /** Null while the night is still to book. */
  booking: Pick<Booking, 'status' | 'reference'> | null;
  /** True when the hiker changed an existing booking to the night's present stop and date. */
  isRebooked: boolean;
  note: string;
  restDayCount: number;
}

function patchStage(plan: PlanData, stageIndex: number, changes: Partial<PlanStage>): EditResult {
  const stages = [...plan.stages];
  stages[stageIndex] = { ...stages[stageIndex], ...changes };
  return replaceStages(plan, stages);
}

function getStopName(stop: NightStop): string {
  if (stop.kind === 'none') return '';
  return stop.kind === 'listed' ? stop.poi.name : stop.name;
}

function setNightStop(plan: PlanData, stageIndex: number, stop: NightStop): EditResult {
  if (stop.kind !== 'listed') {
    const customStopName = stop.kind === 'custom' ? stop.name : null;
    return patchStage(plan, stageIndex, { overnightPoiId: null, customStopName });
  }
  if (stop.poi.id === plan.stages[stageIndex].overnightPoiId) return applyChanges(plan, {});
  return setOvernightStop(plan, stageIndex, stop.poi);
}

/** A new booking records the stop and nights that it is for; an existing one keeps its own. */
export function updateNight(plan: PlanData, stageIndex: number, changes: NightChanges): EditResult {
  const { stop, note, restDayCount } = changes;
  const result = setNightStop(plan, stageIndex, stop);
  if (result.status === 'refused') return result;

  const stage = result.plan.stages[stageIndex];
  const presentNight = {
    date: getStageDates(plan)[stageIndex],
    nightCount: restDayCount + 1,
    poiId: stage.overnightPoiId,
    stopName: getStopName(stop),
  };
  const bookedNight = stage.booking && !changes.isRebooked ? stage.booking : presentNight;
  const booking = changes.booking && { ...bookedNight, ...changes.booking };
  return patchStage(result.plan, stageIndex, { booking, note, restDayCount });
}

/** Bookings entered before the plan had a date take the date of their night. */
export function setStartDate(plan: PlanData, startDate: string | null): EditResult {
  const dates = getStageDates({ startDate, stages: plan.stages });
  const stages = plan.stages.map((stage, index) =>
    stage.booking?.date === null
      ? { ...stage, booking: { ...stage.booking, date: dates[index] } }
      : stage,
  );
  return applyChanges(plan, { startDate, stages });
}
