import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildBooking, buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { buildId } from '@/__tests__/support/route-factories';
import {
  createSignedInDevice,
  getConflicts,
  getItemTexts,
  getPlanTitles,
  getSyncSummary,
  restartSyncedDevice,
  runBeforeNextPush,
  saveActivity,
  saveItem,
  savePlan,
  syncDevices,
  syncWithLostResponse,
} from '@/__tests__/support/sync-devices';
import { createPairWithPlan, deletePlan, renamePlan } from '@/__tests__/support/sync-plan-edits';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('concurrent edits', () => {
  it('keeps the later edit, whichever device syncs first', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(getPlanTitles)).toEqual([['Later'], ['Later']]);
  });

  it('keeps an edit from a device whose clock is behind', async () => {
    const { phone, tablet } = await createPairWithPlan();
    vi.setSystemTime(Date.now() - 3_600_000);
    await renamePlan(tablet, 'Edited');

    await syncDevices(tablet, phone);

    expect(getPlanTitles(phone)).toEqual(['Edited']);
  });

  it('keeps a booking when a stale device starts the plan', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await savePlan(phone, buildPlanData({ stageOverrides: { 0: { booking: buildBooking() } } }));
    vi.advanceTimersByTime(1000);
    await tablet.stores.plans.getState().setPlanStatus(PLAN_ID, 'active');

    await syncDevices(phone, tablet, phone);

    for (const { plan, planStatus } of [phone.stores.records, tablet.stores.records]) {
      expect(plan.getState().items[PLAN_ID].stages[0].booking?.reference).toBe('AB-123');
      expect(planStatus.getState().items[PLAN_ID].status).toBe('active');
    }
  });
});

describe('deletion', () => {
  it('deletes the plan and its checklist on a stale device', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await deletePlan(phone);

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].flatMap(getPlanTitles)).toEqual([]);
    expect([phone, tablet].flatMap(getItemTexts)).toEqual([]);
  });

  it('drops an item whose plan is deleted between the pull and the push', async () => {
    const { backend, phone, tablet } = await createPairWithPlan();
    await saveItem(tablet, 'Gloves', buildId(31));
    await deletePlan(phone);
    runBeforeNextPush(backend, () => syncDevices(phone));

    await syncDevices(tablet);

    expect(getItemTexts(tablet)).toEqual([]);
    expect(getSyncSummary(tablet)).toEqual({ pendingCount: 0, failedRecords: [] });
  });

  it('restores the checklist when a later edit restores the plan', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await deletePlan(phone);
    await renamePlan(tablet, 'Restored');

    await syncDevices(phone, tablet, phone);

    expect(getItemTexts(phone)).toEqual(['Head torch']);
  });

  it('downloads the checklist again when the deletion loses before its upload', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await deletePlan(phone);
    await renamePlan(tablet, 'Restored');

    await syncDevices(tablet, phone);

    expect(getItemTexts(phone)).toEqual(['Head torch']);
  });

  it('restores an item that only a third device holds', async () => {
    const { backend, phone, tablet } = await createPairWithPlan();
    const thirdDevice = await createSignedInDevice(backend);
    await saveItem(thirdDevice, 'Gloves', buildId(31));
    await syncDevices(thirdDevice);
    await deletePlan(phone);
    await renamePlan(tablet, 'Restored');

    await syncDevices(phone, tablet, thirdDevice, phone);

    expect(getItemTexts(phone)).toEqual(['Gloves', 'Head torch']);
  });
});

describe('losing plan edits', () => {
  async function createConflict() {
    const pair = await createPairWithPlan();
    await renamePlan(pair.phone, 'Earlier');
    await renamePlan(pair.tablet, 'Later');
    await syncDevices(pair.tablet, pair.phone);
    return pair;
  }

  it('are offered again after a restart', async () => {
    const { phone } = await createConflict();

    expect(getConflicts(await restartSyncedDevice(phone))).toMatchObject([
      { plan: { title: 'Earlier' } },
    ]);
  });

  it('are offered with their checklist when the plan was deleted', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await deletePlan(tablet);

    await syncDevices(tablet, phone);

    expect(getConflicts(phone)).toMatchObject([
      { isPlanDeleted: true, checklistItems: [{ text: 'Head torch' }] },
    ]);
  });

  it('are not reported for an edit made on the latest version', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(tablet, 'Later');

    await syncDevices(tablet, phone);

    expect(getConflicts(phone)).toEqual([]);
  });

  it('are offered when they reach the server during a track upload', async () => {
    const { backend, phone, tablet } = await createPairWithPlan();
    await renamePlan(tablet, 'Earlier');
    await saveActivity(phone, 10);
    runBeforeNextPush(backend, async () => {
      await syncDevices(tablet);
      await renamePlan(phone, 'Later');
    });

    await syncDevices(phone);

    expect(getConflicts(phone)).toMatchObject([{ plan: { title: 'Earlier' } }]);
  });

  it('are offered on the winning device when they had already synced', async () => {
    const { phone, tablet } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await renamePlan(tablet, 'Later');

    await syncDevices(phone, tablet);

    expect(getConflicts(tablet)).toMatchObject([
      { origin: 'otherDevice', plan: { title: 'Earlier' } },
    ]);
  });

  it("are not reported for the device's own upload whose response was lost", async () => {
    const { phone } = await createPairWithPlan();
    await renamePlan(phone, 'Earlier');
    await syncWithLostResponse(phone);
    await renamePlan(phone, 'Later');

    await syncDevices(phone);

    expect(getConflicts(phone)).toEqual([]);
  });

  it('sync as one copy with its checklist, even if kept twice', async () => {
    const { phone, tablet } = await createConflict();
    const [conflict] = getConflicts(phone);
    const { keepConflictCopy } = phone.stores.sync.getState();

    await Promise.all([keepConflictCopy(conflict, 'Copy'), keepConflictCopy(conflict, 'Copy')]);
    await syncDevices(phone, tablet);

    expect(getPlanTitles(tablet)).toEqual(['Copy', 'Later']);
    expect(getItemTexts(tablet)).toEqual(['Head torch', 'Head torch']);
  });
});
