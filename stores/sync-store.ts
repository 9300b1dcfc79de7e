import { createStore, type StoreApi } from 'zustand/vanilla';

import { UnreachableError } from '@/lib/api/api-errors';
import type { RecordKey } from '@/lib/records/record-relations';
import type { UnresolvedConflict } from '@/lib/sync/sync-summary';
import { queueFailedRecord } from '@/lib/sync/upload-queue';
import { getCheckpointKey, readCheckpoint } from '@/stores/records/sync-checkpoint';
import {
  startSyncSession,
  type SyncDependencies,
  type SyncProgress,
  type SyncSession,
} from '@/stores/sync/sync-session';

interface SyncState extends SyncProgress {
  /** Starts syncing whenever an account is signed in. Does not wait for the network. */
  load(): Promise<void>;
  /** Never rejects: `phase` reports the outcome. Does nothing without a session. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but rejects with `UnreachableError` if the run did not complete. */
  syncOrThrow(): Promise<void>;
  retryRecord(key: RecordKey): Promise<void>;
  /** Saves the losing edits as a new plan whose id is `conflict.id`. */
  keepConflictCopy(conflict: UnresolvedConflict, title: string): Promise<void>;
  discardConflict(conflict: UnresolvedConflict): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(dependencies: SyncDependencies): SyncStore {
  const { services, storage, network, records, account } = dependencies;
  const { commit } = records.database.getState();
  let syncSession: SyncSession | null = null;

  return createStore<SyncState>((set, get) => {
    async function restartSyncSession(): Promise<void> {
      const { session } = account.getState();
      syncSession?.stop();
      set({ phase: 'idle', lastSyncedAt: null });
      syncSession = session && startSyncSession(dependencies, session.userId, set);
      if (!session) return;

      const { lastSyncedAt } = await readCheckpoint(storage, session.userId);
      if (account.getState().session === session) set({ lastSyncedAt });
    }

    return {
      phase: 'idle',
      lastSyncedAt: null,

      async load() {
        // A pull from the start restores any synced record that was quarantined.
        const { ownerId } = records.owner.getState();
        if (ownerId && storage.status.getState().unreadableCount > 0) {
          await storage.remove(getCheckpointKey(ownerId));
        }
        account.subscribe(({ session }, previous) => {
          if (session !== previous.session) void restartSyncSession();
        });
        await restartSyncSession();
      },

      syncNow: async () => syncSession?.syncNow(),

      async syncOrThrow() {
        await get().syncNow();
        const { phase } = get();
        const { isDeviceOnline } = network.getState();
        if (phase === 'idle' && isDeviceOnline) return;
        throw new UnreachableError('/sync', { phase, isDeviceOnline });
      },

      async retryRecord(key) {
        await commit((transaction) => queueFailedRecord(transaction, key));
        await get().syncNow();
      },

      async keepConflictCopy(conflict, title) {
        const { id, plan, checklistItems } = conflict;
        if (id in records.plan.getState().items) return get().discardConflict(conflict);

        const stages = plan.stages.map((stage) => ({ ...stage, id: services.createId() }));
        const results = await Promise.all([
          records.plan.getState().save(id, { ...plan, title, stages }),
          ...checklistItems.map((item) =>
            records.checklistItem.getState().save(services.createId(), { ...item, planId: id }),
          ),
        ]);
        if (results.every(Boolean)) await get().discardConflict(conflict);
      },

      async discardConflict({ planId, id: conflictId }) {
        await commit((transaction) => {
          const entry = transaction.getEntry({ type: 'plan', id: planId });
          if (!entry) return;
          const conflicts = entry.conflicts.filter(({ id }) => id !== conflictId);
          transaction.setEntry({ ...entry, conflicts });
        });
      },
    };
  });
}
