import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import { getPlanStatus, isPlanCompleted } from '@/lib/plan/plan-status';

describe('getPlanStatus', () => {
  it('is draft until the first edit', () => {
    expect(getPlanStatus(buildPlan(), undefined)).toBe('draft');
  });

  it('is ready once edited, when every stage but the last has a stop', () => {
    expect(getPlanStatus(buildPlan({ isEdited: true }), { status: 'planning' })).toBe('ready');
  });

  it('is draft while a night has no stop', () => {
    const plan = buildPlan({ isEdited: true, stageOverrides: { 1: { overnightPoiId: null } } });

    expect(getPlanStatus(plan, undefined)).toBe('draft');
  });

  it('accepts a custom stop', () => {
    const stageOverrides = { 1: { overnightPoiId: null, customStopName: 'Wild camp' } };

    expect(getPlanStatus(buildPlan({ isEdited: true, stageOverrides }), undefined)).toBe('ready');
  });

  it.each(['active', 'done'] as const)('is %s when the status record says so', (status) => {
    expect(getPlanStatus(buildPlan(), { status })).toBe(status);
  });
});

it.each([
  [89.9, false],
  [90, true],
])('isPlanCompleted with %s of 100 km tracked is %s', (trackedDistanceKm, expected) => {
  expect(isPlanCompleted(100, trackedDistanceKm)).toBe(expected);
});
