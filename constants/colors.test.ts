import { describe, expect, it } from 'vitest';

import { DARK_THEME, LIGHT_THEME, TONES } from '@/constants/colors';

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme contrast', ({ colors, tints }) => {
  describe.each(TONES)('%s', (tone) => {
    it.each([
      ['the background', colors.background],
      ['a surface', colors.surface],
      ['its own tint', tints[tone]],
      ['onPrimary', colors.onPrimary],
    ])('reaches 4.5:1 against %s', (_name, otherColor) => {
      expect(getContrastRatio(colors[tone], otherColor)).toBeGreaterThanOrEqual(4.5);
    });

    it('keeps body text at 4.5:1 on its tint', () => {
      expect(getContrastRatio(colors.text, tints[tone])).toBeGreaterThanOrEqual(4.5);
    });
  });

  it.each(['controlTrack', 'controlThumb'] as const)('keeps text at 4.5:1 on %s', (name) => {
    expect(getContrastRatio(colors.text, colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'] as const)('outlines controls at 3:1 on %s', (name) => {
    expect(getContrastRatio(colors.controlBorder, colors[name])).toBeGreaterThanOrEqual(3);
  });
});
