import type { Entitlement } from '@/lib/premium/entitlement';

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The price of one period in the store's currency, for comparing products. */
  price: number;
  /** The same price as the store formats it. */
  displayPrice: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'unreachable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
  }
}

/** Every method rejects with a BillingError. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
