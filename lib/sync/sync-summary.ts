import type { RejectionReason } from '@/lib/api/generated/types.gen';
import type { LocalRecord, PlanConflict } from '@/lib/records/record-entry';
import type { RecordKey } from '@/lib/records/record-relations';
import { listEntries, type RecordTables } from '@/lib/records/record-tables';

export interface FailedRecord extends RecordKey {
  /** Null for a record that the hiker does not name. */
  name: string | null;
  reason: RejectionReason;
}

export interface SyncSummary {
  /** Records that wait for their own upload or that of their track. */
  pendingCount: number;
  failedRecords: FailedRecord[];
}

export interface UnresolvedConflict extends PlanConflict {
  planId: string;
  isPlanDeleted: boolean;
}

function getRecordName({ data }: LocalRecord): string | null {
  if (data === null) return null;
  if ('title' in data) return data.title;
  if ('text' in data) return data.text;
  return 'name' in data ? data.name : null;
}

export function summarizeSync(tables: RecordTables): SyncSummary {
  const summary: SyncSummary = { pendingCount: 0, failedRecords: [] };
  for (const { record, status, failureReason, nextChunkIndex } of listEntries(tables)) {
    if (failureReason) {
      const { type, id } = record;
      summary.failedRecords.push({ type, id, name: getRecordName(record), reason: failureReason });
    } else if (status !== 'synced' || nextChunkIndex !== null) {
      summary.pendingCount++;
    }
  }
  return summary;
}

/** Omits a conflict whose copy exists, because another device offered it too. */
export function listConflicts(planTable: RecordTables['plan']): UnresolvedConflict[] {
  return [...planTable.values()].flatMap(({ record, conflicts }) =>
    conflicts
      .filter(({ id }) => !planTable.has(id))
      .map((conflict) => ({
        ...conflict,
        planId: record.id,
        isPlanDeleted: record.deleted,
      })),
  );
}
