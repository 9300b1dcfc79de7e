import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityStatRow } from '@/components/activities/activity-stat-row';
import { OverviewTitle } from '@/components/navigate/overview-title';
import { RouteErrorBanner } from '@/components/navigate/route-error-banner';
import { getActivityStats, INITIAL_STATS_STATE } from '@/lib/activity/activity-stats';
import type { Recording } from '@/stores/recording/recording';

interface FreeOverviewProps {
  recording: Recording | null;
  onChangeDay?: () => void;
  onRetryRoute?: () => void;
}

/** The top of the sheet when there is no route to follow. */
export function FreeOverview({
  recording,
  onChangeDay,
  onRetryRoute,
}: FreeOverviewProps): ReactElement {
  const { t } = useTranslation();
  const stats = getActivityStats(recording?.sequence.state.track.stats ?? INITIAL_STATS_STATE);

  return (
    <>
      <OverviewTitle
        title={recording?.name ?? t('navigation.free.title')}
        subtitle={onRetryRoute ? undefined : t('navigation.free.subtitle')}
        onChangeDay={onChangeDay}
      />
      {onRetryRoute && <RouteErrorBanner onRetry={onRetryRoute} />}
      <ActivityStatRow stats={stats} size="large" />
    </>
  );
}
