import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ACTIVITY_ID } from '@/__tests__/support/activity-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  createDevicePair,
  createSignedInDevice,
  getSyncSummary,
  saveActivity,
  savePlan,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { HttpError } from '@/dev/backend/http-error';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';

const SECOND_ACTIVITY_ID = buildId(60);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a full account', () => {
  /** The second of two tracks fits only in part. */
  async function createFullAccount() {
    const pair = await createDevicePair(createInMemoryBackend({ storageLimitBytes: 800_000 }));
    await saveActivity(pair.phone, 5000);
    const points = await saveActivity(pair.phone, 5000, SECOND_ACTIVITY_ID);
    await syncDevices(pair.phone, pair.tablet);
    return { ...pair, points };
  }

  it('lists the activity that does not fit and keeps its track on the device', async () => {
    const { phone, points } = await createFullAccount();

    expect(getSyncSummary(phone).failedRecords).toMatchObject([
      { id: SECOND_ACTIVITY_ID, reason: 'storageFull' },
    ]);
    expect(await phone.stores.tracks.readPoints(SECOND_ACTIVITY_ID)).toEqual(points);
  });

  it('receives the rest of the track once the hiker frees space', async () => {
    const { phone, tablet, points } = await createFullAccount();

    await phone.stores.records.activity.getState().remove(ACTIVITY_ID);
    await syncDevices(phone, tablet);

    expect(getSyncSummary(phone).failedRecords).toEqual([]);
    expect(await tablet.stores.tracks.readPoints(SECOND_ACTIVITY_ID)).toEqual(points);
  });
});

describe('a 429', () => {
  async function createRateLimitedDevice() {
    const device = await createSignedInDevice();
    device.services.backend.setInterceptor(({ method }, respond) =>
      method === 'POST' ? new HttpError(429, 'rateLimited') : respond(),
    );
    await savePlan(device);
    await device.stores.sync.getState().syncNow();
    return device;
  }

  it('pauses sync and fails no record', async () => {
    const device = await createRateLimitedDevice();

    expect(device.stores.sync.getState().phase).toBe('rateLimited');
    expect(getSyncSummary(device)).toEqual({ pendingCount: 1, failedRecords: [] });
  });

  it('is retried without any action', async () => {
    const device = await createRateLimitedDevice();

    device.services.backend.setInterceptor(null);
    await vi.advanceTimersByTimeAsync(300_000);

    expect(getSyncSummary(device).pendingCount).toBe(0);
  });
});
