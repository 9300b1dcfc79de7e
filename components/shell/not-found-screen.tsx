import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        landscape="desert"
        title={t('recovery.notFoundTitle')}
        message={t('recovery.notFoundMessage')}
        action={{ label: t('plans.discover'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
