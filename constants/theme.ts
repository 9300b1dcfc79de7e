import type { TextStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/colors';
import { useColorSchemeName } from '@/stores/use-color-scheme-name';

export type { ColorName, Theme, Tone } from '@/constants/colors';

/** `lg` is the margin at the edges of a screen. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, field: 16, card: 20, sheet: 30, full: 999 } as const;

export const shadows = {
  control: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 2px 10px rgba(0, 0, 0, 0.16)',
} as const;

export const TOUCH_TARGET_SIZE = 44;

/** Each weight is its own family, because Android does not select custom fonts by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 32, letterSpacing: -0.7 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  stat: {
    fontFamily: fonts.bold,
    fontSize: 21,
    lineHeight: 26,
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
  largeStat: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.9,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_TITLE_LENGTH = 32;

/** A long name gets a smaller heading, which leaves room in the sheet for the content. */
export function getTitleVariant(name: string): TextVariant {
  return name.length > MAX_TITLE_LENGTH ? 'sheetTitle' : 'title';
}

export function useTheme(): Theme {
  return useColorSchemeName() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
