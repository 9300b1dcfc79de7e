import { describe, expect, it } from 'vitest';

import {
  buildAntimeridianPoints,
  buildPoint,
  buildProfileLine,
} from '@/__tests__/support/geo-factories';
import { createRouteLine } from '@/lib/geo/route-line';
import lineVectors from '@/server/tests/catalog/line_vectors.json';

describe('createRouteLine', () => {
  it.each(lineVectors)('agrees with the importer: $name', (vector) => {
    const points = vector.points.map(([lon, lat, altM]) => ({ lat: lat!, lon: lon!, altM }));

    const line = createRouteLine(points);

    expect(line.distanceKm).toBeCloseTo(vector.distanceKm, 5);
    expect(line.ascentM).toBeCloseTo(vector.ascentM, 5);
    expect(line.descentM).toBeCloseTo(vector.descentM, 5);
  });

  it('takes the walked distances of an outline', () => {
    const line = createRouteLine([buildPoint(0, 0), buildPoint(3000, 0)], [0, 4.5]);

    expect(line.distanceKm).toBe(4.5);
  });

  it('continues longitudes past 180° eastward', () => {
    const { points } = createRouteLine(buildAntimeridianPoints());

    expect(points.map(({ lon }) => lon)).toEqual([179.98, 179.99, 180.01, 180.02]);
  });

  it('continues longitudes past -180° westward', () => {
    const { points } = createRouteLine(buildAntimeridianPoints().reverse());

    expect(points.map(({ lon }) => lon)).toEqual([-179.98, -179.99, -180.01, -180.02]);
  });

  it('has no elevation when only one point has an altitude', () => {
    expect(buildProfileLine([null, 900, null]).hasElevation).toBe(false);
  });

  it('rejects a single point', () => {
    expect(() => createRouteLine([buildPoint(0, 0)])).toThrow('at least 2 points, got 1');
  });

  it('rejects distances that are not parallel to the points', () => {
    const points = [buildPoint(0, 0), buildPoint(10, 0)];

    expect(() => createRouteLine(points, [0])).toThrow('must have length 2, got 1');
  });
});
