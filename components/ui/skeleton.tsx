import { type ReactElement, useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '@/constants/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.card,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
        style,
      ]}
    />
  );
}
