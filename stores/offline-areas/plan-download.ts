import type { ApiClient } from '@/lib/api/api-client';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import type { ZoomRange } from '@/lib/map/viewport';
import type { TileCoordinate } from '@/lib/map/visible-tiles';
import {
  getShortfallBytes,
  getDownloadZoomRange,
  listRouteTiles,
} from '@/lib/offline/offline-area';
import type { FileStore } from '@/services/file-store';
import { DownloadError } from '@/stores/offline-areas/download-error';
import { hasTile, readTileIndex } from '@/stores/offline-areas/tile-files';

export interface DownloadDependencies {
  api: Pick<ApiClient, 'getTile' | 'getTileMetadata'>;
  fileStore: FileStore;
}

export interface DownloadPlan extends ZoomRange {
  attribution: string;
  tileCount: number;
  remainingTiles: TileCoordinate[];
  storedBytes: number;
  /** For `remainingTiles` only. */
  estimatedBytes: number;
  freeBytes: number | null;
  /** Above 0, the download is refused. */
  shortfallBytes: number;
}

/** Lists the tiles of `route` that the area `areaId`, if there is one yet, still lacks. */
export async function planDownload(
  { api, fileStore }: DownloadDependencies,
  route: LoadedRoute,
  areaId: string | undefined,
  signal?: AbortSignal,
): Promise<DownloadPlan> {
  const metadata = await api.getTileMetadata(signal);
  if (!metadata.isAvailable) throw new DownloadError('unavailable', 'server has no tile source');

  const zoomRange = getDownloadZoomRange(metadata);
  const tiles = listRouteTiles(route, zoomRange);
  const tileIndex = areaId === undefined ? undefined : await readTileIndex(fileStore, areaId);
  const remainingTiles = tiles.filter((tile) => !hasTile(tileIndex, tile));
  const estimatedBytes = remainingTiles.length * metadata.averageTileBytes;
  const freeBytes = fileStore.getFreeBytes();
  return {
    ...zoomRange,
    attribution: metadata.attribution,
    tileCount: tiles.length,
    remainingTiles,
    storedBytes: tileIndex?.totalBytes ?? 0,
    estimatedBytes,
    freeBytes,
    shortfallBytes: getShortfallBytes(estimatedBytes, freeBytes),
  };
}
