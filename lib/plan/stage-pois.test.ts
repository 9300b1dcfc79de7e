import { describe, expect, it } from 'vitest';

import { buildPlan } from '@/__tests__/support/plan-factories';
import { buildPoi } from '@/__tests__/support/route-factories';
import type { Poi } from '@/lib/api/generated/types.gen';
import { findNightStops, findSplitStops, findStagePois } from '@/lib/plan/stage-pois';

function findFirstStagePois(pois: Partial<Poi>[], lineToleranceM = 0) {
  const plan = buildPlan({ startDate: '2027-08-09' });
  return findStagePois({ pois: pois.map(buildPoi), lineToleranceM }, plan, 0);
}

describe('findStagePois', () => {
  it('omits a POI over 2 km from the line', () => {
    expect(findFirstStagePois([{ distanceFromLineM: 2001 }])).toEqual([]);
  });

  it('subtracts lineToleranceM from the detour', () => {
    expect(findFirstStagePois([{ distanceFromLineM: 2500 }], 800)).toMatchObject([
      { detourM: 1700 },
    ]);
  });

  it('gives the change to the length of the day', () => {
    const stagePois = findFirstStagePois([{ routeKm: 11 }, { routeKm: 20 }]);

    expect(stagePois.map(({ distanceChangeKm }) => distanceChangeKm)).toEqual([-4, 5]);
  });

  it('gives the opening in the month of the night', () => {
    const stagePois = findFirstStagePois([
      { seasonOpen: [8] },
      { seasonOpen: [7] },
      { seasonOpen: [] },
    ]);

    expect(stagePois.map(({ opening }) => opening)).toEqual(['open', 'closed', 'unknown']);
  });

  it('flags a POI that would leave a stage under 1 km', () => {
    expect(findFirstStagePois([{ routeKm: 29.5 }])).toMatchObject([{ canBeOvernightStop: false }]);
  });
});

describe('stop lists', () => {
  const pois = [0.5, 2, 9, 12, 15, 16, 19, 22, 28].map((routeKm) => buildPoi({ routeKm }));
  const source = { pois, lineToleranceM: 0 };

  it('offers a night the six nearest stops, in walking order', () => {
    const stops = findNightStops(source, buildPlan(), 0);

    expect(stops.map(({ poi }) => poi.routeKm)).toEqual([9, 12, 15, 16, 19, 22]);
  });

  it('offers a split only the stops that leave both parts 1 km', () => {
    const stops = findSplitStops(source, buildPlan(), 0);

    expect(stops.map(({ poi }) => poi.routeKm)).toEqual([2, 9, 12]);
  });
});
