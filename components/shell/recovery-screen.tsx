import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Shown after a render error or a failed start. The stores, and so a recording, keep running. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header="large" title="Hutline">
      <EmptyState
        landscape="moorland"
        title={t('recovery.errorTitle')}
        message={t('recovery.errorMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
