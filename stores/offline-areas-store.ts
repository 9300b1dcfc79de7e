import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import {
  countMissingTiles,
  createOfflineArea,
  findRouteAreas,
  isInProgress,
  type OfflineArea,
} from '@/lib/offline/offline-area';
import type { DeviceServices } from '@/services/device-services';
import type { AccountStore } from '@/stores/account-store';
import type { EntitlementStore } from '@/stores/entitlement-store';
import { createAreaStorage } from '@/stores/offline-areas/area-storage';
import { downloadArea } from '@/stores/offline-areas/download-area';
import { DownloadError, getDownloadFailure } from '@/stores/offline-areas/download-error';
import {
  planDownload,
  type DownloadDependencies,
  type DownloadPlan,
} from '@/stores/offline-areas/plan-download';
import { readTileIndex, type TileIndex } from '@/stores/offline-areas/tile-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import type { RecordStores } from '@/stores/records/record-stores';

const INTERRUPTED = { status: 'failed', failure: 'interrupted' } as const;

interface OfflineAreasState {
  /** Of the current owner. */
  areas: OfflineArea[];
  /** By area id. Filled by `loadTileIndex`, so that launching the app lists no directory. */
  tileIndexes: Partial<Record<string, TileIndex>>;
  /** As of the last `measureFreeSpace` or change to an area. Null if unknown. */
  freeBytes: number | null;
  /** When the running download continues after a 429. Null unless it is waiting. */
  rateLimitedUntil: string | null;
  load(): Promise<void>;
  measureFreeSpace(): void;
  loadTileIndex(areaId: string): Promise<void>;
  /** Pass a rejection to `getDownloadFailure`. */
  estimateDownload(route: LoadedRoute): Promise<DownloadPlan>;
  /** Starts, resumes or refreshes. Resolves when the area is ready or failed. Needs premium. */
  downloadMap(route: LoadedRoute): Promise<void>;
  pauseDownload(routeId: string): Promise<void>;
  /** Deletes an unfinished download or refresh. A ready area stays. */
  cancelDownload(routeId: string): Promise<void>;
  deleteMap(routeId: string): Promise<void>;
}

export type OfflineAreasStore = StoreApi<OfflineAreasState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  records: RecordStores;
  entitlement: EntitlementStore;
  account: AccountStore;
}

export function createOfflineAreasStore({
  services,
  storage,
  records,
  entitlement,
  account,
}: Dependencies): OfflineAreasStore {
  const { fileStore, wakeLock } = services;
  const areaStorage = createAreaStorage(storage, fileStore);
  const enqueueReload = pLimit(1);
  const enqueueDownload = pLimit(1);
  let activeDownload: { areaId: string; abort(): Promise<void> } | undefined;

  function getDownloadDependencies(): DownloadDependencies {
    return { api: account.getState().api, fileStore };
  }

  return createStore<OfflineAreasState>((set, get) => {
    function findArea(areaId: string): OfflineArea | undefined {
      return get().areas.find(({ id }) => id === areaId);
    }

    async function updateArea(areaId: string, changes: Partial<OfflineArea>): Promise<boolean> {
      set(({ areas }) => ({
        areas: areas.map((area) => (area.id === areaId ? { ...area, ...changes } : area)),
        freeBytes: fileStore.getFreeBytes(),
      }));
      const area = findArea(areaId);
      return area !== undefined && areaStorage.writeArea(area);
    }

    function setTileIndex(areaId: string, tileIndex: TileIndex | undefined): void {
      set(({ tileIndexes }) => ({ tileIndexes: { ...tileIndexes, [areaId]: tileIndex } }));
    }

    async function stopDownload(area: OfflineArea): Promise<void> {
      if (area.status === 'queued') await updateArea(area.id, INTERRUPTED);
      else if (activeDownload?.areaId === area.id) await activeDownload.abort();
    }

    async function deleteArea(area: OfflineArea): Promise<void> {
      await stopDownload(area);
      set(({ areas }) => ({ areas: areas.filter(({ id }) => id !== area.id) }));
      setTileIndex(area.id, undefined);
      await areaStorage.deleteAreas([area]);
      get().measureFreeSpace();
    }

    async function runDownload(
      areaId: string,
      route: LoadedRoute,
      signal: AbortSignal,
    ): Promise<void> {
      const { readyArea } = findRouteAreas(get().areas, route.id);
      void updateArea(areaId, { status: 'downloading' });
      try {
        const missingTileCount = await downloadArea(getDownloadDependencies(), {
          areaId,
          route,
          signal,
          onProgress: (changes) => updateArea(areaId, changes),
          onRateLimitChange: (rateLimitedUntil) => set({ rateLimitedUntil }),
        }).finally(() => setTileIndex(areaId, undefined));
        if (readyArea && missingTileCount > countMissingTiles(readyArea)) {
          throw new DownloadError('noCoverage', `refresh lacks ${missingTileCount} tiles`);
        }
      } catch (error) {
        const failure = signal.aborted ? 'interrupted' : getDownloadFailure(error);
        await updateArea(areaId, { status: 'failed', failure });
        return;
      }
      const downloadedAt = new Date().toISOString();
      const isSaved = await updateArea(areaId, { status: 'ready', downloadedAt });
      if (isSaved && readyArea) await deleteArea(readyArea);
    }

    async function startQueuedDownload(areaId: string, route: LoadedRoute): Promise<void> {
      if (findArea(areaId)?.status !== 'queued') return;
      const controller = new AbortController();
      const completion = runDownload(areaId, route, controller.signal);
      activeDownload = {
        areaId,
        abort() {
          controller.abort();
          return completion;
        },
      };
      wakeLock.acquire();
      await completion.finally(wakeLock.release);
    }

    async function loadAreas(): Promise<void> {
      const storedAreas = await areaStorage.readAreas();
      const { ownerId } = records.owner.getState();
      const restoredAreas = storedAreas
        .filter((area) => area.ownerId === ownerId && !findArea(area.id))
        .map((area) => (isInProgress(area) ? { ...area, ...INTERRUPTED } : area));
      set(({ areas }) => ({ areas: [...restoredAreas, ...areas] }));
    }

    records.owner.subscribe(({ ownerId, isErasing }, { ownerId: previousOwnerId }) => {
      if (ownerId === previousOwnerId && !isErasing) return;
      const isTransfer = ownerId === null || previousOwnerId === null;
      set({ areas: [], tileIndexes: {} });
      const downloadStop = activeDownload?.abort();
      // A deletion that fails stays marked, and the next load repeats it.
      enqueueReload(async () => {
        await downloadStop;
        if (isErasing) await areaStorage.eraseOwner(ownerId);
        else if (isTransfer) await areaStorage.transferAreas(previousOwnerId, ownerId);
        await loadAreas();
      }).catch(() => undefined);
    });

    return {
      areas: [],
      tileIndexes: {},
      freeBytes: null,
      rateLimitedUntil: null,
      measureFreeSpace: () => set({ freeBytes: fileStore.getFreeBytes() }),

      load: () => enqueueReload(loadAreas),

      async loadTileIndex(areaId) {
        setTileIndex(areaId, await readTileIndex(fileStore, areaId));
      },

      estimateDownload(route) {
        const { pendingArea } = findRouteAreas(get().areas, route.id);
        return planDownload(getDownloadDependencies(), route, pendingArea?.id);
      },

      async downloadMap(route) {
        const { pendingArea, readyArea } = findRouteAreas(get().areas, route.id);
        if (!entitlement.getState().isPremium || (pendingArea && isInProgress(pendingArea))) return;
        const createdAt = readyArea?.createdAt ?? new Date().toISOString();
        const { ownerId } = records.owner.getState();
        const area =
          pendingArea ?? createOfflineArea(route, { id: services.createId(), ownerId, createdAt });
        if (!pendingArea) set(({ areas }) => ({ areas: [...areas, area] }));
        void updateArea(area.id, { status: 'queued', failure: null });
        await enqueueDownload(() => startQueuedDownload(area.id, route));
      },

      async pauseDownload(routeId) {
        const { pendingArea } = findRouteAreas(get().areas, routeId);
        if (pendingArea) await stopDownload(pendingArea);
      },

      async cancelDownload(routeId) {
        const { pendingArea } = findRouteAreas(get().areas, routeId);
        if (pendingArea) await deleteArea(pendingArea);
      },

      async deleteMap(routeId) {
        const routeAreas = get().areas.filter((area) => area.routeId === routeId);
        await Promise.all(routeAreas.map(deleteArea));
      },
    };
  });
}
