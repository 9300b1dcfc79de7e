/** A colour with a meaning. `colors[tone]` is its foreground and `tints[tone]` its pale fill. */
export const TONES = [
  'primary',
  'success',
  'info',
  'warning',
  'danger',
  'neutral',
  'text',
  'textMuted',
] as const;

export type Tone = (typeof TONES)[number];

export type ColorName =
  | Tone
  | 'background'
  | 'surface'
  | 'border'
  | 'controlBorder'
  | 'controlTrack'
  | 'controlThumb'
  | 'onPrimary'
  | 'glass'
  | 'scrim';

export interface Theme {
  scheme: 'light' | 'dark';
  /** `onPrimary` is the text colour on a solid fill of any tone. */
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

const PALETTE = {
  paper: { base: '#f1e9da', raised: '#fbf7ef', line: '#e0d6c2', outline: '#8d826c' },
  charcoal: {
    base: '#1b1a17',
    raised: '#282622',
    line: '#403c35',
    outline: '#7d7566',
    thumb: '#5a544a',
  },
  terracotta: { 100: '#fee1d3', 300: '#e88a68', 700: '#b0452a', 900: '#42312a' },
  moss: { 100: '#e1e4d0', 300: '#9db57a', 700: '#48652f', 900: '#373b2d' },
  slate: { 100: '#dde4e5', 300: '#86aac4', 700: '#36607f', 900: '#33393c' },
  ochre: { 100: '#f1e2bc', 300: '#d8b65e', 700: '#7f5d0c', 900: '#413a28' },
  garnet: { 100: '#f2dcd7', 300: '#e08e92', 700: '#97373f', 900: '#433231' },
  heather: { 100: '#e8dfe2', 300: '#b59cba', 700: '#6f5874', 900: '#3b3539' },
  ink: { 100: '#e8dfcd', 300: '#ebe3d3', 700: '#27231a', 900: '#36332d' },
  stone: { 100: '#eae2d1', 300: '#a89e8a', 700: '#6b6250', 900: '#35322c' },
} as const;

function getToneColors(shade: 100 | 300 | 700 | 900): Record<Tone, string> {
  return {
    primary: PALETTE.terracotta[shade],
    success: PALETTE.moss[shade],
    info: PALETTE.slate[shade],
    warning: PALETTE.ochre[shade],
    danger: PALETTE.garnet[shade],
    neutral: PALETTE.heather[shade],
    text: PALETTE.ink[shade],
    textMuted: PALETTE.stone[shade],
  };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: {
    ...getToneColors(700),
    background: PALETTE.paper.base,
    surface: PALETTE.paper.raised,
    border: PALETTE.paper.line,
    controlBorder: PALETTE.paper.outline,
    controlTrack: PALETTE.paper.line,
    controlThumb: PALETTE.paper.raised,
    onPrimary: '#ffffff',
    glass: `${PALETTE.paper.raised}eb`,
    scrim: '#000000',
  },
  tints: getToneColors(100),
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: {
    ...getToneColors(300),
    background: PALETTE.charcoal.base,
    surface: PALETTE.charcoal.raised,
    border: PALETTE.charcoal.line,
    controlBorder: PALETTE.charcoal.outline,
    controlTrack: PALETTE.stone[900],
    controlThumb: PALETTE.charcoal.thumb,
    onPrimary: PALETTE.charcoal.base,
    glass: `${PALETTE.charcoal.raised}eb`,
    scrim: '#000000',
  },
  tints: getToneColors(900),
};
