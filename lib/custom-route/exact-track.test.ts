import { describe, expect, it } from 'vitest';

import { CUSTOM_ROUTE_FIXTURE } from '@/__tests__/support/custom-route-fixture';
import { buildPolyline, buildRouteLine, type Vertex } from '@/__tests__/support/gpx-factories';
import { buildBooking, buildPlan } from '@/__tests__/support/plan-factories';
import {
  buildId,
  buildLoadedRoute,
  buildPoi,
  getRoutePosition,
} from '@/__tests__/support/route-factories';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { alignTrack } from '@/lib/custom-route/align-track';
import { applyExactTrack, summarizeExactTrack } from '@/lib/custom-route/exact-track';
import { createRouteLine } from '@/lib/geo/route-line';
import { resolvePlan } from '@/lib/plan/resolve-plan';

/** 45 km due north, with huts at km 15 and 30. */
const OUTLINE = buildLoadedRoute({ lineToleranceM: 2500 });
/** Passes both huts; a 4 km bend makes the first stage 17 km. */
const WINDING_TRACK: Vertex[] = [
  [0, 0],
  [7.5, 4],
  [15, 0],
  [45, 0],
];

/** Builds a closed outline with a hut at each inner vertex. */
function buildClosedOutline(...vertices: Vertex[]): LoadedRoute {
  const stageEndKms = vertices
    .slice(1)
    .map((_, index) => buildRouteLine(...vertices.slice(0, index + 2)).distanceKm);
  const pois = vertices.slice(1, -1).map(([northKm, eastKm], index) =>
    buildPoi({
      id: buildId(index + 10),
      routeKm: stageEndKms[index],
      ...getRoutePosition(northKm, eastKm * 1000),
    }),
  );
  const route = buildLoadedRoute({ isLoop: true, lineToleranceM: 1000, stageEndKms, pois });
  return { ...route, line: buildRouteLine(...vertices) };
}

function applyTrack(outline: LoadedRoute, ...vertices: Vertex[]) {
  const alignment = alignTrack(outline, buildRouteLine(...vertices));
  if (alignment.status === 'rejected') throw new Error(`track is ${alignment.mismatch.reason}`);
  return applyExactTrack(outline, alignment.line);
}

function getEndKms({ stages }: { stages: { endKm: number }[] }) {
  return stages.map((stage) => Math.round(stage.endKm));
}

describe('applyExactTrack', () => {
  it('moves POIs to the kilometres of the track and keeps their ids', () => {
    expect(applyTrack(OUTLINE, ...WINDING_TRACK).pois).toMatchObject([
      { id: OUTLINE.pois[0].id, routeKm: expect.closeTo(17, 1) },
      { id: OUTLINE.pois[1].id, routeKm: expect.closeTo(32, 1) },
    ]);
  });

  it('removes the tolerance, so that alerts start at 100 m', () => {
    expect(applyTrack(OUTLINE, ...WINDING_TRACK).lineToleranceM).toBe(0);
  });

  it('keeps the nights and bookings of a plan', () => {
    const booking = buildBooking();
    const plan = buildPlan({ route: OUTLINE, stageOverrides: [{ booking }] });

    const { stages } = resolvePlan(applyTrack(OUTLINE, ...WINDING_TRACK), plan);

    expect(stages[0]).toMatchObject({
      endKm: expect.closeTo(17, 1),
      overnightPoiId: OUTLINE.pois[0].id,
      booking,
    });
  });

  it('tells the two passes of a hut apart on an out-and-back route', () => {
    const outline = buildClosedOutline([0, 0], [8, 0], [20, 0], [8, 0], [0, 0]);

    expect(getEndKms(applyTrack(outline, [0, 0], [20, 0], [0, 0]))).toEqual([8, 20, 32, 40]);
  });
});

describe('summarizeExactTrack', () => {
  it('keeps the ascent of the outline when the track has no altitudes', () => {
    expect(summarizeExactTrack(OUTLINE, CUSTOM_ROUTE_FIXTURE.data)).toMatchObject({
      distanceKm: 10,
      ascentM: 1800,
      hasOutlineAltitudes: true,
    });
  });
});

describe('alignTrack', () => {
  const loop = buildClosedOutline([0, 0], [20, 0], [20, 10], [0, 10], [0, 0]);

  it('reverses a track that runs in the opposite direction', () => {
    expect(getEndKms(applyTrack(OUTLINE, ...[...WINDING_TRACK].reverse()))).toEqual([17, 32, 47]);
  });

  it('trims a longer trail to the route', () => {
    expect(getEndKms(applyTrack(OUTLINE, [200, 0], [-50, 0]))).toEqual([15, 30, 45]);
  });

  it('rotates a loop that starts elsewhere', () => {
    const route = applyTrack(loop, [20, 10], [0, 10], [0, 0], [20, 0], [20, 10]);

    expect(getEndKms(route)).toEqual([20, 30, 50, 60]);
  });

  it('rotates and reverses a loop', () => {
    const route = applyTrack(loop, [20, 0], [0, 0], [0, 10], [20, 10], [20, 0]);

    expect(getEndKms(route)).toEqual([20, 30, 50, 60]);
  });

  it('keeps the ascent of each stage when the track has no altitudes', () => {
    const points = buildPolyline(...WINDING_TRACK).map((point) => ({ ...point, altM: null }));

    const { stages } = applyExactTrack(OUTLINE, alignTrack(OUTLINE, createRouteLine(points)).line);

    expect(stages.map((stage) => Math.round(stage.ascentM / 10) * 10)).toEqual([600, 600, 600]);
  });

  it('rejects a track of another region with its distance', () => {
    expect(alignTrack(OUTLINE, buildRouteLine([345, 0], [390, 0]))).toEqual({
      status: 'rejected',
      mismatch: { reason: 'elsewhere', separationKm: expect.closeTo(300, 0) },
    });
  });

  it('rejects a track that stops before the finish', () => {
    expect(alignTrack(OUTLINE, buildRouteLine([0, 0], [38, 0]))).toMatchObject({
      mismatch: { reason: 'partial' },
    });
  });

  it('rejects an open track for a loop', () => {
    const track = buildRouteLine([0, 0], [20, 0], [20, 10], [0, 10]);

    expect(alignTrack(loop, track)).toMatchObject({ mismatch: { reason: 'partial' } });
  });

  it('rejects a track with a detour longer than half the route', () => {
    const track = buildRouteLine([0, 0], [20, 0], [20, 15], [21, 0], [45, 0]);

    expect(alignTrack(OUTLINE, track)).toMatchObject({ mismatch: { reason: 'tooLong' } });
  });
});
