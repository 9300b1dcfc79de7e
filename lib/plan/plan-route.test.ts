import { describe, expect, it } from 'vitest';

import { buildPlan, getAppliedPlan } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, getRoutePosition } from '@/__tests__/support/route-factories';
import { getElevationChange, getPointAtKm } from '@/lib/geo/line-queries';
import { buildPlanRoute } from '@/lib/plan/plan-route';
import { createStage } from '@/lib/plan/plan-stage';
import { moveBoundary } from '@/lib/plan/stage-edits';

const route = buildLoadedRoute({ stageEndKms: [10, 25, 45] });
const loop = buildLoadedRoute({ stageEndKms: [10, 25, 45], isLoop: true });

function buildSectionPlan(sectionStartKm: number, sectionDistanceKm: number) {
  const stages = [createStage('stage', sectionDistanceKm, null)];
  return buildPlan({ route, sectionStartKm, sectionDistanceKm, stages });
}

function getPoiKms({ pois }: ReturnType<typeof buildPlanRoute>) {
  return pois.map(({ name, routeKm }) => [name, routeKm]);
}

describe('buildPlanRoute', () => {
  it('reuses the line of a route that is walked whole and forward', () => {
    expect(buildPlanRoute(route, buildPlan({ route })).line).toBe(route.line);
  });

  it('swaps ascent and descent in reverse', () => {
    const { line } = buildPlanRoute(route, { ...buildSectionPlan(0, 45), direction: 'reverse' });

    expect([line.ascentM, line.descentM]).toEqual([0, 1800]);
  });

  it('counts POI kilometres from the far end in reverse', () => {
    const planRoute = buildPlanRoute(route, { ...buildSectionPlan(0, 45), direction: 'reverse' });

    expect(getPoiKms(planRoute)).toEqual([
      ['Hut 25', 20],
      ['Hut 10', 35],
    ]);
  });

  it('keeps only the line and POIs of a section', () => {
    const planRoute = buildPlanRoute(route, buildSectionPlan(20, 10));

    expect([planRoute.line.distanceKm, planRoute.line.ascentM]).toEqual([10, 400]);
    expect(getPoiKms(planRoute)).toEqual([['Hut 25', 5]]);
  });

  it('wraps a loop that starts at another stop', () => {
    const planRoute = buildPlanRoute(loop, buildSectionPlan(25, 45));

    expect(getPointAtKm(planRoute.line, 30).lat).toBeCloseTo(getRoutePosition(10).lat, 6);
    expect(getPoiKms(planRoute)).toEqual([
      ['Hut 25', 0],
      ['Hut 10', 30],
    ]);
  });

  it('wraps a reversed loop', () => {
    const planRoute = buildPlanRoute(loop, { ...buildSectionPlan(35, 45), direction: 'reverse' });

    expect(getPointAtKm(planRoute.line, 30).lat).toBeCloseTo(getRoutePosition(25).lat, 6);
    expect(getPoiKms(planRoute)).toEqual([
      ['Hut 10', 0],
      ['Hut 25', 30],
    ]);
  });

  it("gives a reversed, wrapped stage the ascent that is the route's descent there", () => {
    const getAltitudeM = (km: number) => 1500 + 200 * Math.sin(km / 3) + 4 * Math.sin(km * 9);
    const hillyLoop = buildLoadedRoute({ isLoop: true, getAltitudeM });
    const expectedAscentM = getElevationChange(hillyLoop.line, 20, 40).descentM;

    const { line } = buildPlanRoute(hillyLoop, {
      ...buildSectionPlan(35.1, 45),
      direction: 'reverse',
    });

    expect(getElevationChange(line, 14.9, 34.9).ascentM).toBeCloseTo(expectedAscentM, 6);
    expect(line.ascentM).toBeCloseTo(hillyLoop.line.descentM, 6);
  });

  it('does not call a section of a loop a loop', () => {
    expect(buildPlanRoute(loop, buildSectionPlan(40, 10)).isLoop).toBe(false);
  });

  it('keeps the identity of the line and POIs across a stage edit', () => {
    const plan = buildPlan({ route, direction: 'reverse' });
    const before = buildPlanRoute(route, plan);

    const after = buildPlanRoute(route, getAppliedPlan(moveBoundary(plan, 0, 12)));

    expect(after.line).toBe(before.line);
    expect(after.pois).toBe(before.pois);
  });
});
