import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildPlan,
  getEndKms,
  type PlanOptions,
} from '@/__tests__/support/plan-factories';
import {
  buildId,
  buildLoadedRoute,
  buildPoi,
  getRoutePosition,
} from '@/__tests__/support/route-factories';
import type { Poi } from '@/lib/api/generated/types.gen';
import { refuseEdit } from '@/lib/plan/edit-result';
import { suggestStops } from '@/lib/plan/suggest-stops';

function getSuggestion(stageEndKms: number[], pois: Partial<Poi>[], options: PlanOptions = {}) {
  const route = buildLoadedRoute({ stageEndKms, pois: pois.map(buildPoi) });
  const result = suggestStops(buildPlan({ route, startDate: '2027-08-09', ...options }), route);
  if (result.status === 'refused') throw new Error(`Suggest was refused: ${result.reason}`);
  return { endKms: getEndKms(result.plan), outcomes: result.outcomes };
}

describe('suggestStops', () => {
  it('requires a start date', () => {
    expect(suggestStops(buildPlan(), buildLoadedRoute())).toEqual(refuseEdit('startDateRequired'));
  });

  it('moves a night to the lodging nearest the target', () => {
    const suggestion = getSuggestion([15, 40], [{ routeKm: 15 }, { routeKm: 21, type: 'lodging' }]);

    expect(suggestion).toEqual({ endKms: [21, 40], outcomes: ['moved'] });
  });

  it.each([14, 26])('accepts a hut at km %i, exactly 30%% from the target', (routeKm) => {
    expect(getSuggestion([20, 40], [{ routeKm }]).outcomes).toEqual(['moved']);
  });

  it.each<[string, Partial<Poi>]>([
    ['under 70% of the target', { routeKm: 13.9 }],
    ['over 130% of the target', { routeKm: 26.1 }],
    ['closed that month', { routeKm: 20, seasonOpen: [6, 7] }],
    ['with an unknown season', { routeKm: 20, seasonOpen: [] }],
    ['that is a campsite', { routeKm: 20, type: 'camp' }],
    ['over 2 km from the line', { routeKm: 20, distanceFromLineM: 2100 }],
  ])('keeps and marks the night when the only POI is one %s', (_, poi) => {
    expect(getSuggestion([10, 40], [poi])).toEqual({ endKms: [10, 40], outcomes: ['noLodging'] });
  });

  it('checks the month of each night, not of the start', () => {
    const pois = [
      { routeKm: 20, seasonOpen: [8] },
      { routeKm: 40, seasonOpen: [8] },
      { routeKm: 43, seasonOpen: [9] },
    ];

    const { endKms } = getSuggestion([20, 40, 60], pois, { startDate: '2027-08-31' });

    expect(endKms).toEqual([20, 43, 60]);
  });

  it('divides the distance by walking days, without rest days', () => {
    const stageOverrides = { 0: { restDayCount: 2 } };

    const { endKms } = getSuggestion([10, 40], [{ routeKm: 10 }, { routeKm: 20 }], {
      stageOverrides,
    });

    expect(endKms).toEqual([20, 40]);
  });

  it('accepts a worse first night when that gives the second one lodging', () => {
    const pois = [{ routeKm: 20 }, { routeKm: 24 }, { routeKm: 48 }];

    expect(getSuggestion([20, 40, 60], pois).endKms).toEqual([24, 48, 60]);
  });

  it('does not lengthen the last day beyond 130% of the target', () => {
    const suggestion = getSuggestion([20, 40, 60], [{ routeKm: 15 }, { routeKm: 30 }]);

    expect(suggestion).toEqual({ endKms: [15, 40, 60], outcomes: ['moved', 'noLodging'] });
  });

  it('keeps the present stop over other lodging at the same kilometre', () => {
    const pois = [{ routeKm: 20 }, { routeKm: 20, id: buildId(7) }];
    const stageOverrides = { 0: { overnightPoiId: buildId(7) } };

    expect(getSuggestion([20, 40], pois, { stageOverrides }).outcomes).toEqual(['unchanged']);
  });

  it('keeps both nights around a round-trip day', () => {
    const pois = [{ routeKm: 20 }, { routeKm: 26, ...getRoutePosition(20) }, { routeKm: 40 }];

    const suggestion = getSuggestion([20, 26, 60], pois);

    expect(suggestion).toEqual({ endKms: [20, 26, 60], outcomes: ['unchanged', 'stayKept'] });
  });

  it('never moves a booked night', () => {
    const stageOverrides = { 0: { booking: buildBooking() } };

    const suggestion = getSuggestion([15, 40], [{ routeKm: 15 }, { routeKm: 20 }], {
      stageOverrides,
    });

    expect(suggestion).toEqual({ endKms: [15, 40], outcomes: ['unchanged'] });
  });

  it('marks a booked night that does not qualify', () => {
    const stageOverrides = { 0: { booking: buildBooking() } };

    const suggestion = getSuggestion([10, 40], [{ routeKm: 10 }, { routeKm: 20 }], {
      stageOverrides,
    });

    expect(suggestion).toEqual({ endKms: [10, 40], outcomes: ['bookingKept'] });
  });
});
