import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlannerScreen } from '@/components/planner/planner-screen';

export default function PlannerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlannerScreen planId={id} />;
}
