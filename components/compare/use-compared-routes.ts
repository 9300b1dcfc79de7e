import { useStore } from 'zustand';

import type { Route } from '@/lib/api/generated/types.gen';
import { useStores } from '@/stores/stores-context';

/** In the order of selection. A route deleted since then stays, so that it can be deselected. */
export function useComparedRoutes(): Route[] {
  const { catalog, discover } = useStores();
  const routes = useStore(catalog, (state) => state.routes);
  const routeIds = useStore(discover, (state) => state.comparedRouteIds);
  return routeIds.flatMap((routeId) => routes.find(({ id }) => id === routeId) ?? []);
}
