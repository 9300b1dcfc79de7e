import { ACTIVITY_ID, buildActivityData } from '@/__tests__/support/activity-factories';
import { createDevice, failRequest, restartDevice, type Device } from '@/__tests__/support/device';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  FIRST_LOGIN,
  buildItemData,
  buildTrackPoints,
  ITEM_ID,
  PLAN_DATA,
} from '@/__tests__/support/sync-factories';
import { createInMemoryBackend, type InMemoryBackend } from '@/dev/backend/in-memory-backend';
import type { PlanData } from '@/lib/api/generated/types.gen';
import { listConflicts, summarizeSync } from '@/lib/sync/sync-summary';

export function setOffline(...devices: Device[]) {
  for (const { services } of devices) services.network.setOnline(false);
}

/** Syncs each device in turn and leaves it offline, so that a test controls the order of events. */
export async function syncDevices(...devices: Device[]) {
  for (const device of devices) {
    device.services.network.setOnline(true);
    await device.stores.sync.getState().syncNow();
    setOffline(device);
  }
}

/** The backend applies the device's push, but the device gets no response. */
export async function syncWithLostResponse(device: Device) {
  const { backend } = device.services;
  backend.setInterceptor(({ method }, respond) => {
    const response = respond();
    if (method === 'POST') throw new Error('The response was lost');
    return response;
  });
  await syncDevices(device);
  backend.setInterceptor(null);
}

/** The connection is lost after the first page of the pull. */
export async function syncFirstPage(device: Device) {
  const { backend } = device.services;
  backend.setInterceptor((_request, respond) => {
    backend.setInterceptor(failRequest);
    return respond();
  });
  await syncDevices(device);
  backend.setInterceptor(null);
}

/** Runs `operation` after the next push is sent and before the backend receives it. */
export function runBeforeNextPush(backend: InMemoryBackend, operation: () => Promise<unknown>) {
  backend.setInterceptor(async ({ method }, respond) => {
    if (method !== 'POST') return respond();
    backend.setInterceptor(null);
    await operation();
    return respond();
  });
}

/** Returns an online device that has completed its first sync as `FIRST_LOGIN`. */
export async function createSignedInDevice(backend = createInMemoryBackend()) {
  const device = await createDevice({ backend });
  const { createAccount, signIn } = device.stores.account.getState();
  await createAccount(FIRST_LOGIN).catch(() => signIn(FIRST_LOGIN));
  await device.stores.sync.getState().syncNow();
  return device;
}

/** Returns two offline devices of one account. */
export async function createDevicePair(backend = createInMemoryBackend()) {
  const phone = await createSignedInDevice(backend);
  const tablet = await createSignedInDevice(backend);
  setOffline(phone, tablet);
  return { backend, phone, tablet };
}

/** The earlier stores share the disk, so they must stop syncing. */
export function restartSyncedDevice(device: Device) {
  setOffline(device);
  return restartDevice(device);
}

export function savePlan({ stores }: Device, changes: Partial<PlanData> = {}, planId = PLAN_ID) {
  const { items, save } = stores.records.plan.getState();
  return save(planId, { ...(items[planId] ?? PLAN_DATA), ...changes });
}

export function saveItem({ stores }: Device, text = 'Head torch', itemId = ITEM_ID) {
  return stores.records.checklistItem.getState().save(itemId, buildItemData({ text }));
}

export async function saveActivity({ stores }: Device, pointCount: number, id = ACTIVITY_ID) {
  const points = buildTrackPoints(pointCount);
  await stores.tracks.writePoints(id, points);
  await stores.records.activity.getState().save(id, buildActivityData({ pointCount }));
  return points;
}

export function getPlanTitles({ stores }: Device) {
  return Object.values(stores.records.plan.getState().items)
    .map(({ title }) => title)
    .sort();
}

export function getItemTexts({ stores }: Device) {
  return Object.values(stores.records.checklistItem.getState().items)
    .map(({ text }) => text)
    .sort();
}

export function getSyncSummary({ stores }: Device) {
  return summarizeSync(stores.records.database.getState().tables);
}

export function getConflicts({ stores }: Device) {
  return listConflicts(stores.records.database.getState().tables.plan);
}
