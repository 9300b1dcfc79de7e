import type { RecordEntry } from '@/lib/records/record-entry';
import { getParentKey, type RecordKey } from '@/lib/records/record-relations';
import { RECORD_TYPES, type RecordType } from '@/lib/records/record-types';

/** One owner's entries by type and id, tombstones included. */
export type RecordTables = Record<RecordType, ReadonlyMap<string, RecordEntry>>;

export interface RecordTransaction {
  getEntry(key: RecordKey): RecordEntry | undefined;
  /** A plan's status and checklist items. Track chunks have no entries. */
  listChildren(parentKey: RecordKey): RecordEntry[];
  setEntry(entry: RecordEntry): void;
  deleteEntry(key: RecordKey): void;
}

/** A null `entry` is a removal. */
export interface RecordChange {
  key: RecordKey;
  entry: RecordEntry | null;
  previousEntry: RecordEntry | undefined;
}

export function createRecordTables(entries: Iterable<RecordEntry> = []): RecordTables {
  const tables = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  for (const entry of entries) tables[entry.record.type].set(entry.record.id, entry);
  return tables as Record<RecordType, Map<string, RecordEntry>>;
}

/** Returns every entry, in upload order. */
export function listEntries(tables: RecordTables): RecordEntry[] {
  return RECORD_TYPES.flatMap((type) => [...tables[type].values()]);
}

export function hasTrackRecord(tables: RecordTables, trackId: string): boolean {
  return tables.activity.has(trackId) || tables.customRoute.has(trackId);
}

/** Leaves `initialTables` unchanged. A table that `operation` does not write keeps its identity. */
export function runTransaction(
  initialTables: RecordTables,
  operation: (transaction: RecordTransaction) => void,
): { tables: RecordTables; changes: RecordChange[] } {
  const tables = { ...initialTables };
  const changes: RecordChange[] = [];

  function getEntry({ type, id }: RecordKey): RecordEntry | undefined {
    return tables[type].get(id);
  }

  function getWritableTable(type: RecordType): Map<string, RecordEntry> {
    if (tables[type] === initialTables[type]) tables[type] = new Map(tables[type]);
    return tables[type] as Map<string, RecordEntry>;
  }

  operation({
    getEntry,
    listChildren({ type, id }) {
      if (type !== 'plan') return [];
      const candidates = [...tables.planStatus.values(), ...tables.checklistItem.values()];
      return candidates.filter(({ record }) => getParentKey(record)?.id === id);
    },
    setEntry(entry) {
      const key = entry.record;
      changes.push({ key, entry, previousEntry: getEntry(key) });
      getWritableTable(key.type).set(key.id, entry);
    },
    deleteEntry(key) {
      changes.push({ key, entry: null, previousEntry: getEntry(key) });
      getWritableTable(key.type).delete(key.id);
    },
  });
  return { tables, changes };
}
