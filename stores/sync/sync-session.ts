import { RateLimitError } from '@/lib/api/api-errors';
import { getRequiredRouteIds } from '@/lib/sync/required-routes';
import { createSyncScheduler } from '@/lib/sync/sync-scheduler';
import { summarizeSync } from '@/lib/sync/sync-summary';
import { queueFailedRecord } from '@/lib/sync/upload-queue';
import type { DeviceServices } from '@/services/device-services';
import type { AccountStore } from '@/stores/account-store';
import type { CatalogStore } from '@/stores/catalog-store';
import type { NetworkStore } from '@/stores/network-store';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import type { RecordStores } from '@/stores/records/record-stores';
import { createChangeNoticeConnection } from '@/stores/sync/change-notices';
import { needsChildDownload, pullChanges } from '@/stores/sync/pull-changes';
import { pushChanges } from '@/stores/sync/push-changes';
import { createSyncContext, type SyncContext } from '@/stores/sync/sync-context';

/** Edits within this time share one upload. */
const EDIT_DELAY_MS = 500;
const REACHABILITY_CHECK_DELAY_MS = 5_000;

export interface SyncDependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  tracks: TrackFiles;
  network: NetworkStore;
  records: RecordStores;
  account: AccountStore;
  catalog: CatalogStore;
}

export interface SyncProgress {
  phase: 'idle' | 'syncing' | 'rateLimited' | 'failed';
  lastSyncedAt: string | null;
}

export interface SyncSession {
  syncNow(): Promise<void>;
  stop(): void;
}

/** Pulls first, to detect a conflict before the upload and to keep an account's preferences. */
async function exchangeChanges(context: SyncContext): Promise<void> {
  for (;;) {
    await pullChanges(context);
    const { hasRemoteChanges } = await pushChanges(context);
    if (!hasRemoteChanges && !needsChildDownload(context)) return;
  }
}

/** Records that a full account rejected go last, after any deletion that frees space for them. */
async function syncRecords(context: SyncContext): Promise<void> {
  const { failedRecords } = summarizeSync(context.getTables());
  const excessRecords = failedRecords.filter(({ reason }) => reason === 'storageFull');
  await exchangeChanges(context);
  if (excessRecords.length === 0) return;

  await context.commit((transaction) => {
    for (const key of excessRecords) queueFailedRecord(transaction, key);
  });
  await exchangeChanges(context);
}

/** Keeps the signed-in account in sync until `stop` is called. */
export function startSyncSession(
  { services, storage, tracks, network, records, account, catalog }: SyncDependencies,
  userId: string,
  onProgress: (progress: Partial<SyncProgress>) => void,
): SyncSession {
  const controller = new AbortController();
  const { signal } = controller;
  const scheduler = createSyncScheduler(runSync);
  const notices = createChangeNoticeConnection(services.backend, (notice) => {
    void (notice === 'recordsChanged' ? scheduler.runNow() : syncNow());
  });
  let isCatalogUpdateDue = true;

  function reportProgress(progress: Partial<SyncProgress>): void {
    if (!signal.aborted) onProgress(progress);
  }

  async function syncCatalog(context: SyncContext): Promise<void> {
    const { downloadRouteUpdates, downloadRouteDetails } = catalog.getState();
    if (isCatalogUpdateDue) {
      isCatalogUpdateDue = false;
      await downloadRouteUpdates();
    }
    await downloadRouteDetails(getRequiredRouteIds(context.getTables()));
  }

  async function runSync(): Promise<boolean> {
    // Reconnecting starts the next run, so retries do not drain the battery on the trail.
    if (!network.getState().isDeviceOnline) return true;

    const { api, getToken, renewTokenIfDue } = account.getState();
    reportProgress({ phase: 'syncing' });
    try {
      const context = await createSyncContext({ api, records, storage, tracks, userId, signal });
      await renewTokenIfDue();
      await syncRecords(context);
      await syncCatalog(context);

      const token = await getToken();
      const lastSyncedAt = new Date().toISOString();
      await context.saveCheckpoint({ lastSyncedAt });
      reportProgress({ phase: 'idle', lastSyncedAt });
      if (!signal.aborted && services.appState.isForeground()) notices.connect(token);
      return true;
    } catch (error) {
      isCatalogUpdateDue = true;
      reportProgress({ phase: error instanceof RateLimitError ? 'rateLimited' : 'failed' });
      return false;
    }
  }

  function syncNow(): Promise<void> {
    isCatalogUpdateDue = true;
    return scheduler.runNow();
  }

  const unsubscribers = [
    records.database.subscribe(({ editCount }, previous) => {
      if (editCount !== previous.editCount) scheduler.scheduleRun(EDIT_DELAY_MS);
    }),
    network.subscribe((state, previous) => {
      if (state.isDeviceOnline && !previous.isDeviceOnline) void syncNow();
      if (!state.isDeviceOnline) notices.disconnect();
      // A failed tile or route request shows the offline banner until some request succeeds.
      if (!state.isServerReachable) scheduler.scheduleRun(REACHABILITY_CHECK_DELAY_MS);
    }),
    services.appState.subscribe((isForeground) => {
      if (isForeground) void syncNow();
      else notices.disconnect();
    }),
  ];
  void syncNow();

  return {
    syncNow,
    stop() {
      controller.abort();
      scheduler.stop();
      notices.disconnect();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
