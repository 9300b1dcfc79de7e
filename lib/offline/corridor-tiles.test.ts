import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildGpxPoint, buildPolyline } from '@/__tests__/support/gpx-factories';
import type { GeoPoint, LatLon } from '@/lib/geo/geo-point';
import { createRouteLine } from '@/lib/geo/route-line';
import { listCorridorTiles } from '@/lib/offline/corridor-tiles';

function listTileKeys(points: GeoPoint[]) {
  const tiles = listCorridorTiles(createRouteLine(points), 2000, { minZoom: 8, maxZoom: 15 });
  return tiles.map(({ x, y, z }) => [x, y, z].join());
}

function getTileKey({ lat, lon }: LatLon, zoom = 15) {
  return pointToTile(lon, lat, zoom).join();
}

describe('listCorridorTiles', () => {
  it('covers every point within 2 km of a long segment at zoom 8 to 15', () => {
    const tileKeys = new Set(listTileKeys([buildGpxPoint(0), buildGpxPoint(40)]));
    const offsetsM = fc.integer({ min: -2000, max: 2000 });

    fc.assert(
      fc.property(
        fc.nat(40_000),
        offsetsM,
        fc.integer({ min: 8, max: 15 }),
        (northM, eastM, zoom) =>
          tileKeys.has(getTileKey(buildGpxPoint(northM / 1000, eastM / 1000), zoom)),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('omits the interior of a loop', () => {
    const tileKeys = listTileKeys(buildPolyline([0, 0], [8, 0], [8, 8], [0, 8], [0, 0]));

    expect(tileKeys).not.toContain(getTileKey(buildGpxPoint(4, 4)));
  });

  it('lists each tile once', () => {
    const tileKeys = listTileKeys(buildPolyline([0, 0], [5, 0], [0, 0]));

    expect(new Set(tileKeys).size).toBe(tileKeys.length);
  });

  it('crosses the antimeridian along the shorter arc', () => {
    const tileKeys = listTileKeys(
      [179.99, -179.99].map((lon) => ({ lat: -16.8, lon, altM: null })),
    );

    expect(tileKeys.filter((key) => key.endsWith(',8')).sort()).toEqual(['0,140,8', '255,140,8']);
  });
});
