import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertNotification, NotificationAccess, Notifier } from '@/services/notifier';

interface FakeNotifierState {
  access: NotificationAccess;
  /** Every notification displayed so far, oldest first. */
  history: AlertNotification[];
  /** Ids of the notifications that have not been dismissed. */
  visibleIds: string[];
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
  /** A request turns `undetermined` into `granted` and leaves any other value unchanged. */
  setAccess(access: NotificationAccess): void;
}

export function createFakeNotifier(): FakeNotifier {
  const state = createStore<FakeNotifierState>(() => ({
    access: 'undetermined',
    history: [],
    visibleIds: [],
  }));

  return {
    state,
    setAccess: (access) => state.setState({ access }),

    getAccess: async () => state.getState().access,
    requestAccess: async () => {
      if (state.getState().access === 'undetermined') state.setState({ access: 'granted' });
      return state.getState().access;
    },
    showAlert: async (notification) => {
      if (state.getState().access === 'denied') return;
      state.setState(({ history, visibleIds }) => ({
        history: [...history, notification],
        visibleIds: [...new Set([...visibleIds, notification.id])],
      }));
    },
    dismissAlert: async (id) => {
      state.setState(({ visibleIds }) => ({
        visibleIds: visibleIds.filter((visibleId) => visibleId !== id),
      }));
    },
  };
}
