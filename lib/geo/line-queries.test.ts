import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPoint, buildProfileLine } from '@/__tests__/support/geo-factories';
import {
  getAltitudeAtKm,
  getElevationChange,
  getPointAtKm,
  sampleProfile,
  sliceLine,
} from '@/lib/geo/line-queries';
import { createRouteLine } from '@/lib/geo/route-line';

const line = buildProfileLine([1000, 1200, 1100, 1500]);

describe('getPointAtKm', () => {
  it('interpolates between two points', () => {
    expect(getPointAtKm(line, 0.25).altM).toBe(1050);
  });

  it('clamps to the ends of the line', () => {
    expect([getPointAtKm(line, -1).altM, getPointAtKm(line, 99).altM]).toEqual([1000, 1500]);
  });
});

describe('sliceLine', () => {
  it('interpolates both ends and measures from the start of the slice', () => {
    const slice = sliceLine(line, 0.5, 2.5);

    expect(slice.points.map(({ altM }) => altM)).toEqual([1100, 1200, 1100, 1300]);
    expect(slice.cumulativeDistancesKm).toEqual([0, 0.5, 1.5, 2]);
  });

  it('does not repeat a point that lies on an end', () => {
    expect(sliceLine(line, 1, 2).cumulativeDistancesKm).toEqual([0, 1]);
  });

  it('returns two points for an empty range', () => {
    expect(sliceLine(line, 1, 1).cumulativeDistancesKm).toEqual([0, 0]);
  });
});

describe('getElevationChange', () => {
  it('interpolates inside a segment', () => {
    expect(getElevationChange(line, 0.5, 2.5)).toEqual({ ascentM: 300, descentM: 100 });
  });

  it('counts a climb between two points at the same position', () => {
    const points = [buildPoint(0, 0, 100), buildPoint(0, 0, 150), buildPoint(1000, 0, 150)];

    expect(getElevationChange(createRouteLine(points), 0, 1).ascentM).toBe(50);
  });

  it('gives stages that add up to the total ascent', () => {
    const altitudes = fc.array(fc.option(fc.integer({ min: 0, max: 40 })), { minLength: 2 });
    const fractions = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
    const property = fc.property(altitudes, fractions, (altitudesM, boundaryFractions) => {
      const route = buildProfileLine(altitudesM);
      const kms = [0, ...boundaryFractions.sort((first, second) => first - second), 1].map(
        (fraction) => fraction * route.distanceKm,
      );

      const totalM = kms
        .slice(1)
        .reduce(
          (sum, endKm, index) => sum + getElevationChange(route, kms[index], endKm).ascentM,
          0,
        );

      expect(totalM).toBeCloseTo(route.ascentM, 6);
    });

    fc.assert(property, { seed: 7 });
  });
});

describe('getAltitudeAtKm', () => {
  it('interpolates across missing altitudes', () => {
    expect(getAltitudeAtKm(buildProfileLine([100, null, null, 400]), 1.5)).toBe(250);
  });

  it('extends the first known altitude back to the start', () => {
    expect(getAltitudeAtKm(buildProfileLine([null, null, 300, 400]), 0)).toBe(300);
  });
});

describe('sampleProfile', () => {
  it('returns evenly spaced altitudes that include both ends', () => {
    expect(sampleProfile(line, 3)).toEqual([1000, 1150, 1500]);
  });

  it('is empty without elevation', () => {
    expect(sampleProfile(buildProfileLine([null, null]), 3)).toEqual([]);
  });
});
