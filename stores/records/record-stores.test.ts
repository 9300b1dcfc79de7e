import { describe, expect, it } from 'vitest';

import { ACTIVITY_ID } from '@/__tests__/support/activity-factories';
import { createDevice, restartDevice } from '@/__tests__/support/device';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  getItemTexts,
  getPlanTitles,
  saveActivity,
  saveItem,
  savePlan,
} from '@/__tests__/support/sync-devices';

describe('save', () => {
  it('shows the record before its write completes', async () => {
    const device = await createDevice();

    void savePlan(device, { title: 'Alps' });

    expect(getPlanTitles(device)).toEqual(['Alps']);
  });

  it('keeps the record across a restart', async () => {
    const device = await createDevice();

    await savePlan(device, { title: 'Alps' });

    expect(getPlanTitles(await restartDevice(device))).toEqual(['Alps']);
  });

  it('rejects data that violates the API schema and keeps the previous version', async () => {
    const device = await createDevice();
    await savePlan(device, { title: 'Alps' });

    await expect(savePlan(device, { title: '' })).rejects.toThrow('title');

    expect(getPlanTitles(device)).toEqual(['Alps']);
  });

  it('reports a failed write and keeps the record in memory', async () => {
    const device = await createDevice();
    device.services.disk.freeBytes = 0;

    expect(await savePlan(device, { title: 'Alps' })).toBe(false);
    expect(getPlanTitles(device)).toEqual(['Alps']);
  });

  it('keeps the identity of the other items', async () => {
    const device = await createDevice();
    await savePlan(device);
    const plan = device.stores.records.plan.getState().items[PLAN_ID];

    await savePlan(device, {}, buildId(3));

    expect(device.stores.records.plan.getState().items[PLAN_ID]).toBe(plan);
  });
});

describe('remove', () => {
  it('removes the checklist with its plan', async () => {
    const device = await createDevice();
    await savePlan(device);
    await saveItem(device);

    await device.stores.records.plan.getState().remove(PLAN_ID);

    expect(getItemTexts(await restartDevice(device))).toEqual([]);
  });

  it('removes the track files with their activity', async () => {
    const device = await createDevice();
    await saveActivity(device, 1500);

    await device.stores.records.activity.getState().remove(ACTIVITY_ID);

    expect([...device.services.disk.files.keys()]).toEqual([]);
  });
});

describe('load', () => {
  it('loads the other records when one is unreadable', async () => {
    const device = await createDevice();
    await savePlan(device, { title: 'Alps' });
    await savePlan(device, { title: 'Pyrenees' }, buildId(3));
    device.services.disk.values.set(`record/guest/plan/${PLAN_ID}`, '{"schemaVer');

    expect(getPlanTitles(await restartDevice(device))).toEqual(['Pyrenees']);
  });
});
