import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { type FilterName, getActiveFilterNames } from '@/lib/catalog/route-filters';
import { formatDayRange, formatSeason } from '@/lib/catalog/route-labels';
import { joinDetails } from '@/lib/format/join-details';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

const SHEET_FILTER_NAMES = ['duration', 'months', 'fitness', 'landscapes', 'popularity'] as const;

export function FilterChips({
  onOpenFilter,
}: {
  onOpenFilter: (name: FilterName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { filters, isSavedOnly, updateFilters, setIsSavedOnly } = useStore(useStores().discover);
  const { months, fitness, landscapes, popularity, needsTransportAccess } = filters;
  const activeNames = getActiveFilterNames(filters);
  const valueLabels = {
    duration: formatDayRange(t, filters),
    months: months.length === 1 ? format.formatMonth(months[0]) : formatSeason(t, format, months),
    fitness: fitness ? t(`discover.filters.fitnessValue.${fitness}`) : '',
    landscapes:
      landscapes.length === 1
        ? t(`common.landscape.${landscapes[0]}`)
        : joinDetails([t('discover.filters.landscapes'), String(landscapes.length)]),
    popularity: t(`discover.filters.${popularity}`),
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        icon={isSavedOnly ? 'bookmark' : 'bookmark-outline'}
        label={t('discover.saved')}
        isSelected={isSavedOnly}
        onPress={() => setIsSavedOnly(!isSavedOnly)}
      />
      {SHEET_FILTER_NAMES.map((name) => {
        const isActive = activeNames.includes(name);
        return (
          <Chip
            key={name}
            label={isActive ? valueLabels[name] : t(`discover.filters.${name}`)}
            isSelected={isActive}
            onPress={() => onOpenFilter(name)}
          />
        );
      })}
      <Chip
        role="checkbox"
        icon="train"
        label={t('discover.filters.transport')}
        isSelected={needsTransportAccess}
        onPress={() => updateFilters({ needsTransportAccess: !needsTransportAccess })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
