import { describe, expect, it } from 'vitest';

import { changeAccount, switchToOtherAccount } from '@/__tests__/support/account-changes';
import { createDevice, restartDevice } from '@/__tests__/support/device';
import { buildFixes } from '@/__tests__/support/navigation-factories';
import { buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { getActivities, getRecordingState } from '@/__tests__/support/recording-device';
import { buildRouteDetail } from '@/__tests__/support/route-factories';
import { TEST_LOGIN } from '@/dev/test-login';

async function startRecordingAs(login) {
  const device = await createDevice();
  if (login) await device.stores.account.getState().createAccount(login);
  await getRecordingState(device).start(null);
  await device.services.location.emitFixes(buildFixes(5));
  return device;
}

describe('recording ownership', () => {
  it('gives a guest’s running recording to the account that signs in', async () => {
    const device = await startRecordingAs(null);

    await changeAccount(device, ({ createAccount }) => createAccount(TEST_LOGIN));

    expect(getRecordingState(device).recording).toMatchObject({
      status: 'recording',
      ownerId: device.stores.account.getState().session.userId,
    });
  });

  it('keeps recording after signing out', async () => {
    const device = await startRecordingAs(TEST_LOGIN);

    await changeAccount(device, ({ signOut }) => signOut());

    expect(getRecordingState(device).recording.status).toBe('recording');
  });

  it('hides the recording and stops location updates when another account signs in', async () => {
    const device = await startRecordingAs(TEST_LOGIN);

    await switchToOtherAccount(device);

    expect(getRecordingState(device).recording).toBeNull();
    expect(device.services.location.state.getState().isTracking).toBe(false);
  });

  it('keeps it hidden from the other account after a restart', async () => {
    const device = await startRecordingAs(TEST_LOGIN);
    await switchToOtherAccount(device);

    const restartedDevice = await restartDevice(device);

    expect(getRecordingState(restartedDevice).recording).toBeNull();
    expect(getActivities(restartedDevice)).toEqual([]);
  });

  it('returns it as paused when its owner signs in again', async () => {
    const device = await startRecordingAs(TEST_LOGIN);
    await switchToOtherAccount(device);

    await changeAccount(device, async ({ signOut, signIn }) => {
      await signOut();
      await signIn(TEST_LOGIN);
    });

    expect(getRecordingState(device).recording).toMatchObject({
      status: 'paused',
      savedTrack: { pointCount: 3 },
    });
  });

  it('keeps it as a guest’s when the account is deleted and its data kept', async () => {
    const device = await startRecordingAs(TEST_LOGIN);

    await changeAccount(device, ({ deleteAccount }) => deleteAccount(TEST_LOGIN.password, 'keep'));

    expect(getRecordingState(await restartDevice(device)).recording).toMatchObject({
      ownerId: null,
    });
  });

  it('erases it and its track when the account is deleted and its data erased', async () => {
    const device = await startRecordingAs(TEST_LOGIN);
    const { id } = getRecordingState(device).recording;

    await changeAccount(device, ({ deleteAccount }) => deleteAccount(TEST_LOGIN.password, 'erase'));

    expect(getRecordingState(await restartDevice(device)).recording).toBeNull();
    expect(await device.stores.tracks.readPoints(id)).toEqual([]);
  });

  it('erases the progress of the plans of an erased account', async () => {
    const device = await createDevice({ routeDetails: [buildRouteDetail()] });
    await device.stores.account.getState().createAccount(TEST_LOGIN);
    await device.stores.records.plan.getState().save(PLAN_ID, buildPlanData());
    await getRecordingState(device).start({ planId: PLAN_ID, stageIndex: 0 });
    await device.services.location.emitFixes(buildFixes(5));
    await getRecordingState(device).stop();
    expect(getRecordingState(device).progressByPlanId).toHaveProperty(PLAN_ID);

    await changeAccount(device, ({ deleteAccount }) => deleteAccount(TEST_LOGIN.password, 'erase'));

    expect(getRecordingState(await restartDevice(device)).progressByPlanId).toEqual({});
  });
});
