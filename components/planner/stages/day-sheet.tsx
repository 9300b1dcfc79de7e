import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ElevationProfile } from '@/components/charts/elevation-profile';
import { LimitWarningPills } from '@/components/planner/limit-warning-pills';
import { getMoveActions } from '@/components/planner/stages/get-move-actions';
import { useMoveStage } from '@/components/planner/stages/use-move-stage';
import { WaterGap } from '@/components/planner/stages/water-gap';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { OpenSheet, PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { useStartDay } from '@/components/planner/use-start-day';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { type Stat, StatRow } from '@/components/ui/stat-row';
import { useIsNarrowScreen } from '@/components/ui/use-is-narrow-screen';
import { spacing } from '@/constants/theme';
import { getElevationChangeMeasure } from '@/lib/catalog/route-labels';
import { joinDetails } from '@/lib/format/join-details';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { canSplitStage, mergeStages } from '@/lib/plan/stage-edits';
import { useFormatter } from '@/stores/use-formatter';

interface DaySheetProps extends PlannerSheetProps {
  day: ItineraryDay;
  onOpenSheet: OpenSheet;
}

export function DaySheet({
  loadedPlan,
  day,
  isOpen,
  onClose,
  onOpenSheet,
}: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const labels = usePlanLabels();
  const { plan, route, planRoute } = loadedPlan;
  const { applyEdit } = usePlanEditor(plan);
  const moveStage = useMoveStage(loadedPlan);
  const startDay = useStartDay(plan.id);
  const { stage, stageIndex, isLastDay } = day;
  const heading = labels.getDayHeading(day);

  const descentStat = {
    label: t('common.descent'),
    ...getElevationChangeMeasure(format, route, day.descentM),
  };
  const stats: Stat[] = [
    { label: t('common.distance'), ...format.getDistanceMeasure(day.distanceKm) },
    { label: t('common.ascent'), ...getElevationChangeMeasure(format, route, day.ascentM) },
    ...(isNarrowScreen ? [] : [descentStat]),
    { label: t('route.duration'), ...format.getDurationMeasure(day.walkingSec) },
  ];

  const editAction: Action = {
    label: t(isLastDay ? 'planner.stage.editStart' : 'planner.stage.editEnd'),
    icon: 'map-marker-distance',
    isDisabled: plan.stages.length === 1,
    onPress: () => router.push(`/plan/${plan.id}/stage/${stageIndex}`),
  };
  const splitAction: Action = {
    label: t('planner.stage.split'),
    icon: 'call-split',
    isDisabled: !canSplitStage(stage),
    onPress: () => onOpenSheet({ kind: 'split', stageId: stage.id }),
  };
  const mergeAction: Action = {
    label: t(isLastDay ? 'planner.stage.mergeWithPrevious' : 'planner.stage.merge'),
    icon: 'call-merge',
    isDisabled: plan.stages.length === 1,
    onPress: () =>
      applyEdit(
        mergeStages(plan, isLastDay ? stageIndex - 1 : stageIndex),
        t('planner.stage.merged'),
      ),
  };
  const moveActions = getMoveActions(t, day, (toIndex) => moveStage(stageIndex, toIndex));
  const actions = [editAction, splitAction, mergeAction, ...moveActions];

  function runAction(onPress: () => void): void {
    onClose();
    onPress();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={joinDetails([heading.title, heading.detail])}
      subtitle={labels.formatStageTitle(day)}
      footer={
        <Button
          label={t('planner.startDay', { number: day.dayNumber })}
          icon="navigation-variant"
          onPress={() => runAction(() => startDay(stageIndex))}
        />
      }
      onClose={onClose}
    >
      <Card style={styles.summary}>
        <StatRow stats={stats} />
        <LimitWarningPills warnings={day.limitWarnings} />
        {planRoute.line.hasElevation && (
          <ElevationProfile
            line={planRoute.line}
            startKm={stage.startKm}
            endKm={stage.endKm}
            variant="full"
          />
        )}
        <WaterGap day={day} />
      </Card>
      <ListGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow key={label} title={label} onPress={() => runAction(onPress)} {...rowProps} />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
