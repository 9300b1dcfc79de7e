import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildPlan,
  createIdSequence,
  getAppliedPlan,
} from '@/__tests__/support/plan-factories';
import { findDisplacedBookings, getBookingMismatch } from '@/lib/plan/bookings';
import { setStartDate } from '@/lib/plan/night-edits';
import { mergeStages, moveBoundary, splitStage } from '@/lib/plan/stage-edits';

const booking = buildBooking();
const plan = buildPlan({ startDate: '2027-08-09', stageOverrides: { 0: { booking } } });
const [stage] = plan.stages;

describe('getBookingMismatch', () => {
  it('is null at the booked stop and date', () => {
    expect(getBookingMismatch(stage, '2027-08-09')).toBeNull();
  });

  it('reports another date', () => {
    expect(getBookingMismatch(stage, '2027-08-10')).toBe('date');
  });

  it('reports a rest day that the booking does not cover', () => {
    expect(getBookingMismatch({ ...stage, restDayCount: 1 }, '2027-08-09')).toBe('nightCount');
  });

  it('reports another stop', () => {
    expect(getBookingMismatch({ ...stage, overnightPoiId: null }, '2027-08-09')).toBe('stop');
  });

  it('matches a custom stop by name', () => {
    const customStage = {
      ...stage,
      overnightPoiId: null,
      customStopName: 'Hotel Post',
      booking: buildBooking({ poiId: null, stopName: 'Hotel Post' }),
    };

    expect(getBookingMismatch(customStage, '2027-08-09')).toBeNull();
  });
});

describe('findDisplacedBookings', () => {
  it.each([
    ['moving its boundary', moveBoundary(plan, 0, 18)],
    ['merging its stage', mergeStages(plan, 0)],
    ['splitting the day before it', splitStage(plan, 0, 7, createIdSequence())],
    ['changing the start date', setStartDate(plan, '2027-08-10')],
  ])('finds a booking displaced by %s', (_, result) => {
    expect(findDisplacedBookings(plan, getAppliedPlan(result))).toEqual([booking]);
  });

  it('ignores an edit after the booked night', () => {
    expect(findDisplacedBookings(plan, getAppliedPlan(mergeStages(plan, 1)))).toEqual([]);
  });

  it('ignores a booking that the hiker removed', () => {
    expect(findDisplacedBookings(plan, buildPlan({ startDate: '2027-08-09' }))).toEqual([]);
  });

  it('ignores a booking that was already displaced', () => {
    const postponedPlan = { ...plan, startDate: '2027-08-10' };

    expect(findDisplacedBookings(postponedPlan, { ...plan, startDate: '2027-08-11' })).toEqual([]);
  });
});
