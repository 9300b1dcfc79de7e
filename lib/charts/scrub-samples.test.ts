import { describe, expect, it } from 'vitest';

import { createChartScales } from '@/lib/charts/chart-geometry';
import { buildScrubSamples, findNearestSample } from '@/lib/charts/scrub-samples';

const PLOT = { left: 40, top: 0, right: 240, bottom: 100 };
const CLIMB = [
  { km: 0, value: 0 },
  { km: 20, value: 1000 },
];

function buildSamples(distanceKm = 20) {
  const scales = createChartScales(PLOT, distanceKm, [0, 1000]);
  return buildScrubSamples(CLIMB, scales, (km) => ({ lat: 0, lon: km * 9 }));
}

describe('findNearestSample', () => {
  it('gives the position in the chart and on the map', () => {
    expect(findNearestSample(buildSamples(), 90)).toEqual({
      km: 5,
      x: 90,
      y: 75,
      worldPoint: { x: 0.625, y: 0.5 },
    });
  });

  it('stops at the ends of the plot', () => {
    expect([-50, 900].map((x) => findNearestSample(buildSamples(), x).km)).toEqual([0, 20]);
  });

  it('finds a sample in a chart of no length', () => {
    expect(findNearestSample(buildSamples(0), 140).km).toBe(0);
  });
});
