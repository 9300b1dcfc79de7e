import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/components/activities/activity-screen';

export default function ActivityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivityScreen activityId={id} />;
}
