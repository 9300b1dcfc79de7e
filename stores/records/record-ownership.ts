import { z } from 'zod';

import { hasTrack } from '@/lib/records/record-relations';
import { hasTrackRecord, listEntries } from '@/lib/records/record-tables';
import { transferEntries } from '@/lib/records/transfer-entries';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import {
  getOwnerPrefix,
  getRecordStorageKey,
  parseRecordStorageKey,
  readOwnerRecords,
  type RecordDatabase,
} from '@/stores/records/record-database';
import { getCheckpointKey, readCheckpoint } from '@/stores/records/sync-checkpoint';

const STORAGE_KEY = 'owner';

const ownershipSchema = z.object({
  ownerId: z.string().nullable(),
  /** Differs from `ownerId` only during a transfer, which the next launch then completes. */
  sourceOwnerId: z.string().nullable(),
});

/** What happens to the device's copy of a removed account's data. */
export type LocalDataChoice = 'keep' | 'erase';

export interface RecordOwnership {
  load(): Promise<void>;
  /** Shows the account's records. Those of a guest join them; another account's are hidden. */
  openAccount(userId: string): Promise<void>;
  /** Erases the account's records and tracks, or gives them to the guest. Queues no deletion. */
  closeAccount(userId: string, localData: LocalDataChoice): Promise<void>;
}

export function createRecordOwnership(
  storage: VersionedStorage,
  tracks: TrackFiles,
  database: RecordDatabase,
): RecordOwnership {
  async function writeOwnership(
    ownerId: string | null,
    sourceOwnerId: string | null,
  ): Promise<boolean> {
    return storage.write(STORAGE_KEY, { ownerId, sourceOwnerId });
  }

  /** Stores the intent, then the copies, and only then removes the originals. */
  async function transferRecords(ownerId: string | null): Promise<void> {
    const sourceOwnerId = database.getState().ownerId;
    const isIntentStored = await writeOwnership(ownerId, sourceOwnerId);
    const destination = await readOwnerRecords(storage, ownerId);

    const { tables, commit } = database.getState();
    const entries = listEntries(tables);
    const isCopied = await commit(
      (transaction) => transferEntries(transaction, entries),
      destination,
    );
    if (!isIntentStored || !isCopied) return;

    const removals = await Promise.all(
      entries.map(({ record }) => storage.remove(getRecordStorageKey(sourceOwnerId, record))),
    );
    if (removals.every(Boolean)) await writeOwnership(ownerId, ownerId);
  }

  /** Also deletes the tracks whose record never arrived, which only the checkpoint lists. */
  async function removeCheckpoint(userId: string): Promise<void> {
    const { earlyTrackIds } = await readCheckpoint(storage, userId);
    for (const trackId of earlyTrackIds) {
      if (!hasTrackRecord(database.getState().tables, trackId)) await tracks.deleteTrack(trackId);
    }
    await storage.remove(getCheckpointKey(userId));
  }

  async function eraseQuarantinedRecords(userId: string): Promise<void> {
    for (const storageKey of await storage.listQuarantinedKeys(getOwnerPrefix(userId))) {
      const key = parseRecordStorageKey(storageKey);
      if (hasTrack(key)) await tracks.deleteTrack(key.id);
      await storage.remove(storageKey);
    }
  }

  return {
    async load() {
      const ownership = await storage.read(STORAGE_KEY, ownershipSchema);
      const { ownerId = null, sourceOwnerId = null } = ownership ?? {};
      database.setState(await readOwnerRecords(storage, sourceOwnerId));
      if (ownerId !== sourceOwnerId) await transferRecords(ownerId);
    },

    async openAccount(userId) {
      const { ownerId } = database.getState();
      if (ownerId === userId) return;
      if (ownerId === null) return transferRecords(userId);
      await writeOwnership(userId, userId);
      database.setState(await readOwnerRecords(storage, userId));
    },

    async closeAccount(userId, localData) {
      await removeCheckpoint(userId);
      const { ownerId, tables, commit } = database.getState();
      if (ownerId !== userId) return;
      if (localData === 'erase') {
        await commit((transaction) => {
          for (const { record } of listEntries(tables)) transaction.deleteEntry(record);
        });
        await eraseQuarantinedRecords(userId);
      }
      await transferRecords(null);
    },
  };
}
