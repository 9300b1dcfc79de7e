import { describe, expect, it } from 'vitest';

import { buildLoadedPlan, getAppliedPlan, getEndKms } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import { applyStageDraft, findDropTarget } from '@/lib/stage-editor/stage-draft';

const camp = buildPoi({ routeKm: 26, type: 'camp' });
const spring = buildPoi({ routeKm: 22, type: 'water' });
const pois = [buildPoi({ routeKm: 15 }), spring, camp, buildPoi({ routeKm: 30 })];
const { plan, planRoute } = buildLoadedPlan({ route: buildLoadedRoute({ pois }) });

describe('applyStageDraft', () => {
  it('moves the start past the saved end', () => {
    const result = applyStageDraft(plan, 1, { start: { km: 35 }, end: { km: 40 } });

    expect(getEndKms(getAppliedPlan(result))).toEqual([35, 40, 45]);
  });

  it('moves the end before the saved start', () => {
    const result = applyStageDraft(plan, 1, { start: { km: 5 }, end: { km: 10 } });

    expect(getEndKms(getAppliedPlan(result))).toEqual([5, 10, 45]);
  });

  it('keeps the overnight stop of an end that is back at its saved position', () => {
    const result = applyStageDraft(plan, 1, { end: { km: 30 } });

    expect(getAppliedPlan(result)).toEqual(plan);
  });

  it('refuses a stage under 1 km', () => {
    const result = applyStageDraft(plan, 1, { start: { km: 20 }, end: { km: 20.5 } });

    expect(result).toEqual({ status: 'refused', reason: 'stageTooShort' });
  });
});

describe('findDropTarget', () => {
  function dropHandle(km: number) {
    return findDropTarget(planRoute, plan, 1, { km, savedKm: 30, radiusKm: 0.4 });
  }

  it('snaps to a nearby overnight POI', () => {
    expect(dropHandle(25.7)).toEqual({ poi: camp });
  });

  it('returns to the saved position', () => {
    expect(dropHandle(30.3)).toEqual({ km: 30 });
  });

  it('does not snap to water', () => {
    expect(dropHandle(22.1)).toEqual({ km: 22.1 });
  });
});
