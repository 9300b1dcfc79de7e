import { describe, expect, it } from 'vitest';

import { findRapidAscents } from '@/lib/plan/sleeping-altitude';

function getFlaggedAltitudes(altitudesM: (number | null)[], restDayCounts: number[] = []) {
  const nights = altitudesM.map((altM, index) => ({
    altM,
    restDayCount: restDayCounts[index] ?? 0,
  }));
  const flags = findRapidAscents(nights);
  return altitudesM.filter((_, index) => flags[index]);
}

describe('findRapidAscents', () => {
  it('accepts a climb with two acclimatisation nights', () => {
    expect(getFlaggedAltitudes([2610, 3440, 3440, 3860, 4410, 4410, 4930, 5164])).toEqual([]);
  });

  it('flags nights that outpace 450 m a night above 3,000 m', () => {
    expect(getFlaggedAltitudes([2610, 3440, 3860, 4410, 4930])).toEqual([4410, 4930]);
  });

  it('counts rest days as acclimatisation', () => {
    expect(getFlaggedAltitudes([3440, 3860, 4410, 4930], [1])).toEqual([]);
  });

  it('flags a gain of over 600 m even after a long rest', () => {
    expect(getFlaggedAltitudes([3440, 4280], [5])).toEqual([4280]);
  });

  it('ignores low nights and nights of unknown altitude', () => {
    expect(getFlaggedAltitudes([800, 2900, null])).toEqual([]);
  });
});
