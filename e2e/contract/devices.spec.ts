// The app's stores against the real server. Vitest runs the same cases on the in-memory backend.

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { ACTIVITY_ID } from '@/__tests__/support/activity-factories';
import { saveActivity, syncDevices } from '@/__tests__/support/sync-devices';
import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import { buildStepsArbitrary, runSimulation } from '@/__tests__/support/sync-simulation';
import { PLAN_EDIT_NAMES } from '@/__tests__/support/sync-simulation-edits';
import { createFakeServices } from '@/dev/fake-services';
import { API_URL } from '@/e2e/support/environment';
import { createHttpBackend } from '@/services/native/backend';
import { createStores } from '@/stores/create-stores';

const backend = createHttpBackend(API_URL);

async function createConnectedDevice() {
  const services = createFakeServices();
  const stores = createStores({ ...services, backend });
  await stores.load();
  return { services, stores };
}

test('three devices converge', async () => {
  const property = fc.asyncProperty(buildStepsArbitrary(), async (steps) => {
    const { deviceStates, serverState } = await runSimulation(backend, steps);

    expect(deviceStates).toEqual([serverState, serverState, serverState]);
  });

  await fc.assert(property, { seed: 11, numRuns: 5, endOnFailure: true });
});

test('each losing plan edit of two devices is offered exactly once', async () => {
  const stepsArbitrary = buildStepsArbitrary({ editNames: PLAN_EDIT_NAMES });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { conflictErrors } = await runSimulation(backend, steps, 2);

    expect(conflictErrors).toEqual({
      lostEditCount: 0,
      falseConflictCount: 0,
      duplicateConflictCount: 0,
    });
  });

  await fc.assert(property, { seed: 11, numRuns: 5, endOnFailure: true });
});

test('a 60,000-point activity restores whole on a new device', async () => {
  const login = buildUniqueLogin();
  const oldPhone = await createConnectedDevice();
  const points = await saveActivity(oldPhone, 60_000);
  await oldPhone.stores.account.getState().createAccount(login);
  await syncDevices(oldPhone);

  const newPhone = await createConnectedDevice();
  await newPhone.stores.account.getState().signIn(login);
  await syncDevices(newPhone);

  expect(await newPhone.stores.tracks.readPoints(ACTIVITY_ID)).toEqual(points);
});
