import { describe, expect, it } from 'vitest';

import { getDistanceTicks, getElevationTicks } from '@/lib/charts/axes';

describe('getElevationTicks', () => {
  it.each([
    { min: 1010, max: 2480, expectedTicks: [1000, 1500, 2000, 2500] },
    { min: 3310, max: 8320, expectedTicks: [2500, 5000, 7500, 10_000] },
    { min: -390, max: 120, expectedTicks: [-400, -200, 0, 200] },
    { min: -6, max: 900, expectedTicks: [0, 500, 1000] },
    { min: 500, max: 500, expectedTicks: [500, 550] },
  ])('encloses $min to $max in round values', ({ min, max, expectedTicks }) => {
    expect(getElevationTicks(min, max)).toEqual(expectedTicks);
  });
});

describe('getDistanceTicks', () => {
  it('leaves room for the label of the total', () => {
    expect(getDistanceTicks(16.7, 7)).toEqual([0, 5, 10]);
  });

  it('is empty for a distance of 0', () => {
    expect(getDistanceTicks(0, 7)).toEqual([]);
  });
});
