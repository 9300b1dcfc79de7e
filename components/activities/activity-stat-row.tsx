import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import type { ActivityTotals } from '@/lib/activity/activity-list';
import { useFormatter } from '@/stores/use-formatter';

interface ActivityStatRowProps {
  stats: ActivityTotals;
  size?: 'regular' | 'large';
}

export function ActivityStatRow({ stats, size }: ActivityStatRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <StatRow
      size={size}
      stats={[
        { label: t('common.distance'), ...format.getDistanceMeasure(stats.distanceKm) },
        { label: t('activities.movingTime'), ...format.getDurationMeasure(stats.movingSec) },
        { label: t('common.ascent'), ...format.getElevationMeasure(stats.ascentM) },
      ]}
    />
  );
}
