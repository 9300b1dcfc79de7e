import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/device-services';
import type { LocationAccess } from '@/services/location';
import type { NotificationAccess } from '@/services/notifier';
import type { EntitlementStore } from '@/stores/entitlement-store';
import type { TrackFiles } from '@/stores/persistence/track-files';
import type { VersionedStorage } from '@/stores/persistence/versioned-storage';
import type { PlansStore } from '@/stores/plans-store';
import type { PlanDay, Recording } from '@/stores/recording/recording';
import {
  createRecordingOperations,
  type StopResult,
} from '@/stores/recording/recording-operations';
import { createRecordingStorage } from '@/stores/recording/recording-storage';
import { createTargetLoader } from '@/stores/recording/target-loader';
import type { RecordStores } from '@/stores/records/record-stores';
import type { RoutesStore } from '@/stores/routes-store';

const PROGRESS_STORAGE_KEY = 'progressByPlanId';
const progressSchema = z.record(z.string(), z.number());

/** After `noAccess`, `locationAccess` holds the reason. */
export type StartResult = 'started' | 'noAccess' | 'failed';

interface RecordingState {
  /** The current owner's unfinished recording. */
  recording: Recording | null;
  /** Where each plan's last recording on this device stopped, as a fraction of its distance. */
  progressByPlanId: Partial<Record<string, number>>;
  locationAccess: LocationAccess;
  notificationAccess: NotificationAccess;
  /** Call after the records have loaded. A recording that was running resumes as paused. */
  load(): Promise<void>;
  refreshAccess(): Promise<void>;
  /** Resolves to true if precise location is available. */
  requestLocationAccess(): Promise<boolean>;
  /** `planDay` is null for a recording without a plan. */
  start(planDay: PlanDay | null): Promise<StartResult>;
  pause(): Promise<void>;
  resume(): Promise<StartResult>;
  stop(): Promise<StopResult>;
}

export type RecordingStore = StoreApi<RecordingState>;

interface Dependencies {
  services: DeviceServices;
  storage: VersionedStorage;
  tracks: TrackFiles;
  records: RecordStores;
  routes: RoutesStore;
  plans: PlansStore;
  entitlement: EntitlementStore;
}

export function createRecordingStore(dependencies: Dependencies): RecordingStore {
  const { services, storage, tracks, records, routes } = dependencies;
  const { location, notifier, appState } = services;
  const recordingStorage = createRecordingStorage(storage, tracks);
  const enqueue = pLimit(1);

  return createStore<RecordingState>((set, get) => {
    const operations = createRecordingOperations({
      ...dependencies,
      recordingStorage,
      loadTarget: createTargetLoader(records, routes),
      setRecording: (recording) => set({ recording }),
      savePlanProgress: (planId, fraction) =>
        saveProgress({ ...get().progressByPlanId, [planId]: fraction }),
    });

    async function saveProgress(
      progressByPlanId: RecordingState['progressByPlanId'],
    ): Promise<void> {
      set({ progressByPlanId });
      await storage.write(PROGRESS_STORAGE_KEY, progressByPlanId);
    }

    /** Runs `operation` after all earlier ones, on the recording as they left it. */
    function runExclusive<T>(operation: (recording: Recording | null) => Promise<T>): Promise<T> {
      return enqueue(() => operation(get().recording));
    }

    async function runWithAccess(
      operation: (recording: Recording | null) => Promise<boolean>,
    ): Promise<StartResult> {
      if (!(await get().requestLocationAccess())) return 'noAccess';
      set({ notificationAccess: await notifier.requestAccess().catch(() => 'denied' as const) });
      return (await runExclusive(operation)) ? 'started' : 'failed';
    }

    function changeOwner(fromOwnerId: string | null, toOwnerId: string | null): Promise<void> {
      return runExclusive(async (recording) => {
        if (fromOwnerId === null || toOwnerId === null) {
          if (recording) set({ recording: { ...recording, ownerId: toOwnerId } });
          await recordingStorage.transferRecordings(fromOwnerId, toOwnerId);
        } else if (recording) {
          await operations.pauseRecording(recording);
          set({ recording: null });
        }
        if (get().recording === null) await operations.restoreRecording();
      });
    }

    function eraseOwner(ownerId: string): Promise<void> {
      const erasedPlans = records.plan.getState().items;
      return runExclusive(async (recording) => {
        if (recording) await operations.pauseRecording(recording);
        set({ recording: null });
        await recordingStorage.eraseRecordings(ownerId);
        const progressEntries = Object.entries(get().progressByPlanId);
        await saveProgress(Object.fromEntries(progressEntries.filter(([id]) => !erasedPlans[id])));
      });
    }

    function refreshTarget(): Promise<void> {
      return runExclusive(async (recording) => {
        if (recording) await operations.refreshTarget(recording);
      });
    }

    function saveRecording(): Promise<void> {
      return runExclusive(async (recording) => {
        if (recording) await operations.saveRecording(recording);
      });
    }

    return {
      recording: null,
      progressByPlanId: {},
      locationAccess: 'undetermined',
      notificationAccess: 'undetermined',

      async load() {
        location.setTrackingHandler((fixes) => {
          const receivedAtMs = Date.now();
          return runExclusive(async (recording) => {
            if (recording?.status !== 'recording') return;
            await operations.applyFixes(
              await operations.refreshTarget(recording),
              fixes,
              receivedAtMs,
            );
          });
        });
        // Saving on the return to the foreground clears a full-disk error once space is freed.
        appState.subscribe(() => void saveRecording());
        records.owner.subscribe(({ ownerId, isErasing }, previous) => {
          if (isErasing && ownerId !== null) void eraseOwner(ownerId);
          if (ownerId !== previous.ownerId) void changeOwner(previous.ownerId, ownerId);
        });
        records.plan.subscribe(refreshTarget);
        records.customRoute.subscribe(refreshTarget);
        set({ progressByPlanId: (await storage.read(PROGRESS_STORAGE_KEY, progressSchema)) ?? {} });
        await runExclusive(operations.restoreRecording);
      },

      async refreshAccess() {
        set({
          locationAccess: await location.getAccess(),
          notificationAccess: await notifier.getAccess(),
        });
      },

      async requestLocationAccess() {
        set({ locationAccess: await location.requestAccess() });
        return get().locationAccess === 'granted';
      },

      start: (planDay) =>
        runWithAccess(
          async (recording) => recording !== null || operations.startRecording(planDay),
        ),

      pause: () =>
        runExclusive(async (recording) => {
          if (recording?.status === 'recording') await operations.pauseRecording(recording);
        }),

      resume: () =>
        runWithAccess(async (recording) => {
          if (recording === null || recording.status === 'stopped') return false;
          return recording.status === 'recording' || operations.resumeRecording(recording);
        }),

      stop: () =>
        runExclusive(async (recording) =>
          recording ? operations.stopRecording(recording) : 'empty',
        ),
    };
  });
}
