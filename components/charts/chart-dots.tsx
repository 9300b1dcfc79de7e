import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/constants/theme';
import type { ChartScales } from '@/lib/charts/chart-geometry';
import { getSeriesValue, type SeriesPoint } from '@/lib/charts/series';

const MAX_RADIUS = 4.5;

interface ChartDotsProps {
  kms: readonly number[];
  points: SeriesPoint[];
  scales: ChartScales;
}

export function ChartDots({ kms, points, scales: { x, y } }: ChartDotsProps): ReactElement {
  const { colors } = useTheme();
  const [left, right] = x.range();
  const radius = Math.min(MAX_RADIUS, (right - left) / kms.length / 2.2);
  return (
    <>
      {kms.map((km, index) => (
        <Circle
          key={index}
          testID="chart-dot"
          cx={x(km)}
          cy={y(getSeriesValue(points, km))}
          r={radius}
          fill={colors.info}
          stroke={colors.surface}
          strokeWidth={radius / 3}
        />
      ))}
    </>
  );
}
