import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import { selectDefaultPlan, selectDefaultStageIndex } from '@/lib/navigation/default-day';

const TODAY = '2027-08-10';

describe('selectDefaultPlan', () => {
  const undated = buildPlan({ id: 'undated', updatedAt: '2027-08-01T00:00:00.000Z' });
  const later = buildPlan({ id: 'later', startDate: '2027-10-01' });
  const sooner = buildPlan({ id: 'sooner', startDate: '2027-09-01' });
  const active = buildPlan({ id: 'active' });
  const current = buildPlan({ id: 'current', startDate: '2027-08-09' });
  const done = buildPlan({ id: 'done' });
  const statuses = { active: { status: 'active' }, done: { status: 'done' } };

  it.each([
    ['current', [undated, sooner, active, current]],
    ['active', [undated, sooner, active]],
    ['sooner', [undated, later, sooner]],
    ['undated', [done, undated]],
  ])('prefers the %s plan', (expectedId, plans) => {
    expect(selectDefaultPlan(plans, statuses, TODAY).id).toBe(expectedId);
  });

  it('selects nothing when every plan is done', () => {
    expect(selectDefaultPlan([done], statuses, TODAY)).toBeUndefined();
  });

  it('selects a done plan whose dates include today', () => {
    expect(selectDefaultPlan([undated, current], { current: { status: 'done' } }, TODAY)).toBe(
      current,
    );
  });
});

describe('selectDefaultStageIndex', () => {
  it('selects the stage of today', () => {
    expect(selectDefaultStageIndex(buildPlan({ startDate: '2027-08-09' }), 0, TODAY)).toBe(1);
  });

  it.each([
    [0, 0],
    [14.2, 1],
    [31, 2],
    [45, 0],
  ])('after %d km of an undated plan, selects stage %d', (trackedKm, expectedIndex) => {
    expect(selectDefaultStageIndex(buildPlan(), trackedKm, TODAY)).toBe(expectedIndex);
  });
});
