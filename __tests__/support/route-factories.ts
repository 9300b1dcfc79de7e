import { buildAntimeridianPoints } from '@/__tests__/support/geo-factories';
import type { Poi, RouteDetail } from '@/lib/api/generated/types.gen';
import { createLoadedRoute } from '@/lib/catalog/loaded-route';
import { getElevationChange, sampleProfile } from '@/lib/geo/line-queries';
import { createRouteLine } from '@/lib/geo/route-line';

const KM_PER_DEGREE = 111.19508;
const START = { lat: 46, lon: 8 };
const POINTS_PER_KM = 4;

export const ROUTE_ID = buildId(1);

/** Returns a valid UUID that is the same for the same number. */
export function buildId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** Factory routes run due north. Returns the position at `routeKm`, `offsetM` to the east. */
export function getRoutePosition(routeKm: number, offsetM = 0) {
  const lat = START.lat + routeKm / KM_PER_DEGREE;
  return { lat, lon: START.lon + offsetM / 1000 / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180) };
}

export function buildPoi(overrides: Partial<Poi> = {}): Poi {
  const { routeKm = 10, distanceFromLineM = 0 } = overrides;
  return {
    id: buildId(1_000_000 + Math.round(routeKm * 1000)),
    routeId: ROUTE_ID,
    type: 'hut',
    name: `Hut ${routeKm}`,
    ...getRoutePosition(routeKm, distanceFromLineM),
    altM: null,
    routeKm,
    distanceFromLineM,
    seasonOpen: [6, 7, 8, 9],
    bookingNote: null,
    ...overrides,
  };
}

export interface RouteOptions extends Partial<RouteDetail> {
  /** The last value is the route's length. Each other one gets a hut, unless `pois` is given. */
  stageEndKms?: number[];
  getAltitudeM?: (routeKm: number) => number | null;
}

export function buildRouteDetail({
  id = ROUTE_ID,
  stageEndKms = [15, 30, 45],
  getAltitudeM = (routeKm) => 1000 + 40 * routeKm,
  pois = stageEndKms.slice(0, -1).map((routeKm) => buildPoi({ routeId: id, routeKm })),
  ...overrides
}: RouteOptions = {}): RouteDetail {
  const distanceKm = stageEndKms[stageEndKms.length - 1];
  const cumulativeDistancesKm = Array.from(
    { length: Math.ceil(distanceKm * POINTS_PER_KM) + 1 },
    (_, index) => Math.min(index / POINTS_PER_KM, distanceKm),
  );
  const points = cumulativeDistancesKm.map((km) => ({
    ...getRoutePosition(km),
    altM: getAltitudeM(km),
  }));
  const line = createRouteLine(points, cumulativeDistancesKm);
  const findPoiId = (km: number) => pois.find(({ routeKm }) => routeKm === km)?.id ?? null;
  const stages = stageEndKms.map((endKm, order) => {
    const startKm = stageEndKms[order - 1] ?? 0;
    const { ascentM, descentM } = getElevationChange(line, startKm, endKm);
    return {
      id: buildId(1000 + order),
      routeId: id,
      order,
      fromPoiId: findPoiId(startKm),
      toPoiId: findPoiId(endKm),
      startKm,
      endKm,
      distanceKm: endKm - startKm,
      ascentM: Math.round(ascentM),
      descentM: Math.round(descentM),
    };
  });
  return {
    id,
    name: 'North Ridge Trail',
    region: 'Valais',
    countryCode: 'CH',
    summary: 'A straight walk to the north.',
    days: stages.length,
    distanceKm,
    ascentM: Math.round(line.ascentM),
    descentM: Math.round(line.descentM),
    difficulty: 'moderate',
    remoteness: 2,
    landscapes: ['mountains'],
    popularity: 50,
    transportAccess: true,
    bestMonths: [7, 8, 9],
    updatedAt: '2027-01-01T00:00:00.000Z',
    isLoop: false,
    isSample: false,
    officialUrl: null,
    permitNote: null,
    lineToleranceM: 0,
    deleted: false,
    hutCount: pois.filter(({ type }) => type === 'hut').length,
    longestStageKm: Math.max(...stages.map((stage) => stage.distanceKm)),
    profileM: line.hasElevation ? sampleProfile(line, 48).map(Math.round) : [],
    geometry: {
      type: 'LineString',
      coordinates: points.map(({ lon, lat, altM }) => [lon, lat, altM]),
    },
    cumulativeDistancesKm,
    stages,
    pois,
    weather: [],
    ...overrides,
  };
}

export function buildLoadedRoute(options: RouteOptions = {}) {
  return createLoadedRoute(buildRouteDetail(options), 'catalog');
}

/** Two stages without POIs. The night is at 179.99° W. */
export const ANTIMERIDIAN_ROUTE_OPTIONS: RouteOptions = {
  stageEndKms: [3, 4],
  pois: [],
  geometry: {
    type: 'LineString',
    coordinates: buildAntimeridianPoints().map(({ lon, lat }) => [lon, lat, null]),
  },
  cumulativeDistancesKm: [0, 1, 3, 4],
};
