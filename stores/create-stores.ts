import { i18n, selectLanguage } from '@/lib/i18n/i18n';
import type { DeviceServices } from '@/services/device-services';
import { createAccountStore, type AccountStore } from '@/stores/account-store';
import { createCatalogStore, type CatalogStore } from '@/stores/catalog-store';
import { createChecklistStore, type ChecklistStore } from '@/stores/checklist-store';
import { createCustomRoutesStore, type CustomRoutesStore } from '@/stores/custom-routes-store';
import { createDiscoverStore, type DiscoverStore } from '@/stores/discover-store';
import { createEntitlementStore, type EntitlementStore } from '@/stores/entitlement-store';
import { createNetworkStore, type NetworkStore } from '@/stores/network-store';
import { createOfflineAreasStore, type OfflineAreasStore } from '@/stores/offline-areas-store';
import { createTrackFiles, type TrackFiles } from '@/stores/persistence/track-files';
import {
  createVersionedStorage,
  type VersionedStorage,
} from '@/stores/persistence/versioned-storage';
import { createPlansStore, type PlansStore } from '@/stores/plans-store';
import { createRecordingStore, type RecordingStore } from '@/stores/recording-store';
import { createRecordStores, type RecordStores } from '@/stores/records/record-stores';
import { createRoutesStore, type RoutesStore } from '@/stores/routes-store';
import { createSettingsStore, type SettingsStore } from '@/stores/settings-store';
import { createSyncStore, type SyncStore } from '@/stores/sync-store';

export interface Stores {
  services: DeviceServices;
  storage: VersionedStorage;
  tracks: TrackFiles;
  records: RecordStores;
  account: AccountStore;
  catalog: CatalogStore;
  checklist: ChecklistStore;
  customRoutes: CustomRoutesStore;
  discover: DiscoverStore;
  entitlement: EntitlementStore;
  network: NetworkStore;
  offlineAreas: OfflineAreasStore;
  plans: PlansStore;
  recording: RecordingStore;
  routes: RoutesStore;
  settings: SettingsStore;
  sync: SyncStore;
  /** Loads the stored data once, however often it is called. Call it again after a failure. */
  load(): Promise<void>;
}

/** Runs `steps` in order. After a failure, the next call continues from the failed step. */
function createLoader(steps: (() => Promise<unknown>)[]): () => Promise<void> {
  let stepIndex = 0;
  let loading: Promise<void> | undefined;

  async function runRemainingSteps(): Promise<void> {
    for (; stepIndex < steps.length; stepIndex++) await steps[stepIndex]();
  }

  return () => {
    loading ??= runRemainingSteps().finally(() => (loading = undefined));
    return loading;
  };
}

/** Builds the stores outside React, so that background tasks work with no screen mounted. */
export function createStores(services: DeviceServices): Stores {
  void i18n.changeLanguage(selectLanguage(services.getLanguageTags()));

  const storage = createVersionedStorage(services.keyValueStore);
  const tracks = createTrackFiles(services.fileStore);
  const core = {
    services,
    storage,
    tracks,
    records: createRecordStores({ services, storage, tracks }),
  };

  const settings = createSettingsStore(core);
  const network = createNetworkStore(core);
  const entitlement = createEntitlementStore(core);
  const plans = createPlansStore(core);
  const account = createAccountStore({ ...core, network });
  const catalog = createCatalogStore({ ...core, account });
  const routes = createRoutesStore({ ...core, catalog });
  const offlineAreas = createOfflineAreasStore({ ...core, account, entitlement });
  const recording = createRecordingStore({ ...core, entitlement, plans, routes });
  const sync = createSyncStore({ ...core, account, catalog, network });

  return {
    ...core,
    account,
    catalog,
    checklist: createChecklistStore(core),
    customRoutes: createCustomRoutesStore(core),
    discover: createDiscoverStore(),
    entitlement,
    network,
    offlineAreas,
    plans,
    recording,
    routes,
    settings,
    sync,
    load: createLoader([
      async () => network.getState().startMonitoring(),
      settings.getState().load,
      entitlement.getState().load,
      core.records.load,
      account.getState().load,
      catalog.getState().load,
      offlineAreas.getState().load,
      recording.getState().load,
      sync.getState().load,
    ]),
  };
}
