import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanStatusPill } from '@/components/planner/plan-status-pill';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { PlanCover } from '@/components/plans/plan-cover';
import { usePlanSummary } from '@/components/plans/use-plan-summary';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { spacing } from '@/constants/theme';
import { countDaysBetween } from '@/lib/calendar-date';
import { joinDetails } from '@/lib/format/join-details';
import { getStageIndexOnDate, getTotalDayCount, isRestDay } from '@/lib/plan/plan-dates';
import type { Plan } from '@/lib/records/record-types';
import { useFormatter } from '@/stores/use-formatter';
import { useLoadedPlan } from '@/stores/use-plan';

/** Null if `today` is outside the plan, or until its route has loaded. */
function useTodayDescription(plan: Plan, today: string): string | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  const loadedPlan = useLoadedPlan(plan.id);
  if (loadedPlan.status !== 'ready') return null;
  const stageIndex = getStageIndexOnDate(loadedPlan.plan, today);
  if (stageIndex === null) return null;
  if (isRestDay(loadedPlan.plan, today)) return t('plans.restDay');
  const day = loadedPlan.days[stageIndex];
  return joinDetails([labels.formatStageTitle(day), format.formatDistance(day.distanceKm)]);
}

export function ActivePlanCard({ plan, today }: { plan: Plan; today: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = usePlanSummary(plan);
  const description = useTodayDescription(plan, today);
  const dayCount = getTotalDayCount(plan);
  const elapsedDayCount = countDaysBetween(plan.startDate ?? today, today);
  const dayLabel = t('plans.dayOfTotal', { dayNumber: elapsedDayCount + 1, dayCount });

  return (
    <Card isPadded={false} onPress={() => router.push(`/plan/${plan.id}`)}>
      <PlanCover routeId={plan.routeId} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.title}>
            {plan.title}
          </AppText>
          {description ? (
            <Pill tone="primary" label={dayLabel} />
          ) : (
            <PlanStatusPill status="active" />
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          {description ? t('plans.today', { description }) : summary}
        </AppText>
        {description && (
          <ProgressBar
            progress={elapsedDayCount / dayCount}
            segmentCount={dayCount}
            label={dayLabel}
            style={styles.progress}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 104 },
  body: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  progress: { marginTop: spacing.md },
});
