import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_ENTITLEMENT, type Entitlement } from '@/lib/premium/entitlement';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type Product,
} from '@/services/billing';
import type { KeyValueStore } from '@/services/key-value-store';

/** Holds what a real store would keep on its own servers. */
const PURCHASE_KEY = 'dev/purchase';

const PRODUCTS: Product[] = [
  { id: 'premium.yearly', period: 'year', price: 29.99, displayPrice: '€29.99' },
  { id: 'premium.monthly', period: 'month', price: 5.99, displayPrice: '€5.99' },
];

export type BillingOutcome = 'success' | BillingErrorCode;

export interface FakeBilling extends Billing {
  /** `unreachable` affects every method; `cancelled` and `failed` affect purchases. */
  controls: StoreApi<{ outcome: BillingOutcome }>;
  expirePurchase(): Promise<void>;
}

export function createFakeBilling(keyValueStore: KeyValueStore): FakeBilling {
  const controls = createStore<{ outcome: BillingOutcome }>(() => ({ outcome: 'success' }));

  function assertReachable(): void {
    if (controls.getState().outcome === 'unreachable') throw new BillingError('unreachable');
  }

  async function readPurchase(): Promise<Entitlement> {
    assertReachable();
    const [[, text]] = await keyValueStore.multiGet([PURCHASE_KEY]);
    return text === null ? NO_ENTITLEMENT : JSON.parse(text);
  }

  async function writePurchase(premium: boolean, expiry: dayjs.Dayjs): Promise<Entitlement> {
    const entitlement = { premium, expiresAt: expiry.toISOString(), source: 'fake' };
    await keyValueStore.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  return {
    controls,
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      const { outcome } = controls.getState();
      if (outcome !== 'success') throw new BillingError(outcome);
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new BillingError('failed');
      return writePurchase(true, dayjs().add(1, product.period));
    },
    restore: readPurchase,
    getEntitlement: readPurchase,
    expirePurchase: async () => void (await writePurchase(false, dayjs())),
  };
}
