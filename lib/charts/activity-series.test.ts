import { describe, expect, it } from 'vitest';

import { buildPoint } from '@/__tests__/support/geo-factories';
import { buildActivitySeries } from '@/lib/charts/activity-series';
import { getValueRange } from '@/lib/charts/chart-geometry';

/** Returns 1 km walked at 3.6 km/h. */
function buildWalk({ startM = 0, startSec = 0, segmentIndex = 0 } = {}) {
  return Array.from({ length: 51 }, (_, index) => ({
    ...buildPoint(startM + index * 20, 0, 1000),
    t: (startSec + index * 20) * 1000,
    accM: 5,
    segmentIndex,
  }));
}

describe('buildActivitySeries', () => {
  it('counts no distance across a pause', () => {
    const points = [
      ...buildWalk(),
      ...buildWalk({ startM: 6000, startSec: 1500, segmentIndex: 1 }),
    ];

    expect(buildActivitySeries(points)?.line.distanceKm).toBeCloseTo(2);
  });

  it('shows moving speed, which a rest does not change', () => {
    const points = [...buildWalk(), ...buildWalk({ startM: 1020, startSec: 4600 })];

    const speedRange = getValueRange(buildActivitySeries(points)!.speeds);

    expect(speedRange).toEqual([expect.closeTo(3.6), expect.closeTo(3.6)]);
  });

  it('has no speeds for a track without times', () => {
    const points = buildWalk().map((point) => ({ ...point, t: null }));

    expect(buildActivitySeries(points)).toMatchObject({ speeds: [], averageSpeedKmh: null });
  });

  it('is null for a single point', () => {
    expect(buildActivitySeries(buildWalk().slice(0, 1))).toBeNull();
  });
});
