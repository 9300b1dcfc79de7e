import { describe, expect, it } from 'vitest';

import { buildViewport, MAP_SIZE } from '@/__tests__/support/geo-factories';
import {
  convertToLiveCamera,
  convertToViewport,
  getLayerTransform,
  getScreenOffset,
  panCamera,
  scaleCamera,
} from '@/lib/map/live-camera';
import { convertFromScreen, convertToScreen, convertToWorld } from '@/lib/map/viewport';

const ZOOM_RANGE = { minZoom: 6, maxZoom: 17 };
const viewport = buildViewport(12, { lat: 46, lon: 8 });
const camera = convertToLiveCamera(viewport);

describe('scaleCamera', () => {
  it('keeps the location under the focal point still', () => {
    const location = convertFromScreen(viewport, { x: 300, y: 100 });

    const scaledCamera = scaleCamera(camera, 3, { x: 100, y: -300 }, ZOOM_RANGE);

    expect(convertToScreen(convertToViewport(scaledCamera, MAP_SIZE), location)).toEqual({
      x: expect.closeTo(300),
      y: expect.closeTo(100),
    });
  });

  it('does not jump when it starts outside the zoom range', () => {
    const distantCamera = convertToLiveCamera(buildViewport(3));

    const scaledCamera = scaleCamera(distantCamera, 2, { x: 0, y: 0 }, ZOOM_RANGE);

    expect(convertToViewport(scaledCamera, MAP_SIZE).zoom).toBe(4);
  });
});

describe('getLayerTransform', () => {
  it('moves a layer by the panned offset', () => {
    expect(getLayerTransform(camera, panCamera(camera, { x: 40, y: -10 }))).toEqual([
      { translateX: expect.closeTo(40) },
      { translateY: expect.closeTo(-10) },
      { scale: 1 },
    ]);
  });
});

describe('at the antimeridian', () => {
  const taveuniCamera = convertToLiveCamera(buildViewport(12, { lat: 0, lon: 180 }));

  it('pans across it', () => {
    const pannedCamera = panCamera(taveuniCamera, { x: -100, y: 0 });

    expect(getScreenOffset(pannedCamera, taveuniCamera).x).toBeCloseTo(-100);
  });

  it.each([180.01, -179.99])('pins longitude %d just east of it', (lon) => {
    expect(getScreenOffset(taveuniCamera, convertToWorld({ lat: 0, lon })).x).toBeCloseTo(29.13);
  });
});
