import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AltitudeBanner } from '@/components/planner/altitude-banner';
import { DayLengthBars } from '@/components/planner/day-length-bars';
import { ShortLastDayBanner } from '@/components/planner/suggest/short-last-day-banner';
import { SuggestionRow } from '@/components/planner/suggest/suggestion-row';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/theme';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { getSuggestionMark, type Suggestion } from '@/lib/plan/suggest-stops';
import { useFormatter } from '@/stores/use-formatter';

interface SuggestionSheetProps extends PlannerSheetProps {
  /** Already applied to `loadedPlan`. */
  suggestion: Suggestion;
  previousDays: ItineraryDay[];
}

export function SuggestionSheet({
  loadedPlan,
  suggestion,
  previousDays,
  isOpen,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { plan, days } = loadedPlan;
  const { undoEdit, canUndo } = usePlanEditor(plan);
  const hasChanges = suggestion.outcomes.includes('moved');
  const charts = [
    { title: t('planner.suggest.before'), distancesKm: previousDays.map((day) => day.distanceKm) },
    { title: t('planner.suggest.after'), distancesKm: days.map((day) => day.distanceKm) },
  ];
  const scaleKm = Math.max(...charts.flatMap((chart) => chart.distancesKm));

  function undoSuggestion(): void {
    onClose();
    void undoEdit();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={t('planner.suggest.title')}
      subtitle={t('planner.suggest.subtitle', {
        distance: format.formatDistance(suggestion.targetKm),
      })}
      footer={
        <ButtonRow>
          {hasChanges && canUndo && (
            <Button
              label={t('planner.suggest.undo')}
              variant="secondary"
              onPress={undoSuggestion}
            />
          )}
          <Button
            label={t(hasChanges ? 'planner.suggest.keep' : 'common.done')}
            onPress={onClose}
          />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <AltitudeBanner days={days} />
      <ShortLastDayBanner loadedPlan={loadedPlan} onMerge={onClose} />
      {hasChanges ? (
        <View style={styles.charts}>
          {charts.map(({ title, distancesKm }) => (
            <Card key={title} style={styles.chart}>
              <View>
                <AppText variant="secondary" color="textMuted">
                  {title}
                </AppText>
                <AppText variant="bodyStrong">
                  {t('planner.suggest.range', {
                    shortest: format.getDistanceMeasure(Math.min(...distancesKm)).value,
                    longest: format.formatDistance(Math.max(...distancesKm)),
                  })}
                </AppText>
              </View>
              <DayLengthBars
                distancesKm={distancesKm}
                scaleKm={scaleKm}
                maxDailyKm={plan.maxDailyKm}
              />
            </Card>
          ))}
        </View>
      ) : (
        <Banner message={t('planner.suggest.unchanged')} />
      )}
      <ListGroup footnote={t('planner.suggest.availability')}>
        {days.map((day) => (
          <SuggestionRow
            key={day.stage.id}
            day={day}
            previousDay={previousDays[day.stageIndex] ?? day}
            mark={getSuggestionMark(suggestion, day)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', gap: spacing.sm },
  chart: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
});
