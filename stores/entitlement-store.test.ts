import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createDevice } from '@/__tests__/support/device';
import { createFakeServices } from '@/dev/fake-services';
import { unreachableBilling } from '@/services/native/billing';
import { createStores } from '@/stores/create-stores';

const DAY_MS = 86_400_000;

beforeEach(() => vi.useFakeTimers({ now: Date.parse('2027-01-01T12:00:00Z') }));
afterEach(() => vi.useRealTimers());

async function restartOfflineAfterPurchase(time: string) {
  const { services } = await createDevice({ isPremium: true });
  vi.setSystemTime(time);
  const stores = createStores({
    ...createFakeServices({ disk: services.disk }),
    billing: unreachableBilling,
  });
  await stores.load();
  return stores.entitlement;
}

it('honours the stored entitlement while the store is unreachable', async () => {
  const entitlement = await restartOfflineAfterPurchase('2027-12-31T12:00:00Z');
  expect(entitlement.getState().isPremium).toBe(true);
});

it('ends the stored entitlement at expiresAt', async () => {
  const entitlement = await restartOfflineAfterPurchase('2028-01-01T12:00:00Z');
  expect(entitlement.getState().isPremium).toBe(false);
});

it('ends premium while the app is running', async () => {
  const entitlement = await restartOfflineAfterPurchase('2027-12-31T12:00:00Z');
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(entitlement.getState().isPremium).toBe(false);
});

it.each(['cancelled', 'failed'] as const)('grants nothing after a %s purchase', async (outcome) => {
  const { services, stores } = await createDevice();
  services.billing.controls.setState({ outcome });
  await expect(stores.entitlement.getState().purchase('premium.yearly')).rejects.toThrow(outcome);
  expect(stores.entitlement.getState().isPremium).toBe(false);
});
