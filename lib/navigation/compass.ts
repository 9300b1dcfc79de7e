import { getBearingDeg, getDistanceM, type GeoPoint, type LatLon } from '@/lib/geo/geo-point';
import { projectPoint } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The straight line from the hiker to a destination. */
export interface Course {
  destination: GeoPoint;
  distanceM: number;
  compassPoint: CompassPoint;
}

export function getCourse(position: LatLon, destination: GeoPoint): Course {
  const sectorIndex = Math.round(getBearingDeg(position, destination) / DEGREES_PER_COMPASS_POINT);
  return {
    destination,
    distanceM: getDistanceM(position, destination),
    compassPoint: COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length],
  };
}

export function getCourseToLine(position: LatLon, line: RouteLine): Course {
  return getCourse(position, projectPoint(line, position).point);
}
