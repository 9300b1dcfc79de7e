import { roundToTenth } from '@/lib/math';

/** A square crop shows the middle 160 units, so the sun and the highest peak lie there. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 160;

export type Point = [x: number, y: number];

export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** With `bottomColor` or `bottomOpacity`, the fill is a vertical gradient over the shape. */
  bottomColor?: string;
  opacity?: number;
  bottomOpacity?: number;
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.map(([x, y]) => `${roundToTenth(x)},${roundToTenth(y)}`).join(' ')}Z`;
}

export function createEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const [left, top, rx, ry] = [x - radiusX, y, radiusX, radiusY].map(roundToTenth);
  return `M${left},${top}a${rx},${ry} 0 1 0 ${2 * rx},0a${rx},${ry} 0 1 0 ${-2 * rx},0Z`;
}

/** The area between `outline`, which spans the scene, and the horizontal line at `baseY`. */
export function createAreaPath(outline: Point[], baseY: number): string {
  return createPolygonPath([...outline, [SCENE_WIDTH, baseY], [0, baseY]]);
}

export function createBandPath(topY: number, bottomY: number): string {
  return createAreaPath(
    [
      [0, topY],
      [SCENE_WIDTH, topY],
    ],
    bottomY,
  );
}
