import { createRecordEntry, localRecordSchema } from '@/lib/records/record-entry';
import { getParentKey, hasTrack, isParent, type RecordKey } from '@/lib/records/record-relations';
import type { RecordTransaction } from '@/lib/records/record-tables';
import { getNextUpdatedAt } from '@/lib/records/record-version';

export interface EditContext {
  nowMs: number;
  mutationId: string;
}

/** Throws if `data` violates the API schema, since such a record could not be loaded again. */
export function saveRecord(
  transaction: RecordTransaction,
  key: RecordKey,
  data: unknown,
  { nowMs, mutationId }: EditContext,
): void {
  const previous = transaction.getEntry(key);
  const updatedAt = getNextUpdatedAt(previous?.record, nowMs);
  const record = localRecordSchema.parse({ ...key, updatedAt, mutationId, deleted: false, data });

  const parentKey = getParentKey(record);
  if (parentKey && transaction.getEntry(parentKey)?.record.deleted) return;

  if (!previous) {
    const nextChunkIndex = hasTrack(key) ? 0 : null;
    transaction.setEntry({ ...createRecordEntry(record, 'pending'), nextChunkIndex });
    return;
  }
  transaction.setEntry({
    ...previous,
    record,
    status: 'pending',
    failureReason: null,
    ancestorIds: key.type === 'plan' ? [...previous.ancestorIds, previous.record.mutationId] : [],
    needsChildDownload: previous.needsChildDownload || (previous.record.deleted && isParent(key)),
  });
}

export function deleteChildren(transaction: RecordTransaction, parentKey: RecordKey): void {
  for (const { record } of transaction.listChildren(parentKey)) transaction.deleteEntry(record);
}

/** Queues a tombstone. The children need none, because the server drops them with their parent. */
export function deleteRecord(
  transaction: RecordTransaction,
  key: RecordKey,
  { nowMs, mutationId }: EditContext,
): void {
  const previous = transaction.getEntry(key);
  if (!previous || previous.record.deleted) return;

  const updatedAt = getNextUpdatedAt(previous.record, nowMs);
  const tombstone = { ...previous.record, updatedAt, mutationId, deleted: true, data: null };
  deleteChildren(transaction, key);
  transaction.setEntry({
    ...createRecordEntry(tombstone, 'pending'),
    conflicts: previous.conflicts,
  });
}

/** Leaves no tombstone, which would otherwise delete the same bookmark in a later account. */
export function deleteGuestRecord(transaction: RecordTransaction, key: RecordKey): void {
  deleteChildren(transaction, key);
  transaction.deleteEntry(key);
}
