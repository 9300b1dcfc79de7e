import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getMapStatus, type MapStatus } from '@/lib/offline/map-status';
import { findRouteAreas, getStoredPercent, type RouteAreas } from '@/lib/offline/offline-area';
import { useStores } from '@/stores/stores-context';
import { useRoute } from '@/stores/use-routes';

export interface OfflineMap extends RouteAreas {
  status: MapStatus;
  /** The progress of `pendingArea`. */
  percent: number;
}

export function useOfflineMap(routeId: string): OfflineMap {
  const route = useRoute(routeId);
  const areas = useStore(
    useStores().offlineAreas,
    useShallow((state) => findRouteAreas(state.areas, routeId)),
  );
  return {
    ...areas,
    status: getMapStatus(areas, route?.distanceKm),
    percent: areas.pendingArea ? getStoredPercent(areas.pendingArea) : 0,
  };
}
