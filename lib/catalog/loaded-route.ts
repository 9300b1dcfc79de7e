import type { RouteDetail } from '@/lib/api/generated/types.gen';
import type { AscentPrecision } from '@/lib/catalog/ascent-precision';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';

/** `exactTrack` is a catalogue outline whose line the hiker replaced with a GPX track. */
export type RouteSource = 'catalog' | 'custom' | 'exactTrack';

export type LoadedRoute = RouteDetail & AscentPrecision & { line: RouteLine; source: RouteSource };

export function createLoadedRoute(detail: RouteDetail, source: RouteSource): LoadedRoute {
  const points = detail.geometry.coordinates.map(([lon, lat, altM]) => ({
    lat,
    lon,
    altM: altM ?? null,
  }));
  return { ...detail, line: createRouteLine(points, detail.cumulativeDistancesKm), source };
}
