import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import {
  getEndDate,
  getStageIndexOnDate,
  getTotalDayCount,
  isRestDay,
} from '@/lib/plan/plan-dates';

const plan = buildPlan({ startDate: '2027-10-29', stageOverrides: { 0: { restDayCount: 1 } } });

it('counts rest days in the total', () => {
  expect(getTotalDayCount(plan)).toBe(4);
});

describe('getEndDate', () => {
  it('is the date of the last stage', () => {
    expect(getEndDate(plan)).toBe('2027-11-01');
  });

  it('is null without a start date', () => {
    expect(getEndDate(buildPlan())).toBeNull();
  });
});

it.each([
  ['2027-10-28', null, false],
  ['2027-10-29', 0, false],
  ['2027-10-30', 1, true],
  ['2027-10-31', 1, false],
  ['2027-11-01', 2, false],
  ['2027-11-02', null, false],
])('maps %s to stage index %s (rest day: %s)', (date, expectedIndex, expectedIsRestDay) => {
  expect(getStageIndexOnDate(plan, date)).toBe(expectedIndex);
  expect(isRestDay(plan, date)).toBe(expectedIsRestDay);
});
