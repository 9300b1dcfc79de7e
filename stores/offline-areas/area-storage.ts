import { z } from 'zod';

import { offlineAreaSchema, type OfflineArea } from '@/lib/offline/offline-area';
import type { FileStore } from '@/services/file-store';
import { getAreaDirectory } from '@/stores/offline-areas/tile-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

const KEY_PREFIX = 'offlineArea/';

/** `isDeleted` marks a deletion in progress, which the next read completes after a kill. */
const storedAreaSchema = z.object({ area: offlineAreaSchema, isDeleted: z.boolean() });

/** The areas of every owner. */
export interface AreaStorage {
  readAreas(): Promise<OfflineArea[]>;
  writeArea(area: OfflineArea): Promise<boolean>;
  /** Deletes their tiles too. */
  deleteAreas(areas: OfflineArea[]): Promise<void>;
  eraseOwner(ownerId: string | null): Promise<void>;
  transferAreas(sourceOwnerId: string | null, ownerId: string | null): Promise<void>;
}

export function createAreaStorage(storage: VersionedStorage, fileStore: FileStore): AreaStorage {
  function writeEntry(area: OfflineArea, isDeleted: boolean): Promise<boolean> {
    return storage.write(KEY_PREFIX + area.id, { area, isDeleted });
  }

  async function purgeArea({ id }: OfflineArea): Promise<void> {
    await fileStore.deletePath(getAreaDirectory(id));
    await storage.remove(KEY_PREFIX + id);
  }

  async function deleteAreas(areas: OfflineArea[]): Promise<void> {
    await Promise.all(areas.map((area) => writeEntry(area, true)));
    await Promise.all(areas.map(purgeArea));
  }

  async function readAreas(): Promise<OfflineArea[]> {
    const entries = [...(await storage.readAll(KEY_PREFIX, storedAreaSchema)).values()];
    const deletedEntries = entries.filter(({ isDeleted }) => isDeleted);
    await Promise.allSettled(deletedEntries.map(({ area }) => purgeArea(area)));
    return entries.filter(({ isDeleted }) => !isDeleted).map(({ area }) => area);
  }

  async function readOwnerAreas(ownerId: string | null): Promise<OfflineArea[]> {
    return (await readAreas()).filter((area) => area.ownerId === ownerId);
  }

  return {
    readAreas,
    writeArea: (area) => writeEntry(area, false),
    deleteAreas,
    eraseOwner: async (ownerId) => deleteAreas(await readOwnerAreas(ownerId)),
    async transferAreas(sourceOwnerId, ownerId) {
      const areas = await readOwnerAreas(sourceOwnerId);
      await Promise.all(areas.map((area) => writeEntry({ ...area, ownerId }, false)));
    },
  };
}
