import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanFallback } from '@/components/planner/plan-fallback';
import { STAGE_SHEET_HEIGHT, StageEditor } from '@/components/stage-editor/stage-editor';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { useLoadedPlan } from '@/stores/use-plan';

interface StageEditorScreenProps {
  planId: string;
  stageIndex: number;
}

export function StageEditorScreen({ planId, stageIndex }: StageEditorScreenProps): ReactElement {
  const state = useLoadedPlan(planId);
  if (state.status !== 'ready') {
    return <PlanFallback planId={planId} state={state} middleHeight={STAGE_SHEET_HEIGHT} />;
  }
  return <TrackedStage loadedPlan={state} initialIndex={stageIndex} />;
}

interface TrackedStageProps {
  loadedPlan: LoadedPlan;
  initialIndex: number;
}

/** Follows the opened stage by its id, because a sync can add or remove stages before it. */
function TrackedStage({ loadedPlan: latestPlan, initialIndex }: TrackedStageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [stageId] = useState(latestPlan.plan.stages[initialIndex]?.id);
  // The plan is frozen while the screen saves and closes; a merge would otherwise remove its stage.
  const [frozenPlan, setFrozenPlan] = useState<LoadedPlan | null>(null);
  const loadedPlan = frozenPlan ?? latestPlan;
  const stageIndex = loadedPlan.plan.stages.findIndex((stage) => stage.id === stageId);

  if (stageIndex === -1) {
    return (
      <Screen title={t('planner.title')}>
        <EmptyState
          title={t('stageEditor.missingTitle')}
          message={t('stageEditor.missingMessage')}
          action={{
            label: t('stageEditor.showPlan'),
            onPress: () => router.dismissTo(`/plan/${loadedPlan.plan.id}`),
          }}
        />
      </Screen>
    );
  }
  return (
    <StageEditor
      savedPlan={loadedPlan}
      stageIndex={stageIndex}
      isSaving={frozenPlan !== null}
      onSavingChange={(isSaving) => setFrozenPlan(isSaving ? loadedPlan : null)}
    />
  );
}
