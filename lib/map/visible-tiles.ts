import {
  convertWorldToScreen,
  expandViewport,
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  unwrapWorldX,
  type Point,
  type Viewport,
  type ZoomRange,
} from '@/lib/map/viewport';
import { clamp } from '@/lib/math';

export interface TileSource extends ZoomRange {
  /** Returns null where the source has no tile. */
  getTileUri(z: number, x: number, y: number): string | null;
  attribution: string;
}

export interface TileCoordinate extends Point {
  z: number;
}

export interface VisibleTile extends TileCoordinate {
  uri: string;
}

/** How many zoom levels beyond its own a source's tiles are still worth showing. */
const MAX_SCALED_LEVELS = 2;
const BACKDROP_LEVEL_OFFSET = 3;

export function getZoomRange(source: TileSource | null): ZoomRange {
  if (!source) return { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM };
  return {
    minZoom: Math.max(MIN_ZOOM, source.minZoom - MAX_SCALED_LEVELS),
    maxZoom: Math.min(MAX_ZOOM, source.maxZoom + MAX_SCALED_LEVELS),
  };
}

/**
 * Lists the tiles to draw, bottom first. Under the sharp tiles lie those of `previousViewport`,
 * which show while they load, and a coarse, wider backdrop, which shows during a fast pan.
 */
export function selectTiles(
  source: TileSource,
  viewport: Viewport,
  previousViewport: Viewport = viewport,
): VisibleTile[] {
  const level = getTileLevel(source, viewport);
  if (level === null) return [];

  const previousLevel = getTileLevel(source, previousViewport);
  const backdropLevel = Math.max(source.minZoom, level - BACKDROP_LEVEL_OFFSET);
  const backdropViewport = expandViewport(viewport, viewport.width);
  const layers = [
    listTiles(source, backdropViewport, backdropLevel),
    previousLevel === null ? [] : listTiles(source, previousViewport, previousLevel),
    listTiles(source, viewport, level),
  ];
  return keepLastOccurrences(layers.flat());
}

/** Returns the centre and side length of `tile` in the screen coordinates of `viewport`. */
export function getTileFrame(tile: TileCoordinate, viewport: Viewport): Point & { size: number } {
  const tilesPerSide = 2 ** tile.z;
  const center = convertWorldToScreen(viewport, {
    x: unwrapWorldX((tile.x + 0.5) / tilesPerSide, viewport.x),
    y: (tile.y + 0.5) / tilesPerSide,
  });
  return { ...center, size: getWorldSize(viewport.zoom) / tilesPerSide };
}

function getTileLevel(source: TileSource, viewport: Viewport): number | null {
  const level = Math.round(viewport.zoom);
  if (level < source.minZoom - MAX_SCALED_LEVELS) return null;
  return clamp(level, source.minZoom, source.maxZoom);
}

/** Lists the tiles of level `z` that cover `viewport`; an ancestor replaces a missing one. */
function listTiles(source: TileSource, viewport: Viewport, z: number): VisibleTile[] {
  const worldSize = getWorldSize(viewport.zoom);
  const [minX, maxX] = getTileSpan(viewport.x, viewport.width / worldSize, z);
  const [minY, maxY] = getTileSpan(viewport.y, viewport.height / worldSize, z);
  const tiles: VisibleTile[] = [];
  for (let y = Math.max(minY, 0); y <= Math.min(maxY, 2 ** z - 1); y++) {
    for (let x = minX; x <= maxX; x++) {
      const tile = findTileOrAncestor(source, { z, x: wrapTileX(x, z), y });
      if (tile) tiles.push(tile);
    }
  }
  return tiles.sort((first, second) => first.z - second.z);
}

function getTileSpan(worldCenter: number, worldExtent: number, z: number): number[] {
  return [worldCenter - worldExtent / 2, worldCenter + worldExtent / 2].map((edge) =>
    Math.floor(edge * 2 ** z),
  );
}

/** Returns the column within the world that `x` repeats. */
function wrapTileX(x: number, z: number): number {
  return x - Math.floor(x / 2 ** z) * 2 ** z;
}

function findTileOrAncestor(source: TileSource, { z, x, y }: TileCoordinate): VisibleTile | null {
  if (z < source.minZoom) return null;
  const uri = source.getTileUri(z, x, y);
  return uri ? { z, x, y, uri } : findTileOrAncestor(source, { z: z - 1, x: x >> 1, y: y >> 1 });
}

function keepLastOccurrences(tiles: VisibleTile[]): VisibleTile[] {
  const tilesByUri = new Map<string, VisibleTile>();
  for (const tile of tiles) {
    tilesByUri.delete(tile.uri);
    tilesByUri.set(tile.uri, tile);
  }
  return [...tilesByUri.values()];
}
