import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/constants/theme';

const MAX_BODY_FONT_SCALE = 2;
// Display sizes grow less, as system titles do, so that one word still fits on a line.
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MIN_DISPLAY_FONT_SIZE = 21;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isDisplaySize = typography[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
