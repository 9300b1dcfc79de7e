import { useTranslation } from 'react-i18next';

import type { SettingKind } from '@/components/planner/use-planner-sheet';
import type { IconName } from '@/components/ui/icon';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { useFormatter } from '@/stores/use-formatter';

interface PlanSetting {
  kind: SettingKind;
  icon: IconName;
  label: string;
  value: string;
}

export function usePlanSettings({ plan, days }: LoadedPlan): PlanSetting[] {
  const { t } = useTranslation();
  const format = useFormatter();
  const startName = days[0].fromName;
  return [
    {
      kind: 'startDate',
      icon: 'calendar-outline',
      label: t('planner.menu.startDate'),
      value: plan.startDate ? format.formatDate(plan.startDate) : t('planner.header.addDate'),
    },
    {
      kind: 'dailyLimit',
      icon: 'speedometer',
      label: t('planner.dailyLimit.title'),
      value: t('planner.header.dailyLimit', { distance: format.formatDistance(plan.maxDailyKm) }),
    },
    {
      kind: 'dayCount',
      icon: 'walk',
      label: t('planner.dayCount.title'),
      value: t('planner.header.walkingDays', { count: days.length }),
    },
    {
      kind: 'section',
      icon: 'swap-horizontal',
      label: t('planner.section.title'),
      value: startName
        ? t('planner.header.from', { name: startName })
        : t(`planner.section.${plan.direction}`),
    },
  ];
}
