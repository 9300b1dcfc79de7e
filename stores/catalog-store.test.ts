import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createDevice, failRequest, type Device } from '@/__tests__/support/device';
import { buildId, buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import {
  createSignedInDevice,
  restartSyncedDevice,
  savePlan,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN } from '@/__tests__/support/sync-factories';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';

const BUNDLED_ROUTE = buildRouteDetail({ name: 'Bundled', updatedAt: '2027-01-01T00:00:00.000Z' });
const UPDATED_ROUTE = buildRouteDetail({ name: 'Updated', updatedAt: '2027-02-01T00:00:00.000Z' });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function getRouteNames({ stores }: Device) {
  return stores.catalog.getState().routes.map(({ name }) => name);
}

async function loadDetailName({ stores }: Device) {
  return (await stores.catalog.getState().loadRouteDetail(ROUTE_ID)).name;
}

/** The device bundles `BUNDLED_ROUTE` and has been notified of `UPDATED_ROUTE`. */
async function createUpdatedDevice() {
  const device = await createDevice({ routeDetails: [BUNDLED_ROUTE] });
  await device.stores.account.getState().createAccount(FIRST_LOGIN);
  await device.stores.sync.getState().syncNow();
  device.services.backend.publishRoute(UPDATED_ROUTE);
  await vi.advanceTimersByTimeAsync(0);
  return device;
}

function restartWithoutServer(device: Device) {
  device.services.backend.setInterceptor(failRequest);
  return restartSyncedDevice(device);
}

it('applies a catalogue update on its change notice', async () => {
  expect(getRouteNames(await createUpdatedDevice())).toEqual(['Updated']);
});

it('keeps updates across a restart without the server', async () => {
  expect(getRouteNames(await restartWithoutServer(await createUpdatedDevice()))).toEqual([
    'Updated',
  ]);
});

it('downloads every page of routes', async () => {
  const routeDetails = [1, 2, 3].map((day) =>
    buildRouteDetail({
      id: buildId(day),
      name: `Route ${day}`,
      updatedAt: `2027-01-0${day}T00:00:00.000Z`,
    }),
  );

  const device = await createSignedInDevice(createInMemoryBackend({ routeDetails, pageSize: 2 }));

  expect(getRouteNames(device)).toEqual(['Route 1', 'Route 2', 'Route 3']);
});

it('prefers the bundle of an app update to an older download', async () => {
  const device = await createUpdatedDevice();
  await savePlan(device);
  await syncDevices(device);
  const routeDetails = [
    buildRouteDetail({ name: 'New bundle', updatedAt: '2027-03-01T00:00:00.000Z' }),
  ];

  const updatedApp = await createDevice({ disk: device.services.disk, routeDetails });

  expect(await loadDetailName(updatedApp)).toBe('New bundle');
});

it('falls back to the bundle when the cached routes are unreadable', async () => {
  const device = await createUpdatedDevice();
  device.services.disk.files.set('catalog/routes.json', '{"schemaVer');

  expect(getRouteNames(await restartWithoutServer(device))).toEqual(['Bundled']);
});

it('returns an outdated detail at once and updates it in the background', async () => {
  const device = await createUpdatedDevice();

  expect(await loadDetailName(device)).toBe('Bundled');
  await vi.advanceTimersByTimeAsync(0);

  expect(await loadDetailName(device)).toBe('Updated');
});

it('stores the detail of a saved trek that was never opened', async () => {
  const device = await createUpdatedDevice();
  await device.stores.records.savedRoute.getState().save(ROUTE_ID, { routeId: ROUTE_ID });

  await syncDevices(device);

  expect(await loadDetailName(await restartWithoutServer(device))).toBe('Updated');
});

it('stores the deleted route of a plan on a new phone', async () => {
  const backend = createInMemoryBackend({ routeDetails: [{ ...UPDATED_ROUTE, deleted: true }] });
  const oldPhone = await createSignedInDevice(backend);
  await savePlan(oldPhone);
  await syncDevices(oldPhone);

  const newPhone = await createSignedInDevice(backend);

  expect(await loadDetailName(await restartWithoutServer(newPhone))).toBe('Updated');
});
