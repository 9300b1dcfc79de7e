import { describe, expect, it } from 'vitest';

import { createIdSequence, getEndKms } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute } from '@/__tests__/support/route-factories';
import { createPlanData } from '@/lib/plan/create-plan';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

describe('createPlanData', () => {
  it("copies the route's stages and stops", () => {
    const route = buildLoadedRoute({ stageEndKms: [12, 30] });

    expect(createPlanData(route, CREATED_AT, createIdSequence()).stages).toMatchObject([
      { startKm: 0, endKm: 12, overnightPoiId: route.pois[0].id },
      { startKm: 12, endKm: 30, overnightPoiId: null },
    ]);
  });

  it('joins a route stage under 1 km with its neighbour', () => {
    const route = buildLoadedRoute({ stageEndKms: [12, 12.5, 29.6, 30] });

    expect(getEndKms(createPlanData(route, CREATED_AT, createIdSequence()))).toEqual([12, 30]);
  });
});
