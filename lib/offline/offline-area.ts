import { greatest } from 'd3-array';
import { z } from 'zod';

import type { TileMetadata } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { BYTES_PER_MB } from '@/lib/format/units';
import type { ZoomRange } from '@/lib/map/viewport';
import type { TileCoordinate } from '@/lib/map/visible-tiles';
import { clamp } from '@/lib/math';
import { listCorridorTiles } from '@/lib/offline/corridor-tiles';

export const RESERVED_BYTES = 500 * BYTES_PER_MB;
export const CORRIDOR_HALF_WIDTH_M = 2000;
const MIN_DOWNLOAD_ZOOM = 8;
const MAX_DOWNLOAD_ZOOM = 15;
const ROUTE_CHANGE_THRESHOLD_KM = 0.2;

const downloadFailureSchema = z.enum([
  'interrupted',
  'connection',
  'server',
  'signedOut',
  'storage',
  'unavailable',
  'noCoverage',
]);

/** One directory of tiles. A refresh is a second area, which replaces the first once ready. */
export const offlineAreaSchema = z.object({
  id: z.uuid(),
  /** Null for a guest. An area shows where its owner walks, so no other account sees it. */
  ownerId: z.string().nullable(),
  routeId: z.string(),
  routeDistanceKm: z.number(),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minZoom: z.int(),
  maxZoom: z.int(),
  attribution: z.string(),
  sizeMb: z.number(),
  tileCount: z.int(),
  storedTileCount: z.int(),
  status: z.enum(['queued', 'downloading', 'ready', 'failed']),
  failure: downloadFailureSchema.nullable(),
  /** Of the route's first area, so that a refresh keeps its position in the list. */
  createdAt: z.iso.datetime(),
  downloadedAt: z.iso.datetime().nullable(),
});

export type DownloadFailure = z.infer<typeof downloadFailureSchema>;
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

export interface RouteAreas {
  readyArea: OfflineArea | undefined;
  /** A first download or a refresh that is queued, running or failed. */
  pendingArea: OfflineArea | undefined;
}

export function createOfflineArea(
  route: LoadedRoute,
  identity: Pick<OfflineArea, 'id' | 'ownerId' | 'createdAt'>,
): OfflineArea {
  return {
    ...identity,
    routeId: route.id,
    routeDistanceKm: route.distanceKm,
    bbox: route.line.bbox,
    minZoom: MIN_DOWNLOAD_ZOOM,
    maxZoom: MAX_DOWNLOAD_ZOOM,
    attribution: '',
    sizeMb: 0,
    tileCount: 0,
    storedTileCount: 0,
    status: 'queued',
    failure: null,
    downloadedAt: null,
  };
}

export function findRouteAreas(areas: OfflineArea[], routeId: string | undefined): RouteAreas {
  const routeAreas = areas.filter((area) => area.routeId === routeId);
  const readyAreas = routeAreas.filter((area) => area.status === 'ready');
  return {
    readyArea: greatest(readyAreas, (area) => area.downloadedAt),
    pendingArea: routeAreas.find((area) => area.status !== 'ready'),
  };
}

export function isInProgress(area: OfflineArea): boolean {
  return area.status === 'queued' || area.status === 'downloading';
}

/** Rounds down, so that only a complete area reaches 100. */
export function getStoredPercent(area: Pick<OfflineArea, 'tileCount' | 'storedTileCount'>): number {
  return area.tileCount === 0 ? 0 : Math.floor((100 * area.storedTileCount) / area.tileCount);
}

/** In a ready area, these are the tiles that the tile source does not have. */
export function countMissingTiles(area: OfflineArea): number {
  return area.tileCount - area.storedTileCount;
}

/** After a catalogue update or a change of exact track, the line may leave the corridor. */
export function hasRouteChanged(area: OfflineArea, routeDistanceKm: number): boolean {
  return Math.abs(area.routeDistanceKm - routeDistanceKm) > ROUTE_CHANGE_THRESHOLD_KM;
}

export function getDownloadZoomRange({ minZoom, maxZoom }: TileMetadata): ZoomRange {
  return {
    minZoom: clamp(MIN_DOWNLOAD_ZOOM, minZoom, maxZoom),
    maxZoom: clamp(MAX_DOWNLOAD_ZOOM, minZoom, maxZoom),
  };
}

export function listRouteTiles(route: LoadedRoute, zoomRange: ZoomRange): TileCoordinate[] {
  const halfWidthM = CORRIDOR_HALF_WIDTH_M + route.lineToleranceM;
  return listCorridorTiles(route.line, halfWidthM, zoomRange);
}

/** Returns the bytes to free before downloading: 0 if it fits or `freeBytes` is unknown. */
export function getShortfallBytes(downloadBytes: number, freeBytes: number | null): number {
  return freeBytes === null ? 0 : Math.max(0, downloadBytes - (freeBytes - RESERVED_BYTES));
}
