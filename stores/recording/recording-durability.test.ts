import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { restartDevice } from '@/__tests__/support/device';
import {
  buildFix,
  buildFixes,
  buildLineThrough,
  replayFixes,
  START_MS,
} from '@/__tests__/support/navigation-factories';
import {
  createRecordingDevice,
  getActivities,
  getNotifications,
  getRecordingState,
} from '@/__tests__/support/recording-device';
import { createFakeServices } from '@/dev/fake-services';
import { getTrackPoints } from '@/lib/activity/live-track';
import { createStores } from '@/stores/create-stores';

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

/** Moves the clock with each fix and runs no timer. */
async function emitLiveFixes({ services }, fixes) {
  for (const fix of fixes) {
    vi.setSystemTime(fix.t);
    await services.location.emitFixes([fix]);
  }
}

function readSavedPoints(device) {
  const { id } = getRecordingState(device).recording ?? getActivities(device)[0];
  return device.stores.tracks.readPoints(id);
}

/** Makes write number `writeIndex` and all later ones hang. A killed append writes only a part. */
function killAtWrite({ services: { fileStore, keyValueStore } }, writeIndex, writtenPercent) {
  let writeCount = 0;
  return new Promise((resolveKill) => {
    function interceptWrites(store, methodName, writePartially) {
      const write = store[methodName];
      store[methodName] = async (key, text) => {
        if (writeCount++ < writeIndex) return write(key, text);
        await writePartially?.(write, key, text);
        resolveKill();
        return new Promise(() => undefined);
      };
    }
    interceptWrites(keyValueStore, 'setItem');
    interceptWrites(keyValueStore, 'removeItem');
    interceptWrites(fileStore, 'appendText', (write, path, text) =>
      write(path, text.slice(0, (text.length * writtenPercent) / 100)),
    );
  });
}

async function relaunchInBackground({ services: { disk, location } }) {
  const services = { ...createFakeServices({ disk }), location };
  services.appState.setForeground(false);
  const stores = createStores(services);
  await stores.load();
  return { services, stores };
}

describe('saving', () => {
  it('saves on Pause', async () => {
    const device = await createRecordingDevice();
    await emitLiveFixes(device, buildFixes(5));

    await getRecordingState(device).pause();

    expect(await readSavedPoints(device)).toHaveLength(3);
  });

  it('saves on going to the background', async () => {
    const device = await createRecordingDevice();
    await emitLiveFixes(device, buildFixes(5));

    device.services.appState.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(await readSavedPoints(device)).toHaveLength(3);
  });

  it('writes each point once', async () => {
    const device = await createRecordingDevice();
    const appendPoints = vi.spyOn(device.stores.tracks, 'appendPoints');

    await emitLiveFixes(device, buildFixes(121));

    expect(appendPoints.mock.calls.flatMap(([, , points]) => points)).toHaveLength(61);
  });

  it('stores the same track when a batch arrives after a later one was saved', async () => {
    const device = await createRecordingDevice();
    const fixes = buildFixes(40);
    await emitLiveFixes(device, [...fixes.slice(0, 10), ...fixes.slice(21)]);

    await device.services.location.emitFixes(fixes.slice(10, 21));
    await getRecordingState(device).stop();

    expect(await readSavedPoints(device)).toEqual(getTrackPoints(replayFixes(fixes).state.track));
  });
});

describe('after the app is killed', () => {
  it('resumes as paused with its statistics', async () => {
    const device = await createRecordingDevice();
    await emitLiveFixes(device, buildFixes(121));

    const { recording } = getRecordingState(await restartDevice(device));

    expect(recording.status).toBe('interrupted');
    expect(recording.sequence.state.track.stats.movingSec).toBe(600);
  });

  it('continues at km 7 of a 5 km out-and-back', async () => {
    const line = buildLineThrough([[0], [5], [0]]);
    const coordinates = line.points.map(({ lon, lat }) => [lon, lat, null]);
    const device = await createRecordingDevice({
      stageEndKms: [10],
      geometry: { type: 'LineString', coordinates },
      cumulativeDistancesKm: [0, 5, 10],
    });
    const fixes = buildFixes(71, (index) => ({
      routeKm: 5 - Math.abs(5 - index / 10),
      elapsedSec: index * 60,
    }));
    await emitLiveFixes(device, fixes);

    const restartedDevice = await restartDevice(device);
    await getRecordingState(restartedDevice).resume();
    await emitLiveFixes(restartedDevice, [buildFix({ routeKm: 3, elapsedSec: 4300 })]);

    const { progress } = getRecordingState(restartedDevice).recording.sequence.state;
    expect(progress.routeKm).toBeCloseTo(7, 2);
  });

  it('notifies and stops location updates on a background relaunch', async () => {
    const device = await relaunchInBackground(await createRecordingDevice());

    expect(getNotifications(device)).toMatchObject([
      { title: 'Recording and alerts have stopped' },
    ]);
    expect(device.services.location.state.getState().isTracking).toBe(false);
  });

  it('does not notify about a recording that the hiker had paused', async () => {
    const device = await createRecordingDevice();
    await getRecordingState(device).pause();

    expect(getNotifications(await relaunchInBackground(device))).toEqual([]);
  });

  it('never loses more than 60 s, whichever write is interrupted', async () => {
    const scenarios = fc.record({
      writeIndex: fc.nat(39),
      writtenPercent: fc.nat(100),
      stepM: fc.nat(12),
    });

    await fc.assert(
      fc.asyncProperty(scenarios, async ({ writeIndex, writtenPercent, stepM }) => {
        const device = await createRecordingDevice();
        const kill = killAtWrite(device, writeIndex, writtenPercent);
        void emitLiveFixes(
          device,
          buildFixes(121, (index) => ({ routeKm: (index * stepM) / 1000 })),
        );
        await kill;

        const points = await readSavedPoints(await restartDevice(device));

        expect(Date.now() - (points.at(-1)?.t ?? START_MS)).toBeLessThanOrEqual(60_000);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it.each([0, 1, 2, 3, 4])(
    'keeps exactly one activity when killed at write %d of Stop',
    async (writeIndex) => {
      const device = await createRecordingDevice();
      await emitLiveFixes(device, buildFixes(17));
      const kill = killAtWrite(device, writeIndex, 50);
      void getRecordingState(device).stop();
      await kill;

      const restartedDevice = await restartDevice(device);
      await getRecordingState(restartedDevice).stop();

      expect(getActivities(restartedDevice)).toHaveLength(1);
    },
  );

  it('completes a Stop that was killed while it stored the activity', async () => {
    const device = await createRecordingDevice();
    await emitLiveFixes(device, buildFixes(17));
    const kill = killAtWrite(device, 3, 0);
    void getRecordingState(device).stop();
    await kill;

    const restartedDevice = await restartDevice(device);

    expect(getActivities(restartedDevice)).toHaveLength(1);
    expect(getRecordingState(restartedDevice).recording).toBeNull();
  });
});

describe('with a full disk', () => {
  async function recordOnFullDisk() {
    const device = await createRecordingDevice();
    device.services.disk.freeBytes = 0;
    await emitLiveFixes(device, buildFixes(121));
    return device;
  }

  it('reports the error and keeps recording', async () => {
    expect(getRecordingState(await recordOnFullDisk()).recording).toMatchObject({
      status: 'recording',
      hasSaveError: true,
    });
  });

  it('sends one notification', async () => {
    expect(getNotifications(await recordOnFullDisk())).toMatchObject([
      { title: 'Your phone is full' },
    ]);
  });

  it('refuses Stop and keeps the recording', async () => {
    const device = await recordOnFullDisk();

    expect(await getRecordingState(device).stop()).toBe('failed');
    expect(getRecordingState(device).recording.status).toBe('paused');
    expect(getActivities(device)).toEqual([]);
  });

  it('saves every point once space is freed', async () => {
    const device = await recordOnFullDisk();
    device.services.disk.freeBytes = 1_000_000;

    await getRecordingState(device).stop();

    expect(await readSavedPoints(device)).toHaveLength(61);
  });
});
