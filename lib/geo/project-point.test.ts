import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildLine, buildPoint } from '@/__tests__/support/geo-factories';
import { findNearProjections, projectPoint } from '@/lib/geo/project-point';
import { createRouteLine } from '@/lib/geo/route-line';

const straightLine = buildLine([
  [0, 0],
  [2000, 0],
]);
const outAndBack = buildLine([
  [0, 0],
  [5000, 0],
  [0, 0],
]);

describe('projectPoint', () => {
  it('is 0 m from the line midway between two points 2 km apart', () => {
    const projection = projectPoint(straightLine, buildPoint(1000, 0));

    expect(projection.distanceM).toBeCloseTo(0);
    expect(projection.routeKm).toBeCloseTo(1);
  });

  it('measures to the end point beyond the end of the line', () => {
    expect(projectPoint(straightLine, buildPoint(2300, 400)).distanceM).toBeCloseTo(500);
  });

  it('returns walked kilometres on an outline', () => {
    const outline = createRouteLine(straightLine.points, [0, 3]);

    expect(projectPoint(outline, buildPoint(1000, 50)).routeKm).toBeCloseTo(1.5);
  });

  it('prefers the first pass of an out-and-back', () => {
    expect(projectPoint(outAndBack, buildPoint(3000, 10)).routeKm).toBeCloseTo(3);
  });

  it('finds the return pass within rangeKm', () => {
    const rangeKm = { startKm: 5, endKm: 10 };

    expect(projectPoint(outAndBack, buildPoint(3000, 10), rangeKm).routeKm).toBeCloseTo(7);
  });

  it('stops at the end of rangeKm inside a segment', () => {
    const rangeKm = { startKm: 0.2, endKm: 0.6 };

    expect(projectPoint(straightLine, buildPoint(1500, 0), rangeKm).routeKm).toBeCloseTo(0.6);
  });

  it('handles a line of identical points', () => {
    const line = buildLine([
      [0, 0],
      [0, 0],
    ]);

    expect(projectPoint(line, buildPoint(30, 40)).distanceM).toBeCloseTo(50);
  });

  it('returns a projection for any point on Earth', () => {
    const line = createRouteLine([
      { lat: 60, lon: 10, altM: null },
      { lat: 68, lon: 18, altM: null },
    ]);
    const lats = fc.integer({ min: -90, max: 90 });
    const lons = fc.integer({ min: -180, max: 180 });
    const property = fc.property(lats, lons, (lat, lon) => {
      expect(projectPoint(line, { lat, lon }).distanceM).toBeLessThan(20_100_000);
    });

    fc.assert(property, { seed: 11 });
  });

  it('agrees with Turf within 1 m on winding lines at 60° N', () => {
    const offset = fc.integer({ min: 0, max: 1000 });
    const location = fc
      .tuple(offset, offset)
      .map(([x, y]) => ({ lat: 60 + y / 1e5, lon: 10 + x / 5e4, altM: null }));
    const locations = fc.array(location, { minLength: 2, maxLength: 80, size: 'max' });
    const property = fc.property(locations, location, (points, target) => {
      const coordinates = points.map(({ lat, lon }) => [lon, lat]);
      const expected = nearestPointOnLine({ type: 'LineString', coordinates }, [
        target.lon,
        target.lat,
      ]);

      const { distanceM } = projectPoint(createRouteLine(points), target);

      expect(Math.abs(distanceM - expected.properties.dist * 1000)).toBeLessThan(1);
    });

    fc.assert(property, { seed: 11 });
  });
});

describe('findNearProjections', () => {
  const switchbacks = buildLine([
    [0, 0],
    [400, 0],
    [400, 30],
    [0, 30],
    [0, 200],
    [400, 200],
  ]);

  it('returns the segments within the margin of the nearest distance', () => {
    const projections = findNearProjections(switchbacks, buildPoint(200, 10), 60);

    expect(projections.map(({ segmentIndex }) => segmentIndex).sort()).toEqual([0, 2]);
  });

  it.each([0, 24, 26, 500])('applies the whole margin at %i m from the line', (nearestM) => {
    const line = buildLine([
      [-2000, nearestM],
      [2000, nearestM],
      [2000, -nearestM - 59],
      [-2000, -nearestM - 59],
    ]);

    const projections = findNearProjections(line, buildPoint(0, 0), 60);

    expect(projections.map(({ segmentIndex }) => segmentIndex).sort()).toEqual([0, 2]);
  });
});
