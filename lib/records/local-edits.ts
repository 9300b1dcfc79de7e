import { createRecordEntry, localRecordSchema, type LocalRecord } from '@/lib/records/record-entry';
import { getParentKey, hasTrack, isParent, type RecordKey } from '@/lib/records/record-relations';
import type { RecordTransaction } from '@/lib/records/record-tables';
import { getNextUpdatedAt } from '@/lib/records/record-version';
import { supersedeVersion } from '@/lib/records/version-vector';

export interface EditContext {
  nowMs: number;
  mutationId: string;
  /** One per launch, not per device, because a phone's backup would duplicate a stored id. */
  writerId: string;
}

/** Returns the version that follows `previous`. Null `data` makes it a tombstone. */
function createNextVersion(
  key: RecordKey,
  previous: LocalRecord | undefined,
  data: unknown,
  { nowMs, mutationId, writerId }: EditContext,
): LocalRecord {
  const updatedAt = getNextUpdatedAt(previous, nowMs);
  const deleted = data === null;
  const record = localRecordSchema.parse({ ...key, updatedAt, mutationId, deleted, data });
  if (record.type !== 'plan') return record;
  const plan = { ...record, versionVector: [{ writerId, updatedAt }] };
  return previous ? supersedeVersion(plan, previous) : plan;
}

/** Throws if `data` violates the API schema, since such a record could not be loaded again. */
export function saveRecord(
  transaction: RecordTransaction,
  key: RecordKey,
  data: unknown,
  context: EditContext,
): void {
  const previous = transaction.getEntry(key);
  const record = createNextVersion(key, previous?.record, data, context);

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
  context: EditContext,
): void {
  const previous = transaction.getEntry(key);
  if (!previous || previous.record.deleted) return;

  const tombstone = createNextVersion(key, previous.record, null, context);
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
