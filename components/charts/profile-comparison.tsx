import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartPlaceholder } from '@/components/charts/chart-placeholder';
import { ElevationChart } from '@/components/charts/elevation-chart';
import { AppText } from '@/components/ui/app-text';
import { spacing, useTheme, type Tone } from '@/constants/theme';
import type { Route } from '@/lib/api/generated/types.gen';
import { buildProfileSeries } from '@/lib/charts/series';

/** The colour of each compared route, by its index. */
export const COMPARISON_TONES: readonly Tone[] = ['primary', 'info', 'success'];
/** Tells the lines apart without colour. */
const DASH_PATTERNS = [undefined, '7 4', '1 4'];
const CHART_HEIGHT = 160;
const SWATCH_SIZE = { width: 24, height: 4 };

interface ProfileComparisonProps {
  /** Up to three routes. */
  routes: readonly Pick<Route, 'name' | 'distanceKm' | 'profileM'>[];
}

/** The profiles of several routes on shared axes, with a legend. It belongs in a Card. */
export function ProfileComparison({ routes }: ProfileComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const profiles = routes
    .map((route, index) => ({
      name: route.name,
      points: buildProfileSeries(route.profileM, route.distanceKm),
      tone: COMPARISON_TONES[index],
      dashPattern: DASH_PATTERNS[index],
    }))
    .filter((profile) => profile.points.length >= 2);
  if (profiles.length === 0) return <ChartPlaceholder message={t('map.chart.noElevation')} />;

  return (
    <View style={styles.chart}>
      <ElevationChart
        label={t('map.chart.comparison', { names: profiles.map(({ name }) => name).join(', ') })}
        profiles={profiles}
        distanceKm={Math.max(...routes.map((route) => route.distanceKm))}
        height={CHART_HEIGHT}
        hasAxes
      />
      <View aria-hidden style={styles.legend}>
        {profiles.map(({ name, tone, dashPattern }) => (
          <View key={tone} style={styles.legendItem}>
            <Svg {...SWATCH_SIZE} style={styles.swatch}>
              <Line
                x1={2}
                x2={SWATCH_SIZE.width - 2}
                y1={2}
                y2={2}
                stroke={colors[tone]}
                strokeWidth={2.5}
                strokeDasharray={dashPattern}
                strokeLinecap="round"
              />
            </Svg>
            <AppText variant="secondary" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  swatch: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
