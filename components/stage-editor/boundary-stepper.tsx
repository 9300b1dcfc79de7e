import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { BoundaryDistanceSheet } from '@/components/stage-editor/boundary-distance-sheet';
import type { StageDraftEditor } from '@/components/stage-editor/use-stage-draft';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/constants/theme';
import { getBoundaryRange } from '@/lib/plan/stage-edits';
import {
  BOUNDARY_STEP,
  getBoundaryIndex,
  getBoundaryKm,
  type Boundary,
} from '@/lib/stage-editor/stage-draft';
import { useFormatter } from '@/stores/use-formatter';

/** Two steppers share a row down to this width each, at the default text size. */
const MIN_WIDTH = 150;

interface BoundaryStepperProps {
  draft: StageDraftEditor;
  boundary: Boundary;
}

/** Moves one end of the stage, and shows the length of the neighbouring day that shares it. */
export function BoundaryStepper({ draft, boundary }: BoundaryStepperProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormatter();
  const labels = usePlanLabels();
  const { fontScale } = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(false);
  const { stageIndex, loadedPlan } = draft;
  const rangeKm = getBoundaryRange(loadedPlan.plan, getBoundaryIndex(stageIndex, boundary));
  if (!rangeKm) return null;

  const km = getBoundaryKm(loadedPlan.plan.stages[stageIndex], boundary);
  const neighbour = loadedPlan.days[stageIndex + (boundary === 'start' ? -1 : 1)];
  const isNeighbourOverLimit = neighbour.limitWarnings.length > 0;

  return (
    <View style={[styles.column, { flexBasis: MIN_WIDTH * fontScale }]}>
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" style={styles.name}>
          {t(`stageEditor.${boundary}.label`)}
        </AppText>
        {isNeighbourOverLimit && <Icon name="alert-outline" size={13} color="warning" />}
        <AppText variant="caption" color={isNeighbourOverLimit ? 'warning' : 'textMuted'}>
          {t(`stageEditor.${boundary}.neighbour`, {
            number: neighbour.dayNumber,
            distance: format.formatDistance(neighbour.distanceKm),
          })}
        </AppText>
      </View>
      <Stepper
        isLabelHidden
        label={t(`stageEditor.${boundary}.name`)}
        value={km}
        min={rangeKm.startKm}
        max={rangeKm.endKm}
        step={format.convertToKm(BOUNDARY_STEP)}
        formatValue={labels.formatWaymark}
        onChange={(nextKm) => draft.setBoundaryKm(boundary, nextKm)}
        onValuePress={() => setIsTyping(true)}
      />
      <BoundaryDistanceSheet
        isOpen={isTyping}
        title={t(`stageEditor.${boundary}.name`)}
        km={km}
        rangeKm={rangeKm}
        onSubmit={(nextKm) => draft.setBoundaryKm(boundary, nextKm)}
        onClose={() => setIsTyping(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  name: { marginRight: spacing.xs },
});
