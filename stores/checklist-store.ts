import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAddRefusal, getPlanChecklist, type ChecklistRefusal } from '@/lib/checklist';
import type { ChecklistItem } from '@/lib/records/record-types';
import type { DeviceServices } from '@/services/device-services';
import type { RecordStores } from '@/stores/records/record-stores';

interface ChecklistState {
  /** Returns null if the item was added. */
  addItem(planId: string, text: string): ChecklistRefusal | null;
  updateItem(itemId: string, changes: Partial<Pick<ChecklistItem, 'text' | 'done'>>): void;
  deleteItem(itemId: string): void;
}

export type ChecklistStore = StoreApi<ChecklistState>;

interface Dependencies {
  services: DeviceServices;
  records: RecordStores;
}

export function createChecklistStore({ services, records }: Dependencies): ChecklistStore {
  return createStore<ChecklistState>(() => ({
    addItem(planId, untrimmedText) {
      const { items, save } = records.checklistItem.getState();
      const checklist = getPlanChecklist(Object.values(items), planId);
      const text = untrimmedText.trim();
      const refusal = getAddRefusal(text, checklist.length);
      if (refusal) return refusal;
      const order = (checklist.at(-1)?.order ?? -1) + 1;
      void save(services.createId(), { planId, text, done: false, order });
      return null;
    },

    updateItem(itemId, changes) {
      const { items, save } = records.checklistItem.getState();
      if (itemId in items) void save(itemId, { ...items[itemId], ...changes });
    },

    deleteItem: (itemId) => void records.checklistItem.getState().remove(itemId),
  }));
}
