import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_FILTERS,
  getActiveFilterNames,
  type RouteFilters,
} from '@/lib/catalog/route-filters';
import { toggleValue } from '@/lib/toggle-value';

export const MIN_COMPARED_ROUTES = 2;
export const MAX_COMPARED_ROUTES = 3;

interface SearchState {
  query: string;
  filters: RouteFilters;
  isSavedOnly: boolean;
}

interface DiscoverState extends SearchState {
  isComparing: boolean;
  /** In the order of selection. */
  comparedRouteIds: string[];
  setQuery(query: string): void;
  updateFilters(changes: Partial<RouteFilters>): void;
  setIsSavedOnly(isSavedOnly: boolean): void;
  resetSearch(): void;
  /** Also clears the selection. */
  setIsComparing(isComparing: boolean): void;
  /** Returns false, and changes nothing, when the selection would exceed MAX_COMPARED_ROUTES. */
  toggleComparedRoute(routeId: string): boolean;
}

export type DiscoverStore = StoreApi<DiscoverState>;

const EMPTY_SEARCH: SearchState = { query: '', filters: EMPTY_FILTERS, isSavedOnly: false };

export function hasSearchCriteria({ query, filters }: SearchState): boolean {
  return query.trim() !== '' || getActiveFilterNames(filters).length > 0;
}

/** Not persisted: each launch starts with the whole catalogue. */
export function createDiscoverStore(): DiscoverStore {
  return createStore<DiscoverState>((set, get) => ({
    ...EMPTY_SEARCH,
    isComparing: false,
    comparedRouteIds: [],

    setQuery: (query) => set({ query }),
    updateFilters: (changes) => set({ filters: { ...get().filters, ...changes } }),
    setIsSavedOnly: (isSavedOnly) => set({ isSavedOnly }),
    resetSearch: () => set(EMPTY_SEARCH),
    setIsComparing: (isComparing) => set({ isComparing, comparedRouteIds: [] }),

    toggleComparedRoute(routeId) {
      const comparedRouteIds = toggleValue(get().comparedRouteIds, routeId);
      if (comparedRouteIds.length > MAX_COMPARED_ROUTES) return false;
      set({ comparedRouteIds });
      return true;
    },
  }));
}
