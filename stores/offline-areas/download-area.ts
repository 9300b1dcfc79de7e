import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { BYTES_PER_MB } from '@/lib/format/units';
import { getStoredPercent, type OfflineArea } from '@/lib/offline/offline-area';
import { DownloadError } from '@/stores/offline-areas/download-error';
import { downloadTiles } from '@/stores/offline-areas/download-tiles';
import { planDownload, type DownloadDependencies } from '@/stores/offline-areas/plan-download';

interface AreaDownload {
  areaId: string;
  route: LoadedRoute;
  signal: AbortSignal;
  /** Called at most once per percent, and once more when the download ends. */
  onProgress(changes: Partial<OfflineArea>): void;
  onRateLimitChange(retryAt: string | null): void;
}

/** Downloads the tiles that an area lacks. Resolves to the count that the tile source lacks too. */
export async function downloadArea(
  dependencies: DownloadDependencies,
  { areaId, route, signal, onProgress, onRateLimitChange }: AreaDownload,
): Promise<number> {
  const plan = await planDownload(dependencies, route, areaId, signal);
  const { minZoom, maxZoom, attribution, tileCount, remainingTiles, shortfallBytes } = plan;
  let storedTileCount = tileCount - remainingTiles.length;
  let storedBytes = plan.storedBytes;
  let reportedPercent = 0;

  function reportProgress(): void {
    reportedPercent = getStoredPercent({ tileCount, storedTileCount });
    onProgress({ tileCount, storedTileCount, sizeMb: storedBytes / BYTES_PER_MB });
  }

  function countTile(sizeBytes: number): void {
    storedTileCount++;
    storedBytes += sizeBytes;
    if (getStoredPercent({ tileCount, storedTileCount }) > reportedPercent) reportProgress();
  }

  const { distanceKm: routeDistanceKm, line } = route;
  onProgress({ minZoom, maxZoom, attribution, routeDistanceKm, bbox: line.bbox });
  reportProgress();
  if (shortfallBytes > 0) throw new DownloadError('storage', `shortfallBytes is ${shortfallBytes}`);

  const options = {
    areaId,
    tiles: remainingTiles,
    signal,
    onTileStored: countTile,
    onRateLimitChange,
  };
  await downloadTiles(dependencies, options).finally(reportProgress);
  if (storedTileCount === 0) throw new DownloadError('noCoverage', 'tile source has no such tiles');
  return tileCount - storedTileCount;
}
