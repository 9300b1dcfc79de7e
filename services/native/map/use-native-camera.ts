import type { CameraPosition } from 'expo-maps';
import { useEffect, useEffectEvent, useState } from 'react';

import type { NativeCamera } from '@/lib/map/native-camera';
import type { Viewport } from '@/lib/map/viewport';
import { convertToCameraPosition } from '@/services/native/map/native-map-props';

/** A native view rejects camera commands until it has been laid out and drawn. */
const STARTUP_DURATION_MS = 1000;

/**
 * Returns the `cameraPosition` prop. While the view starts up, the prop follows `camera`, which
 * moves it at once. Afterwards the prop is constant, and each new `target` calls `animateTo`.
 * So does a new `nativeHeight`, because a command can reach the view before its resize does.
 */
export function useNativeCamera(
  target: Viewport,
  camera: NativeCamera,
  animateTo: (position: CameraPosition) => void,
  nativeHeight?: number,
): CameraPosition {
  const position = convertToCameraPosition(camera);
  const [startupPosition, setStartupPosition] = useState<CameraPosition | null>(null);

  const finishStartup = useEffectEvent(() => setStartupPosition(position));
  useEffect(() => {
    const timer = setTimeout(() => finishStartup(), STARTUP_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const moveCamera = useEffectEvent(() => {
    if (startupPosition) animateTo(position);
  });
  useEffect(() => moveCamera(), [target, nativeHeight]);

  return startupPosition ?? position;
}
