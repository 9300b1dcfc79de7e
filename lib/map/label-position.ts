import {
  convertToScreen,
  type MapInsets,
  type Point,
  type Size,
  type Viewport,
} from '@/lib/map/viewport';
import type { MarkerFootprint } from '@/lib/map/visible-markers';
import { clamp } from '@/lib/math';

/** In points. */
const MIN_GAP = 2;
const SEARCH_STEP = 8;

/**
 * Returns the offset from the bottom left corner of `area` at which a label covers no marker. It
 * searches upwards, then to the right. If nothing is clear, the label stays in the corner.
 */
export function findClearLabelOffset(
  labelSize: Size,
  area: MapInsets,
  markers: readonly MarkerFootprint[],
  viewport: Viewport,
): Point {
  const circles = markers.map((marker) => ({
    ...convertToScreen(viewport, marker),
    radius: marker.diameter / 2 + MIN_GAP,
  }));

  function isClear(offset: Point): boolean {
    const left = area.left + offset.x;
    const bottom = viewport.height - area.bottom + offset.y;
    return circles.every(({ x, y, radius }) => {
      const nearestX = clamp(x, left, left + labelSize.width);
      const nearestY = clamp(y, bottom - labelSize.height, bottom);
      return Math.hypot(x - nearestX, y - nearestY) >= radius;
    });
  }

  const freeWidth = viewport.width - area.left - area.right - labelSize.width;
  const freeHeight = viewport.height - area.top - area.bottom - labelSize.height;
  for (let x = 0; x <= freeWidth; x += SEARCH_STEP) {
    for (let y = 0; y >= -freeHeight; y -= SEARCH_STEP) {
      if (isClear({ x, y })) return { x, y };
    }
  }
  return { x: 0, y: 0 };
}
