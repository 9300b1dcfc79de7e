import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { NoResults } from '@/components/discover/no-results';
import { RouteCard } from '@/components/discover/route-card';
import { RouteListFooter } from '@/components/discover/route-list-footer';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SectionHeader } from '@/components/ui/section-header';
import { useToast } from '@/components/ui/use-toast';
import { spacing } from '@/constants/theme';
import type { RankedRoute } from '@/lib/catalog/route-search';
import { hasSearchCriteria, MAX_COMPARED_ROUTES } from '@/stores/discover-store';
import { useStores } from '@/stores/stores-context';

export function RouteList({ results }: { results: RankedRoute[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { discover, services } = useStores();
  const state = useStore(discover);
  const { query, filters, isSavedOnly, isComparing, comparedRouteIds, toggleComparedRoute } = state;
  const listRef = useRef<FlashListRef<RankedRoute>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, isSavedOnly]);

  function handleRoutePress(routeId: string): void {
    if (!isComparing) {
      router.navigate(`/route/${routeId}`);
      return;
    }
    const isAccepted = toggleComparedRoute(routeId);
    services.haptics.play(isAccepted ? 'selection' : 'warning');
    if (!isAccepted) showToast(t('discover.compare.limit', { count: MAX_COMPARED_ROUTES }));
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ route }) => route.id}
      renderItem={({ item: { route, score } }) => (
        <RouteCard
          route={route}
          score={score}
          isChecked={isComparing ? comparedRouteIds.includes(route.id) : undefined}
          onPress={handleRoutePress}
        />
      )}
      ListHeaderComponent={
        <>
          <OfflineBanner message={t('discover.offline')} style={styles.banner} />
          {hasSearchCriteria(state) && results.length > 0 && (
            <SectionHeader
              title={t('discover.resultCount', { count: results.length })}
              action={{ label: t('discover.resetFilters'), onPress: state.resetSearch }}
              style={styles.count}
            />
          )}
        </>
      }
      ListEmptyComponent={<NoResults />}
      ListFooterComponent={results.length > 0 && !isComparing ? <RouteListFooter /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xxs },
  banner: { marginBottom: spacing.md },
  count: { marginBottom: spacing.sm },
});
