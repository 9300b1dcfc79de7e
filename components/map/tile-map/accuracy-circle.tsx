import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PinnedView } from '@/components/map/pinned-view';
import type { LiveCamera } from '@/lib/map/live-camera';
import { getWorldLengthM } from '@/lib/map/viewport';
import type { StyledCircle } from '@/services/platform-map';

const UNSCALED_DIAMETER = 200;

interface AccuracyCircleProps {
  circle: StyledCircle;
  camera: SharedValue<LiveCamera>;
}

export function AccuracyCircle({ circle, camera }: AccuracyCircleProps): ReactElement {
  const worldDiameter = (2 * circle.radiusM) / getWorldLengthM(circle.lat);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: worldDiameter / camera.get().resolution / UNSCALED_DIAMETER }],
  }));

  return (
    <PinnedView location={circle} camera={camera} size={UNSCALED_DIAMETER}>
      <Animated.View
        testID="map-accuracy-circle"
        style={[styles.circle, { backgroundColor: circle.color }, scaleStyle]}
      />
    </PinnedView>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: UNSCALED_DIAMETER,
    height: UNSCALED_DIAMETER,
    borderRadius: UNSCALED_DIAMETER / 2,
    pointerEvents: 'none',
  },
});
