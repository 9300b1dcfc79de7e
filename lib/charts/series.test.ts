import { describe, expect, it } from 'vitest';

import { buildProfileLine } from '@/__tests__/support/geo-factories';
import { buildElevationSeries, buildProfileSeries, getSeriesValue } from '@/lib/charts/series';

describe('buildElevationSeries', () => {
  it('interpolates both ends and counts from the start of the range', () => {
    const line = buildProfileLine([1000, 1200, 1100]);

    expect(buildElevationSeries(line, { startKm: 0.5, endKm: 1.5 }, 10)).toEqual([
      { km: 0, value: 1100 },
      { km: 0.5, value: 1200 },
      { km: 1, value: 1150 },
    ]);
  });

  it('keeps a summit that lies inside a bucket', () => {
    const altitudesM = Array.from({ length: 1001 }, (_, index) => (index === 333 ? 2900 : 1000));

    const series = buildElevationSeries(
      buildProfileLine(altitudesM),
      { startKm: 0, endKm: 1000 },
      5,
    );

    expect(series).toContainEqual({ km: 333, value: 2900 });
  });

  it('skips missing altitudes instead of drawing them at 0', () => {
    const line = buildProfileLine([800, null, 900]);

    const series = buildElevationSeries(line, { startKm: 0, endKm: 2 }, 10);

    expect(series.map(({ value }) => value)).toEqual([800, 900]);
  });

  it('is empty without elevation', () => {
    const line = buildProfileLine([null, null]);

    expect(buildElevationSeries(line, { startKm: 0, endKm: 1 }, 10)).toEqual([]);
  });
});

describe('getSeriesValue', () => {
  it('interpolates between two points', () => {
    expect(getSeriesValue(buildProfileSeries([100, 300, 200], 20), 15)).toBe(250);
  });
});
