import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  deleteGuestRecord,
  deleteRecord,
  saveRecord,
  type EditContext,
} from '@/lib/records/local-edits';
import type { LocalRecord } from '@/lib/records/record-entry';
import type { RecordTransaction } from '@/lib/records/record-tables';
import type { RecordDataByType, RecordItem, RecordType } from '@/lib/records/record-types';
import type { RecordDatabase } from '@/stores/records/record-database';

interface RecordState<T extends RecordType> {
  /** The current owner's live records by id. An item keeps its identity until it is edited. */
  items: Record<string, RecordItem<T>>;
  /**
   * Updates `items` at once, then persists and queues the record. Resolves to false if the write
   * failed, which the storage status reports. Rejects if `id` or `data` violates the API schema.
   */
  save(id: string, data: RecordDataByType[T]): Promise<boolean>;
  /** Also removes a plan's status and checklist, and the track of an activity or custom route. */
  remove(id: string): Promise<boolean>;
}

export type RecordStore<T extends RecordType> = StoreApi<RecordState<T>>;

export function createRecordStore<T extends RecordType>(
  type: T,
  database: RecordDatabase,
  createId: () => string,
): RecordStore<T> {
  const writerId = createId();
  const itemCache = new WeakMap<LocalRecord, RecordItem<T>>();

  function getItem(record: LocalRecord): RecordItem<T> {
    const { id, updatedAt, data } = record;
    const item = itemCache.get(record) ?? ({ ...data, id, updatedAt } as RecordItem<T>);
    itemCache.set(record, item);
    return item;
  }

  function commitEdit(
    applyEdit: (transaction: RecordTransaction, context: EditContext) => void,
  ): Promise<boolean> {
    const context = { nowMs: Date.now(), mutationId: createId(), writerId };
    database.setState(({ editCount }) => ({ editCount: editCount + 1 }));
    return database.getState().commit((transaction) => applyEdit(transaction, context));
  }

  const store = createStore<RecordState<T>>(() => ({
    items: {},

    save: (id, data) =>
      commitEdit((transaction, context) => saveRecord(transaction, { type, id }, data, context)),

    remove: (id) =>
      commitEdit((transaction, context) => {
        if (database.getState().ownerId === null) deleteGuestRecord(transaction, { type, id });
        else deleteRecord(transaction, { type, id }, context);
      }),
  }));

  database.subscribe(({ tables }, previous) => {
    if (tables[type] === previous.tables[type]) return;
    const items: RecordState<T>['items'] = {};
    for (const { record } of tables[type].values()) {
      if (!record.deleted) items[record.id] = getItem(record);
    }
    if (!shallow(items, store.getState().items)) store.setState({ items });
  });

  return store;
}
