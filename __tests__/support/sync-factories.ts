import { buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId, getRoutePosition } from '@/__tests__/support/route-factories';
import type { ChecklistItemData, SyncRecord, TrackPoint } from '@/lib/api/generated/types.gen';

export const FIRST_LOGIN = { email: 'first@example.com', password: 'first-password' };
export const SECOND_LOGIN = { email: 'second@example.com', password: 'second-password' };
export const ITEM_ID = buildId(30);
export const PLAN_DATA = buildPlanData();

const START_MS = Date.parse('2026-08-09T06:00:00Z');

export function buildUniqueLogin() {
  return { email: `${crypto.randomUUID()}@example.com`, password: 'first-password' };
}

export function buildItemData(overrides: Partial<ChecklistItemData> = {}): ChecklistItemData {
  return { planId: PLAN_ID, text: 'Head torch', done: false, order: 0, ...overrides };
}

export function buildTrackPoints(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    t: START_MS + index * 5000,
    ...getRoutePosition(index * 0.006, index % 7),
    altM: index % 50 === 0 ? null : 1000 + (index % 400) / 3,
    accM: 5,
    segmentIndex: Math.floor(index / 25_000),
  }));
}

/** A wire record whose version grows with `versionNumber`. Null `data` makes it a tombstone. */
export function buildSyncRecord(
  type: SyncRecord['type'],
  id: string,
  data: SyncRecord['data'],
  versionNumber = 1,
) {
  const updatedAt = new Date(START_MS + versionNumber).toISOString();
  const mutationId = buildId(versionNumber);
  const record = { type, id, updatedAt, mutationId, deleted: data === null, data };
  const versionVector = [{ writerId: mutationId, updatedAt }];
  return (type === 'plan' ? { ...record, versionVector } : record) as SyncRecord;
}
