import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CompareTray } from '@/components/compare/compare-tray';
import { FilterChips } from '@/components/discover/filter-chips';
import { type FilterScope, FilterSheet } from '@/components/discover/filter-sheet';
import { RouteList } from '@/components/discover/route-list';
import { SearchBar } from '@/components/discover/search-bar';
import { useSearchResults } from '@/components/discover/use-search-results';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/stores/stores-context';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const { isComparing, setIsComparing } = useStore(useStores().discover);
  const results = useSearchResults();
  const [filterScope, setFilterScope] = useState<FilterScope | null>(null);

  return (
    <Screen
      header="large"
      title={t('common.tab.discover')}
      isScrollable={false}
      actions={
        <Button
          variant="secondary"
          size="small"
          tone="text"
          icon={isComparing ? 'close' : 'compare-horizontal'}
          label={t(isComparing ? 'common.cancel' : 'discover.compare.title')}
          onPress={() => setIsComparing(!isComparing)}
        />
      }
      footer={isComparing && <CompareTray />}
    >
      <SearchBar onOpenFilters={() => setFilterScope('all')} />
      <FilterChips onOpenFilter={setFilterScope} />
      <RouteList results={results} />
      <FilterSheet
        scope={filterScope}
        resultCount={results.length}
        onClose={() => setFilterScope(null)}
      />
    </Screen>
  );
}
