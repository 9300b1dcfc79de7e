import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPlaceholder } from '@/components/charts/chart-placeholder';
import { ELEVATION_BUCKET_COUNT, ElevationChart } from '@/components/charts/elevation-chart';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import { buildActivitySeries, type ActivitySeries } from '@/lib/charts/activity-series';
import { buildElevationSeries, getSeriesValue } from '@/lib/charts/series';
import { joinDetails } from '@/lib/format/join-details';
import type { LatLon } from '@/lib/geo/geo-point';
import { getAltitudeAtKm, getPointAtKm } from '@/lib/geo/line-queries';
import { useFormatter } from '@/stores/use-formatter';

const CHART_HEIGHT = 132;

interface ActivityChartProps {
  points: TrackPoint[];
  /** Called with the scrubbed location, for `buildDotMarker`, and null when the finger lifts. */
  onScrub?: (location: LatLon | null) => void;
}

/** Speed and elevation along a recorded track, with a legend. It belongs in a Card. */
export function ActivityChart({ points, onScrub }: ActivityChartProps): ReactElement {
  const { t } = useTranslation();
  const series = buildActivitySeries(points);
  if (!series || (series.speeds.length === 0 && !series.line.hasElevation)) {
    return <ChartPlaceholder message={t('map.chart.noActivityData')} />;
  }
  return <ActivitySeriesChart {...series} onScrub={onScrub} />;
}

function ActivitySeriesChart({
  line,
  speeds,
  averageSpeedKmh,
  onScrub,
}: ActivitySeries & Pick<ActivityChartProps, 'onScrub'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const wholeTrack = { startKm: 0, endKm: line.distanceKm };
  const elevations = buildElevationSeries(line, wholeTrack, ELEVATION_BUCKET_COUNT);

  function formatValue(km: number): string {
    const altM = getAltitudeAtKm(line, km);
    return joinDetails([
      format.formatDistance(km),
      altM !== null && format.formatElevation(altM),
      speeds.length > 0 && format.formatSpeed(getSeriesValue(speeds, km)),
    ]);
  }

  return (
    <View style={styles.chart}>
      <View style={styles.legend}>
        {line.hasElevation && (
          <Pill
            tone="primary"
            label={t('map.chart.elevationLegend', { unit: format.elevationUnit })}
          />
        )}
        {averageSpeedKmh !== null && (
          <Pill
            tone="info"
            label={t('map.chart.speedLegend', { speed: format.formatSpeed(averageSpeedKmh) })}
          />
        )}
      </View>
      <ElevationChart
        label={t('map.chart.activity')}
        profiles={line.hasElevation ? [{ points: elevations, tone: 'primary' }] : []}
        speeds={speeds}
        distanceKm={line.distanceKm}
        height={CHART_HEIGHT}
        hasAxes
        scrub={{
          formatValue,
          getLocation: (km) => getPointAtKm(line, km),
          onScrub: (km) => onScrub?.(km === null ? null : getPointAtKm(line, km)),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
