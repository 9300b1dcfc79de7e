import { describe, expect, it } from 'vitest';

import { buildRoute } from '@/__tests__/support/discover-factories';
import { formatElevationChange, formatDayRange, formatSeason } from '@/lib/catalog/route-labels';
import { MONTHS } from '@/lib/catalog/route-traits';
import { createFormatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT('en');
const format = createFormatter(t, 'metric');

describe('formatElevationChange', () => {
  it('is exact on a track', () => {
    expect(formatElevationChange(createFormatter(t, 'imperial'), buildRoute(), 1000)).toBe(
      '3,281 ft',
    );
  });

  it('is approximate on an outline', () => {
    expect(formatElevationChange(format, buildRoute({ lineToleranceM: 800 }), 8989)).toBe(
      '≈9,000 m',
    );
  });

  it('is a dash without altitudes', () => {
    expect(formatElevationChange(format, buildRoute({ profileM: [] }), 0)).toBe('–');
  });
});

describe('formatDayRange', () => {
  it('collapses equal bounds', () => {
    expect(formatDayRange(t, { minDays: 1, maxDays: 1 })).toBe('1 day');
  });
});

describe('formatSeason', () => {
  it('names twelve months as the whole year', () => {
    expect(formatSeason(t, format, MONTHS)).toBe('All year');
  });
});
