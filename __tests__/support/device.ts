import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from '@/dev/fake-services';
import { createStores, type Stores } from '@/stores/create-stores';

export interface Device {
  services: FakeServices;
  stores: Stores;
}

interface DeviceOptions extends FakeServiceOptions {
  isOnboarded?: boolean;
  isPremium?: boolean;
}

async function startDevice(services: FakeServices): Promise<Device> {
  const stores = createStores(services);
  await stores.load();
  return { services, stores };
}

/** Creates loaded stores on fake services. Works under both Vitest and Jest. */
export async function createDevice({
  isOnboarded = true,
  isPremium = false,
  ...options
}: DeviceOptions = {}) {
  const device = await startDevice(createFakeServices(options));
  if (isOnboarded) await device.stores.settings.getState().update({ isOnboarded });
  if (isPremium) await device.stores.entitlement.getState().purchase('premium.yearly');
  return device;
}

/** Starts new stores on the same disk, catalogue and backend. */
export function restartDevice({ services }: Device) {
  const { disk, backend, bundledCatalog, getLanguageTags } = services;
  return startDevice({ ...createFakeServices({ disk, backend }), bundledCatalog, getLanguageTags });
}

/** A backend interceptor that simulates a lost connection. */
export function failRequest(): never {
  throw new Error('Network Error');
}
