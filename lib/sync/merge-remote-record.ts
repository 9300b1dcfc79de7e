import type { SyncRecord } from '@/lib/api/generated/types.gen';
import { deleteChildren } from '@/lib/records/local-edits';
import {
  createRecordEntry,
  type LocalRecord,
  type PlanConflict,
  type RecordEntry,
} from '@/lib/records/record-entry';
import { getParentKey, isParent } from '@/lib/records/record-relations';
import type { RecordTransaction } from '@/lib/records/record-tables';
import { isLaterVersion, isSameVersion } from '@/lib/records/record-version';

function isUnsyncedTombstone(entry: RecordEntry | undefined): boolean {
  return entry !== undefined && entry.record.deleted && entry.status !== 'synced';
}

/** Such a child is ignored. If the deletion then loses, `needsChildDownload` fetches it again. */
export function isParentBeingDeleted(
  getEntry: RecordTransaction['getEntry'],
  child: SyncRecord,
): boolean {
  const parentKey = getParentKey(child);
  return parentKey !== null && isUnsyncedTombstone(getEntry(parentKey));
}

function findLostEdits(
  transaction: RecordTransaction,
  { record, status }: RecordEntry,
  remote: LocalRecord,
): PlanConflict | null {
  if (record.type !== 'plan' || record.data === null || status === 'synced') return null;
  if (JSON.stringify(record.data) === JSON.stringify(remote.data)) return null;

  const checklistItems = transaction
    .listChildren(record)
    .flatMap(({ record: child }) => (child.type === 'checklistItem' && child.data) || []);
  return { id: record.mutationId, plan: record.data, checklistItems };
}

function replaceEntry(
  transaction: RecordTransaction,
  local: RecordEntry,
  remote: LocalRecord,
): void {
  const conflict = findLostEdits(transaction, local, remote);
  const entry = {
    ...createRecordEntry(remote, 'synced'),
    conflicts: conflict ? [...local.conflicts, conflict] : local.conflicts,
  };
  if (!remote.deleted) {
    entry.nextChunkIndex = local.nextChunkIndex;
    entry.needsChildDownload =
      local.needsChildDownload || (isParent(remote) && isUnsyncedTombstone(local));
  }
  transaction.setEntry(entry);
}

/** Applies the server's version of a record. Applying it twice changes nothing. */
export function mergeRemoteRecord(transaction: RecordTransaction, remote: LocalRecord): void {
  if (isParentBeingDeleted(transaction.getEntry, remote)) return;
  const local = transaction.getEntry(remote);

  if (local && local.status !== 'provisional' && isLaterVersion(local.record, remote)) {
    // A synced version is later only if the server dropped it along with a deleted parent.
    if (local.status === 'synced') transaction.setEntry({ ...local, status: 'pending' });
    return;
  }

  if (!local) {
    transaction.setEntry(createRecordEntry(remote, 'synced'));
  } else if (!isSameVersion(local.record, remote)) {
    replaceEntry(transaction, local, remote);
  } else if (local.status !== 'synced') {
    transaction.setEntry({ ...local, status: 'synced', failureReason: null });
  }
  if (remote.deleted) deleteChildren(transaction, remote);
}
