import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { restartDevice } from '@/__tests__/support/device';
import { buildFix, START_MS } from '@/__tests__/support/navigation-factories';
import { getAppliedPlan, PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  createPlanDevice,
  getActivities,
  getRecordingState,
} from '@/__tests__/support/recording-device';
import { getCurrentDay } from '@/lib/navigation/current-day';
import { mergeStages } from '@/lib/plan/stage-edits';

const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

/** Starts on a plan of four 15 km days, and records one fix an hour at each of `routeKms`. */
async function recordDay(stageIndex, routeKms) {
  const device = await createPlanDevice({ stageEndKms: [15, 30, 45, 60] });
  await getRecordingState(device).start({ planId: PLAN_ID, stageIndex });
  for (const [index, routeKm] of routeKms.entries()) {
    const fix = buildFix({ routeKm, elapsedSec: index * 3600 });
    vi.setSystemTime(fix.t);
    await device.services.location.emitFixes([fix]);
  }
  return device;
}

async function mergeFirstDays({ stores }) {
  const plan = stores.records.plan.getState().items[PLAN_ID];
  await stores.plans.getState().savePlan(PLAN_ID, getAppliedPlan(mergeStages(plan, 0)));
  await vi.advanceTimersByTimeAsync(0);
}

function getStopName(device) {
  const { target, sequence } = getRecordingState(device).recording;
  return getCurrentDay(target, sequence.state.progress.routeKm).toName;
}

describe('editing the plan during a recording', () => {
  it('keeps tonight’s hut when earlier days are merged, also after a restart', async () => {
    const device = await recordDay(2, [30, 33]);

    await mergeFirstDays(device);

    expect(getStopName(await restartDevice(device))).toBe('Hut 45');
  });

  it('keeps tonight’s hut when the edit follows a restart', async () => {
    const device = await restartDevice(await recordDay(2, [30, 33]));

    await mergeFirstDays(device);

    expect(getStopName(device)).toBe('Hut 45');
  });

  it('names the activity after the renumbered day', async () => {
    const device = await recordDay(2, [30, 45]);
    await mergeFirstDays(device);

    await getRecordingState(device).stop();

    expect(getActivities(device)[0].name).toBe('Day 2 to Hut 45');
  });
});

describe('a recording of several days', () => {
  it.each([
    [15, 24, 'Hut 30'],
    [15, 0, 'Hut 15'],
    [10, 24, 'Hut 15'],
  ])('after a pause at km %d for %d hours, leads to %s', async (routeKm, hours, expectedName) => {
    const device = await recordDay(0, [0, routeKm]);
    await getRecordingState(device).pause();
    vi.setSystemTime(Date.now() + hours * HOUR_MS);

    await getRecordingState(device).resume();

    expect(getStopName(device)).toBe(expectedName);
  });

  it.each([
    [[0, 15, 30, 45], 'Days 1–3 to Hut 45'],
    [[0, 16], 'Day 1 to Hut 15'],
  ])('names a walk through km %j "%s"', async (routeKms, expectedName) => {
    const device = await recordDay(0, routeKms);

    await getRecordingState(device).stop();

    expect(getActivities(device)[0].name).toBe(expectedName);
  });
});

describe('progress by plan', () => {
  it('keeps where the last recording stopped across a restart', async () => {
    const device = await recordDay(2, [30, 45]);

    await getRecordingState(device).stop();

    expect(getRecordingState(await restartDevice(device)).progressByPlanId[PLAN_ID]).toBeCloseTo(
      0.75,
    );
  });
});
