import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingActions } from '@/components/navigate/use-recording-actions';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { Recording } from '@/stores/recording/recording';

interface RecordingControlsProps {
  status: Recording['status'] | undefined;
  /** Makes Stop the main action. */
  isDayFinished: boolean;
  actions: RecordingActions;
}

export function RecordingControls({
  status,
  isDayFinished,
  actions,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, start, pause, resume, stop } = actions;

  if (status === undefined) {
    return (
      <Button
        icon="navigation-variant"
        label={t('navigation.start')}
        isBusy={isBusy}
        onPress={start}
      />
    );
  }
  const toggleVariant = isDayFinished ? 'secondary' : 'primary';
  return (
    <ButtonRow>
      {status === 'recording' ? (
        <Button
          variant={toggleVariant}
          icon="pause"
          label={t('navigation.pause')}
          isDisabled={isBusy}
          onPress={pause}
        />
      ) : (
        <Button
          variant={toggleVariant}
          icon="play"
          label={t('navigation.resume')}
          isDisabled={isBusy || status === 'stopped'}
          onPress={resume}
        />
      )}
      <Button
        variant={isDayFinished ? 'primary' : 'secondary'}
        icon="stop"
        label={t('navigation.stop')}
        isDisabled={isBusy}
        onPress={stop}
      />
    </ButtonRow>
  );
}
