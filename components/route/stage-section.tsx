import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import { radii, useTheme } from '@/constants/theme';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import type { ItineraryDay } from '@/lib/plan/itinerary';

const INITIAL_DAY_COUNT = 16;

interface StageSectionProps {
  route: LoadedRoute;
  days: ItineraryDay[];
  selectedIndex: number | null;
  onDayPress: (day: ItineraryDay) => void;
}

export function StageSection({
  route,
  days,
  selectedIndex,
  onDayPress,
}: StageSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const labels = usePlanLabels();

  function renderDay(day: ItineraryDay): ReactElement {
    const isSelected = day.stageIndex === selectedIndex;
    const title = labels.formatStageTitle(day);
    const subtitle = labels.formatStageStats(day, route);
    return (
      <ListRow
        key={day.stageIndex}
        title={title}
        subtitle={subtitle}
        aria-label={`${t('common.dayNumber', { number: day.dayNumber })}, ${title}, ${subtitle}`}
        accessibilityHint={t('route.showOnMap')}
        leading={
          <View
            style={[styles.badge, { backgroundColor: isSelected ? colors.primary : tints.info }]}
          >
            <AppText variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'info'}>
              {day.dayNumber}
            </AppText>
          </View>
        }
        onPress={() => onDayPress(day)}
      />
    );
  }

  return (
    <PagedListGroup
      title={t('route.stages')}
      items={days}
      initialCount={INITIAL_DAY_COUNT}
      renderItem={renderDay}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
