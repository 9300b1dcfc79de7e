import type { Poi, Route, RouteStage } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import {
  countHuts,
  getGeometryFields,
  getLongestStageKm,
  getStageStats,
} from '@/lib/custom-route/route-fields';
import type { RouteLine } from '@/lib/geo/route-line';
import { findNearestPoi, isOvernightPoi } from '@/lib/plan/plan-pois';
import type { CustomRoute } from '@/lib/records/record-types';

/** A stage that ends this close to an overnight POI, along the line, ends at that POI. */
const STAGE_END_RADIUS_KM = 0.3;

/** A GPX file has no region, season, difficulty or remoteness; screens hide these fields. */
export function summarizeCustomRoute(customRoute: CustomRoute): Route {
  const { id, name, distanceKm, ascentM, descentM, profileM, isLoop, pois } = customRoute;
  return {
    id,
    name,
    distanceKm,
    ascentM,
    descentM,
    profileM,
    isLoop,
    days: customRoute.stageEndKms.length,
    longestStageKm: getLongestStageKm(customRoute.stageEndKms),
    hutCount: countHuts(pois),
    transportAccess: pois.some((poi) => poi.type === 'transport'),
    updatedAt: customRoute.updatedAt,
    lineToleranceM: 0,
    region: '',
    countryCode: '',
    summary: '',
    difficulty: 'moderate',
    remoteness: 1,
    landscapes: [],
    bestMonths: [],
    popularity: 0,
    officialUrl: null,
    permitNote: null,
    isSample: false,
    deleted: false,
  };
}

export function buildCustomLoadedRoute(customRoute: CustomRoute, line: RouteLine): LoadedRoute {
  return {
    ...summarizeCustomRoute(customRoute),
    ...getGeometryFields(line),
    stages: buildStages(customRoute, line),
    pois: customRoute.pois,
    weather: [],
    source: 'custom',
  };
}

function buildStages({ id, pois, stageEndKms }: CustomRoute, line: RouteLine): RouteStage[] {
  const overnightPois = pois.filter(isOvernightPoi);
  const boundaryPoiIds = [0, ...stageEndKms].map((km) => findPoiIdAtKm(overnightPois, km));
  return stageEndKms.map((_, order) => ({
    ...getStageStats(line, stageEndKms, order),
    id: `${id}:${order}`,
    routeId: id,
    order,
    fromPoiId: boundaryPoiIds[order],
    toPoiId: boundaryPoiIds[order + 1],
  }));
}

function findPoiIdAtKm(pois: Poi[], km: number): string | null {
  const nearest = findNearestPoi(pois, km);
  return nearest && Math.abs(nearest.routeKm - km) <= STAGE_END_RADIUS_KM ? nearest.id : null;
}
