import { describe, expect, it } from 'vitest';

import { buildViewport } from '@/__tests__/support/geo-factories';
import { buildLinePath } from '@/lib/map/line-path';
import { convertFromScreen } from '@/lib/map/viewport';

const viewport = buildViewport(14, { lat: 46, lon: 8 });

function buildPathThrough(screenPoints: number[][]) {
  const points = screenPoints.map(([x, y]) => convertFromScreen(viewport, { x, y }));
  return buildLinePath(points, viewport);
}

describe('buildLinePath', () => {
  it('joins the points in screen coordinates', () => {
    expect(
      buildPathThrough([
        [10, 20],
        [100, 200],
      ]),
    ).toBe('M10 20L100 200');
  });

  it('clips a segment whose ends are both far off screen', () => {
    expect(
      buildPathThrough([
        [-90_000, 300],
        [90_000, 300],
      ]),
    ).toBe('M0 300L400 300');
  });

  it('starts a new subpath where the line comes back into view', () => {
    const path = buildPathThrough([
      [300, 100],
      [900, 100],
      [900, 500],
      [300, 500],
    ]);

    expect(path).toBe('M300 100L400 100M400 500L300 500');
  });

  it('is empty for a line that passes outside a corner', () => {
    expect(
      buildPathThrough([
        [-100, 50],
        [50, -100],
      ]),
    ).toBe('');
  });

  it.each([
    { lons: [179.99, -179.99], centerLon: 180 },
    { lons: [179.99, -179.99], centerLon: -180 },
    { lons: [179.99, 180.01], centerLon: -180 },
    { lons: [-180.01, -179.99], centerLon: 180 },
  ])('draws $lons the short way in a viewport at $centerLon', ({ lons, centerLon }) => {
    const points = lons.map((lon) => ({ lat: 0, lon }));

    const path = buildLinePath(points, buildViewport(12, { lat: 0, lon: centerLon }));

    expect(path).toBe('M170.9 400L229.1 400');
  });

  it('is empty for a line on the opposite side of the world', () => {
    const points = [-172.1, -171.9].map((lon) => ({ lat: 46, lon }));

    expect(buildLinePath(points, viewport)).toBe('');
  });

  it('is empty for a single point', () => {
    expect(buildPathThrough([[10, 10]])).toBe('');
  });

  it('thins 50,000 points to a few per 10 screen points, and keeps both ends', () => {
    const screenPoints = Array.from({ length: 50_001 }, (_, index) => [100 + index / 250, 50]);

    const path = buildPathThrough(screenPoints);

    expect(path).toMatch(/^M100 50L.*L300 50$/);
    expect(path.split('L').length).toBeLessThan(90);
  });

  it('keeps a lone spike in a dense line', () => {
    const screenPoints = Array.from({ length: 2000 }, (_, index) => [100 + index / 10, 50]);
    screenPoints[1000] = [200, 90];

    expect(buildPathThrough(screenPoints)).toContain('L200 90');
  });
});
