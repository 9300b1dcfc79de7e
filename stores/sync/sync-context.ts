import type { ApiClient } from '@/lib/api/api-client';
import { SignedOutError } from '@/lib/api/api-errors';
import type { TrackChunkData } from '@/lib/api/generated/types.gen';
import {
  hasTrackRecord,
  type RecordTables,
  type RecordTransaction,
} from '@/lib/records/record-tables';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import type { RecordStores } from '@/stores/records/record-stores';
import {
  getCheckpointKey,
  readCheckpoint,
  type SyncCheckpoint,
} from '@/stores/records/sync-checkpoint';

/**
 * One account's data as a sync run sees it. Once the session ends, every access throws, so a run
 * in flight can neither read nor write the next account's records.
 */
export interface SyncContext {
  api: ApiClient;
  signal: AbortSignal;
  getTables(): RecordTables;
  commit(operation: (transaction: RecordTransaction) => void): Promise<void>;
  hasFailedWrites(): boolean;
  getCursor(): string | null;
  /** A cursor is not stored while a failed write is only in memory, or a restart would skip it. */
  saveCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void>;
  readChunk: TrackFiles['readChunk'];
  writeChunk(chunk: TrackChunkData): Promise<void>;
}

export interface SyncContextOptions {
  api: ApiClient;
  records: RecordStores;
  storage: VersionedStorage;
  tracks: TrackFiles;
  userId: string;
  /** Aborts when the session of `userId` ends. */
  signal: AbortSignal;
}

export async function createSyncContext({
  api,
  records,
  storage,
  tracks,
  userId,
  signal,
}: SyncContextOptions): Promise<SyncContext> {
  let checkpoint = await readCheckpoint(storage, userId);

  function assertSessionActive(): void {
    if (signal.aborted) throw new SignedOutError();
  }

  function hasFailedWrites(): boolean {
    return storage.status.getState().failedWriteCount > 0;
  }

  async function saveCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void> {
    await storage.retryFailedWrites();
    assertSessionActive();
    checkpoint = { ...checkpoint, ...changes };
    if (checkpoint.cursor === null || !hasFailedWrites()) {
      await storage.write(getCheckpointKey(userId), checkpoint);
    }
  }

  async function registerEarlyTrack(trackId: string): Promise<void> {
    const { tables } = records.database.getState();
    if (hasTrackRecord(tables, trackId) || checkpoint.earlyTrackIds.includes(trackId)) return;
    const remainingIds = checkpoint.earlyTrackIds.filter((id) => !hasTrackRecord(tables, id));
    await saveCheckpoint({ earlyTrackIds: [...remainingIds, trackId] });
  }

  return {
    api,
    signal,
    saveCheckpoint,
    hasFailedWrites,
    readChunk: tracks.readChunk,
    getCursor: () => checkpoint.cursor,

    getTables() {
      assertSessionActive();
      return records.database.getState().tables;
    },

    async commit(operation) {
      assertSessionActive();
      await records.database.getState().commit(operation);
    },

    async writeChunk({ parentId, chunkIndex, points }) {
      await registerEarlyTrack(parentId);
      assertSessionActive();
      await tracks.writeChunk(parentId, chunkIndex, points);
      records.trackRevisions.setState((revisions) => ({
        [parentId]: (revisions[parentId] ?? 0) + 1,
      }));
    },
  };
}
