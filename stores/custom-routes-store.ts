import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CustomRouteData } from '@/lib/api/generated/types.gen';
import { buildCustomRouteData, type CustomRouteDraft } from '@/lib/custom-route/route-draft';
import { wrapLongitude } from '@/lib/geo/longitude';
import type { RouteLine } from '@/lib/geo/route-line';
import type { DeviceServices } from '@/services/device-services';
import type { PickedFile } from '@/services/file-picker';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { RecordStores } from '@/stores/records/record-stores';

type CustomRouteChanges = Partial<Pick<CustomRouteData, 'name' | 'pois'>>;

/** The `add` actions reject if the track cannot be written, and then store nothing. */
interface CustomRoutesState {
  /** The file that the import and exact track screens read. */
  pickedFile: PickedFile | null;
  /** Resolves to false if the picker is cancelled. */
  pickFile(): Promise<boolean>;
  addRoute(draft: CustomRouteDraft): Promise<void>;
  updateRoute(routeId: string, changes: CustomRouteChanges): Promise<void>;
  deleteRoute(routeId: string): Promise<void>;
  /** `line` comes from `alignTrack`. Replaces an earlier exact track of the route. */
  addExactTrack(baseRouteId: string, name: string, line: RouteLine): Promise<void>;
  removeExactTrack(baseRouteId: string): Promise<void>;
}

export type CustomRoutesStore = StoreApi<CustomRoutesState>;

interface Dependencies {
  services: DeviceServices;
  records: RecordStores;
  tracks: TrackFiles;
}

export function createCustomRoutesStore({
  services,
  records,
  tracks,
}: Dependencies): CustomRoutesStore {
  /** The track is written first, so a record never refers to points that are not stored. */
  async function saveDraft(draft: CustomRouteDraft, baseRouteId: string | null): Promise<void> {
    const points = draft.line.points.map(({ lat, lon, altM }) => ({
      lat,
      lon: wrapLongitude(lon),
      altM,
      t: null,
      accM: null,
      segmentIndex: 0,
    }));
    try {
      await tracks.writePoints(draft.id, points);
    } catch (error) {
      await tracks.deleteTrack(draft.id);
      throw error;
    }
    const data = buildCustomRouteData(draft, baseRouteId, new Date().toISOString());
    await records.customRoute.getState().save(draft.id, data);
  }

  async function deleteRoute(routeId: string): Promise<void> {
    await records.customRoute.getState().remove(routeId);
  }

  function listExactTrackIds(baseRouteId: string): string[] {
    return Object.values(records.customRoute.getState().items)
      .filter((customRoute) => customRoute.baseRouteId === baseRouteId)
      .map(({ id }) => id);
  }

  return createStore<CustomRoutesState>((set) => ({
    pickedFile: null,

    async pickFile() {
      const pickedFile = await services.filePicker.pickFile();
      if (pickedFile) set({ pickedFile });
      return pickedFile !== null;
    },

    addRoute: (draft) => saveDraft(draft, null),

    async updateRoute(routeId, changes) {
      const { items, save } = records.customRoute.getState();
      if (routeId in items) await save(routeId, { ...items[routeId], ...changes });
    },

    deleteRoute,

    async addExactTrack(baseRouteId, name, line) {
      const previousIds = listExactTrackIds(baseRouteId);
      // POIs and stages are derived from the catalogue on load, so that its updates still apply.
      const draft = { id: services.createId(), name, line, pois: [], stageEndKms: [] };
      await saveDraft(draft, baseRouteId);
      await Promise.all(previousIds.map(deleteRoute));
    },

    async removeExactTrack(baseRouteId) {
      await Promise.all(listExactTrackIds(baseRouteId).map(deleteRoute));
    },
  }));
}
