import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CoverArt } from '@/components/ui/cover-art';
import { useRoute } from '@/stores/use-routes';

interface PlanCoverProps {
  routeId: string;
  style: StyleProp<ViewStyle>;
}

export function PlanCover({ routeId, style }: PlanCoverProps): ReactElement {
  const route = useRoute(routeId);
  return (
    <CoverArt
      profileM={route?.profileM}
      landscape={route?.landscapes[0]}
      seed={routeId}
      style={style}
    />
  );
}
