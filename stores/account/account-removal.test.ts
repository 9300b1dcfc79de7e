import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ACTIVITY_ID } from '@/__tests__/support/activity-factories';
import { failRequest, type Device } from '@/__tests__/support/device';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  createDevicePair,
  createSignedInDevice,
  getPlanTitles,
  restartSyncedDevice,
  saveActivity,
  savePlan,
  syncDevices,
  syncFirstPage,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN, SECOND_LOGIN } from '@/__tests__/support/sync-factories';
import { createInMemoryBackend, type RequestInterceptor } from '@/dev/backend/in-memory-backend';
import type { LocalDataChoice } from '@/stores/records/record-ownership';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('erasing an account from the device', () => {
  async function eraseAccount({ stores }: Device) {
    await stores.account.getState().signOut();
    await stores.account.getState().eraseLastAccount();
  }

  it('erases a track that arrived before its activity', async () => {
    const { phone, tablet } = await createDevicePair(createInMemoryBackend({ pageSize: 1 }));
    await saveActivity(phone, 10);
    await syncDevices(phone);
    const { items, save } = phone.stores.records.activity.getState();
    await save(ACTIVITY_ID, { ...items[ACTIVITY_ID], name: 'Renamed' });
    await syncDevices(phone);
    await syncFirstPage(tablet);

    await eraseAccount(tablet);

    expect([...tablet.services.disk.files.keys()]).toEqual([]);
  });

  it('erases its quarantined records', async () => {
    const device = await createSignedInDevice();
    const { values } = device.services.disk;
    values.set(`record/${device.stores.records.owner.getState().ownerId}/plan/${PLAN_ID}`, '{"');

    await eraseAccount(await restartSyncedDevice(device));

    expect([...values.keys()].filter((key) => key.includes(PLAN_ID))).toEqual([]);
  });

  it('erases the track of a quarantined activity', async () => {
    const { phone } = await createDevicePair();
    await saveActivity(phone, 10);
    const { values, files } = phone.services.disk;
    const { ownerId } = phone.stores.records.owner.getState();
    values.set(`record/${ownerId}/activity/${ACTIVITY_ID}`, '{"');

    await eraseAccount(await restartSyncedDevice(phone));

    expect([...files.keys()]).toEqual([]);
  });
});

describe('an account deletion that got no response', () => {
  const loseResponse: RequestInterceptor = (_request, respond) => respond() && failRequest();

  async function deleteWithInterceptor(
    localData: LocalDataChoice,
    interceptor: RequestInterceptor,
  ) {
    const { backend, phone } = await createDevicePair();
    await savePlan(phone, { title: 'Alps' });
    backend.setInterceptor(interceptor);
    const deletion = phone.stores.account.getState().deleteAccount(FIRST_LOGIN.password, localData);
    await expect(deletion).rejects.toThrow('no valid response');
    backend.setInterceptor(null);
    return phone;
  }

  async function syncUntilRefused(device: Device) {
    device.services.backend.revokeTokens();
    await syncDevices(device);
    await vi.advanceTimersByTimeAsync(0);
  }

  it('gives the kept records to the guest once a 401 confirms it', async () => {
    const device = await deleteWithInterceptor('keep', loseResponse);
    await syncUntilRefused(device);

    await device.stores.account.getState().createAccount(SECOND_LOGIN);

    expect(getPlanTitles(device)).toEqual(['Alps']);
  });

  it('is confirmed by the 401 of a second attempt', async () => {
    const { stores } = await deleteWithInterceptor('keep', loseResponse);

    const deletion = stores.account.getState().deleteAccount(FIRST_LOGIN.password, 'keep');
    await expect(deletion).rejects.toThrow('401');
    await vi.advanceTimersByTimeAsync(0);

    expect(stores.records.owner.getState().ownerId).toBeNull();
  });

  it('is not confirmed by a 401 that comes 10 minutes later', async () => {
    const device = await deleteWithInterceptor('keep', failRequest);
    await vi.advanceTimersByTimeAsync(600_000);

    await syncUntilRefused(device);

    expect(device.stores.account.getState().lastAccount?.email).toBe('first@example.com');
  });

  it('gives nothing to the guest once the hiker has chosen to erase', async () => {
    const device = await deleteWithInterceptor('keep', loseResponse);
    const { deleteAccount, createAccount } = device.stores.account.getState();
    await expect(deleteAccount(FIRST_LOGIN.password, 'erase')).rejects.toThrow('401');
    await vi.advanceTimersByTimeAsync(0);

    await createAccount(SECOND_LOGIN);

    expect(getPlanTitles(device)).toEqual([]);
  });

  it('erases nothing on a 401', async () => {
    const device = await deleteWithInterceptor('erase', failRequest);

    await syncUntilRefused(device);

    expect(getPlanTitles(device)).toEqual(['Alps']);
  });
});
