import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { PLANNER_SHEET_HEIGHT, PlannerOverview } from '@/components/planner/planner-overview';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/use-go-back';
import { useLoadedPlan } from '@/stores/use-plan';

export function PlannerScreen({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const state = useLoadedPlan(planId);
  // Keeps the missing state from showing during the transition after a deletion.
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveScreen(): void {
    setIsLeaving(true);
    goBack();
  }

  if (state.status === 'ready') {
    return <PlannerOverview key={planId} loadedPlan={state} onDelete={leaveScreen} />;
  }
  if (state.status === 'loading' || isLeaving) {
    return <MapSheetSkeleton middleHeight={PLANNER_SHEET_HEIGHT} />;
  }
  return (
    <Screen title={t('planner.title')}>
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
