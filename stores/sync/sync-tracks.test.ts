import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ACTIVITY_ID, buildActivityData } from '@/__tests__/support/activity-factories';
import { failRequest } from '@/__tests__/support/device';
import {
  createDevicePair,
  createSignedInDevice,
  getSyncSummary,
  restartSyncedDevice,
  saveActivity,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { buildTrackPoints } from '@/__tests__/support/sync-factories';
import type { PullResponse, SyncRecord } from '@/lib/api/generated/types.gen';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('restores a 60,000-point activity whole on a new device', async () => {
  const oldPhone = await createSignedInDevice();
  const points = await saveActivity(oldPhone, 60_000);
  await syncDevices(oldPhone);

  const newPhone = await createSignedInDevice(oldPhone.services.backend);

  expect(await newPhone.stores.tracks.readPoints(ACTIVITY_ID)).toEqual(points);
});

it('restores the geometry of a custom route', async () => {
  const { phone, tablet } = await createDevicePair();
  const routeId = phone.services.createId();
  await phone.stores.tracks.writePoints(routeId, buildTrackPoints(1500));
  await phone.stores.records.customRoute.getState().save(routeId, {
    name: 'Ridge walk',
    baseRouteId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    distanceKm: 9,
    ascentM: 0,
    descentM: 0,
    isLoop: false,
    pointCount: 1500,
    profileM: [],
    pois: [],
    stageEndKms: [9],
  });

  await syncDevices(phone, tablet);

  const { line } = await tablet.stores.routes.getState().loadRoute(routeId);
  expect(line.points).toHaveLength(1500);
});

it('resumes an interrupted upload after a restart', async () => {
  const { backend, phone } = await createDevicePair();
  await saveActivity(phone, 4500);
  let uploadCount = 0;
  backend.setInterceptor((request, respond) =>
    request.method === 'POST' && ++uploadCount > 2 ? failRequest(request, respond) : respond(),
  );
  await syncDevices(phone);
  const sentIds: string[] = [];
  backend.setInterceptor(({ method, body }, respond) => {
    if (method === 'POST') sentIds.push(...(body.records as SyncRecord[]).map(({ id }) => id));
    return respond();
  });

  await syncDevices(await restartSyncedDevice(phone));

  expect(sentIds).toEqual([`${ACTIVITY_ID}:2`, `${ACTIVITY_ID}:3`, `${ACTIVITY_ID}:4`]);
});

it('does not download the track that it uploaded', async () => {
  const { backend, phone } = await createDevicePair();
  await saveActivity(phone, 2500);
  const pulledRecords: SyncRecord[] = [];
  backend.setInterceptor((_request, respond) => {
    const response = respond();
    pulledRecords.push(...((response.body as PullResponse).records ?? []));
    return response;
  });

  await syncDevices(phone, phone);

  expect(pulledRecords).toEqual([]);
});

it('removes the track files when another device deletes the activity', async () => {
  const { phone, tablet } = await createDevicePair();
  await saveActivity(phone, 1500);
  await syncDevices(phone, tablet);

  await tablet.stores.records.activity.getState().remove(ACTIVITY_ID);
  await syncDevices(tablet, phone);

  expect([...phone.services.disk.files.keys()]).toEqual([]);
});

it('uploads the track again when a rename restores a deleted activity', async () => {
  const { phone, tablet } = await createDevicePair();
  const points = await saveActivity(phone, 1500);
  await syncDevices(phone, tablet);
  await phone.stores.records.activity.getState().remove(ACTIVITY_ID);
  vi.advanceTimersByTime(1000);
  const renamedActivity = buildActivityData({ name: 'Renamed', pointCount: 1500 });
  await tablet.stores.records.activity.getState().save(ACTIVITY_ID, renamedActivity);

  await syncDevices(phone, tablet, phone);

  expect(await phone.stores.tracks.readPoints(ACTIVITY_ID)).toEqual(points);
});

it('marks the activity failed when a chunk is rejected', async () => {
  const { phone } = await createDevicePair();
  const [point] = await saveActivity(phone, 1);
  await phone.stores.tracks.writePoints(ACTIVITY_ID, [{ ...point, lat: 91 }]);

  await syncDevices(phone);

  expect(getSyncSummary(phone).failedRecords).toMatchObject([
    { name: 'Morning walk', reason: 'invalid' },
  ]);
});
