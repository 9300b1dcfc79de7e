import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncConflictBanner } from '@/components/account/sync-conflict-banner';
import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import type { LoadedPlanState } from '@/stores/use-plan';

interface PlanFallbackProps {
  planId: string;
  state: Exclude<LoadedPlanState, { status: 'ready' }>;
  /** The sheet height of the screen that is loading. */
  middleHeight?: number;
}

/** The whole screen for a plan that is loading, missing, or without its route. */
export function PlanFallback({ planId, state, middleHeight }: PlanFallbackProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  if (state.status === 'loading') return <MapSheetSkeleton middleHeight={middleHeight} />;
  return (
    <Screen title={t('planner.title')}>
      <SyncConflictBanner planId={planId} />
      {state.status === 'error' ? (
        <ErrorState
          title={t('planner.loadErrorTitle')}
          message={t('planner.loadErrorMessage')}
          onRetry={state.retry}
        />
      ) : (
        <EmptyState
          title={t('planner.missingTitle')}
          message={t('planner.missingMessage')}
          action={{ label: t('planner.showPlans'), onPress: () => router.dismissTo('/plans') }}
        />
      )}
    </Screen>
  );
}
