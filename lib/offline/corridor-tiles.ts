import { pointToTileFraction } from '@mapbox/tilebelt';

import { getDistanceM, interpolatePoint, type GeoPoint } from '@/lib/geo/geo-point';
import type { RouteLine } from '@/lib/geo/route-line';
import { getWorldLengthM, type ZoomRange } from '@/lib/map/viewport';
import type { TileCoordinate } from '@/lib/map/visible-tiles';
import { clamp } from '@/lib/math';

const MAX_MERCATOR_LATITUDE = 85.05;
/** Every point of the line is within this distance of a sample. */
const SAMPLE_SPACING_M = 150;

/** Lists the tiles within `halfWidthM` of the line, lowest zoom first. */
export function listCorridorTiles(
  { points }: RouteLine,
  halfWidthM: number,
  { minZoom, maxZoom }: ZoomRange,
): TileCoordinate[] {
  let tileIndexes = new Set<number>();
  for (const sample of resampleLine(points)) {
    addTilesInCircle(tileIndexes, sample, halfWidthM + SAMPLE_SPACING_M, maxZoom);
  }

  const levels: TileCoordinate[][] = [];
  for (let z = maxZoom; z >= minZoom; z--) {
    const gridSize = 2 ** z;
    const tiles = Array.from(tileIndexes, (index) => ({
      z,
      x: index % gridSize,
      y: Math.floor(index / gridSize),
    }));
    levels.unshift(tiles);
    tileIndexes = new Set(tiles.map(({ x, y }) => (y >> 1) * (gridSize / 2) + (x >> 1)));
  }
  return levels.flat();
}

/** Skips points that are close together and subdivides long segments. */
function resampleLine(points: GeoPoint[]): GeoPoint[] {
  const samples = [points[0]];
  for (let index = 1; index < points.length; index++) {
    if (getDistanceM(samples[samples.length - 1], points[index]) < SAMPLE_SPACING_M) continue;
    const from = points[index - 1];
    const to = points[index];
    const stepCount = Math.ceil(getDistanceM(from, to) / SAMPLE_SPACING_M);
    for (let step = 1; step <= stepCount; step++) {
      samples.push(interpolatePoint(from, to, step / stepCount));
    }
  }
  return samples;
}

/** A tile index is `y * gridSize + x`. */
function addTilesInCircle(
  tileIndexes: Set<number>,
  center: GeoPoint,
  radiusM: number,
  zoom: number,
): void {
  const gridSize = 2 ** zoom;
  const lat = clamp(center.lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  const [centerX, centerY] = pointToTileFraction(center.lon, lat, zoom);
  const radius = (radiusM * gridSize) / getWorldLengthM(lat);
  const maxY = Math.min(gridSize - 1, centerY + radius);

  for (let y = Math.max(0, Math.floor(centerY - radius)); y <= maxY; y++) {
    const rowOffset = clamp(centerY, y, y + 1) - centerY;
    const halfChord = Math.sqrt(radius ** 2 - rowOffset ** 2);
    for (let x = Math.floor(centerX - halfChord); x <= centerX + halfChord; x++) {
      tileIndexes.add(y * gridSize + ((x + gridSize) % gridSize));
    }
  }
}
