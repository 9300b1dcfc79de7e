import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  useThrottledReporter,
  type ThrottledReporter,
} from '@/components/map/use-throttled-reporter';
import { panCamera, scaleCamera, type LiveCamera } from '@/lib/map/live-camera';
import type { Size, ZoomRange } from '@/lib/map/viewport';
import { CAMERA_ANIMATION_MS } from '@/services/platform-map';

const MOMENTUM_DURATION_MS = 600;
/** A cubic ease-out starts at 3 times its mean speed, so this continues the finger's speed. */
const MOMENTUM_TRAVEL_SEC = MOMENTUM_DURATION_MS / 1000 / 3;
/** In points per second. */
const MIN_MOMENTUM_SPEED = 150;
/** A long gesture reports at this interval, so that the map is drawn where it has moved to. */
const REPORT_INTERVAL_MS = 300;

interface MapGestureOptions {
  camera: SharedValue<LiveCamera>;
  size: Size;
  zoomRange: ZoomRange;
  onStart: () => void;
  onCameraChange: (camera: LiveCamera) => void;
}

/** Pan with momentum, pinch and double tap. They run on the UI thread. */
export function useMapGesture(options: MapGestureOptions): ComposedGesture {
  const cameraReporter = useThrottledReporter(options.onCameraChange, REPORT_INTERVAL_MS);
  return createMapGesture(options, cameraReporter);
}

function createMapGesture(
  { camera, size: { width, height }, zoomRange, onStart }: MapGestureOptions,
  cameraReporter: ThrottledReporter<LiveCamera>,
): ComposedGesture {
  function reportCamera(): void {
    'worklet';
    cameraReporter.send(camera.get());
  }

  function moveCamera(to: LiveCamera): void {
    'worklet';
    camera.set(to);
    cameraReporter.schedule(to);
  }

  function animateCamera(to: LiveCamera, duration: number): void {
    'worklet';
    cameraReporter.cancel();
    camera.set(
      withTiming(to, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) reportCamera();
      }),
    );
  }

  function getScaledCamera(scale: number, x: number, y: number): LiveCamera {
    'worklet';
    return scaleCamera(camera.get(), scale, { x: x - width / 2, y: y - height / 2 }, zoomRange);
  }

  const pan = Gesture.Pan()
    .minDistance(4)
    .averageTouches(true)
    .onStart(() => scheduleOnRN(onStart))
    .onChange(({ changeX, changeY }) => {
      moveCamera(panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (Math.hypot(velocityX, velocityY) < MIN_MOMENTUM_SPEED) {
        reportCamera();
        return;
      }
      const travel = { x: velocityX * MOMENTUM_TRAVEL_SEC, y: velocityY * MOMENTUM_TRAVEL_SEC };
      animateCamera(panCamera(camera.get(), travel), MOMENTUM_DURATION_MS);
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => scheduleOnRN(onStart))
    .onChange(({ scaleChange, focalX, focalY }) => {
      moveCamera(getScaledCamera(scaleChange, focalX, focalY));
    })
    .onEnd(() => reportCamera());

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      scheduleOnRN(onStart);
      animateCamera(getScaledCamera(2, x, y), CAMERA_ANIMATION_MS);
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
}
