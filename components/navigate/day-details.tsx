import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityStatRow } from '@/components/activities/activity-stat-row';
import { ExactTrackCard } from '@/components/gpx/exact-track-card';
import { AheadList } from '@/components/navigate/ahead-list';
import { DayRow } from '@/components/navigate/day-row';
import { useAlertStatus } from '@/components/navigate/use-alert-status';
import type { GuidedPlan } from '@/components/navigate/use-guided-plan';
import { OfflineMapRow } from '@/components/offline/offline-map-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { getActivityStats } from '@/lib/activity/activity-stats';
import type { LiveTrack } from '@/lib/activity/live-track';

const NEXT_DAY_COUNT = 3;

interface DayDetailsProps extends GuidedPlan {
  /** Undefined before Start. */
  track: LiveTrack | undefined;
}

/** The part of the sheet that appears when it is pulled up. */
export function DayDetails({ loadedPlan, guidance, track }: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { plan, route, planRoute, days } = loadedPlan;
  const alertStatus = useAlertStatus(planRoute.lineToleranceM);
  const nextIndex = guidance.day.stageIndex + 1;
  const nextDays = days.slice(nextIndex, nextIndex + NEXT_DAY_COUNT);

  return (
    <>
      {track && (
        <ListGroup title={t('navigation.recorded')}>
          <View style={styles.stats}>
            <ActivityStatRow stats={getActivityStats(track.stats)} />
          </View>
        </ListGroup>
      )}
      <AheadList guidance={guidance} isStarted={track !== undefined} />
      {nextDays.length > 0 && (
        <ListGroup title={t('navigation.nextDays')}>
          {nextDays.map((day) => (
            <DayRow key={day.stage.id} day={day} planRoute={planRoute} />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={alertStatus.icon}
          tone={alertStatus.tone}
          title={t('navigation.alerts.title')}
          subtitle={alertStatus.description}
          hasChevron={alertStatus.onPress !== undefined}
          onPress={alertStatus.onPress}
        />
        <OfflineMapRow route={route} />
        <ListRow
          hasChevron
          icon="calendar-text-outline"
          tone="primary"
          title={t('navigation.openPlan')}
          subtitle={plan.title}
          onPress={() => router.push(`/plan/${plan.id}`)}
        />
      </ListGroup>
      {planRoute.lineToleranceM > 0 && <ExactTrackCard route={route} />}
    </>
  );
}

const styles = StyleSheet.create({
  stats: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
