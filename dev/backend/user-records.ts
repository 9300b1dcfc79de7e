import { HttpError } from '@/dev/backend/http-error';
import { validateRecord } from '@/dev/backend/validate-record';
import type {
  PullResponse,
  PushResponse,
  PushResult,
  RestoredParent,
  SyncRecord,
} from '@/lib/api/generated/types.gen';
import { getParentKey } from '@/lib/records/record-relations';
import { isLaterVersion, isSameVersion } from '@/lib/records/record-version';

const MAX_PAGE_JSON_LENGTH = 512 * 1024;

/** One user's records, with the conflict and deletion rules of the real server. */
export interface UserRecords {
  listRecords(): SyncRecord[];
  getRevision(): number;
  push(records: unknown[], since: string | null): PushResponse;
  pull(since: string | null, limit: number): PullResponse;
  /** Returns a function that restores the current records and invalidates every cursor. */
  createBackup(): () => void;
}

function getRowKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

function toRestoredParent({ type, id }: SyncRecord): RestoredParent | null {
  return type === 'plan' || type === 'activity' || type === 'customRoute' ? { type, id } : null;
}

/** Parents come first, and the latest of several versions of one record. */
function compareForWriting(first: SyncRecord, second: SyncRecord): number {
  const parentOrder =
    Number(toRestoredParent(second) !== null) - Number(toRestoredParent(first) !== null);
  return (
    parentOrder || Number(isLaterVersion(second, first)) - Number(isLaterVersion(first, second))
  );
}

export function createUserRecords(storageLimitBytes?: number): UserRecords {
  /** In ascending order of revision. */
  let rows = new Map<string, { record: SyncRecord; revision: number }>();
  let restorations = new Map<string, { parent: RestoredParent; revision: number }>();
  let revision = 0;
  let epoch = crypto.randomUUID();

  function formatCursor(cursorRevision: number): string {
    return `${epoch}.${cursorRevision}`;
  }

  function parseCursor(cursor: string | null): number {
    if (cursor === null) return 0;
    const cursorRevision = Number(cursor.split('.')[1]);
    const isValid = cursor === formatCursor(cursorRevision) && cursorRevision <= revision;
    if (!isValid) throw new HttpError(400, 'invalidCursor');
    return cursorRevision;
  }

  function storeRecord(record: SyncRecord): void {
    const key = getRowKey(record);
    const parent = toRestoredParent(record);
    revision++;
    if (parent && !record.deleted && rows.get(key)?.record.deleted) {
      restorations.set(key, { parent, revision });
    }
    rows.delete(key);
    rows.set(key, { record, revision });

    if (!parent || !record.deleted) return;
    for (const [childKey, row] of rows) {
      const parentKey = getParentKey(row.record);
      if (parentKey && getRowKey(parentKey) === key) rows.delete(childKey);
    }
  }

  function replacesUnseenPlan(record: SyncRecord, sinceRevision: number): boolean {
    const row = rows.get(getRowKey(record));
    if (record.type !== 'plan' || !row) return false;
    return row.revision > sinceRevision && isLaterVersion(record, row.record);
  }

  function exceedsStorageLimit(record: SyncRecord): boolean {
    if (storageLimitBytes === undefined || record.deleted) return false;
    const nextRows = new Map(rows).set(getRowKey(record), { record, revision });
    return (
      JSON.stringify([...nextRows.values()].map((row) => row.record)).length > storageLimitBytes
    );
  }

  function writeRecord(record: SyncRecord): PushResult {
    const parentKey = getParentKey(record);
    if (parentKey) {
      const parent = rows.get(getRowKey(parentKey))?.record;
      if (!parent) return { status: 'rejected', reason: 'parentMissing', detail: parentKey.id };
      if (parent.deleted) return { status: 'stale', winner: parent };
    }
    const current = rows.get(getRowKey(record))?.record;
    if (current && isLaterVersion(current, record)) return { status: 'stale', winner: current };
    if (exceedsStorageLimit(record)) {
      return {
        status: 'rejected',
        reason: 'storageFull',
        detail: `limit is ${storageLimitBytes} bytes`,
      };
    }
    if (!current || !isSameVersion(current, record)) storeRecord(record);
    return { status: 'applied' };
  }

  return {
    listRecords: () => [...rows.values()].map(({ record }) => record),
    getRevision: () => revision,

    createBackup() {
      const backup = { rows: [...rows], restorations: [...restorations], revision };
      return () => {
        rows = new Map(backup.rows);
        restorations = new Map(backup.restorations);
        revision = backup.revision;
        epoch = crypto.randomUUID();
      };
    },

    push(values, since) {
      const sinceRevision = parseCursor(since);
      const initialRevision = revision;
      const results: PushResult[] = [];
      const validRecords: { record: SyncRecord; index: number }[] = [];
      values.map(validateRecord).forEach((outcome, index) => {
        if ('status' in outcome) results[index] = outcome;
        else validRecords.push({ record: outcome, index });
      });
      validRecords.sort((first, second) => compareForWriting(first.record, second.record));
      if (validRecords.some(({ record }) => replacesUnseenPlan(record, sinceRevision))) {
        throw new HttpError(409, 'pullRequired');
      }
      for (const { record, index } of validRecords) results[index] = writeRecord(record);

      const hasRestored = [...restorations.values()].some((row) => row.revision > initialRevision);
      const isUpToDate = since === formatCursor(initialRevision) && !hasRestored;
      return { results, cursor: isUpToDate ? formatCursor(revision) : null };
    },

    pull(since, limit) {
      const sinceRevision = parseCursor(since);
      const changedRows = [...rows.values()].filter((row) => row.revision > sinceRevision);

      const records: SyncRecord[] = [];
      let jsonLength = 0;
      for (const { record } of changedRows.slice(0, limit)) {
        if (jsonLength > MAX_PAGE_JSON_LENGTH) break;
        jsonLength += JSON.stringify(record).length;
        records.push(record);
      }

      const hasMore = records.length < changedRows.length;
      const endRevision = hasMore ? changedRows[records.length - 1].revision : revision;
      const restoredParents = [...restorations.values()]
        .filter((row) => row.revision > sinceRevision && row.revision <= endRevision)
        .map(({ parent }) => parent);
      return { records, restoredParents, cursor: formatCursor(endRevision), hasMore };
    },
  };
}
