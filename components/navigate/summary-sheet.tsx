import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActivityStatRow } from '@/components/activities/activity-stat-row';
import { RouteCover } from '@/components/route/route-cover';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { Activity } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { useRecord } from '@/stores/use-records';
import { useRoute } from '@/stores/use-routes';

const PLAN_END_TOLERANCE_KM = 0.5;

interface SummarySheetProps {
  /** The sheet is open while this names an activity. */
  activityId: string | null;
  onClose: () => void;
}

function SummaryCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { id, name, planId, startedAt, endedAt } = activity;
  const route = useRoute(useRecord('plan', planId)?.routeId);
  const isPlanDone = useRecord('planStatus', planId)?.status === 'done';

  return (
    <Card isPadded={false} style={styles.card}>
      <RouteCover route={route} fallbackSeed={id} style={styles.cover} />
      {isPlanDone && (
        <Pill
          variant="glass"
          icon="flag-checkered"
          label={t('navigation.summary.planDone')}
          style={styles.pill}
        />
      )}
      <View style={styles.body}>
        <View>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {format.formatTimeRange(startedAt, endedAt)}
          </AppText>
        </View>
        <ActivityStatRow stats={activity} />
      </View>
    </Card>
  );
}

/** For a hiker at the plan's end whose tracked distance is too short to complete it. */
function MarkDoneButton({ planId }: { planId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { recording, plans } = useStores();
  const plan = useRecord('plan', planId);
  const isDone = useRecord('planStatus', planId)?.status === 'done';
  const fraction = useStore(recording, (state) => state.progressByPlanId[planId] ?? 0);
  if (!plan || isDone || (1 - fraction) * plan.sectionDistanceKm > PLAN_END_TOLERANCE_KM)
    return null;

  return (
    <Button
      variant="secondary"
      icon="flag-checkered"
      label={t('navigation.summary.markDone')}
      onPress={() => plans.getState().setPlanStatus(planId, 'done')}
    />
  );
}

export function SummarySheet({ activityId, onClose }: SummarySheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const activity = useRecord('activity', activityId);

  function openActivity(): void {
    onClose();
    router.push(`/activity/${activityId}`);
  }

  return (
    <ModalSheet
      isOpen={activity !== undefined}
      onClose={onClose}
      title={t('navigation.summary.title')}
      footer={<Button label={t('navigation.summary.viewActivity')} onPress={openActivity} />}
    >
      {activity && <SummaryCard activity={activity} />}
      {activity?.planId ? <MarkDoneButton planId={activity.planId} /> : null}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  cover: { height: 120 },
  pill: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
});
