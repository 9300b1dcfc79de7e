import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '@/components/charts/chart-placeholder';
import { ELEVATION_BUCKET_COUNT, ElevationChart } from '@/components/charts/elevation-chart';
import { getValueRange } from '@/lib/charts/chart-geometry';
import { buildElevationSeries, type SeriesPoint } from '@/lib/charts/series';
import { joinDetails } from '@/lib/format/join-details';
import { getAltitudeAtKm, getPointAtKm, type KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import { useFormatter } from '@/stores/use-formatter';

const HEIGHTS = { full: 112, compact: 56 };

interface ElevationProfileProps {
  line: RouteLine;
  /** Every kilometre in these props is measured along `line`; the axis counts from `startKm`. */
  startKm?: number;
  endKm?: number;
  nightKms?: readonly number[];
  positionKm?: number | null;
  /** `full` has axes, and belongs in a Card. */
  variant: 'full' | 'compact';
  /** Called at a throttled rate, and with null when the finger lifts. */
  onScrub?: (km: number | null) => void;
}

export function ElevationProfile(props: ElevationProfileProps): ReactElement {
  const { t } = useTranslation();
  const { line, startKm = 0 } = props;
  const endKm = props.endKm ?? line.distanceKm;
  const points = buildElevationSeries(line, { startKm, endKm }, ELEVATION_BUCKET_COUNT);
  if (points.length === 0) return <ChartPlaceholder message={t('map.chart.noElevation')} />;
  return <ProfileChart {...props} startKm={startKm} endKm={endKm} points={points} />;
}

function ProfileChart({
  line,
  points,
  startKm,
  endKm,
  nightKms = [],
  positionKm = null,
  variant,
  onScrub,
}: ElevationProfileProps & KmRange & { points: SeriesPoint[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const [min, max] = getValueRange(points).map((altM) => format.formatElevation(altM));
  const dotKms = [...nightKms, ...(positionKm === null ? [] : [positionKm])]
    .filter((km) => km >= startKm && km <= endKm)
    .map((km) => km - startKm);

  function formatValue(km: number): string {
    const altM = getAltitudeAtKm(line, startKm + km) ?? 0;
    return joinDetails([format.formatDistance(km), format.formatElevation(altM)]);
  }

  return (
    <ElevationChart
      label={t('map.chart.profile', { min, max })}
      profiles={[{ points, tone: 'primary' }]}
      distanceKm={endKm - startKm}
      height={HEIGHTS[variant]}
      hasAxes={variant === 'full'}
      dotKms={dotKms}
      scrub={{
        formatValue,
        getLocation: (km) => getPointAtKm(line, startKm + km),
        onScrub: (km) => onScrub?.(km === null ? null : startKm + km),
      }}
    />
  );
}
