import { describe, expect, it } from 'vitest';

import { buildViewport, MAP_SIZE } from '@/__tests__/support/geo-factories';
import {
  convertFromScreen,
  convertToScreen,
  fitViewport,
  getMetresPerPoint,
  NO_INSETS,
} from '@/lib/map/viewport';

describe('convertToScreen', () => {
  it.each([180.01, -179.99])('puts longitude %d just east of the antimeridian', (lon) => {
    const viewport = buildViewport(12, { lat: 0, lon: 180 });

    expect(convertToScreen(viewport, { lat: 0, lon }).x).toBeCloseTo(229.13);
  });
});

describe('convertFromScreen', () => {
  it('inverts convertToScreen', () => {
    const viewport = buildViewport(13.4, { lat: -41.7, lon: 146 });

    const point = convertToScreen(viewport, convertFromScreen(viewport, { x: 12, y: 700 }));

    expect(point).toEqual({ x: expect.closeTo(12), y: expect.closeTo(700) });
  });
});

describe('fitViewport', () => {
  it('frames the bbox inside the area that the insets leave visible', () => {
    const insets = { ...NO_INSETS, top: 100, bottom: 400 };

    const viewport = fitViewport([8, 46, 8, 46.5], MAP_SIZE, insets, 20);

    expect(convertToScreen(viewport, { lat: 46.5, lon: 8 }).y).toBeCloseTo(120);
    expect(convertToScreen(viewport, { lat: 46, lon: 8 }).y).toBeCloseTo(380);
  });

  it('limits the zoom for a single point', () => {
    expect(fitViewport([8, 46, 8, 46], MAP_SIZE, NO_INSETS, 20).zoom).toBe(16);
  });

  it('stays finite when the insets cover the whole map', () => {
    const insets = { ...NO_INSETS, bottom: 900 };

    expect(fitViewport([8, 46, 9, 47], MAP_SIZE, insets, 20).zoom).toBeCloseTo(5.54);
  });
});

describe('getMetresPerPoint', () => {
  it('is half as much at 60° N as at the equator', () => {
    expect(getMetresPerPoint(buildViewport(10))).toBeCloseTo(152.7, 1);
    expect(getMetresPerPoint(buildViewport(10, { lat: 60, lon: 0 }))).toBeCloseTo(76.35, 1);
  });
});
