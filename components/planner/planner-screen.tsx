import { useState, type ReactElement } from 'react';

import { PlanFallback } from '@/components/planner/plan-fallback';
import { PLANNER_SHEET_HEIGHT, PlannerOverview } from '@/components/planner/planner-overview';
import { useGoBack } from '@/components/ui/use-go-back';
import { useLoadedPlan } from '@/stores/use-plan';

export function PlannerScreen({ planId }: { planId: string }): ReactElement {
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
  return (
    <PlanFallback
      planId={planId}
      state={isLeaving ? { status: 'loading' } : state}
      middleHeight={PLANNER_SHEET_HEIGHT}
    />
  );
}
