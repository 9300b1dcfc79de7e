import { describe, expect, it } from 'vitest';

import { buildLoadedPlan } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';

describe('buildItinerary', () => {
  it('names each day after the stops at its ends', () => {
    const { days } = buildLoadedPlan({
      stageOverrides: { 1: { overnightPoiId: null, customStopName: 'Wild camp' } },
    });

    expect(days.map((day) => [day.fromName, day.toName])).toEqual([
      [null, 'Hut 15'],
      ['Hut 15', 'Wild camp'],
      ['Wild camp', null],
    ]);
  });

  it('finishes a loop at its start', () => {
    const pois = [buildPoi({ routeKm: 0, name: 'Village' })];

    const { days } = buildLoadedPlan({ route: buildLoadedRoute({ pois, isLoop: true }) });

    expect(days[2].toName).toBe('Village');
  });

  it('counts rest days in day numbers and dates', () => {
    const stageOverrides = { 0: { restDayCount: 2 } };

    const { days } = buildLoadedPlan({ startDate: '2027-08-30', stageOverrides });

    expect(days[1]).toMatchObject({ dayNumber: 4, date: '2027-09-02' });
  });

  it('gives stage ascents that add up to the route', () => {
    const route = buildLoadedRoute({ getAltitudeM: (km) => 1500 + 400 * Math.sin(km) });

    const { days } = buildLoadedPlan({ route });

    expect(days.reduce((sum, day) => sum + day.ascentM, 0)).toBeCloseTo(route.line.ascentM, 6);
  });

  it('warns by how much a stage exceeds maxDailyKm', () => {
    const { days } = buildLoadedPlan({ route: buildLoadedRoute({ stageEndKms: [28, 48] }) });

    expect(days.map((day) => day.limitWarnings)).toEqual([
      [{ limit: 'distance', excessKm: 8 }],
      [],
    ]);
  });

  it('warns by how much a stage exceeds 1,500 m of ascent', () => {
    const route = buildLoadedRoute({ stageEndKms: [16, 31], getAltitudeM: (km) => 100 * km });

    const { days } = buildLoadedPlan({ route });

    expect(days.map((day) => day.limitWarnings)).toEqual([[{ limit: 'ascent', excessM: 100 }], []]);
  });

  it('measures the longest stretch without water or a hut near the path', () => {
    const pois = [
      buildPoi({ routeKm: 3, type: 'water' }),
      buildPoi({ routeKm: 6, type: 'viewpoint' }),
      buildPoi({ routeKm: 8, type: 'water', distanceFromLineM: 1500 }),
      buildPoi({ routeKm: 12 }),
    ];

    const { days } = buildLoadedPlan({ route: buildLoadedRoute({ pois }) });

    expect(days.map((day) => day.longestWaterGapKm)).toEqual([9, 15, 15]);
  });

  it('reports the month in which a stop is closed', () => {
    const { days } = buildLoadedPlan({ startDate: '2027-09-30' });

    expect(days.map((day) => day.closedMonth)).toEqual([null, 10, null]);
  });

  it('reports a stop that closes during a rest day', () => {
    const stageOverrides = { 0: { restDayCount: 1 } };

    expect(buildLoadedPlan({ startDate: '2027-09-30', stageOverrides }).days[0].closedMonth).toBe(
      10,
    );
  });
});
