import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import { getCountdown, groupPlans } from '@/lib/plan/plan-list';

describe('groupPlans', () => {
  it('sorts upcoming plans by start date, with undated ones last', () => {
    const plans = [
      buildPlan({ id: 'undated', startDate: null }),
      buildPlan({ id: 'september', startDate: '2027-09-01' }),
      buildPlan({ id: 'july', startDate: '2027-07-01' }),
    ];
    expect(groupPlans(plans, {}).upcoming.map(({ id }) => id)).toEqual([
      'july',
      'september',
      'undated',
    ]);
  });

  it.each(['active', 'done'] as const)('puts a plan with status %s in its own group', (status) => {
    const plan = buildPlan();
    expect(groupPlans([plan], { [plan.id]: { status } })).toMatchObject({
      [status]: [plan],
      upcoming: [],
    });
  });
});

describe('getCountdown', () => {
  it.each([
    ['2027-05-31', null],
    ['2027-06-01', { unit: 'today', value: 0 }],
    ['2027-06-02', { unit: 'tomorrow', value: 1 }],
    ['2027-06-14', { unit: 'days', value: 13 }],
    ['2027-07-08', { unit: 'weeks', value: 5 }],
    ['2027-12-01', { unit: 'months', value: 6 }],
  ])('counts from 1 June to %s', (startDate, expectedCountdown) => {
    expect(getCountdown(startDate, '2027-06-01')).toEqual(expectedCountdown);
  });
});
