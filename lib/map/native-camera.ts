import { RADIANS_PER_DEGREE, type LatLon } from '@/lib/geo/geo-point';
import {
  centerViewport,
  convertFromScreen,
  getVisibleCenter,
  TILE_SIZE,
  type MapInsets,
  type Size,
  type Viewport,
} from '@/lib/map/viewport';

/** A native map's camera. It aims at the centre of the area inside the map's padding. */
export interface NativeCamera {
  center: LatLon;
  zoom: number;
}

/** Google Maps uses the same zoom scale as Viewport. */
export function convertToGoogleCamera(viewport: Viewport, padding: MapInsets): NativeCamera {
  return {
    center: convertFromScreen(viewport, getVisibleCenter(viewport, padding)),
    zoom: viewport.zoom,
  };
}

/**
 * expo-maps asks MapKit to fit a region of `360 / 2 ** zoom` degrees along both axes. On screen
 * that region is taller than it is wide by 1 / cos(lat).
 */
export function convertToAppleCamera(viewport: Viewport, padding: MapInsets): NativeCamera {
  const { center } = convertToGoogleCamera(viewport, padding);
  const regionWidth = Math.min(
    viewport.width - padding.left - padding.right,
    (viewport.height - padding.top - padding.bottom) * Math.cos(center.lat * RADIANS_PER_DEGREE),
  );
  return { center, zoom: viewport.zoom + Math.log2(TILE_SIZE / regionWidth) };
}

/** In a camera event, `360 / 2 ** zoom` is the longitude span of the whole visible region. */
export function convertFromAppleCamera(
  { center, zoom }: NativeCamera,
  size: Size,
  padding: MapInsets,
): Viewport {
  const regionWidth = size.width - padding.left - padding.right;
  return centerViewport(center, zoom + Math.log2(regionWidth / TILE_SIZE), size, padding);
}
