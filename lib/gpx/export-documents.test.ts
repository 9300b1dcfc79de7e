import { describe, expect, it } from 'vitest';

import { buildLoadedPlan } from '@/__tests__/support/plan-factories';
import {
  ANTIMERIDIAN_ROUTE_OPTIONS,
  buildLoadedRoute,
  buildPoi,
  type RouteOptions,
} from '@/__tests__/support/route-factories';
import { guessPoiType } from '@/lib/custom-route/guess-poi-type';
import { findRouteCandidates } from '@/lib/custom-route/route-candidates';
import { buildPlanGpx } from '@/lib/gpx/export-documents';
import { parseGpx } from '@/lib/gpx/parse-gpx';
import { writeGpx } from '@/lib/gpx/write-gpx';

const LABELS = {
  getDayLabel: (dayNumber: number) => `Day ${dayNumber}`,
  getNightLabel: (dayNumber: number) => `Night ${dayNumber}`,
};

function exportAndParsePlan(routeOptions: RouteOptions = {}) {
  const pois = [buildPoi({ routeKm: 15, name: 'Larch Meadow', type: 'camp' })];
  const loadedPlan = buildLoadedPlan({ route: buildLoadedRoute({ pois, ...routeOptions }) });
  return parseGpx(writeGpx(buildPlanGpx(loadedPlan, LABELS)));
}

describe('buildPlanGpx', () => {
  it('writes a track per day', () => {
    const trackNames = exportAndParsePlan().lines.map((line) => line.name);

    expect(trackNames).toEqual(['Day 1 - Larch Meadow', 'Day 2', 'Day 3']);
  });

  it('writes a waypoint per night', () => {
    expect(exportAndParsePlan().waypoints.map(({ name }) => name)).toEqual([
      'Larch Meadow',
      'Night 2',
    ]);
  });

  it('imports again with the same stages', () => {
    const [{ trackEndKms }] = findRouteCandidates(exportAndParsePlan());

    expect(trackEndKms.map((km) => km.toFixed(3))).toEqual(['15.000', '30.000', '45.000']);
  });

  it('imports again with the same POI type', () => {
    expect(guessPoiType(exportAndParsePlan().waypoints[0])).toBe('camp');
  });

  it('writes longitudes within ±180 across the antimeridian', () => {
    const { lines, waypoints } = exportAndParsePlan(ANTIMERIDIAN_ROUTE_OPTIONS);

    expect(lines[0].points.map(({ lon }) => lon)).toEqual([179.98, 179.99, -179.99]);
    expect(waypoints[0].lon).toBe(-179.99);
  });

  it('writes no track for an outline', () => {
    expect(exportAndParsePlan({ lineToleranceM: 1000 }).lines).toEqual([]);
  });

  it('omits a night of an outline that has no POI', () => {
    const { waypoints } = exportAndParsePlan({ lineToleranceM: 1000 });

    expect(waypoints.map(({ name }) => name)).toEqual(['Larch Meadow']);
  });
});
