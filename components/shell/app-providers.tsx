import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/lib/i18n/i18n';
import { AppDependenciesContext, type AppDependencies } from '@/stores/stores-context';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppDependenciesContext value={dependencies}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </AppDependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
