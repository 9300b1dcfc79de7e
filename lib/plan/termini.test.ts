import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import { createRouteLine } from '@/lib/geo/route-line';
import { isClockwise, isOutAndBack, listTermini } from '@/lib/plan/termini';

describe('listTermini', () => {
  it('lists stops, transport and unnamed stage ends once each', () => {
    const pois = [
      buildPoi({ routeKm: 4, type: 'transport', name: 'Station' }),
      buildPoi({ routeKm: 8, type: 'water' }),
      buildPoi({ routeKm: 15 }),
    ];
    const route = buildLoadedRoute({ pois });

    const termini = listTermini(route, buildPlan({ route }));

    const expectedLabels = [0, 'Station', 'Hut 15', 30, 45];
    expect(termini.map(({ poi, routeKm }) => poi?.name ?? routeKm)).toEqual(expectedLabels);
  });
});

describe('isClockwise', () => {
  const northThenEast = [
    { lat: 46, lon: 8, altM: null },
    { lat: 47, lon: 8, altM: null },
    { lat: 47, lon: 9, altM: null },
  ];

  it('is true for a loop that turns right', () => {
    expect(isClockwise(createRouteLine(northThenEast))).toBe(true);
  });

  it('is false for a loop that turns left', () => {
    expect(isClockwise(createRouteLine([...northThenEast].reverse()))).toBe(false);
  });
});

describe('isOutAndBack', () => {
  function buildLine(lats: number[], lons: number[]) {
    return createRouteLine(lats.map((lat, index) => ({ lat, lon: lons[index], altM: null })));
  }

  it('is true for a line that returns along itself', () => {
    expect(isOutAndBack(buildLine([46, 46.1, 46], [8, 8, 8]))).toBe(true);
  });

  it('is false for a figure of eight, whose area is also zero', () => {
    expect(isOutAndBack(buildLine([46, 46.1, 46, 46.1, 46], [8, 8.1, 8.1, 8, 8]))).toBe(false);
  });
});
