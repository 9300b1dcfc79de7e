import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import type { ItineraryDay } from '@/lib/plan/itinerary';
import { useFormatter } from '@/stores/use-formatter';

export function WaterGap({ day }: { day: ItineraryDay }): ReactElement {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(day.longestWaterGapKm);
  return (
    <View style={styles.row}>
      <Icon name="water-outline" size={14} color="info" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {t('planner.stage.waterGap', { distance })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
