import { describe, expect, it } from 'vitest';

import { buildViewport, MAP_SIZE } from '@/__tests__/support/geo-factories';
import {
  applyCameraRequest,
  createCameraState,
  zoomCamera,
  type MapCamera,
} from '@/lib/map/camera-state';
import { convertToLatLon, convertToScreen, NO_INSETS } from '@/lib/map/viewport';

function buildRequest(camera: MapCamera, insets = NO_INSETS) {
  return { camera, size: MAP_SIZE, insets, renderer: 'platform' as const };
}

function buildFollowRequest(lon: number) {
  return buildRequest({ kind: 'follow', center: { lat: 46, lon }, zoom: 14 });
}

function buildFitRequest(east: number, insets = NO_INSETS) {
  return buildRequest({ kind: 'fit', bbox: [8, 46, east, 47] }, insets);
}

function buildPannedState(request: ReturnType<typeof buildRequest>) {
  return { ...createCameraState(request), viewport: buildViewport(9), isMovedByUser: true };
}

describe('createCameraState', () => {
  it('fits a tall bbox in the tall area', () => {
    const wideArea = { ...NO_INSETS, top: 600 };
    const tallArea = { ...NO_INSETS, left: 100, right: 100 };

    const { target } = createCameraState({ ...buildFitRequest(8), fitAreas: [wideArea, tallArea] });

    expect(convertToScreen(target, { lat: 47, lon: 8 }).y).toBeCloseTo(32);
  });
});

describe('applyCameraRequest', () => {
  it('ignores a new object with the same values', () => {
    const state = createCameraState(buildFitRequest(9));

    expect(applyCameraRequest(state, buildFitRequest(9))).toBe(state);
  });

  it('follows a moving position', () => {
    const state = applyCameraRequest(
      createCameraState(buildFollowRequest(8)),
      buildFollowRequest(9),
    );

    expect(convertToLatLon(state.target).lon).toBeCloseTo(9);
  });

  it('stops following after a gesture', () => {
    const state = buildPannedState(buildFollowRequest(8));

    expect(applyCameraRequest(state, buildFollowRequest(9)).target).toBe(state.target);
  });

  it('keeps a panned map still when the sheet changes height', () => {
    const state = buildPannedState(buildFitRequest(9));
    const request = buildFitRequest(9, { ...NO_INSETS, bottom: 300 });

    expect(applyCameraRequest(state, request).target).toEqual(state.viewport);
  });

  it('starts another renderer where the hiker left the map', () => {
    const state = buildPannedState(buildFitRequest(9));

    const nextState = applyCameraRequest(state, { ...state.request, renderer: 'tiles' });

    expect(nextState.target).toEqual(state.viewport);
  });

  it('frames a new bbox even after a gesture', () => {
    const state = applyCameraRequest(buildPannedState(buildFitRequest(9)), buildFitRequest(10));

    expect(convertToLatLon(state.target).lon).toBeCloseTo(9);
  });
});

describe('zoomCamera', () => {
  it('clamps the zoom', () => {
    const state = createCameraState(buildFollowRequest(8));

    expect([zoomCamera(state, 20).target.zoom, zoomCamera(state, -20).target.zoom]).toEqual([
      18, 2,
    ]);
  });
});
