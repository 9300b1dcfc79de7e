import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { failRequest, type Device } from '@/__tests__/support/device';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  createSignedInDevice,
  getConflicts,
  getPlanTitles,
  restartSyncedDevice,
  runBeforeNextPush,
  savePlan,
  setOffline,
  syncDevices,
  syncWithLostResponse,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN } from '@/__tests__/support/sync-factories';
import { createPairWithPlan, deletePlan, renamePlan } from '@/__tests__/support/sync-plan-edits';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function getOfferedTitles(...devices: Device[]) {
  return devices.flatMap(getConflicts).map(({ plan }) => plan.title);
}

describe('a losing plan edit', () => {
  it("is offered when it is uploaded between the winner's pull and push", async () => {
    const { backend, phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');
    runBeforeNextPush(backend, () => syncDevices(phone));

    await syncDevices(tablet, phone);

    expect(getOfferedTitles(phone, tablet)).toEqual(['Earlier']);
    expect([phone, tablet].flatMap(getPlanTitles)).toEqual(['Later', 'Later']);
  });

  it('is offered once when the response to its upload was lost', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');
    await syncWithLostResponse(phone);

    await syncDevices(tablet, phone);

    expect(getOfferedTitles(phone, tablet)).toEqual(['Earlier']);
  });

  it('is offered when it synced before a concurrent deletion', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await deletePlan(tablet);

    await syncDevices(phone, tablet, phone);

    expect(getOfferedTitles(phone, tablet)).toEqual(['Earlier']);
  });

  it('is offered after a restart when the disk was too full to store it', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');
    tablet.services.disk.freeBytes = 0;
    await syncDevices(phone, tablet);
    tablet.services.disk.freeBytes = 1e9;

    const restartedTablet = await restartSyncedDevice(tablet);
    await syncDevices(restartedTablet, phone);

    expect(getOfferedTitles(phone, restartedTablet)).toEqual(['Earlier']);
  });

  it('is no longer offered once a third device has kept it', async () => {
    const { backend, phone, tablet } = await createPairWithPlan();
    const thirdDevice = await createSignedInDevice(backend);
    setOffline(thirdDevice);
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');
    await renamePlan(thirdDevice, 'Later');
    await syncDevices(phone);
    runBeforeNextPush(backend, () => syncDevices(thirdDevice));
    await syncDevices(tablet);

    await thirdDevice.stores.sync.getState().keepConflictCopy(getConflicts(thirdDevice)[0], 'Copy');
    await syncDevices(thirdDevice, tablet);

    expect(getOfferedTitles(tablet)).toEqual([]);
  });
});

describe('sequential plan edits', () => {
  it('raise no conflict when the response to the first was lost', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'First');
    await syncWithLostResponse(phone);
    await syncDevices(tablet);
    await renamePlan(tablet, 'Second');

    await syncDevices(tablet, phone);

    expect(getOfferedTitles(phone, tablet)).toEqual([]);
  });
});

describe('a restore of the server', () => {
  async function createPairWithBackup() {
    const pair = await createPairWithPlan();
    return { ...pair, restoreBackup: pair.backend.createBackup(FIRST_LOGIN.email) };
  }

  it('raises no conflict on a device that holds an earlier version', async () => {
    const { phone, tablet, restoreBackup } = await createPairWithBackup();
    await renamePlan(phone, 'First');
    await syncDevices(phone);
    restoreBackup();

    await syncDevices(phone, tablet);

    expect(getOfferedTitles(phone, tablet)).toEqual([]);
    expect(getPlanTitles(tablet)).toEqual(['First']);
  });

  it("raises no conflict between a queued edit and the backup's version", async () => {
    const { phone, restoreBackup } = await createPairWithBackup();
    await renamePlan(phone, 'First');
    await syncDevices(phone);
    await renamePlan(phone, 'Second');
    restoreBackup();

    await syncDevices(phone);

    expect(getOfferedTitles(phone)).toEqual([]);
  });

  it('offers a queued edit that loses to a version that the backup lacks', async () => {
    const { phone, tablet, restoreBackup } = await createPairWithBackup();
    await renamePlan(tablet, 'Earlier');
    await renamePlan(phone, 'Later');
    await syncDevices(phone);
    restoreBackup();

    await syncDevices(tablet, phone, tablet);

    expect(getOfferedTitles(phone, tablet)).toEqual(['Earlier']);
  });

  it('is noticed by a device whose pull from the start was interrupted', async () => {
    const { backend, phone, tablet, restoreBackup } = await createPairWithBackup();
    await savePlan(phone, { title: 'Pyrenees' }, buildId(40));
    await syncDevices(phone);
    await deletePlan(phone);
    await renamePlan(tablet, 'Restored');
    await syncDevices(tablet);
    backend.setInterceptor(({ query }, respond) => (query.since ? respond() : failRequest()));
    await syncDevices(phone);
    backend.setInterceptor(null);
    restoreBackup();

    await syncDevices(phone);

    expect(getPlanTitles(await createSignedInDevice(backend))).toEqual(['Pyrenees', 'Restored']);
  });
});

describe('a plan stored without a version vector', () => {
  function restartWithoutVector(device: Device, ancestorIds: string[]) {
    const { values } = device.services.disk;
    const key = `record/${device.stores.records.owner.getState().ownerId}/plan/${PLAN_ID}`;
    const { value: entry } = JSON.parse(values.get(key)!);
    delete entry.record.versionVector;
    values.set(key, JSON.stringify({ schemaVersion: 1, value: { ...entry, ancestorIds } }));
    return restartSyncedDevice(device);
  }

  it('keeps its queued edit and offers the concurrent one', async () => {
    const pair = await createPairWithPlan();
    await renamePlan(pair.phone, 'Earlier');
    await renamePlan(pair.tablet, 'Later');
    const phone = await restartWithoutVector(pair.phone, [buildId(1)]);
    await syncDevices(phone);

    const tablet = await restartWithoutVector(pair.tablet, [buildId(1)]);
    await syncDevices(tablet, phone);

    expect(getPlanTitles(phone)).toEqual(['Later']);
    expect(getOfferedTitles(phone, tablet)).toEqual(['Earlier']);
  });

  it('raises no conflict with its own upload whose response was lost', async () => {
    const { backend, phone } = await createPairWithPlan();
    await renamePlan(phone, 'First');
    await syncWithLostResponse(phone);
    await renamePlan(phone, 'Second');
    const uploadedPlan = backend.listRecords(FIRST_LOGIN.email).find(({ id }) => id === PLAN_ID);
    delete uploadedPlan.versionVector;

    const restartedPhone = await restartWithoutVector(phone, [uploadedPlan.mutationId]);
    await syncDevices(restartedPhone);

    expect(getOfferedTitles(restartedPhone)).toEqual([]);
  });
});
