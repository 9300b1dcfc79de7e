import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/ui/chip';
import { POI_STYLES } from '@/components/ui/poi-style';
import { spacing } from '@/constants/theme';
import type { PoiFilter } from '@/lib/stage-editor/poi-filters';

interface PoiFilterChipsProps {
  filters: PoiFilter[];
  selectedFilter: PoiFilter;
  onSelect: (filter: PoiFilter) => void;
}

export function PoiFilterChips({
  filters,
  selectedFilter,
  onSelect,
}: PoiFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('stageEditor.filters')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          icon={filter === 'overnight' ? 'weather-night' : POI_STYLES[filter].icon}
          label={t(filter === 'overnight' ? 'stageEditor.sleepFilter' : `common.poiType.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
