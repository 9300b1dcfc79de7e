import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function RouteErrorBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={t('navigation.routeError')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
