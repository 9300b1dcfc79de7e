import type { LatLon } from '@/lib/geo/geo-point';
import { convertToScreen, getDistanceOutside, type Point, type Viewport } from '@/lib/map/viewport';

export interface MarkerFootprint extends LatLon {
  /** In points. */
  diameter: number;
}

interface Circle extends Point {
  diameter: number;
}

/** In points. The gap lets the line show between the markers on it. */
const MIN_GAP = 10;

/**
 * Drops the markers that are far off screen or would crowd another. A larger marker wins, then
 * an earlier one; the others appear as the hiker zooms in.
 */
export function selectVisibleMarkers<Marker extends MarkerFootprint>(
  markers: readonly Marker[],
  viewport: Viewport,
): Marker[] {
  const visibleMarkers: Marker[] = [];
  const circles: Circle[] = [];
  for (const marker of [...markers].sort((first, second) => second.diameter - first.diameter)) {
    const { x, y } = convertToScreen(viewport, marker);
    const circle = { x, y, diameter: marker.diameter };
    if (getDistanceOutside(viewport, circle) > viewport.height) continue;
    if (hasOverlap(circle, circles)) continue;
    visibleMarkers.push(marker);
    circles.push(circle);
  }
  return visibleMarkers;
}

function hasOverlap(circle: Circle, others: Circle[]): boolean {
  // Markers come in route order, so the latest ones are the likeliest to overlap.
  for (let index = others.length - 1; index >= 0; index--) {
    const other = others[index];
    const deltaX = other.x - circle.x;
    const deltaY = other.y - circle.y;
    const minDistance = (other.diameter + circle.diameter) / 2 + MIN_GAP;
    if (deltaX * deltaX + deltaY * deltaY < minDistance * minDistance) return true;
  }
  return false;
}
