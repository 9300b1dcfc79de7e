import { useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

/** Both are under the map sheet's drag threshold, so the direction is settled before it reacts. */
const HORIZONTAL_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 8;
const HOLD_DURATION_MS = 250;

interface ChartScrub {
  scrubKm: number | null;
  setScrubKm: (km: number | null) => void;
  gesture: ComposedGesture;
}

/** A horizontal drag or a held finger scrubs. A vertical drag is left to the surrounding view. */
export function useChartScrub(
  getKmAtX: (x: number) => number,
  onScrub?: (km: number | null) => void,
): ChartScrub {
  const [scrubKm, setStoredKm] = useState<number | null>(null);

  function setScrubKm(km: number | null): void {
    setStoredKm(km);
    onScrub?.(km);
  }

  function createScrubGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => setScrubKm(getKmAtX(x)))
      .onUpdate(({ x }) => setScrubKm(getKmAtX(x)))
      .onEnd(() => setScrubKm(null));
  }

  const gesture = Gesture.Race(
    createScrubGesture()
      .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
      .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD]),
    createScrubGesture().activateAfterLongPress(HOLD_DURATION_MS),
  );
  return { scrubKm, setScrubKm, gesture };
}
