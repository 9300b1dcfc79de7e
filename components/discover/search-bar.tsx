import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { getActiveFilterNames } from '@/lib/catalog/route-filters';
import { useStores } from '@/stores/stores-context';

const MAX_QUERY_LENGTH = 120;

export function SearchBar({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  const { query, filters, setQuery } = useStore(useStores().discover);
  const activeCount = getActiveFilterNames(filters).length;

  return (
    <View style={styles.bar}>
      <TextField
        isLabelHidden
        role="searchbox"
        icon="magnify"
        label={t('discover.search')}
        placeholder={t('discover.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              tone="textMuted"
              label={t('discover.clearSearch')}
              onPress={() => setQuery('')}
            />
          )
        }
        style={styles.field}
      />
      <IconButton
        icon="tune-variant"
        variant={activeCount > 0 ? 'filled' : 'surface'}
        label={
          activeCount > 0
            ? t('discover.filters.titleWithCount', { count: activeCount })
            : t('discover.filters.title')
        }
        onPress={onOpenFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  field: { flex: 1 },
});
