import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NavigateScreen } from '@/components/navigate/navigate-screen';

export default function NavigateRoute(): ReactElement {
  const { planId, stageIndex } = useLocalSearchParams<{ planId?: string; stageIndex?: string }>();
  return (
    <NavigateScreen planId={planId} stageIndex={stageIndex ? Number(stageIndex) : undefined} />
  );
}
