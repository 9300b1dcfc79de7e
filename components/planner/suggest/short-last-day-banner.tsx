import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { Banner } from '@/components/ui/banner';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { mergeStages } from '@/lib/plan/stage-edits';
import { hasShortLastStage } from '@/lib/plan/suggest-stops';
import { useFormatter } from '@/stores/use-formatter';

interface ShortLastDayBannerProps {
  loadedPlan: LoadedPlan;
  onMerge: () => void;
}

/** Offers to merge a very short last day into the day before, if the plan has one. */
export function ShortLastDayBanner({
  loadedPlan: { plan, days },
  onMerge,
}: ShortLastDayBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const { applyEdit } = usePlanEditor(plan);
  if (!hasShortLastStage(plan)) return null;

  const [previousDay, lastDay] = days.slice(-2);

  function mergeLastDay(): void {
    onMerge();
    void applyEdit(mergeStages(plan, previousDay.stageIndex), t('planner.stage.merged'));
  }

  return (
    <Banner
      icon="call-merge"
      title={t('planner.suggest.shortLastDay', {
        distance: format.formatDistance(lastDay.distanceKm),
      })}
      message={t('planner.suggest.shortLastDayAdvice', {
        distance: format.formatDistance(previousDay.distanceKm + lastDay.distanceKm),
      })}
      action={{
        label: t('planner.suggest.finishEarlier', { number: previousDay.dayNumber }),
        onPress: mergeLastDay,
      }}
    />
  );
}
