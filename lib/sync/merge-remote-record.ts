import type { SyncRecord } from '@/lib/api/generated/types.gen';
import { deleteChildren } from '@/lib/records/local-edits';
import {
  createRecordEntry,
  markSynced,
  type LocalRecord,
  type PlanConflict,
  type RecordEntry,
} from '@/lib/records/record-entry';
import { getParentKey, isParent } from '@/lib/records/record-relations';
import type { RecordTransaction } from '@/lib/records/record-tables';
import { isLaterVersion, isSameVersion } from '@/lib/records/record-version';
import { isSupersededBy, supersedeVersion } from '@/lib/records/version-vector';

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

/** Returns one conflict if `loser` is a plan edit that is concurrent with `winner`, otherwise none. */
function findLostEdits(
  transaction: RecordTransaction,
  loser: LocalRecord,
  winner: LocalRecord,
  origin: PlanConflict['origin'],
): PlanConflict[] {
  if (loser.type !== 'plan' || loser.data === null || isSupersededBy(loser, winner)) return [];
  if (JSON.stringify(loser.data) === JSON.stringify(winner.data)) return [];

  const checklistItems = transaction
    .listChildren(loser)
    .flatMap(({ record }) => (record.type === 'checklistItem' && record.data ? [record.data] : []));
  return [{ id: loser.mutationId, origin, plan: loser.data, checklistItems }];
}

function keepLocalVersion(
  transaction: RecordTransaction,
  local: RecordEntry,
  remote: LocalRecord,
): void {
  const { record, status, conflicts } = local;
  if (record.type === 'plan' && !isSupersededBy(remote, record)) {
    transaction.setEntry({
      ...local,
      status: 'pending',
      // The device that made `remote` then does not offer it too.
      record: supersedeVersion(record, remote),
      conflicts: [...conflicts, ...findLostEdits(transaction, remote, record, 'otherDevice')],
    });
  } else if (status === 'synced') {
    // A synced version is later only if the server dropped it along with a deleted parent.
    transaction.setEntry({ ...local, status: 'pending' });
  }
}

function takeRemoteVersion(
  transaction: RecordTransaction,
  local: RecordEntry,
  remote: LocalRecord,
): void {
  const lostEdits =
    local.status === 'synced' ? [] : findLostEdits(transaction, local.record, remote, 'thisDevice');
  const entry = {
    ...createRecordEntry(remote, 'synced'),
    conflicts: [...local.conflicts, ...lostEdits],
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
    keepLocalVersion(transaction, local, remote);
    return;
  }

  if (!local) {
    transaction.setEntry(createRecordEntry(remote, 'synced'));
  } else if (!isSameVersion(local.record, remote)) {
    takeRemoteVersion(transaction, local, remote);
  } else if (local.status !== 'synced') {
    transaction.setEntry(markSynced(local));
  }
  if (remote.deleted) deleteChildren(transaction, remote);
}
