import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RouteCover } from '@/components/route/route-cover';
import { useRoute } from '@/stores/use-routes';

interface PlanCoverProps {
  routeId: string;
  style: StyleProp<ViewStyle>;
}

export function PlanCover({ routeId, style }: PlanCoverProps): ReactElement {
  const route = useRoute(routeId);
  return <RouteCover route={route} fallbackSeed={routeId} style={style} />;
}
