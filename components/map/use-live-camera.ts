import { useEffect, useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { convertToLiveCamera, getScreenDistance, type LiveCamera } from '@/lib/map/live-camera';
import { unwrapWorldX, type Viewport } from '@/lib/map/viewport';
import { CAMERA_ANIMATION_MS } from '@/services/platform-map';

/** In points. An animation over a longer distance would show only a blur. */
const MAX_ANIMATED_DISTANCE = 2000;

/** Returns a camera on the UI thread that moves to each new `target`. */
export function useLiveCamera(target: Viewport): SharedValue<LiveCamera> {
  const camera = useSharedValue(convertToLiveCamera(target));
  const previousTarget = useRef(target);

  useEffect(() => {
    const { width, height } = previousTarget.current;
    previousTarget.current = target;
    const isResized = width !== target.width || height !== target.height;
    const from = camera.get();
    const to = convertToLiveCamera({ ...target, x: unwrapWorldX(target.x, from.x) });
    const distance = Math.min(getScreenDistance(from, to), getScreenDistance(to, from));
    camera.set(
      isResized || distance > MAX_ANIMATED_DISTANCE
        ? to
        : withTiming(to, { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [camera, target]);

  return camera;
}
