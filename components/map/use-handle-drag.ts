import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapHandle } from '@/components/map/map-types';
import {
  DRAG_REPORT_INTERVAL_MS,
  useThrottledReporter,
  type ThrottledReporter,
} from '@/components/map/use-throttled-reporter';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { snapHandle, type HandlePath, type HandlePosition } from '@/lib/map/snap-handle';
import {
  convertScreenToWorld,
  convertToScreen,
  type Point,
  type Viewport,
} from '@/lib/map/viewport';
import { useServices } from '@/stores/stores-context';

/** In points. */
const DROP_TOLERANCE = 10;

interface HandleDrag {
  gesture: PanGesture;
  /** The handle's world coordinates during a drag; otherwise null. */
  livePoint: SharedValue<Point | null>;
  isDragging: boolean;
}

interface DragGestureOptions {
  path: HandlePath;
  viewport: Viewport;
  restingPosition: HandlePosition;
  /** From the finger's window position to the handle's position in the map. */
  grabOffset: SharedValue<Point>;
  liveKm: SharedValue<number>;
  livePoint: SharedValue<Point | null>;
  kmReporter: ThrottledReporter<number>;
  onGrab: () => void;
  onDrop: (km: number) => void;
  onRelease: () => void;
}

/** Moves the handle along `path` on the UI thread. */
export function useHandleDrag(handle: MapHandle, path: HandlePath, viewport: Viewport): HandleDrag {
  const { line, km } = handle;
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const liveKm = useSharedValue(km);
  const livePoint = useSharedValue<Point | null>(null);
  const kmReporter = useThrottledReporter(handle.onDrag, DRAG_REPORT_INTERVAL_MS);

  // Clearing this at the drop would move the handle back until React has rendered the new `handle`.
  useEffect(() => {
    if (!isDragging) livePoint.set(null);
  }, [handle, isDragging, livePoint]);

  const gesture = createDragGesture({
    path,
    viewport,
    restingPosition: { ...convertToScreen(viewport, getPointAtKm(line, km)), km },
    grabOffset,
    liveKm,
    livePoint,
    kmReporter,
    onGrab: () => {
      setIsDragging(true);
      haptics.play('selection');
    },
    onDrop: (dropKm) => {
      haptics.play('impact');
      handle.onDrop(dropKm, DROP_TOLERANCE / path.pointsPerKm);
    },
    onRelease: () => setIsDragging(false),
  }).withTestId(`map-handle-${handle.id}`);
  return { gesture, livePoint, isDragging };
}

function createDragGesture({
  path,
  viewport,
  restingPosition,
  grabOffset,
  liveKm,
  livePoint,
  kmReporter,
  onGrab,
  onDrop,
  onRelease,
}: DragGestureOptions): PanGesture {
  function moveHandle(absoluteX: number, absoluteY: number): void {
    'worklet';
    const { x, y } = grabOffset.get();
    const position = snapHandle(path, liveKm.get(), { x: absoluteX + x, y: absoluteY + y });
    liveKm.set(position.km);
    livePoint.set(convertScreenToWorld(viewport, position));
  }

  return Gesture.Pan()
    .minDistance(2)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: restingPosition.x - absoluteX, y: restingPosition.y - absoluteY });
      liveKm.set(restingPosition.km);
      scheduleOnRN(onGrab);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      moveHandle(absoluteX, absoluteY);
      kmReporter.schedule(liveKm.get());
    })
    .onEnd(({ absoluteX, absoluteY }) => {
      moveHandle(absoluteX, absoluteY);
      kmReporter.cancel();
      scheduleOnRN(onDrop, liveKm.get());
    })
    .onFinalize(() => scheduleOnRN(onRelease));
}
