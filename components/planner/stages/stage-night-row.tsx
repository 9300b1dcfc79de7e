import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingPill } from '@/components/planner/nights/booking-pill';
import { NightWarningPills } from '@/components/planner/nights/night-warning-pills';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { SuggestionMark } from '@/lib/plan/suggest-stops';

interface StageNightRowProps {
  day: ItineraryDay;
  mark: SuggestionMark | null;
  onPress: () => void;
}

export function StageNightRow({ day, mark, onPress }: StageNightRowProps): ReactElement {
  const { t } = useTranslation();
  const hasStop = day.toName !== null;
  return (
    <Touchable onPress={onPress} style={styles.night}>
      <View style={styles.row}>
        <Icon
          name={day.overnightPoi?.type === 'camp' ? 'tent' : 'bed-outline'}
          color={hasStop ? 'info' : 'primary'}
        />
        <AppText
          variant={hasStop ? 'body' : 'bodyStrong'}
          color={hasStop ? 'text' : 'primary'}
          style={styles.name}
        >
          {day.toName ?? t('planner.night.noStop')}
        </AppText>
        <BookingPill day={day} />
      </View>
      <NightWarningPills day={day} mark={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  night: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
