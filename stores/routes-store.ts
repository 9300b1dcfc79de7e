import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLoadedRoute, type LoadedRoute } from '@/lib/catalog/loaded-route';
import { buildCustomLoadedRoute } from '@/lib/custom-route/custom-route';
import { applyExactTrack, findExactTrack } from '@/lib/custom-route/exact-track';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';
import type { CustomRoute } from '@/lib/records/record-types';
import type { CatalogStore } from '@/stores/catalog-store';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { RecordStores } from '@/stores/records/record-stores';

/** Routes that no screen retains are evicted beyond this count, least recently used first. */
const MAX_IDLE_ROUTE_COUNT = 6;

export type RouteResult = { status: 'ready'; route: LoadedRoute } | { status: 'error' };

interface RoutesState {
  /** By route id. A route that is reloading keeps its previous result. */
  results: Partial<Record<string, RouteResult>>;
  /** Resolves to the same object until the catalogue route, custom route or exact track changes. */
  loadRoute(routeId: string): Promise<LoadedRoute>;
  /** Loads a route and keeps it in `results` until the returned function is called. */
  retainRoute(routeId: string): () => void;
  retryRoute(routeId: string): void;
}

export type RoutesStore = StoreApi<RoutesState>;

interface Dependencies {
  catalog: CatalogStore;
  records: RecordStores;
  tracks: TrackFiles;
}

interface RouteRequest {
  version: string;
  promise: Promise<LoadedRoute>;
  isFailed: boolean;
}

export function createRoutesStore({ catalog, records, tracks }: Dependencies): RoutesStore {
  const requests = new Map<string, RouteRequest>();
  const retainCounts = new Map<string, number>();

  function getRouteVersion(routeId: string): string {
    const customRoutes = records.customRoute.getState().items;
    const catalogRoute = catalog.getState().routes.find(({ id }) => id === routeId);
    const track =
      routeId in customRoutes ? customRoutes[routeId] : findExactTrack(customRoutes, routeId);
    const trackRevision = track && records.trackRevisions.getState()[track.id];
    const detailVersion = catalog.getState().detailVersions[routeId];
    return [
      catalogRoute?.updatedAt,
      detailVersion,
      track?.id,
      track?.updatedAt,
      trackRevision,
    ].join('/');
  }

  async function readLine({ id, pointCount }: CustomRoute): Promise<RouteLine> {
    const points = await tracks.readPoints(id);
    if (points.length !== pointCount) {
      throw new Error(`track ${id} must have ${pointCount} points, got ${points.length}`);
    }
    return createRouteLine(points);
  }

  async function readRoute(routeId: string): Promise<LoadedRoute> {
    const customRoutes = records.customRoute.getState().items;
    if (routeId in customRoutes) {
      return buildCustomLoadedRoute(customRoutes[routeId], await readLine(customRoutes[routeId]));
    }
    const route = createLoadedRoute(await catalog.getState().loadRouteDetail(routeId), 'catalog');
    const exactTrack = findExactTrack(customRoutes, routeId);
    // An unreadable exact track must not make the route and its plans unusable.
    const line = exactTrack && (await readLine(exactTrack).catch(() => undefined));
    return line ? applyExactTrack(route, line) : route;
  }

  return createStore<RoutesState>((set) => {
    function setResult(routeId: string, result: RouteResult | undefined): void {
      set(({ results }) => ({ results: { ...results, [routeId]: result } }));
    }

    function startRequest(routeId: string): RouteRequest {
      const version = getRouteVersion(routeId);
      const request = { version, promise: readRoute(routeId), isFailed: false };
      function settleRequest(result: RouteResult): void {
        request.isFailed = result.status === 'error';
        if (requests.get(routeId) === request) setResult(routeId, result);
      }

      requests.set(routeId, request);
      request.promise.then(
        (route) => settleRequest({ status: 'ready', route }),
        () => settleRequest({ status: 'error' }),
      );
      return request;
    }

    function evictIdleRoutes(): void {
      const idleRouteIds = [...requests.keys()].filter((routeId) => !retainCounts.get(routeId));
      for (const routeId of idleRouteIds.slice(0, -MAX_IDLE_ROUTE_COUNT)) {
        requests.delete(routeId);
        setResult(routeId, undefined);
      }
    }

    function loadRoute(routeId: string): Promise<LoadedRoute> {
      const cachedRequest = requests.get(routeId);
      const request =
        cachedRequest && !cachedRequest.isFailed ? cachedRequest : startRequest(routeId);
      // A Map iterates in insertion order, so reinserting marks the route as recently used.
      requests.delete(routeId);
      requests.set(routeId, request);
      evictIdleRoutes();
      return request.promise;
    }

    function reloadChangedRoutes(): void {
      for (const [routeId, { version }] of requests) {
        if (version !== getRouteVersion(routeId)) startRequest(routeId);
      }
    }

    function changeRetainCount(routeId: string, change: number): void {
      retainCounts.set(routeId, (retainCounts.get(routeId) ?? 0) + change);
    }

    catalog.subscribe(reloadChangedRoutes);
    records.customRoute.subscribe(reloadChangedRoutes);
    records.trackRevisions.subscribe(reloadChangedRoutes);

    return {
      results: {},
      loadRoute,

      retainRoute(routeId) {
        changeRetainCount(routeId, 1);
        void loadRoute(routeId);
        return () => changeRetainCount(routeId, -1);
      },

      retryRoute(routeId) {
        setResult(routeId, undefined);
        startRequest(routeId);
      },
    };
  });
}
