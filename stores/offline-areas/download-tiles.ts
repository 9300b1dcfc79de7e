import pLimit from 'p-limit';

import { retryWhileRateLimited } from '@/lib/api/rate-limit-retry';
import type { TileCoordinate } from '@/lib/map/visible-tiles';
import { getShortfallBytes } from '@/lib/offline/offline-area';
import { isCompleteImage } from '@/lib/offline/tile-image';
import { DownloadError } from '@/stores/offline-areas/download-error';
import type { DownloadDependencies } from '@/stores/offline-areas/plan-download';
import { getTileFileName, writeTile } from '@/stores/offline-areas/tile-files';

const CONCURRENCY = 6;
/** This many failures in a row mean that the connection or the disk is the cause. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

interface DownloadOptions {
  areaId: string;
  tiles: TileCoordinate[];
  signal: AbortSignal;
  onTileStored(sizeBytes: number): void;
  onRateLimitChange(retryAt: string | null): void;
}

/**
 * Resolves once every tile is stored or known to be absent from the tile source. Otherwise rejects
 * with the last error. In both cases no write is still running.
 */
export async function downloadTiles(
  { api, fileStore }: DownloadDependencies,
  { areaId, tiles, signal, onTileStored, onRateLimitChange }: DownloadOptions,
): Promise<void> {
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;

  function isStopped(): boolean {
    return signal.aborted || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
  }

  async function downloadTile(tile: TileCoordinate): Promise<void> {
    const bytes = await retryWhileRateLimited(
      () => api.getTile(tile.z, tile.x, tile.y, signal),
      signal,
      onRateLimitChange,
    );
    if (bytes === null) return;
    if (!isCompleteImage(bytes)) {
      throw new DownloadError('connection', `${getTileFileName(tile)} is not a complete image`);
    }
    // The estimate is an average, and the reserve must remain for recordings and plans.
    if (getShortfallBytes(bytes.length, fileStore.getFreeBytes()) > 0) {
      throw new DownloadError('storage', 'free space is below RESERVED_BYTES');
    }
    await writeTile(fileStore, areaId, tile, bytes).catch((cause: unknown) => {
      throw new DownloadError('storage', `cannot write ${getTileFileName(tile)}`, { cause });
    });
    onTileStored(bytes.length);
  }

  async function downloadTileWithRetry(tile: TileCoordinate): Promise<void> {
    try {
      await downloadTile(tile);
    } catch (error) {
      if (isStopped()) throw error;
      await downloadTile(tile);
    }
  }

  await pLimit(CONCURRENCY).map(tiles, async (tile) => {
    if (isStopped()) return;
    try {
      await downloadTileWithRetry(tile);
      consecutiveFailureCount = 0;
    } catch (error) {
      errors.push(error);
      consecutiveFailureCount++;
    }
  });

  if (signal.aborted) throw new DownloadError('interrupted', 'signal was aborted');
  if (errors.length > 0) throw errors.at(-1);
}
