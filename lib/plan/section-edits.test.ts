import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildPlan,
  createIdSequence,
  getAppliedPlan,
  getEndKms,
} from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import type { PlanData } from '@/lib/api/generated/types.gen';
import { refuseEdit } from '@/lib/plan/edit-result';
import { getSectionChoice, reverseSectionChoice, setSection } from '@/lib/plan/section-edits';

const createId = createIdSequence();
const stageEndKms = [10, 25, 45, 60];
const pois = [0, 10, 25, 45, 60].map((routeKm) => buildPoi({ routeKm }));
const route = buildLoadedRoute({ stageEndKms, pois });
const loop = buildLoadedRoute({ stageEndKms, pois, isLoop: true });

function buildChoice(startKm: number, finishKm: number) {
  const [start, finish] = [startKm, finishKm].map((routeKm) => ({
    routeKm,
    poiId: buildPoi({ routeKm }).id,
  }));
  return { direction: 'forward' as const, start, finish };
}

function reversePlan(plan: PlanData, planRoute = route) {
  const choice = reverseSectionChoice(getSectionChoice(plan));
  return getAppliedPlan(setSection(plan, planRoute, choice, createId));
}

function getStopNames({ stages }: PlanData) {
  return stages.map((stage) => pois.find(({ id }) => id === stage.overnightPoiId)?.name);
}

describe('setSection', () => {
  it('visits the same stops in reverse', () => {
    const plan = reversePlan(buildPlan({ route }));

    expect(getEndKms(plan)).toEqual([15, 35, 50, 60]);
    expect(getStopNames(plan)).toEqual(['Hut 45', 'Hut 25', 'Hut 10', 'Hut 0']);
  });

  it('keeps a note and rest day at their stop in reverse', () => {
    const night = { note: 'Cash only', restDayCount: 1 };

    const plan = reversePlan(buildPlan({ route, stageOverrides: { 0: night } }));

    expect(plan.stages[2]).toMatchObject(night);
  });

  it('turns the former start of a loop into a night', () => {
    const result = setSection(buildPlan({ route: loop }), loop, buildChoice(25, 25), createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([20, 35, 45, 60]);
    expect(getStopNames(getAppliedPlan(result))).toEqual(['Hut 45', 'Hut 60', 'Hut 10', 'Hut 25']);
  });

  it('reverses a loop about its chosen start', () => {
    const result = setSection(buildPlan({ route: loop }), loop, buildChoice(25, 25), createId);

    const plan = reversePlan(getAppliedPlan(result), loop);

    expect(getStopNames(plan)).toEqual(['Hut 10', 'Hut 60', 'Hut 45', 'Hut 25']);
  });

  it('keeps only the nights inside a section', () => {
    const result = setSection(buildPlan({ route }), route, buildChoice(10, 45), createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([15, 35]);
  });

  it('wraps a section past the end of a loop', () => {
    const result = setSection(buildPlan({ route: loop }), loop, buildChoice(45, 10), createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([15, 25]);
  });

  it("fills an extended section with the route's stages", () => {
    const section = setSection(buildPlan({ route }), route, buildChoice(45, 60), createId);

    const result = setSection(getAppliedPlan(section), route, buildChoice(0, 60), createId);

    expect(getStopNames(getAppliedPlan(result))).toEqual(['Hut 10', 'Hut 25', 'Hut 45', 'Hut 60']);
  });

  it('moves a booking outside the section to the nearest night', () => {
    const booking = buildBooking();
    const plan = buildPlan({ route, stageOverrides: { 0: { booking } } });

    const result = setSection(plan, route, buildChoice(25, 60), createId);

    expect(getAppliedPlan(result).stages[0].booking).toEqual(booking);
  });

  it('rejects a finish before the start of a linear route', () => {
    const result = setSection(buildPlan({ route }), route, buildChoice(45, 10), createId);

    expect(result).toEqual(refuseEdit('invalidSection'));
  });
});
