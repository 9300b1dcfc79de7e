import type { TileCoordinate } from '@/lib/map/visible-tiles';
import type { FileStore } from '@/services/file-store';

/** Image decoders detect the format from the content, so all formats share one extension. */
const TILE_EXTENSION = '.tile';
const TEMPORARY_EXTENSION = '.part';

export interface TileIndex {
  /** A temporary file is listed too, but never under the name of a tile. */
  fileNames: ReadonlySet<string>;
  totalBytes: number;
}

export function getAreaDirectory(areaId: string): string {
  return `tiles/${areaId}`;
}

export function getTileFileName({ z, x, y }: TileCoordinate): string {
  return `${z}-${x}-${y}${TILE_EXTENSION}`;
}

export function getTilePath(areaId: string, tile: TileCoordinate): string {
  return `${getAreaDirectory(areaId)}/${getTileFileName(tile)}`;
}

export async function readTileIndex(fileStore: FileStore, areaId: string): Promise<TileIndex> {
  const { names, totalBytes } = await fileStore.listDirectory(getAreaDirectory(areaId));
  return { fileNames: new Set(names), totalBytes };
}

export function hasTile(tileIndex: TileIndex | undefined, tile: TileCoordinate): boolean {
  return tileIndex?.fileNames.has(getTileFileName(tile)) ?? false;
}

/** Writes under a temporary name first, so that a kill never leaves a truncated tile. */
export async function writeTile(
  fileStore: FileStore,
  areaId: string,
  tile: TileCoordinate,
  bytes: Uint8Array,
): Promise<void> {
  const path = getTilePath(areaId, tile);
  const temporaryPath = `${path}${TEMPORARY_EXTENSION}`;
  await fileStore.writeBytes(temporaryPath, bytes);
  await fileStore.moveFile(temporaryPath, path);
}
