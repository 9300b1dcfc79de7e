import { describe, expect, it } from 'vitest';

import {
  buildFix,
  buildLineThrough,
  buildTarget,
  replayFixes,
} from '@/__tests__/support/navigation-factories';
import { buildLoadedRoute } from '@/__tests__/support/route-factories';
import { locateOnChangedPlan } from '@/lib/navigation/plan-change';

const previous = buildTarget({ stageIndex: 1 });

function locateHiker(routeKm, stageEndKms, line = previous.planRoute.line) {
  const { planRoute, days } = buildTarget({ route: buildLoadedRoute({ stageEndKms }) });
  const { state } = replayFixes([buildFix({ routeKm })], previous);
  return locateOnChangedPlan(previous, { planRoute: { ...planRoute, line }, days }, state);
}

describe('locateOnChangedPlan', () => {
  it.each([12, 15, 20, 30.3])('keeps the day from km 15 to 30 for a hiker at km %d', (routeKm) => {
    expect(locateHiker(routeKm, [7, 15, 30, 45]).day.stage).toMatchObject({
      startKm: 15,
      endKm: 30,
    });
  });

  it('selects the part of a split day that the hiker is in', () => {
    expect(locateHiker(25, [15, 22, 30, 45]).day.stage).toMatchObject({ startKm: 22, endKm: 30 });
  });

  it('follows the position when the plan starts somewhere else', () => {
    const { day, progress } = locateHiker(20, [15, 30], buildLineThrough([[15], [45]]));

    expect(day.dayNumber).toBe(1);
    expect(progress.routeKm).toBeCloseTo(5, 3);
  });

  it('measures progress along a new line without waiting for a fix', () => {
    const lineWithDetour = buildLineThrough([[0], [5], [5, 1000], [5], [45]]);

    expect(locateHiker(20, [17, 32, 47], lineWithDetour).progress.routeKm).toBeCloseTo(22, 2);
  });
});
