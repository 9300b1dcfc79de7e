import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDevice, type Device } from '@/__tests__/support/device';
import { buildId, ROUTE_ID } from '@/__tests__/support/route-factories';
import {
  createDevicePair,
  createSignedInDevice,
  getPlanTitles,
  restartSyncedDevice,
  saveActivity,
  savePlan,
  setOffline,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN, SECOND_LOGIN } from '@/__tests__/support/sync-factories';
import type { FakeDisk } from '@/dev/fake-disk';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';
import { getPreferences } from '@/stores/get-preferences';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function saveMaxDays({ stores }: Device, maxDays: number) {
  return stores.records.preferences
    .getState()
    .save(PREFERENCES_ID, { ...DEFAULT_PREFERENCES, maxDays });
}

/** Returns a list that gets a copy of the disk after each write: every state a kill could leave. */
function recordDiskStates({ services: { keyValueStore, disk } }: Device) {
  const diskStates: FakeDisk[] = [];
  const copyDisk = () => void diskStates.push(structuredClone(disk));
  const { setItem, removeItem } = keyValueStore;
  keyValueStore.setItem = (key, value) => setItem(key, value).then(copyDisk);
  keyValueStore.removeItem = (key) => removeItem(key).then(copyDisk);
  return diskStates;
}

async function saveTwoPlans(device: Device) {
  await savePlan(device, { title: 'Alps' });
  await savePlan(device, { title: 'Pyrenees' }, buildId(3));
}

describe('first sign-in', () => {
  it('uploads the guest records', async () => {
    const device = await createDevice();
    await saveTwoPlans(device);

    await device.stores.account.getState().createAccount(FIRST_LOGIN);
    await syncDevices(device);

    expect(getPlanTitles(await createSignedInDevice(device.services.backend))).toEqual([
      'Alps',
      'Pyrenees',
    ]);
  });

  it('loses no record when the app is killed after any write', async () => {
    const device = await createDevice();
    await saveTwoPlans(device);
    setOffline(device);
    const diskStates = recordDiskStates(device);

    await device.stores.account.getState().createAccount(FIRST_LOGIN);

    expect(diskStates.length).toBeGreaterThan(4);
    for (const disk of diskStates) {
      expect(getPlanTitles(await createDevice({ disk }))).toEqual(['Alps', 'Pyrenees']);
    }
  });

  it('loses no record when the disk is full', async () => {
    const device = await createDevice();
    await saveTwoPlans(device);
    device.services.disk.freeBytes = 0;

    await device.stores.account.getState().createAccount(FIRST_LOGIN);

    expect(getPlanTitles(await restartSyncedDevice(device))).toEqual(['Alps', 'Pyrenees']);
  });

  it("replaces later onboarding preferences with the account's", async () => {
    const oldPhone = await createSignedInDevice();
    await saveMaxDays(oldPhone, 21);
    await syncDevices(oldPhone);
    vi.advanceTimersByTime(1000);
    const newPhone = await createDevice({ backend: oldPhone.services.backend });
    await saveMaxDays(newPhone, 5);

    await newPhone.stores.account.getState().signIn(FIRST_LOGIN);
    await syncDevices(newPhone);

    expect(getPreferences(newPhone.stores.records).maxDays).toBe(21);
  });

  it('uploads the onboarding preferences to an account that has none', async () => {
    const device = await createDevice();
    await saveMaxDays(device, 5);

    await device.stores.account.getState().createAccount(FIRST_LOGIN);
    await syncDevices(device);

    expect(device.services.backend.listRecords(FIRST_LOGIN.email)).toMatchObject([
      { data: { maxDays: 5 } },
    ]);
  });

  it('uploads no deletion for a bookmark that the guest removed', async () => {
    const device = await createDevice();
    await device.stores.records.savedRoute.getState().save(ROUTE_ID, { routeId: ROUTE_ID });
    await device.stores.records.savedRoute.getState().remove(ROUTE_ID);

    await device.stores.account.getState().createAccount(FIRST_LOGIN);
    await syncDevices(device);

    expect(device.services.backend.listRecords(FIRST_LOGIN.email)).toEqual([]);
  });
});

describe('a shared phone', () => {
  /** One plan is created before signing out and one after. Neither is uploaded. */
  async function createSignedOutDevice() {
    const device = await createSignedInDevice();
    await savePlan(device, { title: 'Alps' });
    await device.stores.account.getState().signOut();
    await savePlan(device, { title: 'Pyrenees' }, buildId(3));
    return restartSyncedDevice(device);
  }

  it("shows the last account's records after signing out", async () => {
    expect(getPlanTitles(await createSignedOutDevice())).toEqual(['Alps', 'Pyrenees']);
  });

  it('hides them from another account', async () => {
    const device = await createSignedOutDevice();

    await device.stores.account.getState().createAccount(SECOND_LOGIN);

    expect(getPlanTitles(device)).toEqual([]);
  });

  it('uploads none of them to another account', async () => {
    const device = await createSignedOutDevice();

    await device.stores.account.getState().createAccount(SECOND_LOGIN);
    await syncDevices(device);

    expect(device.services.backend.listRecords(SECOND_LOGIN.email)).toEqual([]);
  });

  it('shows and uploads them when their owner returns', async () => {
    const device = await createSignedOutDevice();
    await device.stores.account.getState().createAccount(SECOND_LOGIN);
    await savePlan(device, { title: 'Andes' }, buildId(4));
    await device.stores.account.getState().signOut();

    await device.stores.account.getState().signIn(FIRST_LOGIN);
    await syncDevices(device);

    expect(getPlanTitles(device)).toEqual(['Alps', 'Pyrenees']);
    expect(device.services.backend.listRecords(FIRST_LOGIN.email)).toHaveLength(2);
  });

  it("discards the first account's pull when it arrives after the second signed in", async () => {
    const { backend, phone, tablet } = await createDevicePair();
    await savePlan(tablet);
    await syncDevices(tablet);
    backend.setInterceptor(async (_request, respond) => {
      const response = respond();
      backend.setInterceptor(null);
      await phone.stores.account.getState().createAccount(SECOND_LOGIN);
      return response;
    });

    await syncDevices(phone);
    await vi.advanceTimersByTimeAsync(0);

    expect(phone.stores.account.getState().session?.email).toBe('second@example.com');
    expect(getPlanTitles(phone)).toEqual([]);
  });

  it('downloads the records again after they were erased from the phone', async () => {
    const device = await createSignedInDevice();
    await savePlan(device, { title: 'Alps' });
    await syncDevices(device);
    await device.stores.account.getState().signOut();
    await device.stores.account.getState().eraseLastAccount();

    await device.stores.account.getState().signIn(FIRST_LOGIN);
    await syncDevices(device);

    expect(getPlanTitles(device)).toEqual(['Alps']);
  });
});

describe('account deletion', () => {
  it('leaves no record, track or token on the device when erasing', async () => {
    const device = await createSignedInDevice();
    await savePlan(device);
    await saveActivity(device, 10);

    await device.stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'erase');

    const { values, files, secrets } = device.services.disk;
    const accountKeys = [...values.keys()].filter((key) => /^(account|record|sync)/.test(key));
    expect([...accountKeys, ...files.keys(), ...secrets.keys()]).toEqual([]);
  });

  it('uploads kept records and tracks to the next account', async () => {
    const device = await createSignedInDevice();
    await saveActivity(device, 10);
    await syncDevices(device);
    await device.stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'keep');

    await device.stores.account.getState().createAccount(SECOND_LOGIN);
    await syncDevices(device);

    const uploadedTypes = device.services.backend
      .listRecords(SECOND_LOGIN.email)
      .map(({ type }) => type);
    expect(uploadedTypes).toEqual(['activity', 'trackChunk']);
  });

  it("uploads another device's records when the same email registers again", async () => {
    const { backend, phone, tablet } = await createDevicePair();
    await saveActivity(tablet, 10);
    await syncDevices(tablet);
    await phone.stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'keep');
    await syncDevices(tablet);

    await tablet.stores.account.getState().createAccount(FIRST_LOGIN);
    await syncDevices(tablet);

    const uploadedTypes = backend.listRecords(FIRST_LOGIN.email).map(({ type }) => type);
    expect(uploadedTypes).toEqual(['activity', 'trackChunk']);
  });

  it('keeps hidden records hidden when the same email registers again', async () => {
    const { phone, tablet } = await createDevicePair();
    await savePlan(tablet);
    await phone.stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'keep');
    await tablet.stores.account.getState().createAccount(SECOND_LOGIN);

    await tablet.stores.account.getState().createAccount(FIRST_LOGIN);

    expect(getPlanTitles(tablet)).toEqual([]);
  });

  it('loses no kept record when the app is killed after any write', async () => {
    const device = await createSignedInDevice();
    await saveTwoPlans(device);
    const diskStates = recordDiskStates(device);

    await device.stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'keep');

    expect(diskStates.length).toBeGreaterThan(4);
    for (const disk of diskStates) {
      const restartedDevice = await createDevice({ disk });
      await restartedDevice.stores.account.getState().createAccount(SECOND_LOGIN);
      expect(getPlanTitles(restartedDevice)).toEqual(['Alps', 'Pyrenees']);
    }
  });
});
