import { bisectRight } from 'd3-array';

import { getBbox, interpolatePoint, type Bbox, type GeoPoint } from '@/lib/geo/geo-point';
import type { RouteLine } from '@/lib/geo/route-line';
import { clamp, interpolateNumber } from '@/lib/math';

export interface KmRange {
  startKm: number;
  endKm: number;
}

export interface LineSlice {
  points: GeoPoint[];
  /** Measured from the start of the slice, so the first value is 0. */
  cumulativeDistancesKm: number[];
}

export interface ElevationChange {
  ascentM: number;
  descentM: number;
}

export interface LinePosition {
  segmentIndex: number;
  /** In [0, 1] along the segment. */
  fraction: number;
}

export function getMidpointKm({ startKm, endKm }: KmRange): number {
  return (startKm + endKm) / 2;
}

export function getLastPoint({ points }: RouteLine): GeoPoint {
  return points[points.length - 1];
}

/** Finds the segment that contains `km`. Like every query here, it clamps `km` to the line. */
export function locateKm(line: RouteLine, km: number): LinePosition {
  const distancesKm = line.cumulativeDistancesKm;
  if (km <= 0) return { segmentIndex: 0, fraction: 0 };
  if (km >= line.distanceKm) return { segmentIndex: distancesKm.length - 2, fraction: 1 };

  const segmentIndex = bisectRight(distancesKm, km) - 1;
  const segmentKm = distancesKm[segmentIndex + 1] - distancesKm[segmentIndex];
  return { segmentIndex, fraction: (km - distancesKm[segmentIndex]) / segmentKm };
}

/** Reads one of a line's cumulative arrays at a position between two points. */
export function getCumulativeValue(values: number[], position: LinePosition): number {
  const { segmentIndex, fraction } = position;
  return interpolateNumber(values[segmentIndex], values[segmentIndex + 1], fraction);
}

export function getPointAtKm(line: RouteLine, km: number): GeoPoint {
  const { segmentIndex, fraction } = locateKm(line, km);
  return interpolatePoint(line.points[segmentIndex], line.points[segmentIndex + 1], fraction);
}

/** Returns the part from `startKm` to `endKm`: at least 2 points, with interpolated ends. */
export function sliceLine(line: RouteLine, startKm: number, endKm: number): LineSlice {
  const fromKm = clamp(startKm, 0, line.distanceKm);
  const toKm = clamp(endKm, fromKm, line.distanceKm);
  const end = locateKm(line, toKm);
  const startIndex = locateKm(line, fromKm).segmentIndex + 1;
  const endIndex = end.fraction === 0 ? end.segmentIndex : end.segmentIndex + 1;

  const innerPoints = line.points.slice(startIndex, endIndex);
  const innerDistancesKm = line.cumulativeDistancesKm
    .slice(startIndex, endIndex)
    .map((km) => km - fromKm);
  return {
    points: [getPointAtKm(line, fromKm)].concat(innerPoints, getPointAtKm(line, toKm)),
    cumulativeDistancesKm: [0].concat(innerDistancesKm, toKm - fromKm),
  };
}

export function getRangeBbox(line: RouteLine, { startKm, endKm }: KmRange): Bbox {
  return getBbox(sliceLine(line, startKm, endKm).points);
}

/** Returns unrounded metres, so contiguous ranges add up to the line's totals. */
export function getElevationChange(
  line: RouteLine,
  startKm: number,
  endKm: number,
): ElevationChange {
  const start = locateKm(line, startKm);
  const end = locateKm(line, Math.max(startKm, endKm));
  const { cumulativeAscentsM: ascentsM, cumulativeDescentsM: descentsM } = line;
  return {
    ascentM: getCumulativeValue(ascentsM, end) - getCumulativeValue(ascentsM, start),
    descentM: getCumulativeValue(descentsM, end) - getCumulativeValue(descentsM, start),
  };
}

/** Interpolates across points without an altitude. Null when the line has no elevation. */
export function getAltitudeAtKm(line: RouteLine, km: number): number | null {
  if (!line.hasElevation) return null;

  const { points, cumulativeDistancesKm: distancesKm } = line;
  let fromIndex = locateKm(line, km).segmentIndex;
  let toIndex = fromIndex + 1;
  while (fromIndex > 0 && points[fromIndex].altM === null) fromIndex--;
  while (toIndex < points.length - 1 && points[toIndex].altM === null) toIndex++;

  const fromAltM = points[fromIndex].altM;
  const toAltM = points[toIndex].altM;
  const spanKm = distancesKm[toIndex] - distancesKm[fromIndex];
  if (fromAltM === null || toAltM === null || spanKm === 0) return fromAltM ?? toAltM;
  return interpolateNumber(fromAltM, toAltM, clamp((km - distancesKm[fromIndex]) / spanKm, 0, 1));
}

/** Returns `count` (2 or more) evenly spaced altitudes in whole metres; none without elevation. */
export function sampleProfile(line: RouteLine, count: number): number[] {
  const altitudesM: number[] = [];
  for (let index = 0; index < count; index++) {
    const altM = getAltitudeAtKm(line, (line.distanceKm * index) / (count - 1));
    if (altM !== null) altitudesM.push(Math.round(altM));
  }
  return altitudesM;
}
