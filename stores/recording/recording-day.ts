import { toCalendarDate } from '@/lib/calendar-date';
import { getCurrentDay } from '@/lib/navigation/current-day';
import { replaceProgress } from '@/lib/navigation/fix-sequence';
import { locateOnChangedPlan } from '@/lib/navigation/plan-change';
import type { NavigationTarget } from '@/lib/navigation/recorder';
import type { Recording } from '@/stores/recording/recording';

/** A night spent this close to the end of a day completes that day. */
const DAY_END_TOLERANCE_KM = 0.5;

function setTarget(recording: Recording, target: NavigationTarget): Recording {
  const planDay = recording.planDay && { ...recording.planDay, stageIndex: target.stageIndex };
  return { ...recording, target, planDay };
}

/** Keeps the hiker on the same day of a changed plan. Returns `recording` if nothing changed. */
export function applyTarget(recording: Recording, target: NavigationTarget | null): Recording {
  const { target: previousTarget, sequence } = recording;
  if (target?.days === previousTarget?.days) return recording;
  if (target === null || previousTarget === null) return { ...recording, target };

  const previousDay = getCurrentDay(previousTarget, sequence.state.progress.routeKm);
  const { day, progress } = locateOnChangedPlan(previousTarget, target, sequence.state);
  return {
    ...setTarget(recording, { ...target, stageIndex: day.stageIndex }),
    firstDayNumber: Math.max(1, recording.firstDayNumber + day.dayNumber - previousDay.dayNumber),
    sequence: replaceProgress(sequence, progress),
  };
}

/** Moves to the next day if the last point was recorded at the day's end, on an earlier date. */
export function advanceDayAfterNight(recording: Recording, nowMs: number): Recording {
  const { target, sequence } = recording;
  if (target === null) return recording;

  const { progress, track } = sequence.state;
  const { stage, stageIndex, isLastDay } = getCurrentDay(target, progress.routeKm);
  const isAtDayEnd = progress.routeKm >= stage.endKm - DAY_END_TOLERANCE_KM;
  const isLaterDate = toCalendarDate(nowMs) > toCalendarDate(track.lastNode?.point.t ?? nowMs);
  if (isLastDay || !isAtDayEnd || !isLaterDate) return recording;
  return setTarget(recording, { ...target, stageIndex: stageIndex + 1 });
}
