import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api/api-errors';
import type { Route, RouteDetail } from '@/lib/api/generated/types.gen';
import type { DeviceServices } from '@/services/device-services';
import type { AccountStore } from '@/stores/account-store';
import { createCatalogFiles, type DownloadedRoutes } from '@/stores/catalog/catalog-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

const DETAIL_VERSIONS_KEY = 'catalogDetailVersions';
const detailVersionsSchema = z.record(z.string(), z.string());

interface CatalogState {
  /** The bundled routes and their updates. Deleted routes stay, flagged, for existing plans. */
  routes: Route[];
  /** The `updatedAt` of each downloaded detail. When it changes, load that detail again. */
  detailVersions: Record<string, string>;
  load(): Promise<void>;
  /**
   * Resolves to the device's latest copy without waiting for the network, and updates an outdated
   * copy in the background. Rejects if there is no copy and it cannot be downloaded.
   */
  loadRouteDetail(routeId: string): Promise<RouteDetail>;
  downloadRouteUpdates(): Promise<void>;
  /** Downloads the details that are missing or outdated. Ignores ids outside the catalogue. */
  downloadRouteDetails(routeIds: ReadonlySet<string>): Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  account: AccountStore;
}

function isUpToDate(updatedAt: string | undefined, route: Route): boolean {
  return updatedAt !== undefined && Date.parse(updatedAt) >= Date.parse(route.updatedAt);
}

function mergeRoutes(routes: Route[], updates: Route[]): Route[] {
  const routesById = new Map(routes.map((route) => [route.id, route]));
  for (const update of updates) {
    const current = routesById.get(update.id);
    if (!current || isUpToDate(update.updatedAt, current)) routesById.set(update.id, update);
  }
  return [...routesById.values()];
}

export function createCatalogStore({ services, storage, account }: Dependencies): CatalogStore {
  const { bundledCatalog } = services;
  const files = createCatalogFiles(services.fileStore);
  const detailDownloads = new Map<string, Promise<RouteDetail>>();
  let downloaded: DownloadedRoutes = { updatedSince: null, routes: [] };

  return createStore<CatalogState>((set, get) => {
    function isBundleUpToDate(route: Route): boolean {
      const bundledRoute = bundledCatalog.getRoutes().find(({ id }) => id === route.id);
      return isUpToDate(bundledRoute?.updatedAt, route);
    }

    async function readLocalDetail(route: Route): Promise<RouteDetail | undefined> {
      const cachedDetail = isBundleUpToDate(route) ? null : await files.readDetail(route.id);
      if (cachedDetail && !isBundleUpToDate(cachedDetail)) return cachedDetail;
      return bundledCatalog.getRouteDetail(route.id);
    }

    async function fetchAndStoreDetail(routeId: string): Promise<RouteDetail> {
      const detail = await account.getState().api.getRouteDetail(routeId);
      await files.writeDetail(detail);
      set({ detailVersions: { ...get().detailVersions, [routeId]: detail.updatedAt } });
      await storage.write(DETAIL_VERSIONS_KEY, get().detailVersions);
      return detail;
    }

    /** Concurrent callers share one request and one file write. */
    function downloadDetail(routeId: string): Promise<RouteDetail> {
      const download =
        detailDownloads.get(routeId) ??
        fetchAndStoreDetail(routeId).finally(() => detailDownloads.delete(routeId));
      detailDownloads.set(routeId, download);
      return download;
    }

    return {
      routes: [],
      detailVersions: {},

      async load() {
        downloaded = (await files.readRoutes()) ?? downloaded;
        set({
          routes: mergeRoutes(bundledCatalog.getRoutes(), downloaded.routes),
          detailVersions: (await storage.read(DETAIL_VERSIONS_KEY, detailVersionsSchema)) ?? {},
        });
      },

      async loadRouteDetail(routeId) {
        const route = get().routes.find(({ id }) => id === routeId);
        const localDetail = route && (await readLocalDetail(route));
        if (!localDetail) return downloadDetail(routeId);
        if (!isUpToDate(localDetail.updatedAt, route)) {
          downloadDetail(routeId).catch(() => undefined);
        }
        return localDetail;
      },

      async downloadRouteUpdates() {
        let hasMore = true;
        while (hasMore) {
          const page = await account.getState().api.getRoutes(downloaded.updatedSince);
          if (page.routes.length === 0) return;
          const routes = mergeRoutes(downloaded.routes, page.routes);
          const nextDownloaded = { updatedSince: page.nextUpdatedSince, routes };
          await files.writeRoutes(nextDownloaded);
          downloaded = nextDownloaded;
          set({ routes: mergeRoutes(get().routes, page.routes) });
          hasMore = page.hasMore;
        }
      },

      async downloadRouteDetails(routeIds) {
        for (const route of get().routes.filter(({ id }) => routeIds.has(id))) {
          const isStored =
            isBundleUpToDate(route) || isUpToDate(get().detailVersions[route.id], route);
          if (isStored) continue;
          await downloadDetail(route.id).catch((error: unknown) => {
            if (!hasErrorCode(error, 'notFound')) throw error;
          });
        }
      },
    };
  });
}
