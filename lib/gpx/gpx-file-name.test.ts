import { describe, expect, it } from 'vitest';

import { buildGpxFileName, getTitleFromFileName } from '@/lib/gpx/gpx-file-name';

describe('buildGpxFileName', () => {
  it.each([
    ['Day 1: Flégère → Lac Blanc', 'Day-1-Flégère-Lac-Blanc.gpx'],
    ['../../notes/a\\b', 'notes-a-b.gpx'],
    ['麥理浩徑', '麥理浩徑.gpx'],
    ['⛰️ ...', 'Hutline.gpx'],
    ['山'.repeat(120), `${'山'.repeat(60)}.gpx`],
  ])('converts %s', (title, expectedName) => {
    expect(buildGpxFileName(title)).toBe(expectedName);
  });
});

describe('getTitleFromFileName', () => {
  it('removes extensions and underscores', () => {
    expect(getTitleFromFileName('Larch_Valley__A.GPX.xml')).toBe('Larch Valley A');
  });
});
