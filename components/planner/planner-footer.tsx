import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartDay } from '@/components/planner/use-start-day';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { getStageIndexOnDate } from '@/lib/plan/plan-dates';
import { useToday } from '@/stores/use-today';

interface PlannerFooterProps {
  loadedPlan: LoadedPlan;
  onSuggest: () => void;
}

export function PlannerFooter({ loadedPlan, onSuggest }: PlannerFooterProps): ReactElement {
  const { t } = useTranslation();
  const { plan, days } = loadedPlan;
  const startDay = useStartDay(plan.id);
  const stageIndex = getStageIndexOnDate(plan, useToday()) ?? 0;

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
