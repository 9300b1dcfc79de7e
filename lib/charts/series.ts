import { bisector } from 'd3-array';

import { getAltitudeAtKm, locateKm, type KmRange } from '@/lib/geo/line-queries';
import type { RouteLine } from '@/lib/geo/route-line';
import { clamp, interpolateNumber } from '@/lib/math';

/** A series lists its points by ascending `km`, counted from the left edge of its chart. */
export interface SeriesPoint {
  km: number;
  value: number;
}

const kmBisector = bisector((point: SeriesPoint) => point.km);

/** Interpolates a series of 2 or more points at `km`, which is clamped to the series. */
export function getSeriesValue(series: readonly SeriesPoint[], km: number): number {
  const toIndex = clamp(kmBisector.left(series, km), 1, series.length - 1);
  const from = series[toIndex - 1];
  const to = series[toIndex];
  if (from.km === to.km) return to.value;
  return interpolateNumber(from.value, to.value, clamp((km - from.km) / (to.km - from.km), 0, 1));
}

/** Keeps the lowest and highest point of each bucket, so that no summit or valley is lost. */
export function buildElevationSeries(
  line: RouteLine,
  { startKm, endKm }: KmRange,
  bucketCount: number,
): SeriesPoint[] {
  const startAltM = getAltitudeAtKm(line, startKm);
  const endAltM = getAltitudeAtKm(line, endKm);
  if (startAltM === null || endAltM === null) return [];

  const series = [{ km: 0, value: startAltM }];
  let startIndex = locateKm(line, startKm).segmentIndex + 1;
  for (let bucketIndex = 1; bucketIndex <= bucketCount; bucketIndex++) {
    const bucketEndKm = interpolateNumber(startKm, endKm, bucketIndex / bucketCount);
    const endIndex = locateKm(line, bucketEndKm).segmentIndex + 1;
    for (const { km, value } of findExtremes(line, startIndex, endIndex)) {
      series.push({ km: km - startKm, value });
    }
    startIndex = endIndex;
  }
  series.push({ km: endKm - startKm, value: endAltM });
  return series;
}

/** Spreads evenly spaced altitudes, such as a route summary's profile, over `distanceKm`. */
export function buildProfileSeries(profileM: readonly number[], distanceKm: number): SeriesPoint[] {
  return profileM.map((value, index) => ({
    km: (distanceKm * index) / (profileM.length - 1),
    value,
  }));
}

function findExtremes(line: RouteLine, startIndex: number, endIndex: number): SeriesPoint[] {
  const { points, cumulativeDistancesKm: distancesKm } = line;
  const lowest = { km: 0, value: Infinity };
  const highest = { km: 0, value: -Infinity };
  for (let index = startIndex; index < endIndex; index++) {
    const { altM } = points[index];
    if (altM === null) continue;
    if (altM < lowest.value) {
      lowest.km = distancesKm[index];
      lowest.value = altM;
    }
    if (altM > highest.value) {
      highest.km = distancesKm[index];
      highest.value = altM;
    }
  }
  if (lowest.value === Infinity) return [];
  if (lowest.value === highest.value) return [lowest];
  return lowest.km < highest.km ? [lowest, highest] : [highest, lowest];
}
