import { useStore } from 'zustand';

import {
  listConflicts,
  summarizeSync,
  type SyncSummary,
  type UnresolvedConflict,
} from '@/lib/sync/sync-summary';
import { useStores } from '@/stores/stores-context';

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useStore(useStores().records.database, ({ tables }) => tables));
}

export function useConflicts(): UnresolvedConflict[] {
  return listConflicts(useStore(useStores().records.database, ({ tables }) => tables.plan));
}
