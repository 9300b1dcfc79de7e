import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildFixes, buildOffsetFixes, START_MS } from '@/__tests__/support/navigation-factories';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  createPlanDevice,
  createRecordingDevice,
  FIRST_DAY,
  getActivities,
  getNotifications,
  getRecordingState,
} from '@/__tests__/support/recording-device';

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

function emitWalk({ services }, startKm, endKm) {
  const fixes = buildFixes(Math.round((endKm - startKm) * 50) + 1, (index) => ({
    routeKm: startKm + index * 0.02,
    elapsedSec: startKm * 750 + index * 15,
  }));
  return services.location.emitFixes(fixes);
}

function getStoredPlanStatus({ stores }) {
  return stores.records.planStatus.getState().items[PLAN_ID]?.status;
}

describe('Start', () => {
  it('makes the plan active', async () => {
    expect(getStoredPlanStatus(await createRecordingDevice())).toBe('active');
  });

  it('begins at the start of the chosen day', async () => {
    const device = await createPlanDevice();

    await getRecordingState(device).start({ planId: PLAN_ID, stageIndex: 2 });

    expect(getRecordingState(device).recording.sequence.state.progress.routeKm).toBe(30);
  });

  it.each(['denied', 'approximate', 'servicesOff'])(
    'creates nothing when access is %s',
    async (access) => {
      const device = await createPlanDevice();
      device.services.location.setAccess(access);

      expect(await getRecordingState(device).start(FIRST_DAY)).toBe('noAccess');
      expect(getRecordingState(device)).toMatchObject({ recording: null, locationAccess: access });
      expect(getStoredPlanStatus(device)).toBeUndefined();
    },
  );

  it('creates nothing when location updates fail to start', async () => {
    const device = await createPlanDevice();
    vi.spyOn(device.services.location, 'startTracking').mockRejectedValue(new Error('unavailable'));

    expect(await getRecordingState(device).start(FIRST_DAY)).toBe('failed');
    expect(getRecordingState(device).recording).toBeNull();
  });

  it('keeps the running recording when pressed twice', async () => {
    const device = await createRecordingDevice();
    const { recording, start } = getRecordingState(device);

    await start(null);

    expect(getRecordingState(device).recording).toBe(recording);
  });
});

describe('Pause', () => {
  it('stops location updates', async () => {
    const device = await createRecordingDevice();

    await getRecordingState(device).pause();

    expect(device.services.location.state.getState().isTracking).toBe(false);
  });

  it('leaves a 5 km ride out of the activity', async () => {
    const device = await createRecordingDevice();
    const { pause, resume, stop } = getRecordingState(device);

    await emitWalk(device, 0, 1);
    await pause();
    await resume();
    await emitWalk(device, 6, 7);
    await stop();

    expect(getActivities(device)).toMatchObject([{ distanceKm: 2, movingSec: 1500 }]);
  });
});

describe('Stop', () => {
  it('saves the activity with its track under the same id', async () => {
    const device = await createRecordingDevice();
    await emitWalk(device, 0, 1);

    await getRecordingState(device).stop();

    const [activity] = getActivities(device);
    expect(activity).toMatchObject({
      planId: PLAN_ID,
      name: 'Day 1 to Hut 15',
      startedAt: '2027-08-09T06:00:00.000Z',
      endedAt: '2027-08-09T06:12:30.000Z',
      pointCount: 51,
    });
    expect(await device.stores.tracks.readPoints(activity.id)).toHaveLength(51);
  });

  it('saves an activity without a plan', async () => {
    const device = await createPlanDevice();
    await getRecordingState(device).start(null);
    await emitWalk(device, 0, 1);

    await getRecordingState(device).stop();

    expect(getActivities(device)).toMatchObject([{ planId: null, distanceKm: 1 }]);
  });

  it('saves the whole track when the plan was deleted during the recording', async () => {
    const device = await createRecordingDevice();
    await emitWalk(device, 0, 1);
    await device.stores.plans.getState().deletePlan(PLAN_ID);
    await emitWalk(device, 1, 2);

    await getRecordingState(device).stop();

    expect(getActivities(device)).toMatchObject([{ distanceKm: 2 }]);
  });

  it('saves no activity when nothing was recorded', async () => {
    const device = await createRecordingDevice();

    expect(await getRecordingState(device).stop()).toBe('empty');
    expect(getActivities(device)).toEqual([]);
  });

  it.each([
    [8.9, 'active'],
    [9, 'done'],
  ])('after %d km of a 10 km plan in two activities, the plan is %s', async (totalKm, expected) => {
    const device = await createRecordingDevice({ stageEndKms: [5, 10] });
    const { start, stop } = getRecordingState(device);
    await emitWalk(device, 0, 5);
    await stop();
    await start({ planId: PLAN_ID, stageIndex: 1 });
    await emitWalk(device, 5, totalKm);

    await stop();

    expect(getStoredPlanStatus(device)).toBe(expected);
  });

  it('is not triggered by reaching the end of the plan', async () => {
    const device = await createRecordingDevice({ stageEndKms: [2] });

    await emitWalk(device, 0, 2);

    expect(getRecordingState(device).recording.status).toBe('recording');
    expect(getStoredPlanStatus(device)).toBe('active');
  });
});

describe('off-route notification with no screen mounted', () => {
  const offRouteFixes = buildOffsetFixes([150, 150, 150]);

  it('fires once, at the third fix', async () => {
    const device = await createRecordingDevice();
    const counts = [];

    for (const fix of buildOffsetFixes([150, 150, 150, 150])) {
      await device.services.location.emitFixes([fix]);
      counts.push(getNotifications(device).length);
    }

    expect(counts).toEqual([0, 0, 1, 1]);
  });

  it('gives the distance and direction back', async () => {
    const device = await createRecordingDevice();

    await device.services.location.emitFixes(offRouteFixes);

    expect(getNotifications(device)).toMatchObject([
      { title: 'You are off the route', body: 'The path is 150\u00a0m to the west' },
    ]);
  });

  it('is dismissed within 50 m of the route', async () => {
    const { services } = await createRecordingDevice();
    await services.location.emitFixes(offRouteFixes);

    await services.location.emitFixes(buildOffsetFixes([150, 150, 150, 40]));

    expect(services.notifier.state.getState().visibleIds).toEqual([]);
  });

  it('does not fire without premium', async () => {
    const device = await createRecordingDevice({ isPremium: false });

    await device.services.location.emitFixes(offRouteFixes);

    expect(getNotifications(device)).toEqual([]);
  });

  it('fires after a purchase during the recording', async () => {
    const device = await createRecordingDevice({ isPremium: false });
    await device.stores.entitlement.getState().purchase('premium.yearly');

    await device.services.location.emitFixes(offRouteFixes);

    expect(getNotifications(device)).toHaveLength(1);
  });

  it('fires after premium expires during the recording', async () => {
    const device = await createRecordingDevice();
    await device.services.billing.expirePurchase();
    await device.stores.entitlement.getState().refresh();

    await device.services.location.emitFixes(offRouteFixes);

    expect(device.stores.entitlement.getState().isPremium).toBe(false);
    expect(getNotifications(device)).toHaveLength(1);
  });

  it('does not keep points from being saved when it fails', async () => {
    const device = await createRecordingDevice();
    vi.spyOn(device.services.notifier, 'showAlert').mockRejectedValue(new Error('unavailable'));

    await device.services.location.emitFixes(offRouteFixes);

    const { id } = getRecordingState(device).recording;
    expect(await device.stores.tracks.readPoints(id)).toHaveLength(3);
  });
});
