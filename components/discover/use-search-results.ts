import { useStore } from 'zustand';

import { type RankedRoute, rankRoutes, searchRoutes } from '@/lib/catalog/route-search';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { usePreferences } from '@/stores/use-preferences';
import { useRecords } from '@/stores/use-records';
import { useRoutes } from '@/stores/use-routes';

// A hook of its own, so that React Compiler memoizes the ranking apart from the query.
function useRankedRoutes(): RankedRoute[] {
  const routes = useRoutes();
  const preferences = usePreferences();
  const { formatCountry } = useFormatter();
  return rankRoutes(routes, preferences, formatCountry);
}

export function useSearchResults(): RankedRoute[] {
  const rankedRoutes = useRankedRoutes();
  const savedRoutes = useRecords('savedRoute');
  const { query, filters, isSavedOnly } = useStore(useStores().discover);
  const routeIds = isSavedOnly ? new Set(savedRoutes.map(({ routeId }) => routeId)) : undefined;
  return searchRoutes(rankedRoutes, { query, filters, routeIds });
}
