import type { Bbox, LatLon } from '@/lib/geo/geo-point';
import {
  centerViewport,
  convertFromScreen,
  fitViewport,
  getVisibleCenter,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapInsets,
  type Size,
  type Viewport,
} from '@/lib/map/viewport';
import { clamp } from '@/lib/math';

/** The map moves whenever the value changes. A gesture suspends `follow` until it is recentred. */
export type MapCamera =
  { kind: 'fit'; bbox: Bbox } | { kind: 'center' | 'follow'; center: LatLon; zoom?: number };

export interface CameraRequest {
  camera: MapCamera;
  size: Size;
  insets: MapInsets;
  fitAreas?: MapInsets[];
  renderer: 'platform' | 'tiles';
}

export interface CameraState {
  request: CameraRequest;
  /** Where the renderer was last told to move. Each new object starts a move. */
  target: Viewport;
  /** `target` until the renderer reports where it stopped. */
  viewport: Viewport;
  isMovedByUser: boolean;
}

const DEFAULT_CENTER_ZOOM = 14.5;
const FIT_PADDING = 32;

export function createCameraState(request: CameraRequest): CameraState {
  const { camera, size, insets } = request;
  const target =
    camera.kind === 'fit'
      ? fitLargestViewport(camera.bbox, request)
      : centerViewport(camera.center, camera.zoom ?? DEFAULT_CENTER_ZOOM, size, insets);
  return { request, target, viewport: target, isMovedByUser: false };
}

/** Returns `state` itself when `request` has the same values as the previous one. */
export function applyCameraRequest(state: CameraState, request: CameraRequest): CameraState {
  const previous = state.request;
  if (hasSameValues(previous, request)) return state;

  const isStillFollowing = previous.camera.kind === 'follow' && request.camera.kind === 'follow';
  const hasSameSubject = isStillFollowing || hasSameValues(previous.camera, request.camera);
  if (!state.isMovedByUser || !hasSameSubject) return createCameraState(request);
  if (hasSameView(previous, request)) return { ...state, request };

  // A new or resized renderer starts at `target`, which must be where the hiker left the map.
  const target = { ...state.viewport, ...request.size };
  return { ...state, request, target, viewport: target };
}

/** Zooms by `zoomDelta` levels around the centre of the visible area. */
export function zoomCamera(state: CameraState, zoomDelta: number): CameraState {
  const { size, insets } = state.request;
  const target = centerViewport(
    convertFromScreen(state.viewport, getVisibleCenter(size, insets)),
    clamp(state.viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM),
    size,
    insets,
  );
  return { ...state, target, viewport: target, isMovedByUser: true };
}

function fitLargestViewport(bbox: Bbox, { size, insets, fitAreas }: CameraRequest): Viewport {
  return (fitAreas ?? [insets])
    .map((area) => fitViewport(bbox, size, area, FIT_PADDING))
    .reduce((largest, viewport) => (viewport.zoom > largest.zoom ? viewport : largest));
}

/** The bottom inset counts because Apple's view ends there. */
function hasSameView(first: CameraRequest, second: CameraRequest): boolean {
  return (
    first.renderer === second.renderer &&
    first.insets.bottom === second.insets.bottom &&
    hasSameValues(first.size, second.size)
  );
}

function hasSameValues<Value>(first: Value, second: Value): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
