import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteScreen } from '@/components/route/route-screen';

export default function RouteDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen key={id} routeId={id} />;
}
