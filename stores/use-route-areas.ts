import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findRouteAreas, type RouteAreas } from '@/lib/offline/offline-area';

import { useStores } from './stores-context';

export function useRouteAreas(routeId: string): RouteAreas {
  return useStore(
    useStores().offlineAreas,
    useShallow((state) => findRouteAreas(state.areas, routeId)),
  );
}
