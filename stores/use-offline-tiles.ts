import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { TileSource } from '@/lib/map/visible-tiles';
import { findRouteAreas } from '@/lib/offline/offline-area';
import { getTilePath, hasTile } from '@/stores/offline-areas/tile-files';
import { useStores } from '@/stores/stores-context';
import { useIsOffline } from '@/stores/use-is-offline';

/** Returns the route's ready area or, when offline, what an unfinished download has stored. */
export function useOfflineTiles(routeId: string | undefined): TileSource | null {
  const { offlineAreas, services } = useStores();
  const isOffline = useIsOffline();
  const area = useStore(offlineAreas, ({ areas }) => {
    const { readyArea, pendingArea } = findRouteAreas(areas, routeId);
    return readyArea ?? (isOffline && pendingArea?.status === 'failed' ? pendingArea : undefined);
  });
  const tileIndex = useStore(offlineAreas, ({ tileIndexes }) => area && tileIndexes[area.id]);

  useEffect(() => {
    if (area && !tileIndex) void offlineAreas.getState().loadTileIndex(area.id);
  }, [offlineAreas, area, tileIndex]);

  if (!area) return null;
  const { id: areaId, minZoom, maxZoom, attribution } = area;
  return {
    minZoom,
    maxZoom,
    attribution,
    getTileUri(z, x, y) {
      const isStored = hasTile(tileIndex, { z, x, y });
      return isStored ? services.fileStore.getUri(getTilePath(areaId, { z, x, y })) : null;
    },
  };
}
