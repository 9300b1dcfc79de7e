import type { SyncRecord } from '@/lib/api/generated/types.gen';
import type { RecordType } from '@/lib/records/record-types';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export function hasTrack({ type }: RecordKey): boolean {
  return type === 'activity' || type === 'customRoute';
}

export function isParent(key: RecordKey): boolean {
  return key.type === 'plan' || hasTrack(key);
}

/** Returns null for a record with no parent, and for every tombstone. */
export function getParentKey(record: SyncRecord): RecordKey | null {
  if (record.data === null) return null;
  switch (record.type) {
    case 'planStatus':
      return { type: 'plan', id: record.id };
    case 'checklistItem':
      return { type: 'plan', id: record.data.planId };
    case 'trackChunk':
      return { type: record.data.parentType, id: record.data.parentId };
    default:
      return null;
  }
}
