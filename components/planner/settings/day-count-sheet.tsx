import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EditPreviewSheet } from '@/components/planner/settings/edit-preview-sheet';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { Card } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/constants/theme';
import { setStageCount } from '@/lib/plan/day-count';
import { getMaxStageCount } from '@/lib/plan/plan-limits';
import { useServices } from '@/stores/stores-context';

export function DayCountSheet(sheetProps: PlannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { plan, planRoute } = sheetProps.loadedPlan;
  const [stageCount, setCount] = useState(plan.stages.length);

  return (
    <EditPreviewSheet
      {...sheetProps}
      title={t('planner.dayCount.title')}
      hint={t('planner.dayCount.hint')}
      result={setStageCount(plan, planRoute, stageCount, createId)}
    >
      <Card style={styles.stepper}>
        <Stepper
          label={t('planner.dayCount.label')}
          value={stageCount}
          min={1}
          max={getMaxStageCount(plan.sectionDistanceKm)}
          onChange={setCount}
        />
      </Card>
    </EditPreviewSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
