import { describe, expect, it } from 'vitest';

import { buildLineThrough, buildTarget, START_MS } from '@/__tests__/support/navigation-factories';
import { buildLoadedRoute, buildPoi, getRoutePosition } from '@/__tests__/support/route-factories';
import { computeGuidance } from '@/lib/navigation/guidance';

function getGuidance(routeKm, { target = buildTarget(), offsetM = 0, nowMs = START_MS } = {}) {
  const position = getRoutePosition(routeKm, offsetM);
  return computeGuidance(target, { routeKm, position, fitness: 'medium', nowMs });
}

function buildTargetWithPois(pois) {
  return buildTarget({ route: buildLoadedRoute({ pois: pois.map(buildPoi) }) });
}

describe('computeGuidance', () => {
  it('gives the distance, ascent and time to the end of the day', () => {
    expect(getGuidance(5)).toMatchObject({
      remainingKm: 10,
      remainingAscentM: 400,
      remainingSec: 10_800,
      arrivalMs: Date.parse('2027-08-09T09:00:00Z'),
    });
  });

  it('keeps the chosen day when the hiker starts before it', () => {
    const guidance = getGuidance(12, { target: buildTarget({ stageIndex: 1 }) });

    expect(guidance).toMatchObject({ day: { dayNumber: 2 }, remainingKm: 18 });
  });

  it.each([
    [14.9, false],
    [14.96, true],
    [15.4, true],
  ])('at km %d of a 15 km day, isDayFinished is %s', (routeKm, expected) => {
    expect(getGuidance(routeKm).isDayFinished).toBe(expected);
  });

  it('moves to the next day when the hiker walks on', () => {
    expect(getGuidance(16)).toMatchObject({ day: { dayNumber: 2 }, remainingKm: 14 });
  });

  it('includes the rest of the walk to a hut beside the line', () => {
    const target = buildTargetWithPois([{ routeKm: 15, distanceFromLineM: 600 }]);

    expect(getGuidance(15, { target, offsetM: 200 }).remainingKm).toBeCloseTo(0.4, 3);
  });

  it.each([
    [12, true],
    [0, false],
  ])('at tonight’s hut with progress at km %d, isDayFinished is %s', (routeKm, expected) => {
    const input = { routeKm, position: getRoutePosition(15), fitness: 'medium', nowMs: START_MS };

    expect(computeGuidance(buildTarget(), input).isDayFinished).toBe(expected);
  });

  it('finds the next water and hut, with the detour to each', () => {
    const target = buildTargetWithPois([
      { routeKm: 4, type: 'water' },
      { routeKm: 7, type: 'water', distanceFromLineM: 250 },
      { routeKm: 9 },
    ]);

    expect(getGuidance(5, { target })).toMatchObject({
      nextWater: { distanceKm: 2.25 },
      nextHut: { distanceKm: 4 },
    });
  });

  it('gives the sunset at the end of the day', () => {
    expect(new Date(getGuidance(5).sunsetMs).toISOString()).toMatch(/^2027-08-09T18:4\d/);
  });

  it.each([
    ['15:30', false],
    ['16:00', true],
    ['20:00', true],
  ])('with 3 hours to go at %s UTC, isArrivalAfterSunset is %s', (time, expected) => {
    const nowMs = Date.parse(`2027-08-09T${time}:00Z`);

    expect(getGuidance(5, { nowMs }).isArrivalAfterSunset).toBe(expected);
  });

  it('gives no sunset under the midnight sun', () => {
    const target = buildTarget();
    const planRoute = { ...target.planRoute, line: buildLineThrough([[3500], [3545]]) };

    expect(getGuidance(5, { target: { ...target, planRoute } })).toMatchObject({
      sunsetMs: null,
      isArrivalAfterSunset: false,
    });
  });
});

describe('computeGuidance on an outline', () => {
  const target = buildTarget({ route: buildLoadedRoute({ lineToleranceM: 1000 }) });

  it('never gives less than the straight distance to the stop', () => {
    expect(getGuidance(15, { target, offsetM: 550 }).remainingKm).toBeCloseTo(0.55, 3);
  });

  it.each([
    [14.84, false],
    [14.86, true],
    [15.39, true],
  ])('on the line at km %d of a 15 km day, isDayFinished is %s', (routeKm, expected) => {
    expect(getGuidance(routeKm, { target }).isDayFinished).toBe(expected);
  });

  it.each([
    [390, true],
    [410, false],
  ])('%d m to the side of the stop, isDayFinished is %s', (offsetM, expected) => {
    expect(getGuidance(15, { target, offsetM }).isDayFinished).toBe(expected);
  });

  it('does not finish the day on the line beside a hut that lies 350 m from it', () => {
    const pois = [buildPoi({ routeKm: 15, distanceFromLineM: 350 })];
    const route = buildLoadedRoute({ lineToleranceM: 1000, pois });

    expect(getGuidance(15, { target: buildTarget({ route }) }).isDayFinished).toBe(false);
  });

  it('keeps the day when the position projects 900 m past its end', () => {
    expect(getGuidance(15.9, { target }).day.dayNumber).toBe(1);
  });
});
