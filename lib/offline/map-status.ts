import {
  countMissingTiles,
  hasRouteChanged,
  type OfflineArea,
  type RouteAreas,
} from '@/lib/offline/offline-area';

export type MapStatus =
  'none' | 'queued' | 'downloading' | 'paused' | 'failed' | 'ready' | 'gaps' | 'outdated';

/** Describes the map that the hiker would see offline, so a ready area outranks its refresh. */
export function getMapStatus(
  { readyArea, pendingArea }: RouteAreas,
  routeDistanceKm: number | undefined,
): MapStatus {
  if (!readyArea) return pendingArea ? getPendingStatus(pendingArea) : 'none';
  if (countMissingTiles(readyArea) > 0) return 'gaps';
  const isOutdated = routeDistanceKm !== undefined && hasRouteChanged(readyArea, routeDistanceKm);
  return isOutdated ? 'outdated' : 'ready';
}

function getPendingStatus(area: OfflineArea): MapStatus {
  return area.failure === 'interrupted' ? 'paused' : area.status;
}
