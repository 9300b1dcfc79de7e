import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';

interface ErrorStateProps extends Pick<EmptyStateProps, 'secondaryAction' | 'style'> {
  title?: string;
  /** The cause, in the hiker's words. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, onRetry, ...emptyStateProps }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('ui.errorTitle')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
