import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingPill } from '@/components/planner/nights/booking-pill';
import { NightWarningPills } from '@/components/planner/nights/night-warning-pills';
import { StopTile } from '@/components/planner/nights/stop-tile';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/format/join-details';
import { hasNight, type ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { countNights } from '@/lib/plan/plan-stage';
import { getSuggestionMark, type Suggestion, type SuggestionMark } from '@/lib/plan/suggest-stops';

interface NightListProps {
  loadedPlan: LoadedPlan;
  suggestion: Suggestion | null;
  onOpenSheet: OpenSheet;
}

export function NightList({ loadedPlan, suggestion, onOpenSheet }: NightListProps): ReactElement {
  const { t } = useTranslation();
  const nights = loadedPlan.days.filter(hasNight);

  if (nights.length === 0) {
    return (
      <EmptyState
        icon="weather-night"
        title={t('planner.night.emptyTitle')}
        message={t('planner.night.emptyMessage')}
        action={{
          label: t('planner.night.addDays'),
          onPress: () => onOpenSheet({ kind: 'dayCount' }),
        }}
      />
    );
  }
  return (
    <>
      <BookingProgress nights={nights} />
      <ListGroup>
        {nights.map((day) => (
          <NightRow
            key={day.stage.id}
            day={day}
            mark={getSuggestionMark(suggestion, day)}
            onPress={() => onOpenSheet({ kind: 'night', stageId: day.stage.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

function BookingProgress({ nights }: { nights: ItineraryDay[] }): ReactElement {
  const { t } = useTranslation();
  const matchingStages = nights.filter((day) => !day.bookingMismatch).map((day) => day.stage);
  const count = countNights(nights.map((day) => day.stage));
  const [booked, requested] = ['booked', 'requested'].map((status) =>
    countNights(matchingStages.filter(({ booking }) => booking?.status === status)),
  );
  const title = t('planner.night.bookedCount', { booked, count });
  return (
    <View style={styles.progress}>
      <SectionHeader
        variant="strong"
        title={title}
        detail={
          requested > 0 ? t('planner.night.requestedCount', { number: requested }) : undefined
        }
      />
      <ProgressBar
        label={title}
        progress={booked / count}
        segmentCount={count}
        tone="success"
        style={styles.progressBar}
      />
    </View>
  );
}

interface NightRowProps {
  day: ItineraryDay;
  mark: SuggestionMark | null;
  onPress: () => void;
}

function NightRow({ day, mark, onPress }: NightRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, detail } = usePlanLabels().getNightHeading(day);
  const { booking, note } = day.stage;
  const reference = booking?.reference;
  const details = joinDetails([
    reference && t('planner.night.referenceValue', { reference }),
    note,
  ]);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <StopTile day={day} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="secondary" color="textMuted">
              {joinDetails([title, detail])}
            </AppText>
            <AppText variant="bodyStrong" color={day.toName === null ? 'primary' : 'text'}>
              {day.toName ?? t('planner.night.noStop')}
            </AppText>
          </View>
          <BookingPill day={day} />
        </View>
        {details !== '' && (
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            {details}
          </AppText>
        )}
        <NightWarningPills day={day} mark={mark} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  progressBar: { marginHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
