// For Vitest with fake timers: each edit is one second later than the previous one.

import { vi } from 'vitest';

import type { Device } from '@/__tests__/support/device';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  createDevicePair,
  saveItem,
  savePlan,
  syncDevices,
} from '@/__tests__/support/sync-devices';

/** Both devices hold the plan "Alps" and its item "Head torch". */
export async function createPairWithPlan() {
  const pair = await createDevicePair();
  await savePlan(pair.phone, { title: 'Alps' });
  await saveItem(pair.phone);
  await syncDevices(pair.phone, pair.tablet);
  return pair;
}

export function renamePlan(device: Device, title: string) {
  vi.advanceTimersByTime(1000);
  return savePlan(device, { title });
}

export function deletePlan({ stores }: Device) {
  vi.advanceTimersByTime(1000);
  return stores.plans.getState().deletePlan(PLAN_ID);
}
