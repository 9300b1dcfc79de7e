import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Bbox, type LatLon } from '@/lib/geo/geo-point';
import { clamp } from '@/lib/math';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The margins of a map view that other content covers, in points. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * A north-up view. `x` and `y` are its centre in world coordinates: Web Mercator in [0, 1].
 * Beyond the antimeridian, `x` may leave that range.
 */
export interface Viewport extends Point, Size {
  /** The world is `TILE_SIZE * 2 ** zoom` points wide. */
  zoom: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };
export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

const MAX_FIT_ZOOM = 16;
const MAX_MERCATOR_LAT = 85.051129;
const MIN_FIT_EXTENT = 48;

export function convertToWorld({ lat, lon }: LatLon): Point {
  const sine = Math.sin(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function convertToLatLon({ x, y }: Point): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** The world repeats along x. Returns the copy of `x` that is nearest to `referenceX`. */
export function unwrapWorldX(x: number, referenceX: number): number {
  'worklet';
  return x + Math.round(referenceX - x);
}

export function convertWorldToScreen(viewport: Viewport, world: Point): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (world.x - viewport.x) * worldSize + viewport.width / 2,
    y: (world.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

/** Projects the copy of `location` that is nearest to the viewport. */
export function convertToScreen(viewport: Viewport, location: LatLon): Point {
  const { x, y } = convertToWorld(location);
  return convertWorldToScreen(viewport, { x: unwrapWorldX(x, viewport.x), y });
}

export function convertScreenToWorld(viewport: Viewport, point: Point): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (point.x - viewport.width / 2) / worldSize,
    y: viewport.y + (point.y - viewport.height / 2) / worldSize,
  };
}

export function convertFromScreen(viewport: Viewport, point: Point): LatLon {
  return convertToLatLon(convertScreenToWorld(viewport, point));
}

/** Returns the ground length of the world's width at `lat`. */
export function getWorldLengthM(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getMetresPerPoint(viewport: Viewport): number {
  return getWorldLengthM(convertToLatLon(viewport).lat) / getWorldSize(viewport.zoom);
}

/** Returns the screen point at the centre of the area that `insets` leave visible. */
export function getVisibleCenter(size: Size, insets: MapInsets): Point {
  return {
    x: (size.width + insets.left - insets.right) / 2,
    y: (size.height + insets.top - insets.bottom) / 2,
  };
}

/** Returns the viewport that shows `location` at the centre of the visible area. */
export function centerViewport(
  location: LatLon,
  zoom: number,
  size: Size,
  insets: MapInsets,
): Viewport {
  const world = convertToWorld(location);
  const visibleCenter = getVisibleCenter(size, insets);
  const worldSize = getWorldSize(zoom);
  return {
    x: world.x - (visibleCenter.x - size.width / 2) / worldSize,
    y: world.y - (visibleCenter.y - size.height / 2) / worldSize,
    zoom,
    width: size.width,
    height: size.height,
  };
}

/** Returns the closest viewport that shows `bbox` with `padding` points around it. */
export function fitViewport(bbox: Bbox, size: Size, insets: MapInsets, padding: number): Viewport {
  const [west, south, east, north] = bbox;
  const topLeft = convertToWorld({ lat: north, lon: west });
  const bottomRight = convertToWorld({ lat: south, lon: east });
  const width = size.width - insets.left - insets.right - 2 * padding;
  const height = size.height - insets.top - insets.bottom - 2 * padding;
  const worldSize = Math.min(
    Math.max(width, MIN_FIT_EXTENT) / (bottomRight.x - topLeft.x),
    Math.max(height, MIN_FIT_EXTENT) / (bottomRight.y - topLeft.y),
  );
  const zoom = clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM);
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return centerViewport(convertToLatLon(center), zoom, size, insets);
}

/** Grows a viewport by `margin` points on every side, at the same centre and zoom. */
export function expandViewport(viewport: Viewport, margin: number): Viewport {
  return { ...viewport, width: viewport.width + 2 * margin, height: viewport.height + 2 * margin };
}

/** Returns how far `point` lies outside a rectangle of `size` along either axis; 0 inside it. */
export function getDistanceOutside(size: Size, { x, y }: Point): number {
  return Math.max(0, -x, -y, x - size.width, y - size.height);
}
