import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartDay } from '@/components/planner/use-start-day';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { getTrackedKm, selectDefaultStageIndex } from '@/lib/navigation/default-day';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { useRecords } from '@/stores/use-records';
import { useToday } from '@/stores/use-today';

interface PlannerFooterProps {
  loadedPlan: LoadedPlan;
  onSuggest: () => void;
}

export function PlannerFooter({ loadedPlan, onSuggest }: PlannerFooterProps): ReactElement {
  const { t } = useTranslation();
  const { plan, days } = loadedPlan;
  const startDay = useStartDay(plan.id);
  const trackedKm = getTrackedKm(plan.id, useRecords('activity'));
  const stageIndex = selectDefaultStageIndex(plan, trackedKm, useToday());

  return (
    <ButtonRow>
      {days.length > 1 && (
        <Button
          label={t('planner.suggest.action')}
          icon="auto-fix"
          variant="secondary"
          onPress={onSuggest}
        />
      )}
      <Button
        label={t('planner.startDay', { number: days[stageIndex].dayNumber })}
        icon="navigation-variant"
        onPress={() => startDay(stageIndex)}
      />
    </ButtonRow>
  );
}
