import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { radii, spacing, useTheme } from '@/constants/theme';
import type { ChartScales } from '@/lib/charts/chart-geometry';
import type { ScrubSample } from '@/lib/charts/scrub-samples';

const DOT_SIZE = 12;

interface ScrubCursorProps {
  cursor: SharedValue<ScrubSample>;
  scales: ChartScales;
  text: string;
}

/** A rule, a dot and a label, which the UI thread moves to `cursor`. */
export function ScrubCursor({ cursor, scales, text }: ScrubCursorProps): ReactElement {
  const { colors } = useTheme();
  const [plotLeft, plotRight] = scales.x.range();
  const [plotBottom, plotTop] = scales.y.range();
  const labelSize = useSharedValue({ width: 0, height: 0 });

  const ruleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursor.get().x }] }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursor.get().x }, { translateY: cursor.get().y }],
  }));
  // The label stays inside the chart, at the edge further from the dot, so that it never covers it.
  const labelStyle = useAnimatedStyle(() => {
    const { x, y } = cursor.get();
    const { width, height } = labelSize.get();
    const fraction = (x - plotLeft) / (plotRight - plotLeft);
    const top = y < (plotTop + plotBottom) / 2 ? plotBottom - height : 0;
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [{ translateX: fraction * (plotRight - width) }, { translateY: top }],
    };
  });

  const fill = { backgroundColor: colors.text };
  return (
    <View style={styles.cursor}>
      <Animated.View style={[styles.rule, fill, { height: plotBottom }, ruleStyle]} />
      <Animated.View
        testID="chart-cursor"
        style={[styles.dot, fill, { borderColor: colors.surface }, dotStyle]}
      />
      <Animated.View
        style={[styles.label, fill, { maxWidth: plotRight }, labelStyle]}
        onLayout={({ nativeEvent: { layout } }) =>
          labelSize.set({ width: layout.width, height: layout.height })
        }
      >
        <AppText variant="pill" color="onPrimary" style={styles.text}>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { flex: 1, pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1, marginLeft: -0.5, opacity: 0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  label: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tile,
  },
  text: { fontVariant: ['tabular-nums'] },
});
