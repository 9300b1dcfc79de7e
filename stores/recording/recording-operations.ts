import { createLiveTrack } from '@/lib/activity/live-track';
import { i18n } from '@/lib/i18n/i18n';
import { getCourseToLine } from '@/lib/navigation/compass';
import { createFixSequence, insertFixes } from '@/lib/navigation/fix-sequence';
import type { LocationFix } from '@/lib/navigation/location-fix';
import { formatFreeActivityName, formatPlanActivityName } from '@/lib/navigation/navigation-text';
import {
  restartRecorder,
  type NavigationTarget,
  type RecorderState,
} from '@/lib/navigation/recorder';
import { createProgress } from '@/lib/navigation/route-progress';
import type { DeviceServices } from '@/services/device-services';
import type { EntitlementStore } from '@/stores/entitlement-store';
import { getPreferences } from '@/stores/get-preferences';
import type { PlansStore } from '@/stores/plans-store';
import {
  createRecording,
  type PlanDay,
  type Recording,
  type StoredRecording,
} from '@/stores/recording/recording';
import { advanceDayAfterNight, applyTarget } from '@/stores/recording/recording-day';
import { createRecordingNotifications } from '@/stores/recording/recording-notifications';
import type { RecordingStorage } from '@/stores/recording/recording-storage';
import { saveActivity } from '@/stores/recording/save-activity';
import type { TargetLoader } from '@/stores/recording/target-loader';
import type { RecordStores } from '@/stores/records/record-stores';

/** The last saved point may be 15 s older than its save, and a crash must lose under 60 s. */
const SAVE_INTERVAL_MS = 30_000;
const MIN_ACTIVITY_POINT_COUNT = 2;

/** `empty`: no track to keep. `failed`: the disk is full, and the recording stays open. */
export type StopResult = 'saved' | 'empty' | 'failed';

/** The state transitions of a recording. The caller must run them one at a time. */
export interface RecordingOperations {
  /** Resolves to false if location updates could not be started. */
  startRecording(planDay: PlanDay | null): Promise<boolean>;
  resumeRecording(recording: Recording): Promise<boolean>;
  applyFixes(recording: Recording, fixes: LocationFix[], receivedAtMs: number): Promise<void>;
  /** Applies and saves any change of the plan or its route. */
  refreshTarget(recording: Recording): Promise<Recording>;
  saveRecording(recording: Recording): Promise<Recording>;
  pauseRecording(recording: Recording): Promise<Recording>;
  stopRecording(recording: Recording): Promise<StopResult>;
  /** Opens the current owner's stored recording, and finishes those that were already stopped. */
  restoreRecording(): Promise<void>;
}

interface Dependencies {
  services: DeviceServices;
  records: RecordStores;
  plans: PlansStore;
  entitlement: EntitlementStore;
  recordingStorage: RecordingStorage;
  loadTarget: TargetLoader;
  setRecording(recording: Recording | null): void;
  savePlanProgress(planId: string, fraction: number): Promise<void>;
}

export function createRecordingOperations(dependencies: Dependencies): RecordingOperations {
  const { services, records, plans, entitlement, recordingStorage, loadTarget, setRecording } =
    dependencies;
  const notifications = createRecordingNotifications(services.notifier);
  /** In fix time, because timers do not run in the background. */
  let lastSaveFixMs = 0;

  async function startTracking(): Promise<boolean> {
    try {
      await services.location.startTracking({
        title: i18n.t('navigation.notification.trackingTitle'),
        body: i18n.t('navigation.notification.trackingBody'),
      });
      return true;
    } catch {
      return false;
    }
  }

  async function stopTracking(): Promise<void> {
    // If this fails, fixes keep arriving and are ignored; the track must still be saved.
    await services.location.stopTracking().catch(() => undefined);
  }

  async function saveRecording(recording: Recording): Promise<Recording> {
    setRecording(recording);
    const savedRecording = await recordingStorage.saveRecording(recording);
    setRecording(savedRecording);
    const isNewError = savedRecording.hasSaveError && !recording.hasSaveError;
    if (isNewError) await notifications.showSaveError();
    return savedRecording;
  }

  async function refreshTarget(recording: Recording): Promise<Recording> {
    const updatedRecording = applyTarget(recording, await loadTarget(recording.planDay));
    return updatedRecording === recording ? recording : saveRecording(updatedRecording);
  }

  async function startRecording(planDay: PlanDay | null): Promise<boolean> {
    const { ownerId } = records.owner.getState();
    const target = await loadTarget(planDay);
    if (!(await startTracking())) return false;

    const day = target && target.days[target.stageIndex];
    const storedRecording: StoredRecording = {
      id: services.createId(),
      ownerId,
      status: 'recording',
      name: day
        ? formatPlanActivityName(day.dayNumber, day, i18n.t)
        : formatFreeActivityName(new Date(), i18n.t),
      planDay,
      firstDayNumber: day?.dayNumber ?? 1,
      hasAlerts: entitlement.getState().isPremium,
      progress: createProgress(day?.stage.startKm ?? 0),
    };
    await saveRecording({ ...createRecording(storedRecording, createLiveTrack([])), target });
    if (planDay) await plans.getState().setPlanStatus(planDay.planId, 'active');
    return true;
  }

  async function resumeRecording(recording: Recording): Promise<boolean> {
    if (!(await startTracking())) return false;
    const sequence = createFixSequence(restartRecorder(recording.sequence.state));
    await saveRecording({
      ...advanceDayAfterNight(recording, Date.now()),
      status: 'recording',
      sequence,
      lastSignalAtMs: Date.now(),
    });
    await notifications.dismissAlerts();
    return true;
  }

  async function updateAlert(
    previous: RecorderState,
    { offRoute, filter }: RecorderState,
    target: NavigationTarget,
  ): Promise<void> {
    if (offRoute.status !== 'offRoute') {
      if (previous.offRoute.status === 'offRoute') await notifications.dismissAlerts();
    } else if (offRoute.alertCount > previous.offRoute.alertCount && filter.lastAcceptedFix) {
      const course = getCourseToLine(filter.lastAcceptedFix, target.planRoute.line);
      await notifications.showOffRoute(course, getPreferences(records).units);
    }
  }

  async function applyFixes(
    recording: Recording,
    fixes: LocationFix[],
    receivedAtMs: number,
  ): Promise<void> {
    const { target } = recording;
    const sequence = insertFixes(recording.sequence, fixes, target, receivedAtMs);
    // A purchase takes effect at once, and an expiry only at Stop.
    const hasAlerts = recording.hasAlerts || entitlement.getState().isPremium;
    const updatedRecording = { ...recording, sequence, hasAlerts, lastSignalAtMs: receivedAtMs };
    setRecording(updatedRecording);
    if (hasAlerts && target) await updateAlert(recording.sequence.state, sequence.state, target);

    const latestFixMs = sequence.history.at(-1)?.fix.t ?? lastSaveFixMs;
    if (Math.abs(latestFixMs - lastSaveFixMs) >= SAVE_INTERVAL_MS) {
      lastSaveFixMs = latestFixMs;
      await saveRecording(updatedRecording);
    }
  }

  async function pauseRecording(recording: Recording): Promise<Recording> {
    const status = recording.status === 'stopped' ? 'stopped' : 'paused';
    const pausedRecording = await saveRecording({ ...recording, status });
    await stopTracking();
    await notifications.dismissAlerts();
    return pausedRecording;
  }

  async function stopRecording(recording: Recording): Promise<StopResult> {
    const pausedRecording = await pauseRecording(recording);
    if (recording.sequence.state.track.pointCount < MIN_ACTIVITY_POINT_COUNT) {
      await recordingStorage.eraseRecording(recording.id);
      setRecording(null);
      return 'empty';
    }
    if (pausedRecording.hasSaveError) return 'failed';

    const stoppedRecording = await saveRecording({ ...pausedRecording, status: 'stopped' });
    if (stoppedRecording.hasSaveError || !(await saveActivity(stoppedRecording, dependencies))) {
      setRecording({ ...stoppedRecording, hasSaveError: true });
      return 'failed';
    }
    await recordingStorage.releaseRecording(recording.id);
    setRecording(null);
    return 'saved';
  }

  async function restoreRecording(): Promise<void> {
    const recordings = await recordingStorage.loadRecordings(records.owner.getState().ownerId);
    for (const recording of recordings) {
      if (recording.status === 'stopped') await stopRecording(await refreshTarget(recording));
    }

    const openRecording = recordings.find(({ status }) => status !== 'stopped');
    if (openRecording?.status === 'recording') {
      if (!services.appState.isForeground()) await notifications.showInterruption();
      await refreshTarget(await saveRecording({ ...openRecording, status: 'interrupted' }));
    } else if (openRecording) {
      await refreshTarget(await saveRecording(openRecording));
    }
    // The task's registration outlives the process. It is stopped last, because it may be all
    // that keeps a background launch alive.
    await stopTracking();
  }

  return {
    startRecording,
    resumeRecording,
    applyFixes,
    refreshTarget,
    saveRecording,
    pauseRecording,
    stopRecording,
    restoreRecording,
  };
}
