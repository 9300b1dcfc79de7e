import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { MapSheetSkeleton } from '@/components/map/map-sheet-skeleton';
import { AccessSheet } from '@/components/navigate/access-sheet';
import { DayPickerSheet } from '@/components/navigate/day-picker-sheet';
import { NavigationMap } from '@/components/navigate/navigation-map';
import { NoPlanView } from '@/components/navigate/no-plan-view';
import { SafetySheet } from '@/components/navigate/safety-sheet';
import { SummarySheet } from '@/components/navigate/summary-sheet';
import { NO_PLAN_ID, usePlanDay } from '@/components/navigate/use-plan-day';
import { useRecordingActions } from '@/components/navigate/use-recording-actions';
import type { PlanDay } from '@/stores/recording/recording';
import { useStores } from '@/stores/stores-context';
import { useLoadedPlan } from '@/stores/use-plan';
import { useRecords } from '@/stores/use-records';

const SKELETON_SHEET_HEIGHT = 330;

export function NavigateScreen(requestedDay: Partial<PlanDay>): ReactElement {
  const router = useRouter();
  const { recording, settings } = useStores();
  const hasRecording = useStore(recording, (state) => state.recording !== null);
  const hasPlans = useRecords('plan').length > 0;
  const planDay = usePlanDay(requestedDay);
  const planState = useLoadedPlan(planDay?.planId);
  const [openSheet, setOpenSheet] = useState<'picker' | 'safety' | 'access' | null>(null);
  const [savedActivityId, setSavedActivityId] = useState<string | null>(null);

  const actions = useRecordingActions({
    planDay,
    onSafetyNoticeRequired: () => setOpenSheet('safety'),
    onAccessMissing: () => setOpenSheet('access'),
    onSaved(activityId) {
      setSavedActivityId(activityId);
      // Tomorrow the screen opens on the default day again.
      router.setParams({ planId: undefined, stageIndex: undefined });
    },
  });

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function acceptSafetyNotice(): void {
    closeSheet();
    void settings.getState().update({ hasAcceptedNavigationNotice: true });
    actions.start();
  }

  function selectDay(day: PlanDay | null): void {
    closeSheet();
    router.setParams({ planId: day?.planId ?? NO_PLAN_ID, stageIndex: day?.stageIndex.toString() });
  }

  function renderContent(): ReactElement {
    if (planState.status === 'loading') {
      return <MapSheetSkeleton isInTabs middleHeight={SKELETON_SHEET_HEIGHT} />;
    }
    if (!hasRecording && !hasPlans) return <NoPlanView actions={actions} />;
    return (
      <NavigationMap
        loadedPlan={planState.status === 'ready' ? planState : null}
        stageIndex={planDay?.stageIndex ?? 0}
        actions={actions}
        onRetryRoute={planState.status === 'error' ? planState.retry : undefined}
        onChangeDay={() => setOpenSheet('picker')}
        onAccessMissing={() => setOpenSheet('access')}
      />
    );
  }

  return (
    <>
      {renderContent()}
      <DayPickerSheet
        isOpen={openSheet === 'picker'}
        selectedDay={planDay}
        onSelect={selectDay}
        onClose={closeSheet}
      />
      <SafetySheet
        isOpen={openSheet === 'safety'}
        onAccept={acceptSafetyNotice}
        onClose={closeSheet}
      />
      <AccessSheet isOpen={openSheet === 'access'} onClose={closeSheet} />
      <SummarySheet activityId={savedActivityId} onClose={() => setSavedActivityId(null)} />
    </>
  );
}
