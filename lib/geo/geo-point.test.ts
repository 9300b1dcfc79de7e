import { describe, expect, it } from 'vitest';

import { buildAntimeridianPoints, buildPoint } from '@/__tests__/support/geo-factories';
import { getBbox, getBearingDeg, interpolatePoint } from '@/lib/geo/geo-point';

describe('getBearingDeg', () => {
  it.each([
    { eastM: 0, northM: 100, expectedDeg: 0 },
    { eastM: 100, northM: 0, expectedDeg: 90 },
    { eastM: 100, northM: -100, expectedDeg: 135 },
    { eastM: -100, northM: 0, expectedDeg: 270 },
  ])('is $expectedDeg for $eastM m east and $northM m north', ({ eastM, northM, expectedDeg }) => {
    expect(getBearingDeg(buildPoint(0, 0), buildPoint(eastM, northM))).toBeCloseTo(expectedDeg);
  });

  it('is 90 eastward across the antimeridian', () => {
    expect(getBearingDeg({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 })).toBeCloseTo(90);
  });
});

describe('getBbox', () => {
  it('returns west, south, east and north', () => {
    const points = [
      { lat: 46, lon: 8 },
      { lat: 47, lon: 7 },
    ];

    expect(getBbox(points)).toEqual([7, 46, 8, 47]);
  });

  it('extends past 180° for points that cross the antimeridian', () => {
    expect(getBbox(buildAntimeridianPoints())).toEqual([179.98, -16.8, 180.02, -16.8]);
  });

  it('rejects an empty list', () => {
    expect(() => getBbox([])).toThrow('at least 1 point');
  });
});

describe('interpolatePoint', () => {
  it('has no altitude when one end has none', () => {
    expect(interpolatePoint(buildPoint(0, 0, 500), buildPoint(10, 0), 0.5).altM).toBeNull();
  });
});
