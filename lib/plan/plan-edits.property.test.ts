import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildBooking, buildPlan, createIdSequence } from '@/__tests__/support/plan-factories';
import { buildId, buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import type { PlanData } from '@/lib/api/generated/types.gen';
import { zPlanData } from '@/lib/api/generated/zod.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { setStageCount } from '@/lib/plan/day-count';
import type { EditResult } from '@/lib/plan/edit-result';
import { buildPlanRoute } from '@/lib/plan/plan-route';
import { resolvePlan } from '@/lib/plan/resolve-plan';
import { getSectionChoice, reverseSectionChoice, setSection } from '@/lib/plan/section-edits';
import {
  mergeStages,
  moveBoundary,
  reorderStage,
  setOvernightStop,
  splitStage,
} from '@/lib/plan/stage-edits';
import { suggestStops } from '@/lib/plan/suggest-stops';
import { listTermini } from '@/lib/plan/termini';

/** `first` and `second` are in [0, 1) and select the edit's arguments. */
type Edit = (plan: PlanData, route: LoadedRoute, first: number, second: number) => EditResult;

const RUN_OPTIONS = { seed: 20270809, numRuns: 300 };
const createId = createIdSequence();

function pickIndex(items: readonly unknown[], fraction: number) {
  return Math.floor(fraction * items.length);
}

const EDITS: Record<string, Edit> = {
  split: (plan, _, first, second) => {
    const stageIndex = pickIndex(plan.stages, first);
    const { startKm, endKm } = plan.stages[stageIndex];
    return splitStage(plan, stageIndex, startKm + second * (endKm - startKm), createId);
  },
  merge: (plan, _, first) => mergeStages(plan, pickIndex(plan.stages, first)),
  move: (plan, _, first, second) =>
    moveBoundary(plan, pickIndex(plan.stages, first), second * plan.sectionDistanceKm),
  setStop: (plan, route, first, second) => {
    const { pois } = buildPlanRoute(route, plan);
    if (pois.length === 0) return { status: 'applied', plan };
    return setOvernightStop(plan, pickIndex(plan.stages, first), pois[pickIndex(pois, second)]);
  },
  reorder: (plan, route, first, second) => {
    const [fromIndex, toIndex] = [first, second].map((value) => pickIndex(plan.stages, value));
    return reorderStage(plan, buildPlanRoute(route, plan), fromIndex, toIndex);
  },
  setCount: (plan, route, first) =>
    setStageCount(plan, buildPlanRoute(route, plan), 1 + Math.floor(first * 20), createId),
  suggest: (plan, route) => suggestStops(plan, buildPlanRoute(route, plan)),
  reverse: (plan, route) =>
    setSection(plan, route, reverseSectionChoice(getSectionChoice(plan)), createId),
  setSection: (plan, route, first, second) => {
    const termini = listTermini(route, plan);
    const [start, finish] = [first, second].map((value) => termini[pickIndex(termini, value)]);
    return setSection(plan, route, { direction: plan.direction, start, finish }, createId);
  },
};

const fractionArbitrary = fc.nat(9999).map((value) => value / 10_000);
const routeArbitrary = fc
  .record({
    distanceKm: fc.integer({ min: 4000, max: 60_000 }).map((metres) => metres / 1000),
    poiFractions: fc.array(fractionArbitrary, { maxLength: 15 }),
    isLoop: fc.boolean(),
  })
  .map(({ distanceKm, poiFractions, isLoop }) => {
    const pois = poiFractions
      .map((fraction, index) =>
        buildPoi({ id: buildId(100 + index), routeKm: fraction * distanceKm }),
      )
      .sort((first, second) => first.routeKm - second.routeKm);
    const stageEndKms = [distanceKm / 3, (distanceKm * 2) / 3, distanceKm];
    return { stageEndKms, pois, isLoop };
  });
const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fractionArbitrary, fractionArbitrary),
  { minLength: 5, maxLength: 25 },
);

/** Returns the plan after each applied edit. Like the app, it resolves the plan before each one. */
function applyEdits(route: LoadedRoute, steps: [string, number, number][]) {
  const stageOverrides = { 0: { booking: buildBooking() } };
  const plans: PlanData[] = [buildPlan({ route, startDate: '2027-08-09', stageOverrides })];
  for (const [name, first, second] of steps) {
    const result = EDITS[name](resolvePlan(route, plans[plans.length - 1]), route, first, second);
    if (result.status === 'applied') plans.push(result.plan);
  }
  return plans;
}

function expectStageIntegrity(route: LoadedRoute, plan: PlanData) {
  let previousEndKm = 0;
  for (const { startKm, endKm } of zPlanData.parse(plan).stages) {
    expect(startKm).toBe(previousEndKm);
    expect(endKm - startKm).toBeGreaterThan(0.9995);
    previousEndKm = endKm;
  }
  expect(previousEndKm).toBeCloseTo(plan.sectionDistanceKm, 3);
  expect(previousEndKm).toBeCloseTo(buildPlanRoute(route, plan).line.distanceKm, 3);
}

describe('any sequence of edits', () => {
  function assertEachPlan(assertPlan: (route: LoadedRoute, plan: PlanData) => void) {
    const property = fc.property(routeArbitrary, stepsArbitrary, (routeOptions, steps) => {
      const route = buildLoadedRoute(routeOptions);
      for (const plan of applyEdits(route, steps)) assertPlan(route, plan);
    });
    fc.assert(property, RUN_OPTIONS);
  }

  it('keeps stages contiguous, at least 1 km long and adding up to the route', () => {
    assertEachPlan(expectStageIntegrity);
  });

  it('keeps the booking', () => {
    assertEachPlan((_, { stages }) =>
      expect(stages.filter((stage) => stage.booking)).toHaveLength(1),
    );
  });

  it('keeps stage ids unique', () => {
    assertEachPlan((_, { stages }) =>
      expect(new Set(stages.map((stage) => stage.id)).size).toBe(stages.length),
    );
  });

  it('gives a plan that reads back with the same stops and kilometres', () => {
    assertEachPlan((route, plan) => {
      const expectedStages = plan.stages.map(({ overnightPoiId, endKm }) => ({
        overnightPoiId,
        endKm: expect.closeTo(endKm, 3),
      }));
      expect(resolvePlan(route, plan).stages).toMatchObject(expectedStages);
    });
  });

  it('gives a plan that stays valid after any catalogue update', () => {
    const property = fc.property(
      routeArbitrary,
      stepsArbitrary,
      routeArbitrary,
      (routeOptions, steps, updatedOptions) => {
        const updatedRoute = buildLoadedRoute(updatedOptions);
        for (const plan of applyEdits(buildLoadedRoute(routeOptions), steps)) {
          expectStageIntegrity(updatedRoute, resolvePlan(updatedRoute, plan));
        }
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
