import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  entitlementSchema,
  getRemainingMs,
  NO_ENTITLEMENT,
  type Entitlement,
} from '@/lib/premium/entitlement';
import type { DeviceServices } from '@/services/device-services';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';

const STORAGE_KEY = 'entitlement';
/** A longer delay overflows setTimeout's 32-bit argument and fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface EntitlementState {
  entitlement: Entitlement;
  isPremium: boolean;
  load(): Promise<void>;
  /** Asks the store for the entitlement. Keeps the last known one if that fails. */
  refresh(): Promise<void>;
  /** Rejects with a BillingError. */
  purchase(productId: string): Promise<void>;
  /** Resolves to the new `isPremium`. Rejects with a BillingError. */
  restore(): Promise<boolean>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
}

export function createEntitlementStore({ services, storage }: Dependencies): EntitlementStore {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<EntitlementState>((set, get) => {
    function applyEntitlement(entitlement: Entitlement): void {
      const remainingMs = getRemainingMs(entitlement, Date.now());
      set({ entitlement, isPremium: remainingMs > 0 });
      clearTimeout(expiryTimer);
      if (remainingMs > 0 && remainingMs <= MAX_TIMER_DELAY_MS) {
        expiryTimer = setTimeout(() => applyEntitlement(entitlement), remainingMs);
      }
    }

    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      applyEntitlement(entitlement);
      await storage.write(STORAGE_KEY, entitlement);
    }

    return {
      entitlement: NO_ENTITLEMENT,
      isPremium: false,

      async load() {
        applyEntitlement((await storage.read(STORAGE_KEY, entitlementSchema)) ?? NO_ENTITLEMENT);
        services.appState.subscribe((isForeground) => {
          if (isForeground) void get().refresh();
        });
        void get().refresh();
      },

      async refresh() {
        // Timers do not run while the app is suspended, so the expiry is checked here too.
        const knownEntitlement = get().entitlement;
        applyEntitlement(knownEntitlement);
        const entitlement = await services.billing.getEntitlement().catch(() => null);
        // A purchase that completed during the request is newer than the response.
        if (entitlement && get().entitlement === knownEntitlement) {
          await saveEntitlement(entitlement);
        }
      },

      async purchase(productId) {
        await saveEntitlement(await services.billing.purchase(productId));
      },

      async restore() {
        await saveEntitlement(await services.billing.restore());
        return get().isPremium;
      },
    };
  });
}
