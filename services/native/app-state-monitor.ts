import { AppState } from 'react-native';

import type { AppStateMonitor } from '@/services/app-state-monitor';

// iOS reports "inactive" during a normal launch and under system dialogs; the app is visible then.
export const nativeAppStateMonitor: AppStateMonitor = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};
