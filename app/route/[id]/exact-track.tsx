import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExactTrackScreen } from '@/components/gpx/exact-track-screen';

export default function ExactTrackRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExactTrackScreen routeId={id} />;
}
