import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LimitWarningPills } from '@/components/planner/limit-warning-pills';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { StatRow } from '@/components/ui/stat-row';
import { useIsNarrowScreen } from '@/components/ui/use-is-narrow-screen';
import { spacing } from '@/constants/theme';
import { getElevationChangeMeasure } from '@/lib/catalog/route-labels';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { canSplitStage } from '@/lib/plan/stage-edits';
import { useFormatter } from '@/stores/use-formatter';

interface StageSummaryProps {
  loadedPlan: LoadedPlan;
  stageIndex: number;
  onSplit: () => void;
  onMerge: () => void;
}

export function StageSummary({
  loadedPlan: { route, days },
  stageIndex,
  onSplit,
  onMerge,
}: StageSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  // On a narrow screen, the icons would push the buttons under the title.
  const hasIcons = !useIsNarrowScreen();
  const day = days[stageIndex];

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {labels.getDayHeading(day).title}
        </AppText>
        <View style={styles.actions}>
          <Chip
            icon={hasIcons ? 'call-split' : undefined}
            label={t('stageEditor.split')}
            isDisabled={!canSplitStage(day.stage)}
            onPress={onSplit}
          />
          <Chip
            icon={hasIcons ? 'call-merge' : undefined}
            label={t('stageEditor.merge')}
            isDisabled={days.length === 1}
            onPress={onMerge}
          />
        </View>
      </View>
      <StatRow
        stats={[
          { label: t('common.distance'), ...format.getDistanceMeasure(day.distanceKm) },
          { label: t('common.ascent'), ...getElevationChangeMeasure(format, route, day.ascentM) },
          { label: t('common.walkingTime'), ...format.getDurationMeasure(day.walkingSec) },
        ]}
      />
      <LimitWarningPills warnings={day.limitWarnings} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
});
