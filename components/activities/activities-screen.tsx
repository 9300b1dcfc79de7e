import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityRow } from '@/components/activities/activity-row';
import { ActivityStatRow } from '@/components/activities/activity-stat-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { groupActivitiesByMonth, sumActivities } from '@/lib/activity/activity-list';
import type { Activity } from '@/lib/records/record-types';
import { useFormatter } from '@/stores/use-formatter';
import { useRecords } from '@/stores/use-records';

type ListItem =
  { type: 'month'; activities: Activity[] } | { type: 'activity'; activity: Activity };

function buildListItems(allActivities: Activity[]): ListItem[] {
  return groupActivitiesByMonth(allActivities).flatMap((activities): ListItem[] => [
    { type: 'month', activities },
    ...activities.map((activity): ListItem => ({ type: 'activity', activity })),
  ]);
}

function MonthHeader({ activities }: { activities: Activity[] }): ReactElement {
  const format = useFormatter();
  return (
    <SectionHeader
      variant="strong"
      title={format.formatMonthAndYear(activities[0].startedAt)}
      detail={format.formatDistance(sumActivities(activities).distanceKm)}
      style={styles.month}
    />
  );
}

export function ActivitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const activities = useRecords('activity');
  const isEmpty = activities.length === 0;

  return (
    <Screen header="large" title={t('common.tab.activities')} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          landscape="forest"
          title={t('activities.emptyTitle')}
          message={t('activities.emptyMessage')}
          action={{
            label: t('activities.record'),
            icon: 'navigation-variant',
            onPress: () => router.navigate('/navigate'),
          }}
        />
      ) : (
        <FlashList
          data={buildListItems(activities)}
          getItemType={(item) => item.type}
          keyExtractor={(item) =>
            item.type === 'month' ? `month/${item.activities[0].id}` : item.activity.id
          }
          renderItem={({ item }) =>
            item.type === 'month' ? (
              <MonthHeader activities={item.activities} />
            ) : (
              <ActivityRow activity={item.activity} />
            )
          }
          // By default, a new first item would be inserted out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Card style={styles.totals}>
              <AppText variant="bodyStrong" color="textMuted">
                {t('activities.count', { count: activities.length })}
              </AppText>
              <ActivityStatRow stats={sumActivities(activities)} />
            </Card>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  totals: { gap: spacing.sm },
  month: { marginTop: spacing.lg },
});
