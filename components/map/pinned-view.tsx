import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LatLon } from '@/lib/geo/geo-point';
import { getScreenOffset, type LiveCamera } from '@/lib/map/live-camera';
import { convertToWorld, type Point } from '@/lib/map/viewport';

interface PinnedViewProps {
  location: LatLon;
  /** World coordinates from a gesture. They replace `location` unless they are null. */
  livePoint?: SharedValue<Point | null>;
  camera: SharedValue<LiveCamera>;
  /** The side of the square that `children` are centred in. */
  size: number;
  children: ReactNode;
}

/** Stays centred on `location`, at a constant size, while the camera moves. */
export function PinnedView({
  location,
  livePoint,
  camera,
  size,
  children,
}: PinnedViewProps): ReactElement {
  const { x, y } = convertToWorld(location);
  const positionStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(camera.get(), livePoint?.get() ?? { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });

  return (
    <Animated.View
      style={[styles.view, { width: size, height: size, margin: -size / 2 }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
