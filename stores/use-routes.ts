import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Route } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { summarizeCustomRoute } from '@/lib/custom-route/custom-route';
import { findExactTrack, summarizeExactTrack } from '@/lib/custom-route/exact-track';
import type { CustomRoute } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';
import { useRecord } from '@/stores/use-records';

export type LoadedRouteState =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; route: LoadedRoute };

/** Returns the catalogue without its deleted routes. */
export function useRoutes(): Route[] {
  return useStore(
    useStores().catalog,
    useShallow((state) => state.routes.filter((route) => !route.deleted)),
  );
}

export function useExactTrack(routeId: string | undefined): CustomRoute | undefined {
  return useStore(useStores().records.customRoute, ({ items }) =>
    routeId === undefined ? undefined : findExactTrack(items, routeId),
  );
}

/** Returns a catalogue route, deleted or not, or a custom route. Reads no geometry. */
export function useRoute(routeId: string | undefined): Route | undefined {
  const { catalog } = useStores();
  const catalogRoute = useStore(catalog, ({ routes }) => routes.find(({ id }) => id === routeId));
  const customRoute = useRecord('customRoute', routeId);
  const exactTrack = useExactTrack(routeId);
  if (customRoute) return summarizeCustomRoute(customRoute);
  return catalogRoute && exactTrack ? summarizeExactTrack(catalogRoute, exactTrack) : catalogRoute;
}

/** Stays `loading` while `routeId` is undefined. */
export function useLoadedRoute(routeId: string | undefined): LoadedRouteState {
  const { routes } = useStores();
  const result = useStore(routes, ({ results }) =>
    routeId === undefined ? undefined : results[routeId],
  );

  useEffect(() => {
    if (routeId !== undefined) return routes.getState().retainRoute(routeId);
  }, [routes, routeId]);

  if (routeId === undefined || result === undefined) return { status: 'loading' };
  if (result.status === 'ready') return result;
  return { status: 'error', retry: () => routes.getState().retryRoute(routeId) };
}
