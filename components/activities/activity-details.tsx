import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityActions } from '@/components/activities/activity-actions';
import { ActivityStatRow } from '@/components/activities/activity-stat-row';
import { ActivityChart } from '@/components/charts/activity-chart';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { getTitleVariant } from '@/constants/theme';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import type { LatLon } from '@/lib/geo/geo-point';
import type { Activity } from '@/lib/records/record-types';
import { useFormatter } from '@/stores/use-formatter';

interface ActivityDetailsProps {
  activity: Activity;
  points: TrackPoint[];
  onScrub?: (location: LatLon | null) => void;
}

export function ActivityDetails({ activity, points, onScrub }: ActivityDetailsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <>
      <View>
        <AppText role="heading" variant={getTitleVariant(activity.name)}>
          {activity.name}
        </AppText>
        <AppText color="textMuted">
          {format.formatTimeRange(activity.startedAt, activity.endedAt)}
        </AppText>
      </View>
      <ActivityStatRow stats={activity} size="large" />
      {points.length < activity.pointCount && (
        <Banner
          tone="info"
          icon="cloud-download-outline"
          message={t('activities.incompleteTrack')}
        />
      )}
      {points.length > 1 && (
        <Card>
          <ActivityChart points={points} onScrub={onScrub} />
        </Card>
      )}
      <ActivityActions activity={activity} />
    </>
  );
}
