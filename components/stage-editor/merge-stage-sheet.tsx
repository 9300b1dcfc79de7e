import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { EditResult } from '@/lib/plan/edit-result';
import { computeStageStats, type ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { mergeStages } from '@/lib/plan/stage-edits';
import { usePreferences } from '@/stores/use-preferences';

interface MergeStageSheetProps {
  loadedPlan: LoadedPlan;
  stageIndex: number;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (result: EditResult) => void;
}

/** Offers each neighbouring day, with the stats of the day that the merge would make. */
export function MergeStageSheet({
  loadedPlan: { plan, planRoute, days },
  stageIndex,
  isOpen,
  onClose,
  onSubmit,
}: MergeStageSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { fitness } = usePreferences();

  function buildAction(neighbour: ItineraryDay): SheetAction {
    const firstIndex = Math.min(stageIndex, neighbour.stageIndex);
    const range = {
      startKm: plan.stages[firstIndex].startKm,
      endKm: plan.stages[firstIndex + 1].endKm,
    };
    return {
      icon: neighbour.stageIndex < stageIndex ? 'arrow-collapse-up' : 'arrow-collapse-down',
      label: t('stageEditor.mergeWith', { number: neighbour.dayNumber }),
      subtitle: labels.formatStageStats(
        computeStageStats(planRoute.line, range, fitness),
        planRoute,
      ),
      onPress: () => onSubmit(mergeStages(plan, firstIndex)),
    };
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={t('stageEditor.mergeTitle', { number: days[stageIndex].dayNumber })}
      subtitle={labels.formatStageTitle(days[stageIndex])}
      actions={days.filter((day) => Math.abs(day.stageIndex - stageIndex) === 1).map(buildAction)}
      onClose={onClose}
    />
  );
}
