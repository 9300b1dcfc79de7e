import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CoverArt } from '@/components/ui/cover-art';
import type { Route } from '@/lib/api/generated/types.gen';

interface RouteCoverProps {
  route: Route;
  style: StyleProp<ViewStyle>;
}

export function RouteCover({ route, style }: RouteCoverProps): ReactElement {
  return (
    <CoverArt
      profileM={route.profileM}
      landscape={route.landscapes[0]}
      seed={route.id}
      style={style}
    />
  );
}
