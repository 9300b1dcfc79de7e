import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { failRequest, type Device } from '@/__tests__/support/device';
import {
  createSignedInDevice,
  getPlanTitles,
  getSyncSummary,
  savePlan,
  setOffline,
} from '@/__tests__/support/sync-devices';

const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function getConnectionState(device: Device) {
  return {
    isServerReachable: device.stores.network.getState().isServerReachable,
    isSignedIn: device.stores.account.getState().session !== null,
    pendingCount: getSyncSummary(device).pendingCount,
  };
}

describe('triggers', () => {
  it('uploads a burst of edits in one request', async () => {
    const device = await createSignedInDevice();
    device.services.backend.requestLog.length = 0;

    for (const title of ['A', 'Al', 'Alps']) await savePlan(device, { title });
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.services.backend.requestLog).toEqual(['GET /sync', 'POST /sync']);
  });

  it('pulls on a change notice', async () => {
    const phone = await createSignedInDevice();
    const tablet = await createSignedInDevice(phone.services.backend);

    await savePlan(phone, { title: 'Alps' });
    await vi.advanceTimersByTimeAsync(500);

    expect(getPlanTitles(tablet)).toEqual(['Alps']);
  });

  it('pulls on returning to the foreground, and not before', async () => {
    const phone = await createSignedInDevice();
    const tablet = await createSignedInDevice(phone.services.backend);
    tablet.services.appState.setForeground(false);
    await savePlan(phone, { title: 'Alps' });
    await vi.advanceTimersByTimeAsync(500);
    expect(getPlanTitles(tablet)).toEqual([]);

    tablet.services.appState.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(getPlanTitles(tablet)).toEqual(['Alps']);
  });

  it('uploads on reconnecting, and sends nothing while offline', async () => {
    const device = await createSignedInDevice();
    setOffline(device);
    device.services.backend.requestLog.length = 0;
    await savePlan(device);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.services.backend.requestLog).toEqual([]);

    device.services.network.setOnline(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(getSyncSummary(device).pendingCount).toBe(0);
  });
});

describe('an unreachable server', () => {
  const unreachableState = { isServerReachable: false, isSignedIn: true, pendingCount: 1 };

  it('is reported after 15 s without a response', async () => {
    const device = await createSignedInDevice();
    device.services.backend.setInterceptor(() => new Promise(() => undefined));
    await savePlan(device);

    void device.stores.sync.getState().syncNow();
    await vi.advanceTimersByTimeAsync(14_999);
    expect(getConnectionState(device).isServerReachable).toBe(true);
    await vi.advanceTimersByTimeAsync(1);

    expect(getConnectionState(device)).toEqual(unreachableState);
  });

  it.each([200, 401, 403, 511])('includes a Wi-Fi login page with status %i', async (status) => {
    const device = await createSignedInDevice();
    const loginPage = { status, body: '<html>Hut Wi-Fi</html>', contentType: 'text/html' };
    device.services.backend.setInterceptor(({ method }, respond) =>
      method === 'POST' ? loginPage : respond(),
    );
    await savePlan(device);

    await device.stores.sync.getState().syncNow();

    expect(getConnectionState(device)).toEqual(unreachableState);
  });

  it.each([200, 404])('includes a login page with status %i instead of a tile', async (status) => {
    const { stores, services } = await createSignedInDevice();
    services.backend.setInterceptor(() => ({ status, body: '<html>', contentType: 'text/html' }));

    await expect(stores.account.getState().api.getTile(8, 1, 1)).rejects.toThrow(
      'no valid response',
    );
  });

  it('is retried with a delay that doubles up to 5 minutes', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(0);
    const { stores, services } = await createSignedInDevice();
    const startMs = Date.now();
    const attemptTimesSec: number[] = [];
    services.backend.setInterceptor((request, respond) => {
      attemptTimesSec.push((Date.now() - startMs) / 1000);
      return failRequest(request, respond);
    });

    await stores.sync.getState().syncNow();
    await vi.advanceTimersByTimeAsync(1_200_000);

    expect(attemptTimesSec).toEqual([0, 4, 12, 28, 60, 124, 252, 508, 808, 1108]);
  });

  it('receives the queue once it responds again', async () => {
    const device = await createSignedInDevice();
    device.services.backend.setInterceptor(failRequest);
    await savePlan(device);
    await vi.advanceTimersByTimeAsync(500);

    device.services.backend.setInterceptor(null);
    await vi.advanceTimersByTimeAsync(4000);

    expect(getConnectionState(device)).toEqual({
      isServerReachable: true,
      isSignedIn: true,
      pendingCount: 0,
    });
  });

  it('is checked again after a failed request outside sync', async () => {
    const { stores, services } = await createSignedInDevice();
    services.backend.setInterceptor(failRequest);
    await expect(stores.account.getState().api.getTileMetadata()).rejects.toThrow();

    services.backend.setInterceptor(null);
    await vi.advanceTimersByTimeAsync(5000);

    expect(stores.network.getState().isServerReachable).toBe(true);
  });
});

describe('syncOrThrow', () => {
  it('rejects while the device is offline, when no run starts', async () => {
    const device = await createSignedInDevice();
    setOffline(device);

    await expect(device.stores.sync.getState().syncOrThrow()).rejects.toThrow('no valid response');
  });
});
