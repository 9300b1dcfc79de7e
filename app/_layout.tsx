import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { RecoveryScreen } from '@/components/shell/recovery-screen';
import { RootStack } from '@/components/shell/root-stack';

/** A screen opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <RecoveryScreen onRetry={retry} />;
}

export default RootStack;
