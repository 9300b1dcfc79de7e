import { describe, expect, it } from 'vitest';

import { buildTarget } from '@/__tests__/support/navigation-factories';
import { i18n } from '@/lib/i18n/i18n';
import { formatFreeActivityName, formatPlanActivityName } from '@/lib/navigation/navigation-text';

describe('activity names', () => {
  const [day] = buildTarget().days;

  it('names a day after its overnight stop', () => {
    expect(formatPlanActivityName(1, day, i18n.t)).toBe('Day 1 to Hut 15');
  });

  it('omits a stop name that would exceed 120 characters', () => {
    expect(formatPlanActivityName(1, { ...day, toName: 'x'.repeat(120) }, i18n.t)).toBe('Day 1');
  });

  it.each([
    [11, 'Morning hike'],
    [12, 'Afternoon hike'],
    [18, 'Evening hike'],
  ])('names a hike without a plan that starts at %d:00', (hour, expectedName) => {
    expect(formatFreeActivityName(new Date(2027, 7, 9, hour), i18n.t)).toBe(expectedName);
  });
});
