import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildPlan,
  createIdSequence,
  getAppliedPlan,
  getEndKms,
} from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import { refuseEdit } from '@/lib/plan/edit-result';
import {
  mergeStages,
  moveBoundary,
  reorderStage,
  setOvernightStop,
  splitStage,
} from '@/lib/plan/stage-edits';

const createId = createIdSequence();

describe('splitStage', () => {
  it('adds a night without a stop at splitKm', () => {
    const plan = getAppliedPlan(splitStage(buildPlan(), 1, 22, createId));

    expect(getEndKms(plan)).toEqual([15, 22, 30, 45]);
    expect(plan.stages[1].overnightPoiId).toBeNull();
  });

  it('leaves the existing night with the second part', () => {
    const original = buildPlan({ stageOverrides: { 0: { note: 'Cash only' } } });

    const plan = getAppliedPlan(splitStage(original, 0, 7, createId));

    expect(plan.stages[1]).toEqual({ ...original.stages[0], startKm: 7 });
  });

  it.each([15.9, 29.1, 40, NaN])(
    'rejects splitKm %s, which leaves a stage under 1 km',
    (splitKm) => {
      expect(splitStage(buildPlan(), 1, splitKm, createId)).toEqual(refuseEdit('stageTooShort'));
    },
  );

  it('rejects a 401st stage', () => {
    const stageEndKms = Array.from({ length: 400 }, (_, index) => 2 * (index + 1));
    const plan = buildPlan({ route: buildLoadedRoute({ stageEndKms }) });

    expect(splitStage(plan, 0, 1, createId)).toEqual(refuseEdit('tooManyStages'));
  });
});

describe('mergeStages', () => {
  it('joins a stage with the next', () => {
    expect(getEndKms(getAppliedPlan(mergeStages(buildPlan(), 0)))).toEqual([30, 45]);
  });

  it('carries the booking and note of the removed night', () => {
    const booking = buildBooking();
    const stageOverrides = { 0: { booking, note: 'First' }, 1: { note: 'Second' } };

    const plan = getAppliedPlan(mergeStages(buildPlan({ stageOverrides }), 0));

    expect(plan.stages[0]).toMatchObject({ booking, note: 'First\nSecond' });
  });

  it('leaves no rest day after the last stage', () => {
    const original = buildPlan({ stageOverrides: { 1: { restDayCount: 2 } } });

    expect(getAppliedPlan(mergeStages(original, 1)).stages[1].restDayCount).toBe(0);
  });

  it('rejects a merge of two booked nights', () => {
    const night = { booking: buildBooking() };
    const plan = buildPlan({ stageOverrides: { 0: night, 1: night } });

    expect(mergeStages(plan, 0)).toEqual(refuseEdit('bookingWouldBeLost'));
  });

  it('rejects notes whose joined length exceeds 1,000 characters', () => {
    const night = { note: 'x'.repeat(500) };
    const plan = buildPlan({ stageOverrides: { 0: night, 1: night } });

    expect(mergeStages(plan, 0)).toEqual(refuseEdit('noteTooLong'));
  });

  it('rejects the last stage', () => {
    expect(mergeStages(buildPlan(), 2)).toEqual(refuseEdit('fixedBoundary'));
  });
});

describe('moveBoundary', () => {
  it('moves the end of a stage and the start of the next', () => {
    const { stages } = getAppliedPlan(moveBoundary(buildPlan(), 0, 18));

    expect([stages[0].endKm, stages[1].startKm]).toEqual([18, 18]);
  });

  it('clears the overnight stop', () => {
    expect(getAppliedPlan(moveBoundary(buildPlan(), 0, 15.1)).stages[0].overnightPoiId).toBeNull();
  });

  it('keeps the stop when the boundary still lies at it', () => {
    expect(getAppliedPlan(moveBoundary(buildPlan(), 0, 15.02))).toEqual(buildPlan());
  });

  it('rejects an end that leaves the next stage under 1 km', () => {
    expect(moveBoundary(buildPlan(), 0, 29.5)).toEqual(refuseEdit('stageTooShort'));
  });

  it.each([-1, 2])('rejects the fixed boundary of stageIndex %i', (stageIndex) => {
    expect(moveBoundary(buildPlan(), stageIndex, 20)).toEqual(refuseEdit('fixedBoundary'));
  });
});

describe('setOvernightStop', () => {
  it('ends the stage at the POI and replaces a custom stop', () => {
    const poi = buildPoi({ routeKm: 19 });
    const original = buildPlan({ stageOverrides: { 0: { customStopName: 'Wild camp' } } });

    const { stages } = getAppliedPlan(setOvernightStop(original, 0, poi));

    expect(stages[0]).toMatchObject({ endKm: 19, overnightPoiId: poi.id, customStopName: null });
  });
});

describe('reorderStage', () => {
  const route = buildLoadedRoute({ stageEndKms: [10, 30, 45, 50] });
  const original = buildPlan({ route });

  function reorderWithPois(pois: ReturnType<typeof buildPoi>[]) {
    return getAppliedPlan(reorderStage(original, { pois, lineToleranceM: 0 }, 0, 1));
  }

  it('moves the length of a stage to another index', () => {
    const plan = getAppliedPlan(reorderStage(original, route, 0, 2));

    expect(getEndKms(plan)).toEqual([20, 35, 45, 50]);
  });

  it('keeps the stop of an unchanged boundary', () => {
    expect(reorderWithPois([]).stages[1].overnightPoiId).toBe(route.pois[1].id);
  });

  it('snaps a changed boundary to the nearest overnight POI within 1 km', () => {
    const camp = buildPoi({ routeKm: 20.6, type: 'camp' });
    const pois = [buildPoi({ routeKm: 19.2 }), buildPoi({ routeKm: 20, type: 'water' }), camp];

    expect(reorderWithPois(pois).stages[0]).toMatchObject({ endKm: 20.6, overnightPoiId: camp.id });
  });

  it('leaves a changed boundary without a stop when no POI is within 1 km', () => {
    const { stages } = reorderWithPois([buildPoi({ routeKm: 21.1 })]);

    expect(stages[0]).toMatchObject({ endKm: 20, overnightPoiId: null });
  });

  it('leaves a booking on its night', () => {
    const booking = buildBooking();
    const plan = buildPlan({ route, stageOverrides: { 0: { booking } } });

    expect(getAppliedPlan(reorderStage(plan, route, 0, 2)).stages[0].booking).toBe(booking);
  });
});
