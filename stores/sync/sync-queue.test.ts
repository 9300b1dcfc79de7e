import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  createDevicePair,
  createSignedInDevice,
  getItemTexts,
  getPlanTitles,
  getSyncSummary,
  restartSyncedDevice,
  runBeforeNextPush,
  saveItem,
  savePlan,
  syncDevices,
} from '@/__tests__/support/sync-devices';
import { PLAN_DATA } from '@/__tests__/support/sync-factories';
import { HttpError } from '@/dev/backend/http-error';
import type { InMemoryBackend } from '@/dev/backend/in-memory-backend';
import type { SyncRecord } from '@/lib/api/generated/types.gen';

const STAGES_WITH_GAP = PLAN_DATA.stages.slice(1);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function recordBatches(backend: InMemoryBackend) {
  const batches: SyncRecord[][] = [];
  backend.setInterceptor(({ method, body }, respond) => {
    if (method === 'POST') batches.push(body.records as SyncRecord[]);
    return respond();
  });
  return batches;
}

describe('the upload queue', () => {
  it('persists across a restart', async () => {
    const { phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Alps' });

    await syncDevices(await restartSyncedDevice(phone), tablet);

    expect(getPlanTitles(tablet)).toEqual(['Alps']);
  });

  it('leaves one record on each device when a request is replayed', async () => {
    const { backend, phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Alps' });
    backend.setInterceptor((_request, respond) => respond() && respond());

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(getPlanTitles)).toEqual([['Alps'], ['Alps']]);
  });

  it('uploads an edit that was made while the record was in flight', async () => {
    const { backend, phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Sent' });
    runBeforeNextPush(backend, () => savePlan(phone, { title: 'Edited in flight' }));

    await syncDevices(phone, tablet);

    expect(getPlanTitles(tablet)).toEqual(['Edited in flight']);
  });

  it('keeps uploading while the disk is full', async () => {
    const { phone, tablet } = await createDevicePair();
    phone.services.disk.freeBytes = 0;

    for (const title of ['First', 'Second']) {
      await savePlan(phone, { title });
      await syncDevices(phone, tablet);
    }

    expect(getPlanTitles(tablet)).toEqual(['Second']);
  });

  it('sends at most 500 records at a time, parents first', async () => {
    const { backend, phone } = await createDevicePair();
    for (let index = 0; index < 600; index++) await saveItem(phone, 'Item', buildId(100 + index));
    await savePlan(phone);
    const batches = recordBatches(backend);

    await syncDevices(phone);

    expect(batches.map((batch) => [batch[0].type, batch.length])).toEqual([
      ['plan', 500],
      ['checklistItem', 101],
    ]);
  });

  it('sends about 256 KB at a time', async () => {
    const { backend, phone } = await createDevicePair();
    const stages = PLAN_DATA.stages.map((stage) => ({ ...stage, note: 'x'.repeat(1000) }));
    for (let index = 0; index < 100; index++)
      await savePlan(phone, { stages }, buildId(100 + index));
    const batches = recordBatches(backend);

    await syncDevices(phone);

    expect(JSON.stringify(batches[0]).length / 1024).toBeCloseTo(256, -1);
  });

  it('uploads everything again when the server refuses the cursor', async () => {
    const { backend, phone } = await createDevicePair();
    const emptyPage = await phone.stores.account.getState().api.pullRecords(null);
    await savePlan(phone, { title: 'Alps' });
    await syncDevices(phone);
    const responses = [new HttpError(400, 'invalidCursor'), { status: 200, body: emptyPage }];
    backend.setInterceptor((_request, respond) => responses.shift() ?? respond());
    backend.requestLog.length = 0;

    await syncDevices(phone);

    expect(backend.requestLog.slice(0, 3)).toEqual(['GET /sync', 'GET /sync', 'POST /sync']);
  });
});

describe('a rejected record', () => {
  it('fails alone when it makes its request too large', async () => {
    const { backend, phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Oversized' });
    await savePlan(phone, { title: 'Alps' }, buildId(413));
    backend.setInterceptor((request, respond) =>
      JSON.stringify(request).includes('Oversized')
        ? new HttpError(413, 'payloadTooLarge')
        : respond(),
    );

    await syncDevices(phone, tablet);

    expect(getSyncSummary(phone).failedRecords).toMatchObject([{ name: 'Oversized' }]);
    expect(getPlanTitles(tablet)).toEqual(['Alps']);
  });

  it('is marked failed and kept, and does not block the others', async () => {
    const { phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Invalid', stages: STAGES_WITH_GAP });
    await savePlan(phone, { title: 'Valid' }, buildId(3));

    await syncDevices(phone, tablet);

    expect(getSyncSummary(phone).failedRecords).toEqual([
      { type: 'plan', id: PLAN_ID, name: 'Invalid', reason: 'invalid' },
    ]);
    expect([phone, tablet].map(getPlanTitles)).toEqual([['Invalid', 'Valid'], ['Valid']]);
  });

  it('is not sent again by itself', async () => {
    const { backend, phone } = await createDevicePair();
    await savePlan(phone, { stages: STAGES_WITH_GAP });
    const batches = recordBatches(backend);

    await syncDevices(phone, phone);

    expect(batches).toHaveLength(1);
  });

  it('is uploaded with its children after a correcting edit', async () => {
    const { phone, tablet } = await createDevicePair();
    await savePlan(phone, { stages: STAGES_WITH_GAP });
    await saveItem(phone);
    await syncDevices(phone);

    await savePlan(phone, { stages: PLAN_DATA.stages });
    await syncDevices(phone, tablet);

    expect(getItemTexts(tablet)).toEqual(['Head torch']);
  });
});

describe('the cursor', () => {
  it('does not pass a record that could not be written', async () => {
    const { phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Alps' });
    const { setItem } = tablet.services.keyValueStore;
    tablet.services.keyValueStore.setItem = (key, value) =>
      key.startsWith('record/') ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
    await syncDevices(phone, tablet, tablet);

    const restartedTablet = await restartSyncedDevice(tablet);
    await syncDevices(restartedTablet);

    expect(getPlanTitles(restartedTablet)).toEqual(['Alps']);
  });

  it('is reset to download a record that became unreadable', async () => {
    const device = await createSignedInDevice();
    await savePlan(device, { title: 'Alps' });
    await syncDevices(device);
    const { ownerId } = device.stores.records.owner.getState();
    device.services.disk.values.set(`record/${ownerId}/plan/${PLAN_ID}`, '{"schemaVer');

    const restartedDevice = await restartSyncedDevice(device);
    await syncDevices(restartedDevice);

    expect(getPlanTitles(restartedDevice)).toEqual(['Alps']);
  });
});
