import { matchesDeviceClock } from '@/lib/navigation/fix-filter';
import type { LocationFix } from '@/lib/navigation/location-fix';
import {
  applyFix,
  restartRecorder,
  type NavigationTarget,
  type RecorderState,
} from '@/lib/navigation/recorder';
import type { RouteProgress } from '@/lib/navigation/route-progress';

/** 20 minutes at Android's 5 s interval. iOS does not reorder. */
const MAX_REORDER_FIX_COUNT = 240;

interface ReceivedFix {
  fix: LocationFix;
  receivedAtMs: number;
}

interface AppliedFix extends ReceivedFix {
  previousState: RecorderState;
}

/** A recorder state with its recent history, so that a late fix can be applied in time order. */
export interface FixSequence {
  state: RecorderState;
  /** Oldest first. */
  history: AppliedFix[];
}

export function createFixSequence(state: RecorderState): FixSequence {
  return { state, history: [] };
}

/** Also replaces it in the history, so that a late fix is not matched from an outdated value. */
export function replaceProgress(
  { state, history }: FixSequence,
  progress: RouteProgress,
): FixSequence {
  return {
    state: { ...state, progress },
    history: history.map((entry) => ({
      ...entry,
      previousState: { ...entry.previousState, progress },
    })),
  };
}

/** A live fix precedes fixes that now lie in the future: the clock was set back. */
function isClockSetBack({ history }: FixSequence, { fix, receivedAtMs }: ReceivedFix): boolean {
  const newestFix = history[history.length - 1].fix;
  return matchesDeviceClock(fix, receivedAtMs) && !matchesDeviceClock(newestFix, receivedAtMs);
}

function insertFix(
  sequence: FixSequence,
  received: ReceivedFix,
  target: NavigationTarget | null,
): FixSequence {
  let index = sequence.history.length;
  while (index > 0 && sequence.history[index - 1].fix.t >= received.fix.t) index--;
  const laterFixes = sequence.history.slice(index);

  if (laterFixes.length > 0) {
    if (laterFixes[0].fix.t === received.fix.t) return sequence;
    if (isClockSetBack(sequence, received)) {
      return insertFix(createFixSequence(restartRecorder(sequence.state)), received, target);
    }
    if (laterFixes.length === MAX_REORDER_FIX_COUNT) return sequence;
  }

  const history = sequence.history.slice(0, index);
  let state = laterFixes.length > 0 ? laterFixes[0].previousState : sequence.state;
  for (const { fix, receivedAtMs } of [received, ...laterFixes]) {
    history.push({ fix, receivedAtMs, previousState: state });
    state = applyFix(state, fix, target, receivedAtMs);
  }
  if (history.length > MAX_REORDER_FIX_COUNT) history.shift();
  return { state, history };
}

/** Applies a batch. The result is the same when batches are repeated or arrive out of order. */
export function insertFixes(
  sequence: FixSequence,
  fixes: readonly LocationFix[],
  target: NavigationTarget | null,
  receivedAtMs: number,
): FixSequence {
  return [...fixes]
    .sort((first, second) => first.t - second.t)
    .reduce((current, fix) => insertFix(current, { fix, receivedAtMs }, target), sequence);
}
