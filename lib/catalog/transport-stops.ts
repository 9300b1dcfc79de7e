import type { Poi, RouteDetail } from '@/lib/api/generated/types.gen';

const TERMINUS_RADIUS_KM = 1.5;

export interface TransportStop {
  poi: Poi;
  terminus: 'start' | 'finish' | 'startAndFinish' | null;
}

function getTerminus(
  { distanceKm, isLoop }: RouteDetail,
  { routeKm }: Poi,
): TransportStop['terminus'] {
  if (Math.min(routeKm, distanceKm - routeKm) > TERMINUS_RADIUS_KM) return null;
  if (isLoop) return 'startAndFinish';
  return routeKm < distanceKm / 2 ? 'start' : 'finish';
}

/** The stops at the start and the finish come first, then the others in walking order. */
export function listTransportStops(route: RouteDetail): TransportStop[] {
  const stops = route.pois
    .filter(({ type }) => type === 'transport')
    .map((poi) => ({ poi, terminus: getTerminus(route, poi) }));
  return [
    ...stops.filter(({ terminus }) => terminus),
    ...stops.filter(({ terminus }) => !terminus),
  ];
}
