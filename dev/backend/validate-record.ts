import type { PlanData, RejectedResult, SyncRecord } from '@/lib/api/generated/types.gen';
import { zSyncRecord } from '@/lib/api/generated/zod.gen';
import { MIN_STAGE_KM } from '@/lib/plan/plan-limits';

const TOLERANCE_KM = 0.001;

function hasValidStages({ stages, sectionDistanceKm }: PlanData): boolean {
  let previousEndKm = 0;
  for (const { startKm, endKm } of stages) {
    if (Math.abs(startKm - previousEndKm) > TOLERANCE_KM) return false;
    if (endKm - startKm < MIN_STAGE_KM - TOLERANCE_KM) return false;
    previousEndKm = endKm;
  }
  const hasUniqueIds = new Set(stages.map(({ id }) => id)).size === stages.length;
  return hasUniqueIds && Math.abs(previousEndKm - sectionDistanceKm) <= TOLERANCE_KM;
}

function containsNul(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0');
  return typeof value === 'object' && value !== null && Object.values(value).some(containsNul);
}

/** Checks the rules that the OpenAPI schema cannot express. */
function findViolation(record: SyncRecord): string | null {
  if (record.deleted !== (record.data === null)) return 'data must be null exactly when deleted';
  if (record.data === null) return null;
  if (containsNul(record.data)) return 'text must not contain NUL';
  switch (record.type) {
    case 'plan':
      return hasValidStages(record.data) ? null : 'stages must be contiguous and at least 1 km';
    case 'savedRoute':
      return record.id === record.data.routeId ? null : 'id must equal routeId';
    case 'trackChunk': {
      const expectedId = `${record.data.parentId}:${record.data.chunkIndex}`;
      return record.id === expectedId ? null : `id must be ${expectedId}`;
    }
    default:
      return null;
  }
}

export function validateRecord(value: unknown): SyncRecord | RejectedResult {
  const { data: record, error } = zSyncRecord.safeParse(value);
  if (error) return { status: 'rejected', reason: 'invalid', detail: error.issues[0].message };
  const detail = findViolation(record);
  return detail === null ? record : { status: 'rejected', reason: 'invalid', detail };
}
