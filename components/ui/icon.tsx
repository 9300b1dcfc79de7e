import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, useTheme } from '@/constants/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
