import { useTranslation } from 'react-i18next';

import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { getNightCounts } from '@/lib/plan/plan-stage';
import { reorderStage } from '@/lib/plan/stage-edits';

type MoveStage = (fromIndex: number, toIndex: number) => Promise<boolean>;

/** Returns `moveStage`, which also reports how many nights are left without a stop. */
export function useMoveStage({ plan, planRoute }: LoadedPlan): MoveStage {
  const { t } = useTranslation();
  const { applyEdit } = usePlanEditor(plan);

  return (fromIndex, toIndex) => {
    const result = reorderStage(plan, planRoute, fromIndex, toIndex);
    if (result.status === 'refused') return applyEdit(result);

    const { nightCount, withStopCount } = getNightCounts(result.plan.stages);
    const count = nightCount - withStopCount;
    const message =
      count === 0 ? t('planner.stage.moved') : t('planner.stage.movedWithoutStops', { count });
    return applyEdit(result, message);
  };
}
