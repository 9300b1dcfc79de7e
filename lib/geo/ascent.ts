export const ROUTE_ASCENT_THRESHOLD_M = 5;
export const RECORDED_ASCENT_THRESHOLD_M = 10;

export interface AscentState {
  /** The altitude of the last counted change. Reset it to null to start a new segment. */
  referenceAltM: number | null;
  ascentM: number;
  descentM: number;
}

export const INITIAL_ASCENT_STATE: AscentState = { referenceAltM: null, ascentM: 0, descentM: 0 };

/** Applies one hysteresis step: a change counts once it reaches `thresholdM`. Nulls are skipped. */
export function accumulateAscent(
  state: AscentState,
  altM: number | null,
  thresholdM: number,
): AscentState {
  if (altM === null) return state;
  if (state.referenceAltM === null) return { ...state, referenceAltM: altM };

  const changeM = altM - state.referenceAltM;
  if (changeM >= thresholdM) {
    return { referenceAltM: altM, ascentM: state.ascentM + changeM, descentM: state.descentM };
  }
  if (changeM <= -thresholdM) {
    return { referenceAltM: altM, ascentM: state.ascentM, descentM: state.descentM - changeM };
  }
  return state;
}
