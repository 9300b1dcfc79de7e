import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { runSimulation, stepsArbitrary } from '@/__tests__/support/sync-simulation';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

// The backend rejects a plan with invalid stages, so having no failed record proves validity.
it.each([2, 500])('converges on three devices with pages of %i records', async (pageSize) => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const backend = createInMemoryBackend({ pageSize });

    const { deviceStates, serverState } = await runSimulation(backend, steps);

    expect(deviceStates).toEqual([serverState, serverState, serverState]);
  });

  await fc.assert(property, { seed: 6, numRuns: 20 });
});
