import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanStatusPill } from '@/components/planner/plan-status-pill';
import { PlanCover } from '@/components/plans/plan-cover';
import { useDeletePlan } from '@/components/plans/use-delete-plan';
import { usePlanSummary } from '@/components/plans/use-plan-summary';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { getAccessibilityActionProps, SwipeRow, type SwipeAction } from '@/components/ui/swipe-row';
import { radii, spacing } from '@/constants/theme';
import { getCountdown } from '@/lib/plan/plan-list';
import type { Plan } from '@/lib/records/record-types';
import { usePlanStatus } from '@/stores/use-plan';

export function PlanRow({ plan, today }: { plan: Plan; today: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const status = usePlanStatus(plan);
  const summary = usePlanSummary(plan);
  const deletePlan = useDeletePlan();
  const countdown = status === 'done' ? null : getCountdown(plan.startDate, today);
  const actions: SwipeAction[] = [
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => deletePlan(plan),
    },
  ];

  return (
    <SwipeRow actions={actions}>
      <ListRow
        title={plan.title}
        subtitle={summary}
        leading={<PlanCover routeId={plan.routeId} style={styles.cover} />}
        hasChevron
        onPress={() => router.push(`/plan/${plan.id}`)}
        {...getAccessibilityActionProps(actions)}
      >
        <View style={styles.pills}>
          <PlanStatusPill status={status} />
          {countdown && (
            <Pill
              tone="primary"
              label={t(`plans.countdown.${countdown.unit}`, { value: countdown.value })}
            />
          )}
        </View>
      </ListRow>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  cover: { width: 60, height: 60, borderRadius: radii.field },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
