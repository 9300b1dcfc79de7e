import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModalSheetContentProps } from '@/components/ui/modal-sheet-content';

export interface ModalSheetProps extends Omit<ModalSheetContentProps, 'containerHeight'> {
  /** Disables closing by a swipe or a tap outside, which would lose what the hiker typed. */
  hasUnsavedChanges?: boolean;
}

/** One opening of a `ModalSheet`. It may still be animating out when the next one is added. */
interface SheetEntry {
  key: number;
  ownerId: string;
  props: ModalSheetProps;
}

interface SheetStackState {
  entries: SheetEntry[];
  /** Adds an entry, or updates the open entry of `ownerId`. */
  showSheet(ownerId: string, props: ModalSheetProps): void;
  /** Keeps the last props, so that the content stays during the closing animation. */
  hideSheet(ownerId: string): void;
  /** Ignored for a closed entry, whose `onClose` may by now close another sheet. */
  requestClose(key: number): void;
  removeEntry(key: number): void;
}

export type SheetStack = StoreApi<SheetStackState>;

export const SheetStackContext = createContext<SheetStack | null>(null);

export function createSheetStack(): SheetStack {
  let nextKey = 0;

  return createStore<SheetStackState>((set, get) => {
    function findOpenEntry(ownerId: string): SheetEntry | undefined {
      return get().entries.find((entry) => entry.ownerId === ownerId && entry.props.isOpen);
    }

    function setProps(key: number, props: ModalSheetProps): void {
      set({
        entries: get().entries.map((entry) => (entry.key === key ? { ...entry, props } : entry)),
      });
    }

    return {
      entries: [],

      showSheet(ownerId, props) {
        const entry = findOpenEntry(ownerId);
        if (entry) setProps(entry.key, props);
        else set({ entries: [...get().entries, { key: nextKey++, ownerId, props }] });
      },

      hideSheet(ownerId) {
        const entry = findOpenEntry(ownerId);
        if (entry) setProps(entry.key, { ...entry.props, isOpen: false });
      },

      requestClose(key) {
        const props = get().entries.find((entry) => entry.key === key)?.props;
        if (props?.isOpen) props.onClose();
      },

      removeEntry: (key) => set({ entries: get().entries.filter((entry) => entry.key !== key) }),
    };
  });
}
