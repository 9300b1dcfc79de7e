import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingActions } from '@/components/navigate/use-recording-actions';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NoPlanView({ actions }: { actions: RecordingActions }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('common.tab.navigate')} header="large">
      <EmptyState
        landscape="moorland"
        title={t('navigation.free.noPlanTitle')}
        message={t('navigation.free.noPlanMessage')}
        action={{
          label: t('navigation.free.findTrek'),
          icon: 'compass-outline',
          onPress: () => router.navigate('/'),
        }}
        secondaryAction={{
          label: t('navigation.free.start'),
          isBusy: actions.isBusy,
          onPress: actions.start,
        }}
      />
    </Screen>
  );
}
