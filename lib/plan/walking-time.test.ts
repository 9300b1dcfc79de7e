import { describe, expect, it } from 'vitest';

import { estimateWalkingSec } from '@/lib/plan/walking-time';

describe('estimateWalkingSec', () => {
  it('adds half the vertical time to a longer flat time', () => {
    const effort = { distanceKm: 16, ascentM: 400, descentM: 800 };

    expect(estimateWalkingSec(effort, 'medium')).toBe(5 * 3600);
  });

  it('adds half the flat time to a longer vertical time', () => {
    const effort = { distanceKm: 8, ascentM: 1600, descentM: 0 };

    expect(estimateWalkingSec(effort, 'medium')).toBe(5 * 3600);
  });

  it.each([
    ['low', 4500],
    ['high', 3060],
  ] as const)('scales one hour for %s fitness to %i s', (fitness, expectedSec) => {
    expect(estimateWalkingSec({ distanceKm: 4, ascentM: 0, descentM: 0 }, fitness)).toBe(
      expectedSec,
    );
  });
});
