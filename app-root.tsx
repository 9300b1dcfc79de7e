import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { StartupGate } from '@/components/shell/startup-gate';
import type { AppDependencies } from '@/stores/stores-context';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <StartupGate>
        <ExpoRoot context={routeContext} />
      </StartupGate>
    </AppProviders>
  );
}
