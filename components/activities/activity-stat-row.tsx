import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import type { ActivityStats } from '@/lib/activity/activity-stats';
import { useFormatter } from '@/stores/use-formatter';

interface ActivityStatRowProps {
  stats: ActivityStats;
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
