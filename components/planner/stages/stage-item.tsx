import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { LimitWarningPills } from '@/components/planner/limit-warning-pills';
import { getMoveActions } from '@/components/planner/stages/get-move-actions';
import { StageNightRow } from '@/components/planner/stages/stage-night-row';
import { WaterGap } from '@/components/planner/stages/water-gap';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { getAccessibilityActionProps } from '@/components/ui/swipe-row';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, useTheme } from '@/constants/theme';
import { hasNight, type ItineraryDay } from '@/lib/plan/itinerary';
import type { PlanRoute } from '@/lib/plan/plan-route';
import type { SuggestionMark } from '@/lib/plan/suggest-stops';

/** A shorter gap appears only in the day's sheet. */
const NOTABLE_WATER_GAP_KM = 8;

interface StageItemProps {
  day: ItineraryDay;
  planRoute: PlanRoute;
  mark: SuggestionMark | null;
  onMove: (toIndex: number) => void;
  onOpenSheet: OpenSheet;
}

/** A walking day with its night and its rest days. */
export function StageItem({
  day,
  planRoute,
  mark,
  onMove,
  onOpenSheet,
}: StageItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labels = usePlanLabels();
  const { id: stageId, restDayCount } = day.stage;
  const moveActions = getMoveActions(t, day, onMove);

  function openNight(): void {
    onOpenSheet({ kind: 'night', stageId });
  }

  return (
    <View style={[styles.item, { backgroundColor: colors.background }]}>
      <SectionHeader
        variant="strong"
        {...labels.getDayHeading(day)}
        trailing={<LimitWarningPills warnings={day.limitWarnings} />}
      />
      <Card isPadded={false}>
        <View style={styles.row}>
          <Touchable
            {...getAccessibilityActionProps(moveActions)}
            onPress={() => onOpenSheet({ kind: 'day', stageId })}
            style={styles.summary}
          >
            <AppText variant="bodyStrong">{labels.formatStageTitle(day)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {labels.formatStageStats(day, planRoute)}
            </AppText>
            {day.longestWaterGapKm >= NOTABLE_WATER_GAP_KM && <WaterGap day={day} />}
          </Touchable>
          {moveActions.length > 0 && (
            <Sortable.Handle>
              <View aria-hidden testID={`stage-handle-${day.stageIndex}`} style={styles.handle}>
                <Icon name="drag-horizontal-variant" size={22} color="textMuted" />
              </View>
            </Sortable.Handle>
          )}
        </View>
        {hasNight(day) && (
          <>
            <Divider inset={spacing.lg} />
            <StageNightRow day={day} mark={mark} onPress={openNight} />
          </>
        )}
      </Card>
      {restDayCount > 0 && (
        <>
          <SectionHeader
            variant="strong"
            {...labels.getRestHeading(day)}
            style={styles.restHeader}
          />
          <Card isPadded={false}>
            <ListRow
              icon="coffee-outline"
              tone="success"
              title={t('planner.restDay', { count: restDayCount })}
              subtitle={labels.formatStopName(day)}
              onPress={openNight}
            />
          </Card>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  handle: { width: 48, height: 64, alignItems: 'center', justifyContent: 'center' },
  restHeader: { marginTop: spacing.xs },
});
