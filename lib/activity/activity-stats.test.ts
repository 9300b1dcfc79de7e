import { describe, expect, it } from 'vitest';

import { buildFixes } from '@/__tests__/support/navigation-factories';
import { computeActivityStats } from '@/lib/activity/activity-stats';

/** By default the points are 20 m and 15 s apart. */
function buildPoints(count, getOptions = () => ({}), segmentIndex = 0) {
  return buildFixes(count, (index) => ({
    routeKm: index * 0.02,
    elapsedSec: index * 15,
    ...getOptions(index),
  })).map((fix) => ({ ...fix, segmentIndex }));
}

describe('computeActivityStats', () => {
  it('returns zeros for no points', () => {
    expect(computeActivityStats([])).toEqual({ distanceKm: 0, movingSec: 0, ascentM: 0 });
  });

  it('adds up a steady climb', () => {
    const points = buildPoints(51, (index) => ({ altM: 500 + index * 2 }));

    expect(computeActivityStats(points)).toEqual({ distanceKm: 1, movingSec: 750, ascentM: 100 });
  });

  it('counts no ascent for altitudes alternating between 498 and 502 m', () => {
    const points = buildPoints(51, (index) => ({ altM: index % 2 ? 502 : 498 }));

    expect(computeActivityStats(points).ascentM).toBe(0);
  });

  it('does not treat a missing altitude as 0', () => {
    const points = buildPoints(5, (index) => ({ altM: index % 2 ? 2000 : null }));

    expect(computeActivityStats(points).ascentM).toBe(0);
  });

  it('counts nothing across a pause', () => {
    const before = buildPoints(51, () => ({ altM: 500 }));
    const after = buildPoints(
      51,
      (index) => ({ routeKm: 6 + index * 0.02, elapsedSec: 1500 + index * 15, altM: 1500 }),
      1,
    );

    expect(computeActivityStats([...before, ...after])).toEqual({
      distanceKm: 2,
      movingSec: 1500,
      ascentM: 0,
    });
  });

  it('counts nothing for 30 minutes within 4 m of a bench', () => {
    const points = buildPoints(120, (index) => ({
      routeKm: 0.004 * Math.sin(index * 2),
      offsetM: 4 * Math.cos(index * 2),
    }));

    expect(computeActivityStats(points)).toEqual({ distanceKm: 0, movingSec: 0, ascentM: 0 });
  });

  it('counts no ascent for altitude noise at rest', () => {
    const points = buildPoints(120, (index) => ({ routeKm: 0, altM: index % 2 ? 506 : 494 }));

    expect(computeActivityStats(points).ascentM).toBe(0);
  });

  it('ignores displacement under twice the accuracy', () => {
    const points = buildPoints(20, (index) => ({ routeKm: index % 2 ? 0.059 : 0, accM: 30 }));

    expect(computeActivityStats(points).distanceKm).toBe(0);
  });

  it('counts a climb at 0.72 km/h as moving', () => {
    const points = buildPoints(41, (index) => ({ routeKm: index * 0.003 }));

    expect(computeActivityStats(points).movingSec).toBe(600);
  });

  it('excludes a gap slower than 0.5 km/h from moving time', () => {
    const points = buildPoints(4, (index) => ({ elapsedSec: [0, 15, 165, 180][index] }));

    expect(computeActivityStats(points).movingSec).toBe(30);
  });

  it('counts distance but no time for points without timestamps', () => {
    const points = buildPoints(51, () => ({ t: null, accM: null }));

    expect(computeActivityStats(points)).toEqual({ distanceKm: 1, movingSec: 0, ascentM: 0 });
  });
});
