import type { PlanStage } from '@/lib/api/generated/types.gen';

/** `startKm` is set by `linkStages`. */
export function createStage(id: string, endKm: number, overnightPoiId: string | null): PlanStage {
  return {
    id,
    startKm: 0,
    endKm,
    overnightPoiId,
    note: '',
    restDayCount: 0,
    customStopName: null,
    booking: null,
  };
}

/** Starts each stage where the previous one ends. Unchanged stages keep their identity. */
export function linkStages(stages: readonly PlanStage[]): PlanStage[] {
  return stages.map((stage, index) => {
    const startKm = index === 0 ? 0 : stages[index - 1].endKm;
    return stage.startKm === startKm ? stage : { ...stage, startKm };
  });
}

/** Ends `stage` elsewhere. Its booking, note and rest days stay with the night. */
export function relocateStageEnd(
  stage: PlanStage,
  endKm: number,
  overnightPoiId: string | null,
): PlanStage {
  return { ...stage, endKm, overnightPoiId, customStopName: null };
}

export function getStageDistanceKm(stage: PlanStage): number {
  return stage.endKm - stage.startKm;
}

export function hasOvernightStop(stage: PlanStage): boolean {
  return stage.overnightPoiId !== null || stage.customStopName !== null;
}

/** Counts the night after each stage and those of its rest days. */
export function countNights(stages: readonly PlanStage[]): number {
  return stages.reduce((count, stage) => count + 1 + stage.restDayCount, 0);
}

/** Counts a plan's nights and those that have a stop. The last stage has no night. */
export function getNightCounts(stages: readonly PlanStage[]): {
  nightCount: number;
  withStopCount: number;
} {
  const nights = stages.slice(0, -1);
  return {
    nightCount: countNights(nights),
    withStopCount: countNights(nights.filter(hasOvernightStop)),
  };
}
