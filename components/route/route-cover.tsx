import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CoverArt } from '@/components/ui/cover-art';
import type { Route } from '@/lib/api/generated/types.gen';

interface RouteCoverProps {
  /** Undefined for a route that is not on the device. */
  route: Route | undefined;
  /** Selects the picture when there is no `route`. */
  fallbackSeed?: string;
  style: StyleProp<ViewStyle>;
}

export function RouteCover({ route, fallbackSeed = '', style }: RouteCoverProps): ReactElement {
  return (
    <CoverArt
      profileM={route?.profileM}
      landscape={route?.landscapes[0]}
      seed={route?.id ?? fallbackSeed}
      style={style}
    />
  );
}
