import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLayoutSize } from '@/components/map/use-layout-size';
import { Pill } from '@/components/ui/pill';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { findClearLabelOffset } from '@/lib/map/label-position';
import type { MapInsets, Viewport } from '@/lib/map/viewport';
import type { MarkerFootprint } from '@/lib/map/visible-markers';
import { CAMERA_ANIMATION_MS } from '@/services/platform-map';

const ESTIMATED_SIZE = { width: 80, height: 24 };
/** Clears the scale bar, or the logo of a platform map. */
const BOTTOM_CLEARANCE = 34;
/** Clears the top bar, which reaches into the map's insets. */
const TOP_CLEARANCE = 24;
/** Clears the column of map buttons. */
const RIGHT_CLEARANCE = spacing.lg + TOUCH_TARGET_SIZE;

interface OutlineLabelProps {
  markers: MarkerFootprint[];
  viewport: Viewport;
  insets: MapInsets;
}

/** Sits in the bottom left corner of the map, and slides away from `markers`. */
export function OutlineLabel({ markers, viewport, insets }: OutlineLabelProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  const corner = { left: spacing.lg, bottom: insets.bottom + BOTTOM_CLEARANCE };
  const area = { ...corner, top: insets.top + TOP_CLEARANCE, right: RIGHT_CLEARANCE };
  const offset = findClearLabelOffset(size, area, markers, viewport);

  return (
    <Animated.View
      style={[
        styles.label,
        corner,
        {
          transform: [{ translateX: offset.x }, { translateY: offset.y }],
          transitionProperty: 'transform',
          transitionDuration: CAMERA_ANIMATION_MS,
        },
      ]}
      onLayout={handleLayout}
    >
      <Pill variant="glass" icon="vector-polyline" label={t('map.outline')} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', pointerEvents: 'none' },
});
