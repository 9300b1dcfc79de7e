import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistanceField } from '@/components/planner/distance-field';
import { useDistanceForm } from '@/components/planner/use-distance-form';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { applyChanges } from '@/lib/plan/edit-result';
import { MAX_DAILY_ASCENT_M, MAX_DAILY_LIMIT_KM, MIN_DAILY_LIMIT_KM } from '@/lib/plan/plan-limits';
import { useFormatter } from '@/stores/use-formatter';

export function DailyLimitSheet({
  loadedPlan: { plan },
  isOpen,
  onClose,
}: PlannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { applyEdit } = usePlanEditor(plan);
  const form = useDistanceForm({
    initialKm: plan.maxDailyKm,
    minKm: MIN_DAILY_LIMIT_KM,
    maxKm: MAX_DAILY_LIMIT_KM,
  });

  async function saveLimit(maxDailyKm: number): Promise<void> {
    if (await applyEdit(applyChanges(plan, { maxDailyKm }))) onClose();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={t('planner.dailyLimit.title')}
      footer={<Button label={t('common.save')} onPress={() => form.submitForm(saveLimit)} />}
      onClose={onClose}
    >
      <DistanceField
        form={form}
        label={t('planner.dailyLimit.label')}
        hint={t('planner.dailyLimit.hint', { ascent: format.formatElevation(MAX_DAILY_ASCENT_M) })}
        step={1}
      />
    </ModalSheet>
  );
}
