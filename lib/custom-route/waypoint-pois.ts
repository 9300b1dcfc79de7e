import { sort } from 'd3-array';

import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import { guessPoiType } from '@/lib/custom-route/guess-poi-type';
import { findLinePasses } from '@/lib/custom-route/line-passes';
import { getLocationKey } from '@/lib/custom-route/route-fields';
import { cleanText } from '@/lib/custom-route/clean-text';
import { projectPoint } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';
import type { GpxWaypoint } from '@/lib/gpx/gpx-types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/plan/plan-limits';
import { MAX_DETOUR_M } from '@/lib/plan/plan-pois';

const PASS_MARGIN_M = 100;
const MAX_POI_COUNT = 2000;

export interface WaypointPois {
  pois: Poi[];
  /** Waypoints more than `MAX_DETOUR_M` from the line. */
  distantCount: number;
  /** POIs beyond `MAX_POI_COUNT`. Viewpoints are dropped first. */
  excessCount: number;
}

interface PoiOptions {
  routeId: string;
  /** For a waypoint without a name. */
  defaultName: string;
  createId: () => string;
}

/** Creates one POI for each time that `line` passes a waypoint. */
export function createWaypointPois(
  waypoints: GpxWaypoint[],
  line: RouteLine,
  { routeId, defaultName, createId }: PoiOptions,
): WaypointPois {
  const nearWaypoints = waypoints.filter(
    (waypoint) => projectPoint(line, waypoint).distanceM <= MAX_DETOUR_M,
  );
  const pois = nearWaypoints.flatMap((waypoint) =>
    findLinePasses(line, waypoint, PASS_MARGIN_M).map((pass): Poi => ({
      id: createId(),
      routeId,
      type: guessPoiType(waypoint),
      name: cleanText(waypoint.name, MAX_NAME_LENGTH) ?? defaultName,
      lat: waypoint.lat,
      lon: waypoint.lon,
      altM: waypoint.altM,
      routeKm: pass.routeKm,
      distanceFromLineM: Math.round(pass.distanceM),
      seasonOpen: [],
      bookingNote: cleanText(waypoint.description, MAX_NOTE_LENGTH),
    })),
  );
  const keptPois = sort(pois, (poi) => Number(poi.type === 'viewpoint')).slice(0, MAX_POI_COUNT);
  return {
    pois: sort(keptPois, (poi) => poi.routeKm),
    distantCount: waypoints.length - nearWaypoints.length,
    excessCount: pois.length - keptPois.length,
  };
}

/** Changes the type of `target` and of the other passes of the same waypoint. */
export function changePoiType(pois: Poi[], target: Poi, type: PoiType): Poi[] {
  const locationKey = getLocationKey(target);
  return pois.map((poi) => (getLocationKey(poi) === locationKey ? { ...poi, type } : poi));
}
