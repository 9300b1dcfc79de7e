import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { SuggestionMark } from '@/lib/plan/suggest-stops';
import { useFormatter } from '@/stores/use-formatter';

interface NightWarningPillsProps {
  day: ItineraryDay;
  mark: SuggestionMark | null;
}

export function NightWarningPills({ day, mark }: NightWarningPillsProps): ReactElement | null {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const format = useFormatter();
  const { riskyAltitudeM, bookingMismatch, closedMonth } = day;
  if ([riskyAltitudeM, bookingMismatch, closedMonth, mark].every((value) => value === null)) {
    return null;
  }

  return (
    <View style={styles.pills}>
      {riskyAltitudeM !== null && (
        <Pill
          label={t('planner.altitude.pill', { altitude: format.formatElevation(riskyAltitudeM) })}
          tone="danger"
          icon="image-filter-hdr"
        />
      )}
      {bookingMismatch && (
        <Pill label={t('planner.night.mismatch')} tone="danger" icon="calendar-alert" />
      )}
      {closedMonth !== null && (
        <Pill label={labels.formatClosure(closedMonth)} tone="warning" icon="door-closed" />
      )}
      {mark && <Pill label={t('planner.suggest.noLodging')} tone="warning" icon="alert-outline" />}
      {mark && mark !== 'noLodging' && (
        <Pill label={t(`planner.suggest.${mark}`)} tone="info" icon="pin-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
