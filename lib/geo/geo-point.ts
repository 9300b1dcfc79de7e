import { unwrapLongitude } from '@/lib/geo/longitude';

export interface LatLon {
  lat: number;
  lon: number;
}

export interface GeoPoint extends LatLon {
  /** Null when the altitude is unknown; never 0 as a substitute. */
  altM: number | null;
}

/** `west` never exceeds `east`: across the antimeridian, one of them passes ±180. */
export type Bbox = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle (haversine) distance. Altitude is ignored. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing in [0, 360), clockwise from true north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Reads `points` as a path whose longitudes are continuous from the first. */
export function getBbox(points: readonly LatLon[]): Bbox {
  if (points.length === 0) throw new RangeError('points must contain at least 1 point, got 0');

  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  let { lon } = points[0];
  for (let index = 0; index < points.length; index++) {
    const { lat } = points[index];
    lon = unwrapLongitude(points[index].lon, lon);
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** Returns the point at `fraction` in [0, 1]. Between the ends, altM needs both altitudes. */
export function interpolatePoint(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  if (fraction === 0) return from;
  if (fraction === 1) return to;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    altM:
      from.altM === null || to.altM === null ? null : from.altM + (to.altM - from.altM) * fraction,
  };
}
