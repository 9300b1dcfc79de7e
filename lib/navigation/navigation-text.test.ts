import { describe, expect, it } from 'vitest';

import { buildTarget } from '@/__tests__/support/navigation-factories';
import { i18n } from '@/lib/i18n/i18n';

import { formatActivityName } from './navigation-text';

describe('formatActivityName', () => {
  const [day] = buildTarget().days;

  it('names a day after its overnight stop', () => {
    expect(formatActivityName(day, new Date(), i18n.t)).toBe('Day 1 to Hut 15');
  });

  it('omits a stop name that would exceed 120 characters', () => {
    expect(formatActivityName({ ...day, toName: 'x'.repeat(120) }, new Date(), i18n.t)).toBe(
      'Day 1',
    );
  });

  it.each([
    [11, 'Morning hike'],
    [12, 'Afternoon hike'],
    [18, 'Evening hike'],
  ])('names a hike without a plan that starts at %d:00', (hour, expectedName) => {
    expect(formatActivityName(null, new Date(2027, 7, 9, hour), i18n.t)).toBe(expectedName);
  });
});
