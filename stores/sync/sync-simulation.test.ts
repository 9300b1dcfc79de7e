import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { buildStepsArbitrary, runSimulation } from '@/__tests__/support/sync-simulation';
import { PLAN_EDIT_NAMES } from '@/__tests__/support/sync-simulation-edits';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';

const RUN_OPTIONS = { seed: 6, numRuns: 20, endOnFailure: true };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

// The backend rejects a plan with invalid stages, so having no failed record proves validity.
it.each([
  { pageSize: 2, hasBackups: false },
  { pageSize: 500, hasBackups: false },
  { pageSize: 2, hasBackups: true },
])('converges on three devices with %o', async ({ pageSize, hasBackups }) => {
  const property = fc.asyncProperty(buildStepsArbitrary({ hasBackups }), async (steps) => {
    const backend = createInMemoryBackend({ pageSize });

    const { deviceStates, serverState } = await runSimulation(backend, steps);

    expect(deviceStates).toEqual([serverState, serverState, serverState]);
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('offers each losing plan edit of two devices exactly once, and no other edit', async () => {
  const stepsArbitrary = buildStepsArbitrary({ editNames: PLAN_EDIT_NAMES });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { conflictErrors } = await runSimulation(createInMemoryBackend(), steps, 2);

    expect(conflictErrors).toEqual({
      lostEditCount: 0,
      falseConflictCount: 0,
      duplicateConflictCount: 0,
    });
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('offers each losing plan edit of three devices, and no other, across restores', async () => {
  const stepsArbitrary = buildStepsArbitrary({ editNames: PLAN_EDIT_NAMES, hasBackups: true });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { conflictErrors } = await runSimulation(createInMemoryBackend(), steps);

    expect(conflictErrors).toMatchObject({ lostEditCount: 0, falseConflictCount: 0 });
  });

  await fc.assert(property, RUN_OPTIONS);
});
