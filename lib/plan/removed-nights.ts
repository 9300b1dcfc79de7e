import { minIndex } from 'd3-array';

import type { PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import { applyChanges, refuseEdit, type EditResult } from '@/lib/plan/edit-result';
import { MAX_NOTE_LENGTH, MAX_REST_DAY_COUNT, MAX_STAGE_COUNT } from '@/lib/plan/plan-limits';
import { linkStages } from '@/lib/plan/plan-stage';

/** Adds a removed night's note, rest days and booking to `stage`, whose own booking wins. */
export function absorbNight(stage: PlanStage, removedNight: PlanStage): PlanStage {
  return {
    ...stage,
    note: [removedNight.note, stage.note].filter(Boolean).join('\n'),
    restDayCount: Math.min(stage.restDayCount + removedNight.restDayCount, MAX_REST_DAY_COUNT),
    booking: stage.booking ?? removedNight.booking,
  };
}

/** Moves each removed night's content to the nearest night that can hold it, else the last stage. */
export function absorbRemovedNights(stages: PlanStage[], removedNights: PlanStage[]): PlanStage[] {
  const nextStages = [...stages];
  for (const removedNight of removedNights) {
    const nearestIndex = minIndex(nextStages.slice(0, -1), (stage) =>
      stage.booking && removedNight.booking ? null : Math.abs(stage.endKm - removedNight.endKm),
    );
    const targetIndex = nearestIndex === -1 ? nextStages.length - 1 : nearestIndex;
    nextStages[targetIndex] = absorbNight(nextStages[targetIndex], removedNight);
  }
  return nextStages;
}

function countBookings(stages: PlanStage[]): number {
  return stages.filter((stage) => stage.booking !== null).length;
}

/** Replaces the plan's stages, unless that would lose a booking or exceed a limit. */
export function replaceStages(plan: PlanData, stages: PlanStage[]): EditResult {
  if (stages.length > MAX_STAGE_COUNT) return refuseEdit('tooManyStages');
  if (countBookings(stages) < countBookings(plan.stages)) return refuseEdit('bookingWouldBeLost');
  if (stages.some((stage) => stage.note.length > MAX_NOTE_LENGTH)) return refuseEdit('noteTooLong');

  const lastStage = { ...stages[stages.length - 1], restDayCount: 0 };
  return applyChanges(plan, { stages: linkStages([...stages.slice(0, -1), lastStage]) });
}
