import { describe, expect, it } from 'vitest';

import { buildAntimeridianPoints } from '@/__tests__/support/geo-factories';
import { buildGpxWaypoint, buildRouteLine } from '@/__tests__/support/gpx-factories';
import { ROUTE_ID } from '@/__tests__/support/route-factories';
import { changePoiType, createWaypointPois } from '@/lib/custom-route/waypoint-pois';
import { createRouteLine } from '@/lib/geo/route-line';
import type { GpxWaypoint } from '@/lib/gpx/gpx-types';

const OUT_AND_BACK = buildRouteLine([0, 0], [10, 0], [0, 0]);

function createPois(waypoints: GpxWaypoint[], line = buildRouteLine([0, 0], [10, 0])) {
  const options = {
    routeId: ROUTE_ID,
    defaultName: 'Waypoint',
    createId: () => crypto.randomUUID(),
  };
  return createWaypointPois(waypoints, line, options);
}

describe('createWaypointPois', () => {
  it('orders POIs along the line', () => {
    const { pois } = createPois([
      buildGpxWaypoint('Hut', [8, 0.6]),
      buildGpxWaypoint(null, [2, 0]),
    ]);

    expect(pois).toMatchObject([
      { name: 'Waypoint', routeKm: expect.closeTo(2), distanceFromLineM: 0 },
      { name: 'Hut', routeKm: expect.closeTo(8), distanceFromLineM: 600 },
    ]);
  });

  it('counts a waypoint over 2 km from the line instead of adding it', () => {
    expect(createPois([buildGpxWaypoint('Hut', [5, 2.1])])).toMatchObject({
      pois: [],
      distantCount: 1,
    });
  });

  it('creates a POI for each pass', () => {
    const { pois } = createPois([buildGpxWaypoint('Hut', [4, 0])], OUT_AND_BACK);

    expect(pois.map((poi) => Math.round(poi.routeKm))).toEqual([4, 16]);
  });

  it('snaps a waypoint beyond the antimeridian and keeps its longitude', () => {
    const waypoint = buildGpxWaypoint('Hut', [0, 0], { lat: -16.8, lon: -179.995 });

    const { pois } = createPois([waypoint], createRouteLine(buildAntimeridianPoints()));

    expect(pois).toMatchObject([
      { lon: -179.995, routeKm: expect.closeTo(2.661), distanceFromLineM: 0 },
    ]);
  });

  it('truncates a name without splitting a surrogate pair or keeping a NUL', () => {
    const { pois } = createPois([buildGpxWaypoint(`\0${'a'.repeat(119)}🏔`)]);

    expect(pois[0].name).toBe('a'.repeat(119));
  });

  it('drops viewpoints first beyond 2,000 POIs', () => {
    const waypoints = [
      ...Array(2000).fill(buildGpxWaypoint('Marker')),
      buildGpxWaypoint('Hut', [9, 0]),
    ];

    const { pois, excessCount } = createPois(waypoints);

    expect([pois.length, excessCount, pois[1999].name]).toEqual([2000, 1, 'Hut']);
  });
});

describe('changePoiType', () => {
  it('changes every pass of one waypoint', () => {
    const { pois } = createPois(
      [buildGpxWaypoint('A', [4, 0]), buildGpxWaypoint('B', [10, 0])],
      OUT_AND_BACK,
    );

    expect(changePoiType(pois, pois[0], 'hut').map((poi) => poi.type)).toEqual([
      'hut',
      'viewpoint',
      'hut',
    ]);
  });
});
