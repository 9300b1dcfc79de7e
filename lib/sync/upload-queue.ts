import type { PushResult } from '@/lib/api/generated/types.gen';
import { markSynced, type LocalRecord, type RecordEntry } from '@/lib/records/record-entry';
import { getParentKey, hasTrack, type RecordKey } from '@/lib/records/record-relations';
import {
  listEntries,
  type RecordTables,
  type RecordTransaction,
} from '@/lib/records/record-tables';
import { isSameVersion } from '@/lib/records/record-version';
import { mergeRemoteRecord } from '@/lib/sync/merge-remote-record';

const MAX_BATCH_RECORD_COUNT = 500;
/** Small enough to upload within the request timeout on a weak connection. */
const MAX_BATCH_JSON_LENGTH = 256 * 1024;

/** Returns the records to upload, parents first. The children of a blocked parent wait for it. */
export function listQueuedRecords(tables: RecordTables, hasFailedWrites: boolean): LocalRecord[] {
  function isBlocked({ status, failureReason, conflicts }: RecordEntry): boolean {
    // The upload would replace the server's copy of a losing version that may be in memory only.
    return (
      failureReason !== null || (hasFailedWrites && status !== 'synced' && conflicts.length > 0)
    );
  }

  return listEntries(tables)
    .filter((entry) => {
      if (entry.status === 'synced' || isBlocked(entry)) return false;
      const parentKey = getParentKey(entry.record);
      const parent = parentKey && tables[parentKey.type].get(parentKey.id);
      return !parent || !isBlocked(parent);
    })
    .map(({ record }) => record);
}

/** Returns the leading records that fit one request, and always at least the first. */
export function takeBatch(records: LocalRecord[]): LocalRecord[] {
  const batch: LocalRecord[] = [];
  let jsonLength = 0;
  for (const record of records.slice(0, MAX_BATCH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(record).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(record);
  }
  return batch;
}

export function applyPushResult(
  transaction: RecordTransaction,
  sentRecord: LocalRecord,
  result: PushResult,
): void {
  if (result.status === 'stale') {
    if (result.winner.type !== 'trackChunk') mergeRemoteRecord(transaction, result.winner);
    return;
  }

  // A record that was edited during its upload stays queued.
  const entry = transaction.getEntry(sentRecord);
  if (!entry || !isSameVersion(entry.record, sentRecord)) return;

  if (result.status === 'applied') {
    transaction.setEntry(markSynced(entry));
    return;
  }
  const parentKey = getParentKey(sentRecord);
  const isParentFailed = parentKey && transaction.getEntry(parentKey)?.failureReason;
  if (!isParentFailed) transaction.setEntry({ ...entry, failureReason: result.reason });
}

function queueTrack(entry: RecordEntry): RecordEntry {
  return hasTrack(entry.record) && !entry.record.deleted ? { ...entry, nextChunkIndex: 0 } : entry;
}

function queueRecord(entry: RecordEntry): RecordEntry {
  return entry.status === 'synced' ? { ...entry, status: 'pending' } : entry;
}

/** The server dropped the children of a parent that was deleted and then restored. */
export function queueChildren(transaction: RecordTransaction, parentKey: RecordKey): void {
  const parent = transaction.getEntry(parentKey);
  if (parent && hasTrack(parentKey)) transaction.setEntry(queueTrack(parent));
  for (const child of transaction.listChildren(parentKey)) transaction.setEntry(queueRecord(child));
}

/** For a server whose database was restored from a backup. */
export function queueEntries(transaction: RecordTransaction, entries: RecordEntry[]): void {
  for (const entry of entries) transaction.setEntry(queueRecord(queueTrack(entry)));
}

/** Queues the parent too, in case its absence caused the failure. */
export function queueFailedRecord(transaction: RecordTransaction, key: RecordKey): void {
  const entry = transaction.getEntry(key);
  if (!entry) return;
  transaction.setEntry({ ...queueRecord(entry), failureReason: null });
  const parentKey = getParentKey(entry.record);
  if (parentKey && entry.failureReason === 'parentMissing') {
    queueFailedRecord(transaction, parentKey);
  }
}
