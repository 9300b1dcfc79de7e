import { pairs } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPoi } from '@/__tests__/support/route-factories';
import { getStageEndsFromDailyLimit, getStageEndsFromTracks } from '@/lib/custom-route/stage-ends';

describe('getStageEndsFromTracks', () => {
  it('joins a track under 1 km to its neighbour', () => {
    expect(getStageEndsFromTracks([0.4, 12, 12.5, 25, 25.3])).toEqual([12, 25.3]);
  });
});

describe('getStageEndsFromDailyLimit', () => {
  it('divides the distance equally without overnight POIs', () => {
    expect(getStageEndsFromDailyLimit(45, 20, [buildPoi({ routeKm: 18, type: 'water' })])).toEqual([
      15, 30, 45,
    ]);
  });

  it('ends each stage at the furthest hut within the limit', () => {
    const pois = [12, 18, 21, 33].map((routeKm) => buildPoi({ routeKm }));

    expect(getStageEndsFromDailyLimit(45, 20, pois)).toEqual([18, 33, 45]);
  });

  it('balances the last two stages', () => {
    const pois = [14, 19].map((routeKm) => buildPoi({ routeKm }));

    expect(getStageEndsFromDailyLimit(26, 20, pois)).toEqual([14, 26]);
  });

  it('always returns at most 400 stages of at least 1 km that end at the finish', () => {
    const distances = fc.double({ min: 1, max: 10_000, noNaN: true });
    const fractions = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));

    fc.assert(
      fc.property(
        distances,
        fc.integer({ min: 1, max: 60 }),
        fractions,
        (distanceKm, limitKm, poiFractions) => {
          const pois = poiFractions
            .sort((first, second) => first - second)
            .map((fraction) => buildPoi({ routeKm: fraction * distanceKm }));

          const endKms = getStageEndsFromDailyLimit(distanceKm, limitKm, pois);

          expect(endKms.length).toBeLessThanOrEqual(400);
          expect(endKms.at(-1)).toBe(distanceKm);
          expect(
            Math.min(...pairs([0, ...endKms], (first, second) => second - first)),
          ).toBeGreaterThan(0.999);
        },
      ),
      { seed: 1 },
    );
  });
});
