import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing, useTheme } from '@/constants/theme';
import { getScaleBar } from '@/lib/map/scale-bar';
import { getMetresPerPoint, type MapInsets, type Viewport } from '@/lib/map/viewport';
import { useFormatter } from '@/stores/use-formatter';

const MAX_SCALE_BAR_WIDTH = 60;
const MAX_FONT_SCALE = 1.2;

interface MapLegendProps {
  viewport: Viewport;
  insets: MapInsets;
  attribution?: string;
}

/** The scale bar and the tiles' attribution, along the bottom of the visible area. */
export function MapLegend({ viewport, insets, attribution }: MapLegendProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormatter();
  const scaleBar = getScaleBar(getMetresPerPoint(viewport), MAX_SCALE_BAR_WIDTH, format);
  const itemStyle = [styles.item, { backgroundColor: `${colors.surface}b8` }];

  return (
    <View style={[styles.row, { bottom: insets.bottom }]}>
      <View style={itemStyle}>
        <View style={[styles.bar, { width: scaleBar.width, borderColor: colors.text }]} />
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {`${format.formatNumber(scaleBar.length)} ${scaleBar.unit}`}
        </AppText>
      </View>
      {attribution ? (
        <View style={[itemStyle, styles.attribution]}>
          <AppText numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {attribution}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.sm,
  },
  attribution: { flexShrink: 1 },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  text: { flexShrink: 1, fontSize: 10, lineHeight: 13 },
});
