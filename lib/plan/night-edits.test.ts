import { describe, expect, it } from 'vitest';

import { buildBooking, buildPlan, getAppliedPlan } from '@/__tests__/support/plan-factories';
import { buildPoi } from '@/__tests__/support/route-factories';
import type { PlanData } from '@/lib/api/generated/types.gen';
import { setStartDate, updateNight, type NightChanges } from '@/lib/plan/night-edits';

function updateFirstNight(plan: PlanData, changes: Partial<NightChanges>) {
  const result = updateNight(plan, 0, {
    stop: { kind: 'listed', poi: buildPoi({ routeKm: 15 }) },
    booking: { status: 'booked', reference: 'AB-123' },
    isRebooked: false,
    note: '',
    restDayCount: 0,
    ...changes,
  });
  return getAppliedPlan(result).stages[0];
}

describe('updateNight', () => {
  const postponedPlan = buildPlan({
    startDate: '2027-08-12',
    stageOverrides: { 0: { booking: buildBooking() } },
  });

  it('records the stop and date of a new booking', () => {
    const stage = updateFirstNight(buildPlan({ startDate: '2027-08-09' }), {});

    expect(stage.booking).toEqual(buildBooking());
  });

  it('keeps the booked date when the reference changes', () => {
    const stage = updateFirstNight(postponedPlan, {
      booking: { status: 'booked', reference: 'Z' },
    });

    expect(stage.booking).toMatchObject({ reference: 'Z', date: '2027-08-09' });
  });

  it('takes the present date when rebooked', () => {
    expect(updateFirstNight(postponedPlan, { isRebooked: true }).booking?.date).toBe('2027-08-12');
  });

  it('replaces a listed stop with a custom one at the same kilometre', () => {
    const stage = updateFirstNight(buildPlan(), { stop: { kind: 'custom', name: 'Wild camp' } });

    expect(stage).toMatchObject({ endKm: 15, overnightPoiId: null, customStopName: 'Wild camp' });
  });
});

describe('setStartDate', () => {
  it('dates a booking that was entered before the plan had a date', () => {
    const plan = buildPlan({ stageOverrides: { 1: { booking: buildBooking({ date: null }) } } });

    const { stages } = getAppliedPlan(setStartDate(plan, '2027-08-09'));

    expect(stages[1].booking?.date).toBe('2027-08-10');
  });
});
