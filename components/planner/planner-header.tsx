import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanStatusPill } from '@/components/planner/plan-status-pill';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { getTitleVariant, spacing } from '@/constants/theme';
import { joinDetails, joinUnbreakableDetails } from '@/lib/format/join-details';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { isWholeRoute } from '@/lib/plan/plan-section';
import { usePlanStatus } from '@/stores/use-plan';

interface PlannerHeaderProps {
  loadedPlan: LoadedPlan;
  onRename: () => void;
}

export function PlannerHeader({ loadedPlan, onRename }: PlannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const { plan, route, planRoute } = loadedPlan;
  const status = usePlanStatus(plan);

  const summary = joinDetails([
    plan.title !== route.name && route.name,
    plan.direction === 'reverse' && t('planner.header.reversed'),
    !isWholeRoute(plan) && t('planner.header.section'),
    labels.formatPlanSummary(plan),
    joinUnbreakableDetails([labels.formatAscent(planRoute.line.ascentM, planRoute)]),
  ]);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t('planner.header.rename', { title: plan.title })}
          onPress={onRename}
          style={styles.title}
        >
          <AppText variant={getTitleVariant(plan.title)}>{plan.title}</AppText>
        </Touchable>
        <PlanStatusPill status={status} />
      </View>
      <AppText variant="secondary" color="textMuted">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The padding extends the touch target to 44 pt without moving the text.
  title: { flexShrink: 1, paddingVertical: 6, marginVertical: -6 },
});
