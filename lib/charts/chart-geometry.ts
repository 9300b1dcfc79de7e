import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { SeriesPoint } from '@/lib/charts/series';

/** The edges of the plotted area, in points from the chart's top left corner. */
export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartScales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export interface SeriesPaths {
  linePath: string;
  areaPath: string;
}

export function getValueRange(points: readonly SeriesPoint[]): [min: number, max: number] {
  const [min = 0, max = 0] = extent(points, (point) => point.value);
  return [min, max];
}

export function createChartScales(
  plot: PlotArea,
  distanceKm: number,
  valueRange: readonly number[],
): ChartScales {
  return {
    x: scaleLinear([0, distanceKm], [plot.left, plot.right]).clamp(true),
    y: scaleLinear(valueRange, [plot.bottom, plot.top]),
  };
}

/** `series` must have at least one point. */
export function buildSeriesPaths(series: SeriesPoint[], { x, y }: ChartScales): SeriesPaths {
  const buildPath = line<SeriesPoint>(
    (point) => x(point.km),
    (point) => y(point.value),
  ).digits(1);
  const linePath = buildPath(series) ?? '';
  const [baseline] = y.range();
  return { linePath, areaPath: `${linePath}V${baseline}H${x(series[0].km)}Z` };
}
