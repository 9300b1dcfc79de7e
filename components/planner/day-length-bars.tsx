import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/constants/theme';
import { KM_EPSILON } from '@/lib/plan/plan-limits';
import { useFormatter } from '@/stores/use-formatter';

const CHART_HEIGHT = 52;
const MAX_SPACED_BAR_COUNT = 24;

interface DayLengthBarsProps {
  distancesKm: number[];
  /** The distance of a full-height bar. */
  scaleKm: number;
  maxDailyKm: number;
}

export function DayLengthBars({
  distancesKm,
  scaleKm,
  maxDailyKm,
}: DayLengthBarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormatter();
  const distances = distancesKm.map(format.formatDistance).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('planner.dayCount.chart', { distances })}
      style={[styles.chart, distancesKm.length <= MAX_SPACED_BAR_COUNT && styles.spacedChart]}
    >
      {distancesKm.map((distanceKm, index) => {
        const isOverLimit = distanceKm - maxDailyKm > KM_EPSILON;
        const backgroundColor = isOverLimit ? colors.warning : colors.info;
        const height = (CHART_HEIGHT * distanceKm) / scaleKm;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', height: CHART_HEIGHT },
  spacedChart: { gap: 3 },
  bar: { flex: 1, minHeight: 2, borderRadius: spacing.xs, opacity: 0.8 },
});
