import { createStore, type StoreApi } from 'zustand/vanilla';

import { recordEntrySchema } from '@/lib/records/record-entry';
import { hasTrack, type RecordKey } from '@/lib/records/record-relations';
import {
  createRecordTables,
  runTransaction,
  type RecordChange,
  type RecordTables,
  type RecordTransaction,
} from '@/lib/records/record-tables';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

export interface OwnerRecords {
  /** Null for a guest. Signing out does not change it. */
  ownerId: string | null;
  tables: RecordTables;
}

interface RecordDatabaseState extends OwnerRecords {
  /** Counts the hiker's own edits since launch, which excludes changes made by sync. */
  editCount: number;
  /**
   * Applies `operation` in memory at once, then persists it. Resolves to false if a write failed.
   * With `base`, applies it to that owner's records, which replace the current ones.
   */
  commit(
    operation: (transaction: RecordTransaction) => void,
    base?: OwnerRecords,
  ): Promise<boolean>;
}

/** The current owner's records. Other owners' records stay in storage and are never loaded. */
export type RecordDatabase = StoreApi<RecordDatabaseState>;

export function getOwnerPrefix(ownerId: string | null): string {
  return `record/${ownerId ?? 'guest'}/`;
}

export function getRecordStorageKey(ownerId: string | null, { type, id }: RecordKey): string {
  return `${getOwnerPrefix(ownerId)}${type}/${id}`;
}

export function parseRecordStorageKey(storageKey: string): RecordKey {
  const [type, id] = storageKey.split('/').slice(-2);
  return { type, id } as RecordKey;
}

export async function readOwnerRecords(
  storage: VersionedStorage,
  ownerId: string | null,
): Promise<OwnerRecords> {
  const entries = await storage.readAll(getOwnerPrefix(ownerId), recordEntrySchema);
  return { ownerId, tables: createRecordTables(entries.values()) };
}

export function createRecordDatabase(
  storage: VersionedStorage,
  tracks: TrackFiles,
): RecordDatabase {
  async function persistChange(
    ownerId: string | null,
    { key, entry, previousEntry }: RecordChange,
  ): Promise<boolean> {
    const storageKey = getRecordStorageKey(ownerId, key);
    const write = entry ? storage.write(storageKey, entry) : storage.remove(storageKey);
    const isNewTombstone = entry?.record.deleted && entry.record !== previousEntry?.record;
    if (hasTrack(key) && (!entry || isNewTombstone)) await tracks.deleteTrack(key.id);
    return write;
  }

  return createStore<RecordDatabaseState>((set, get) => ({
    ownerId: null,
    tables: createRecordTables(),
    editCount: 0,

    async commit(operation, base = get()) {
      const { ownerId } = base;
      const { tables, changes } = runTransaction(base.tables, operation);
      set({ ownerId, tables });
      const results = await Promise.all(changes.map((change) => persistChange(ownerId, change)));
      return results.every(Boolean);
    },
  }));
}
