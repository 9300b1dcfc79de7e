import { max } from 'd3-array';

import type { Poi, Route, RouteStage } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { getElevationChange, sampleProfile } from '@/lib/geo/line-queries';
import { wrapLongitude } from '@/lib/geo/longitude';
import type { RouteLine } from '@/lib/geo/route-line';

const PROFILE_SAMPLE_COUNT = 48;

export type LineStats = Pick<Route, 'distanceKm' | 'ascentM' | 'descentM' | 'profileM'>;
type GeometryFields = Pick<LoadedRoute, 'line' | 'geometry' | 'cumulativeDistancesKm'>;
type StageStats = Pick<RouteStage, 'startKm' | 'endKm' | 'distanceKm' | 'ascentM' | 'descentM'>;

export function getLineStats(line: RouteLine): LineStats {
  return {
    distanceKm: line.distanceKm,
    ascentM: Math.round(line.ascentM),
    descentM: Math.round(line.descentM),
    profileM: sampleProfile(line, PROFILE_SAMPLE_COUNT),
  };
}

export function getGeometryFields(line: RouteLine): GeometryFields {
  return {
    line,
    geometry: {
      type: 'LineString',
      coordinates: line.points.map(({ lat, lon, altM }) => [wrapLongitude(lon), lat, altM]),
    },
    cumulativeDistancesKm: line.cumulativeDistancesKm,
  };
}

export function getStageStats(line: RouteLine, stageEndKms: number[], index: number): StageStats {
  const startKm = stageEndKms[index - 1] ?? 0;
  const endKm = stageEndKms[index];
  const { ascentM, descentM } = getElevationChange(line, startKm, endKm);
  return {
    startKm,
    endKm,
    distanceKm: endKm - startKm,
    ascentM: Math.round(ascentM),
    descentM: Math.round(descentM),
  };
}

export function getLongestStageKm(stageEndKms: number[]): number {
  return max(stageEndKms, (endKm, index) => endKm - (stageEndKms[index - 1] ?? 0)) ?? 0;
}

/** A location that the line passes twice is two POIs with the same key. */
export function getLocationKey(poi: Poi): string {
  return `${poi.lat},${poi.lon},${poi.name}`;
}

export function countHuts(pois: Poi[]): number {
  return new Set(pois.filter((poi) => poi.type === 'hut').map(getLocationKey)).size;
}
