import { describe, expect, it } from 'vitest';

import { buildBooking, buildPlan, getEndKms } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import { getBookingMismatch } from '@/lib/plan/bookings';
import { createStage, linkStages } from '@/lib/plan/plan-stage';
import { resolvePlan } from '@/lib/plan/resolve-plan';

const route = buildLoadedRoute({ stageEndKms: [10, 20, 30, 40] });
const [hut10, hut20, hut30] = route.pois;

/** The same route with a new length; a null kilometre removes that hut. */
function buildUpdatedRoute(distanceKm: number, hutKms: (number | null)[], isLoop = false) {
  const pois = hutKms.flatMap((routeKm, index) =>
    routeKm === null ? [] : [buildPoi({ id: route.pois[index].id, routeKm })],
  );
  return buildLoadedRoute({ stageEndKms: [distanceKm], pois, isLoop });
}

describe('resolvePlan', () => {
  it('returns an equal plan for an unchanged route', () => {
    const plan = buildPlan({ route, stageOverrides: { 1: { overnightPoiId: null } } });

    expect(resolvePlan(route, plan)).toEqual(plan);
  });

  it('moves stage ends to the new kilometres of their POIs', () => {
    const plan = resolvePlan(buildUpdatedRoute(44, [12, 21, 35]), buildPlan({ route }));

    expect(getEndKms(plan)).toEqual([12, 21, 35, 44]);
  });

  it('scales a stage end without a POI between its neighbours', () => {
    const storedPlan = buildPlan({ route, stageOverrides: { 1: { overnightPoiId: null } } });

    const plan = resolvePlan(buildUpdatedRoute(44, [12, 21, 36]), storedPlan);

    expect(getEndKms(plan)).toEqual([12, 24, 36, 44]);
  });

  it('clears the stop of a night whose POI was removed', () => {
    const plan = resolvePlan(buildUpdatedRoute(40, [10, null, 30]), buildPlan({ route }));

    expect(plan.stages[1]).toMatchObject({ endKm: 20, overnightPoiId: null });
  });

  it('detaches only the POI that moved out of order', () => {
    const plan = resolvePlan(buildUpdatedRoute(40, [35, 20, 30]), buildPlan({ route }));

    const expectedPoiIds = [null, hut20.id, hut30.id, null];
    expect(plan.stages.map((stage) => stage.overnightPoiId)).toEqual(expectedPoiIds);
  });

  it('keeps the stops of two nights that a new line brings together', () => {
    const plan = resolvePlan(buildUpdatedRoute(30, [10, 9.9, 20]), buildPlan({ route }));

    expect(plan.stages.slice(0, 2)).toMatchObject([
      { endKm: 10, overnightPoiId: hut10.id },
      { endKm: 11, overnightPoiId: hut20.id },
    ]);
  });

  it('keeps a stop that comes within 1 km of the finish', () => {
    const plan = resolvePlan(buildUpdatedRoute(30.4, [10, 20, 30]), buildPlan({ route }));

    expect(plan.stages[2]).toMatchObject({ endKm: 29.4, overnightPoiId: hut30.id });
  });

  it('restores the stage ends of a plan saved on a line that is then removed', () => {
    const savedPlan = resolvePlan(buildUpdatedRoute(30, [10, 10, 20]), buildPlan({ route }));

    expect(resolvePlan(route, savedPlan)).toEqual(buildPlan({ route }));
  });

  it('keeps a booking matched to its moved hut', () => {
    const booking = buildBooking({ poiId: hut10.id });
    const storedPlan = buildPlan({ route, stageOverrides: { 0: { booking } } });

    const [stage] = resolvePlan(buildUpdatedRoute(50, [14, 26, 39]), storedPlan).stages;

    expect(stage).toMatchObject({ endKm: 14, booking });
    expect(getBookingMismatch(stage, booking.date)).toBeNull();
  });

  it('moves the start of a loop with its POI', () => {
    const stages = linkStages([createStage('a', 30, hut10.id), createStage('b', 40, hut20.id)]);
    const storedPlan = buildPlan({ route, sectionStartKm: 20, startPoiId: hut20.id, stages });

    const plan = resolvePlan(buildUpdatedRoute(50, [11, 23, 39], true), storedPlan);

    expect([plan.sectionStartKm, ...getEndKms(plan)]).toEqual([23, 38, 50]);
  });

  it('moves both ends of a section with their POIs', () => {
    const storedPlan = buildPlan({
      route,
      startPoiId: hut10.id,
      sectionStartKm: 10,
      sectionDistanceKm: 20,
      stages: [createStage('a', 20, hut30.id)],
    });

    const plan = resolvePlan(buildUpdatedRoute(50, [11, 23, 39]), storedPlan);

    expect(plan).toMatchObject({ sectionStartKm: 11, sectionDistanceKm: 28, routeDistanceKm: 50 });
  });

  it('keeps the booked night when the route becomes too short for every stage', () => {
    const storedPlan = buildPlan({ route, stageOverrides: { 0: { booking: buildBooking() } } });

    const { stages } = resolvePlan(buildUpdatedRoute(2.5, []), storedPlan);

    expect(stages.map((stage) => stage.booking?.reference)).toEqual(['AB-123', undefined]);
  });
});
