import { range } from 'd3-array';

import { getWorldSize, type Viewport } from '@/lib/map/viewport';

/** The side of a cell at a whole zoom level, in points. */
const CELL_SIZE = 64;

/** Returns SVG path data for a grid that is fixed to the ground, so that it shows movement. */
export function buildGridPath(viewport: Viewport): string {
  const { width, height, zoom } = viewport;
  const cellSize = CELL_SIZE * 2 ** (zoom - Math.round(zoom));

  function listOffsets(worldCenter: number, extent: number): string[] {
    const edge = worldCenter * getWorldSize(zoom) - extent / 2;
    const firstOffset = Math.ceil(edge / cellSize) * cellSize - edge;
    return range(firstOffset, extent, cellSize).map((offset) => offset.toFixed(1));
  }

  return [
    ...listOffsets(viewport.x, width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(viewport.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}
