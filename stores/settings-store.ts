import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/device-services';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

const STORAGE_KEY = 'settings';

const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  hasAcceptedNavigationNotice: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Settings belong to the device. Preferences belong to the hiker and are synced. */
export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  load(): Promise<void>;
  update(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
}

export function createSettingsStore({ services, storage }: Dependencies): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    isOnboarded: false,
    hasAcceptedNavigationNotice: false,
    appearance: 'system',

    async load() {
      const settings = await storage.read(STORAGE_KEY, settingsSchema);
      if (settings) set(settings);
      services.appearance.applySetting(get().appearance);
    },

    async update(changes) {
      set(changes);
      if (changes.appearance) services.appearance.applySetting(changes.appearance);
      await storage.write(STORAGE_KEY, settingsSchema.parse(get()));
    },
  }));
}
