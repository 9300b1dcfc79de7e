import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme, type Tone } from '@/constants/theme';
import { buildSeriesPaths, type ChartScales } from '@/lib/charts/chart-geometry';
import type { SeriesPoint } from '@/lib/charts/series';

interface ChartSeriesProps {
  points: SeriesPoint[];
  scales: ChartScales;
  tone: Tone;
  /** The opacity at the top of the gradient under the line; 0 draws the line alone. */
  fillOpacity: number;
  dashPattern?: string;
}

export function ChartSeries({
  points,
  scales,
  tone,
  fillOpacity,
  dashPattern,
}: ChartSeriesProps): ReactElement {
  const color = useTheme().colors[tone];
  const gradientId = useId();
  const { linePath, areaPath } = buildSeriesPaths(points, scales);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={fillOpacity} />
          <Stop offset="1" stopColor={color} stopOpacity={fillOpacity / 10} />
        </LinearGradient>
      </Defs>
      {fillOpacity > 0 && <Path d={areaPath} fill={`url(#${gradientId})`} />}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={fillOpacity > 0 ? 2 : 1.5}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
