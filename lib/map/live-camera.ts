import {
  getWorldSize,
  TILE_SIZE,
  unwrapWorldX,
  type Point,
  type Size,
  type Viewport,
  type ZoomRange,
} from '@/lib/map/viewport';
import { clamp } from '@/lib/math';

/**
 * The camera as the UI thread animates it. Interpolating all three values linearly keeps the focal
 * point of a zoom still, which interpolating a zoom level would not.
 */
export type LiveCamera = {
  x: number;
  y: number;
  /** World units per screen point. */
  resolution: number;
};

export type LayerTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

export function convertToLiveCamera({ x, y, zoom }: Viewport): LiveCamera {
  'worklet';
  return { x, y, resolution: 1 / getWorldSize(zoom) };
}

export function convertToViewport({ x, y, resolution }: LiveCamera, size: Size): Viewport {
  return { x, y, zoom: -Math.log2(resolution * TILE_SIZE), width: size.width, height: size.height };
}

/** Moves the map's content by `offset` screen points, keeping the centre between the poles. */
export function panCamera(camera: LiveCamera, offset: Point): LiveCamera {
  'worklet';
  return {
    x: camera.x - offset.x * camera.resolution,
    y: clamp(camera.y - offset.y * camera.resolution, 0, 1),
    resolution: camera.resolution,
  };
}

/** Magnifies by `scale` around `focalOffset`, a screen offset from the view's centre. */
export function scaleCamera(
  camera: LiveCamera,
  scale: number,
  focalOffset: Point,
  zoomRange: ZoomRange,
): LiveCamera {
  'worklet';
  // A fitted route may start outside zoomRange; the first pinch must not jump into it.
  const resolution = clamp(
    camera.resolution / scale,
    Math.min(camera.resolution, 1 / getWorldSize(zoomRange.maxZoom)),
    Math.max(camera.resolution, 1 / getWorldSize(zoomRange.minZoom)),
  );
  return {
    x: camera.x + focalOffset.x * (camera.resolution - resolution),
    y: camera.y + focalOffset.y * (camera.resolution - resolution),
    resolution,
  };
}

/** Returns the screen offset of a world point's nearest copy from the view's centre. */
export function getScreenOffset(camera: LiveCamera, world: Point): Point {
  'worklet';
  return {
    x: (unwrapWorldX(world.x, camera.x) - camera.x) / camera.resolution,
    y: (world.y - camera.y) / camera.resolution,
  };
}

export function getScreenDistance(camera: LiveCamera, world: Point): number {
  'worklet';
  const { x, y } = getScreenOffset(camera, world);
  return Math.hypot(x, y);
}

/** Returns the transform that shows a view drawn for `drawnCamera` as `camera` sees it. */
export function getLayerTransform(drawnCamera: LiveCamera, camera: LiveCamera): LayerTransform {
  'worklet';
  const offset = getScreenOffset(camera, drawnCamera);
  return [
    { translateX: offset.x },
    { translateY: offset.y },
    { scale: drawnCamera.resolution / camera.resolution },
  ];
}
