import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildPlan,
  createIdSequence,
  getAppliedPlan,
  getEndKms,
} from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi, getRoutePosition } from '@/__tests__/support/route-factories';
import { setStageCount } from '@/lib/plan/day-count';
import { refuseEdit } from '@/lib/plan/edit-result';
import { getTotalDayCount } from '@/lib/plan/plan-dates';

const createId = createIdSequence();
const pois = [11, 15, 21, 30, 34].map((routeKm) => buildPoi({ routeKm }));
const route = buildLoadedRoute({ pois });

describe('setStageCount', () => {
  it('divides a route without POIs evenly', () => {
    const bareRoute = buildLoadedRoute({ pois: [] });

    const result = setStageCount(buildPlan({ route: bareRoute }), bareRoute, 5, createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([9, 18, 27, 36, 45]);
  });

  it('ends the days at the huts nearest to an even division', () => {
    const result = setStageCount(buildPlan({ route }), route, 4, createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([11, 21, 34, 45]);
  });

  it('keeps a booked night at its stop', () => {
    const plan = buildPlan({ route, stageOverrides: { 0: { booking: buildBooking() } } });

    expect(getEndKms(getAppliedPlan(setStageCount(plan, route, 2, createId)))).toEqual([15, 45]);
  });

  it('keeps both nights around a round-trip day', () => {
    const stops = [
      { routeKm: 12 },
      { routeKm: 16, ...getRoutePosition(12) },
      { routeKm: 23 },
      { routeKm: 33 },
    ];
    const highRoute = buildLoadedRoute({ stageEndKms: [12, 16, 45], pois: stops.map(buildPoi) });

    const result = setStageCount(buildPlan({ route: highRoute }), highRoute, 4, createId);

    expect(getEndKms(getAppliedPlan(result))).toEqual([12, 16, 33, 45]);
  });

  it('keeps the rest days of removed nights', () => {
    const stageOverrides = { 0: { restDayCount: 1 }, 1: { restDayCount: 1 } };

    const result = setStageCount(buildPlan({ route, stageOverrides }), route, 2, createId);

    expect(getTotalDayCount(getAppliedPlan(result))).toBe(4);
  });

  it('rejects more stages than kilometres', () => {
    const result = setStageCount(buildPlan({ route }), route, 46, createId);

    expect(result).toEqual(refuseEdit('stageTooShort'));
  });
});
