import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordItem, RecordType } from '@/lib/records/record-types';
import type { RecordStoresByType } from '@/stores/records/record-stores';
import { useStores } from '@/stores/stores-context';

/** Returns the current owner's live records, in no particular order. */
export function useRecords<T extends RecordType>(type: T): RecordItem<T>[] {
  const stores: RecordStoresByType = useStores().records;
  return useStore(
    stores[type],
    useShallow(({ items }) => Object.values(items)),
  );
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): RecordItem<T> | undefined {
  const stores: RecordStoresByType = useStores().records;
  return useStore(stores[type], ({ items }) => (id ? items[id] : undefined));
}

/** Changes when sync writes points to the track, which can arrive after its record. */
export function useTrackRevision(trackId: string): number {
  return useStore(useStores().records.trackRevisions, (revisions) => revisions[trackId] ?? 0);
}
