import { describe, expect, it } from 'vitest';

import { createDevice, restartDevice } from '@/__tests__/support/device';
import { buildId, buildLoadedRoute } from '@/__tests__/support/route-factories';

async function createDeviceWithPlan() {
  const device = await createDevice();
  const { records } = device.stores;
  const plans = device.stores.plans.getState();
  const planId = await plans.createPlan(buildLoadedRoute());
  const getPlan = () => records.plan.getState().items[planId];
  const renamePlan = (title: string) => plans.savePlan(planId, { ...getPlan(), title });
  return { device, records, plans, planId, getPlan, renamePlan };
}

describe('plans store', () => {
  it('keeps an edit after a restart', async () => {
    const { device, planId, renamePlan } = await createDeviceWithPlan();
    await renamePlan('August trip');

    const { stores } = await restartDevice(device);

    const expectedFields = { title: 'August trip', isEdited: true };
    expect(stores.records.plan.getState().items[planId]).toMatchObject(expectedFields);
  });

  it('undoes several edits, back to the unedited plan', async () => {
    const { plans, planId, getPlan, renamePlan } = await createDeviceWithPlan();
    await renamePlan('First');
    await renamePlan('Second');

    await plans.undoEdit(planId);
    await plans.undoEdit(planId);

    expect(getPlan()).toMatchObject({ title: 'North Ridge Trail', isEdited: false });
  });

  it('does not undo over a version that it did not write', async () => {
    const { records, plans, planId, getPlan, renamePlan } = await createDeviceWithPlan();
    await renamePlan('Local');
    await records.plan.getState().save(planId, { ...getPlan(), title: 'Remote' });

    await plans.undoEdit(planId);

    expect(getPlan().title).toBe('Remote');
  });

  it('does not restore a deleted plan by saving it', async () => {
    const { plans, planId, getPlan } = await createDeviceWithPlan();
    const plan = getPlan();
    await plans.deletePlan(planId);

    await plans.savePlan(planId, plan);

    expect(getPlan()).toBeUndefined();
  });

  it('deletes the status and checklist with the plan', async () => {
    const { records, plans, planId } = await createDeviceWithPlan();
    const item = { planId, text: 'Map', done: false, order: 0 };
    await records.checklistItem.getState().save(buildId(5), item);
    await plans.setPlanStatus(planId, 'active');

    await plans.deletePlan(planId);

    expect(records.planStatus.getState().items).toEqual({});
    expect(records.checklistItem.getState().items).toEqual({});
  });
});
