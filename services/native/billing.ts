import { BillingError, type Billing } from '@/services/billing';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BillingError('unreachable'));
}

/** The production billing while no App Store or Play adapter exists. It never grants premium. */
export const unreachableBilling: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
