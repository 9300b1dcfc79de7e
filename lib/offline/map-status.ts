import {
  countMissingTiles,
  hasRouteChanged,
  type OfflineArea,
  type RouteAreas,
} from '@/lib/offline/offline-area';

type PendingStatus = 'queued' | 'downloading' | 'paused' | 'failed';
export type MapStatus = 'none' | PendingStatus | 'ready' | 'gaps' | 'outdated';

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

export function getPendingStatus({ status, failure }: OfflineArea): PendingStatus {
  if (status === 'queued' || status === 'downloading') return status;
  return failure === 'interrupted' ? 'paused' : 'failed';
}
