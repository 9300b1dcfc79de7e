import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPoisScreen } from '@/components/gpx/edit-pois-screen';

export default function EditPoisRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPoisScreen routeId={id} />;
}
