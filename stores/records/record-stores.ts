import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordType } from '@/lib/records/record-types';
import type { DeviceServices } from '@/services/device-services';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import { createRecordDatabase, type RecordDatabase } from '@/stores/records/record-database';
import { createRecordOwnership, type RecordOwnership } from '@/stores/records/record-ownership';
import { createRecordStore, type RecordStore } from '@/stores/records/record-store';

interface OwnerState {
  /**
   * Null for a guest; signing out does not change it. Data follows a change from or to null (first
   * sign-in, account deletion), and does not follow a change between two accounts.
   */
  ownerId: string | null;
  /** True while `ownerId`'s data is erased from the device, after which `ownerId` becomes null. */
  isErasing: boolean;
}

export type RecordStoresByType = { [T in RecordType]: RecordStore<T> };

export interface RecordStores extends RecordStoresByType, RecordOwnership {
  owner: StoreApi<OwnerState>;
  /** A counter per track id, raised when sync writes points to that track. */
  trackRevisions: StoreApi<Record<string, number>>;
  /** Records with their sync state. For the sync store only. */
  database: RecordDatabase;
}

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  tracks: TrackFiles;
}

export function createRecordStores({ services, storage, tracks }: Dependencies): RecordStores {
  const { createId } = services;
  const database = createRecordDatabase(storage, tracks);
  const ownership = createRecordOwnership(storage, tracks, database);
  const owner = createStore<OwnerState>(() => ({ ownerId: null, isErasing: false }));

  database.subscribe(({ ownerId }, previous) => {
    if (ownerId !== previous.ownerId) owner.setState({ ownerId, isErasing: false });
  });

  return {
    ...ownership,
    closeAccount(userId, localData) {
      owner.setState(({ ownerId }) => ({ isErasing: ownerId === userId && localData === 'erase' }));
      return ownership.closeAccount(userId, localData);
    },
    owner,
    database,
    trackRevisions: createStore<Record<string, number>>(() => ({})),
    activity: createRecordStore('activity', database, createId),
    checklistItem: createRecordStore('checklistItem', database, createId),
    customRoute: createRecordStore('customRoute', database, createId),
    plan: createRecordStore('plan', database, createId),
    planStatus: createRecordStore('planStatus', database, createId),
    preferences: createRecordStore('preferences', database, createId),
    savedRoute: createRecordStore('savedRoute', database, createId),
  };
}
