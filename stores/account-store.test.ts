import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDevice, failRequest } from '@/__tests__/support/device';
import { buildRouteDetail, ROUTE_ID } from '@/__tests__/support/route-factories';
import {
  createSignedInDevice,
  getPlanTitles,
  restartSyncedDevice,
  saveActivity,
  savePlan,
  setOffline,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN, SECOND_LOGIN } from '@/__tests__/support/sync-factories';
import { createFakeServices } from '@/dev/fake-services';
import { createStores } from '@/stores/create-stores';

const DAY_MS = 86_400_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a guest', () => {
  it('makes no backend request', async () => {
    const device = await createDevice({ routeDetails: [buildRouteDetail()] });

    await device.stores.routes.getState().loadRoute(ROUTE_ID);
    await savePlan(device);
    await saveActivity(device, 10);
    device.services.appState.setForeground(false);
    device.services.appState.setForeground(true);
    await syncDevices(device, device);
    await vi.advanceTimersByTimeAsync(DAY_MS);

    expect(device.services.backend.requestLog).toEqual([]);
  });

  it('makes no request for a route that is not on the device', async () => {
    const { stores, services } = await createDevice();

    await expect(stores.catalog.getState().loadRouteDetail(ROUTE_ID)).rejects.toThrow('session');

    expect(services.backend.requestLog).toEqual([]);
  });

  it('gets no offline banner from a failed sign-in', async () => {
    const { stores, services } = await createDevice();
    services.backend.setInterceptor(failRequest);

    await expect(stores.account.getState().signIn(FIRST_LOGIN)).rejects.toThrow(
      'no valid response',
    );

    expect(stores.network.getState().isServerReachable).toBe(true);
  });
});

describe('the session', () => {
  it('persists across a restart', async () => {
    const { stores } = await restartSyncedDevice(await createSignedInDevice());

    expect(stores.account.getState().session?.email).toBe('first@example.com');
  });

  it('expires on a 401 and keeps the data', async () => {
    const device = await createSignedInDevice();
    await savePlan(device, { title: 'Alps' });
    device.services.backend.revokeTokens();

    await syncDevices(device);

    expect(device.stores.account.getState()).toMatchObject({
      session: null,
      lastAccount: { isExpired: true },
    });
    expect(getPlanTitles(device)).toEqual(['Alps']);
  });

  it('ignores a late 401 for the token of an earlier session', async () => {
    const { stores, services } = await createSignedInDevice();
    const { api, signOut, createAccount } = stores.account.getState();
    services.backend.setInterceptor(async ({ path }, respond) => {
      if (path === '/tiles/metadata') await new Promise((resolve) => setTimeout(resolve, 1000));
      return respond();
    });
    const lateRequest = api.getTileMetadata().catch((error) => error.status);

    await signOut();
    await createAccount(SECOND_LOGIN);
    await vi.advanceTimersByTimeAsync(1000);

    expect(await lateRequest).toBe(401);
    expect(stores.account.getState().session?.email).toBe('second@example.com');
  });

  it('outlasts its first 90-day token when used every 60 days', async () => {
    const device = await createSignedInDevice();

    for (let count = 0; count < 3; count++) {
      vi.setSystemTime(Date.now() + 60 * DAY_MS);
      await syncDevices(device);
    }

    expect(device.stores.account.getState().session?.email).toBe('first@example.com');
  });

  it('continues when the app starts with the keychain locked', async () => {
    const device = await createSignedInDevice();
    setOffline(device);
    const services = createFakeServices(device.services);
    services.tokenStore.getToken = () => Promise.reject(new Error('The keychain is locked'));
    const stores = createStores(services);

    await stores.load();
    await stores.sync.getState().syncNow();

    expect(stores.account.getState().session?.email).toBe('first@example.com');
  });

  it('expires when a restored backup has no token', async () => {
    const device = await createSignedInDevice();
    device.services.disk.secrets.clear();

    const restoredDevice = await restartSyncedDevice(device);
    await syncDevices(restoredDevice);

    expect(restoredDevice.stores.account.getState().lastAccount?.isExpired).toBe(true);
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { stores, services } = await createSignedInDevice();

    await stores.account.getState().signOut();
    await vi.advanceTimersByTimeAsync(0);

    expect(services.backend.requestLog.at(-1)).toBe('POST /auth/logout');
  });

  it('deletes the token while the server is unreachable', async () => {
    const { stores, services } = await createSignedInDevice();
    services.backend.setInterceptor(failRequest);

    await stores.account.getState().signOut();

    expect(services.disk.secrets.size).toBe(0);
  });

  it('stops all requests', async () => {
    const device = await createSignedInDevice();
    await device.stores.account.getState().signOut();

    await savePlan(device);
    await vi.advanceTimersByTimeAsync(DAY_MS);

    expect(device.services.backend.requestLog.at(-1)).toBe('POST /auth/logout');
  });
});
