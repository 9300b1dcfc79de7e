import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import type { StartResult } from '@/stores/recording-store';
import type { PlanDay } from '@/stores/recording/recording';
import { useServices, useStores } from '@/stores/stores-context';

export interface RecordingActions {
  isBusy: boolean;
  start(): void;
  pause(): void;
  resume(): void;
  stop(): void;
}

interface Options {
  planDay: PlanDay | null;
  onSafetyNoticeRequired: () => void;
  onAccessMissing: () => void;
  onSaved: (activityId: string) => void;
}

export function useRecordingActions({
  planDay,
  onSafetyNoticeRequired,
  onAccessMissing,
  onSaved,
}: Options): RecordingActions {
  const { t } = useTranslation();
  const { recording, settings } = useStores();
  const { dialogs, haptics } = useServices();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  function trackOperation(operation: Promise<void>): void {
    setIsBusy(true);
    void operation.finally(() => setIsBusy(false));
  }

  function reportStartResult(result: StartResult): void {
    haptics.play(result === 'started' ? 'success' : 'warning');
    if (result === 'noAccess') onAccessMissing();
    if (result === 'failed') showToast(t('navigation.startFailed'));
  }

  async function confirmStop(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('navigation.confirmStop.title'),
      message: t('navigation.confirmStop.message'),
      confirmLabel: t('navigation.confirmStop.confirm'),
      cancelLabel: t('navigation.confirmStop.cancel'),
    });
    const activityId = recording.getState().recording?.id;
    if (!isConfirmed || activityId === undefined) return;

    const result = await recording.getState().stop();
    haptics.play(result === 'saved' ? 'success' : 'warning');
    if (result === 'saved') onSaved(activityId);
    else showToast(t(result === 'empty' ? 'navigation.nothingRecorded' : 'navigation.stopFailed'));
  }

  return {
    isBusy,
    start() {
      if (!settings.getState().hasAcceptedNavigationNotice) return onSafetyNoticeRequired();
      trackOperation(recording.getState().start(planDay).then(reportStartResult));
    },
    pause() {
      haptics.play('impact');
      void recording.getState().pause();
    },
    resume: () => trackOperation(recording.getState().resume().then(reportStartResult)),
    stop: () => trackOperation(confirmStop()),
  };
}
