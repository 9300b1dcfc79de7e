import { useContext, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { ScrubPointContext } from '@/components/map/scrub-point-context';
import {
  DRAG_REPORT_INTERVAL_MS,
  useThrottledReporter,
  type ThrottledReporter,
} from '@/components/map/use-throttled-reporter';
import { findNearestSample, type ScrubSample } from '@/lib/charts/scrub-samples';
import type { Point } from '@/lib/map/viewport';

/** Both are under the map sheet's drag threshold, so the direction is settled before it reacts. */
const HORIZONTAL_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 8;
const HOLD_DURATION_MS = 250;

interface ScrubControls {
  gesture: ComposedGesture;
  /** Shows the cursor at `x` in the chart. */
  startScrub: (x: number) => void;
}

interface ChartScrub extends ScrubControls {
  /** Follows the finger on the UI thread. */
  cursor: SharedValue<ScrubSample>;
  /** Follows `cursor` at a throttled rate. Null when the finger has lifted. */
  scrubKm: number | null;
}

interface ScrubControlOptions extends Pick<ChartScrub, 'cursor'> {
  samples: ScrubSample[];
  mapPoint: SharedValue<Point | null> | undefined;
  kmReporter: ThrottledReporter<number | null>;
}

/** A horizontal drag or a held finger scrubs. A vertical drag is left to the surrounding view. */
export function useChartScrub(
  samples: ScrubSample[],
  onScrub?: (km: number | null) => void,
): ChartScrub {
  const [scrubKm, setScrubKm] = useState<number | null>(null);
  const cursor = useSharedValue(samples[0]);
  const mapPoint = useContext(ScrubPointContext);
  const kmReporter = useThrottledReporter((km: number | null) => {
    setScrubKm(km);
    onScrub?.(km);
  }, DRAG_REPORT_INTERVAL_MS);

  return { cursor, scrubKm, ...createScrubControls({ samples, cursor, mapPoint, kmReporter }) };
}

function createScrubControls({
  samples,
  cursor,
  mapPoint,
  kmReporter,
}: ScrubControlOptions): ScrubControls {
  function moveCursor(x: number): ScrubSample {
    'worklet';
    const sample = findNearestSample(samples, x);
    cursor.set(sample);
    mapPoint?.set(sample.worldPoint);
    return sample;
  }

  function startScrub(x: number): void {
    'worklet';
    kmReporter.send(moveCursor(x).km);
  }

  function createPan(): PanGesture {
    return Gesture.Pan()
      .onStart(({ x }) => startScrub(x))
      .onUpdate(({ x }) => kmReporter.schedule(moveCursor(x).km))
      .onEnd(() => kmReporter.send(null));
  }

  const gesture = Gesture.Race(
    createPan()
      .withTestId('chart-scrub')
      .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
      .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
  );
  return { gesture, startScrub };
}
