import { describe, expect, it } from 'vitest';

import {
  buildFix,
  buildFixes,
  buildLineThrough,
  buildOffsetFixes,
  buildTarget,
  replayFixes,
} from '@/__tests__/support/navigation-factories';
import { buildLoadedRoute, buildPoi } from '@/__tests__/support/route-factories';
import { resumeOffRoute } from '@/lib/navigation/off-route';

function getOffRoute(fixes, target = buildTarget()) {
  return replayFixes(fixes, target).state.offRoute;
}

describe('off-route alert', () => {
  it.each([
    ['two fixes 150 m off', [150, 150], 0],
    ['three fixes 150 m off', [150, 150, 150], 1],
    ['six fixes 150 m off', [150, 150, 150, 150, 150, 150], 1],
    ['three fixes 99 m off', [99, 99, 99], 0],
    ['a run broken by a fix within 100 m', [110, 110, 90, 110, 110], 0],
    ['a return to 90 m between two runs', [110, 110, 110, 90, 110, 110, 110], 1],
    ['a return to 49 m between two runs', [110, 110, 110, 49, 110, 110, 110], 2],
    ['a start 990 m off', [990, 990, 990], 1],
    ['an approach from 1,010 m off', [1010, 900, 800, 700], 0],
    ['leaving after an approach from 1,010 m off', [1010, 500, 200, 40, 150, 150, 150], 1],
  ])('counts the alerts for %s', (_, offsetsM, expectedCount) => {
    expect(getOffRoute(buildOffsetFixes(offsetsM)).alertCount).toBe(expectedCount);
  });

  it('alerts at the third fix of a sudden 150 m offset', () => {
    const fixes = buildFixes(5, (index) => ({ routeKm: 5, offsetM: index < 2 ? 0 : 150 }));

    expect(getOffRoute(fixes).alertCount).toBe(1);
  });

  it('does not alert at a 90° turn', () => {
    const target = buildTarget();
    const planRoute = { ...target.planRoute, line: buildLineThrough([[0], [1], [1, 1000]]) };
    const fixes = [
      buildFix({ routeKm: 0.99, offsetM: -5 }),
      buildFix({ routeKm: 1.01, elapsedSec: 15 }),
      buildFix({ routeKm: 1.02, offsetM: 15, elapsedSec: 30 }),
    ];

    expect(getOffRoute(fixes, { ...target, planRoute }).alertCount).toBe(0);
  });

  it('does not count a fix with accM over 50', () => {
    const fixes = buildFixes(3, (index) => ({
      routeKm: 5,
      offsetM: 150,
      accM: index === 1 ? 51 : 50,
    }));

    expect(getOffRoute(fixes).alertCount).toBe(0);
  });

  it('does not reset the count on a fix with accM over 50', () => {
    const fixes = buildOffsetFixes([150, 150, 0, 150]);
    fixes[2].accM = 51;

    expect(getOffRoute(fixes).alertCount).toBe(1);
  });

  it.each([
    [590, 0],
    [610, 1],
  ])('subtracts a tolerance of 500 m from an offset of %d m', (offsetM, expectedCount) => {
    const target = buildTarget({ route: buildLoadedRoute({ lineToleranceM: 500 }) });

    expect(getOffRoute(buildOffsetFixes(Array(3).fill(offsetM)), target).alertCount).toBe(
      expectedCount,
    );
  });
});

describe('off-route alert near a hut 600 m from the line', () => {
  const pois = [
    buildPoi({ routeKm: 8, distanceFromLineM: 600 }),
    buildPoi({ routeKm: 15, distanceFromLineM: 600 }),
  ];
  const route = buildLoadedRoute({ pois });

  it('does not alert on the walk to tonight’s hut', () => {
    const fixes = buildFixes(101, (index) => ({ routeKm: 15, offsetM: index * 6 }));

    expect(getOffRoute(fixes, buildTarget({ route })).alertCount).toBe(0);
  });

  it('does not alert on the walk back next morning', () => {
    const fixes = buildFixes(101, (index) => ({ routeKm: 15, offsetM: 600 - index * 6 }));

    expect(getOffRoute(fixes, buildTarget({ route, stageIndex: 1 })).alertCount).toBe(0);
  });

  it('alerts over 700 m from the hut', () => {
    const fixes = buildFixes(3, () => ({ routeKm: 15, offsetM: -110 }));

    expect(getOffRoute(fixes, buildTarget({ route })).alertCount).toBe(1);
  });

  it('alerts on the walk to a hut that is not an overnight stop', () => {
    const fixes = buildFixes(101, (index) => ({ routeKm: 8, offsetM: index * 6 }));

    expect(getOffRoute(fixes, buildTarget({ route })).alertCount).toBe(1);
  });
});

describe('resumeOffRoute', () => {
  it('arms again from the first fix after a pause', () => {
    expect(resumeOffRoute(getOffRoute(buildOffsetFixes([0]))).status).toBe('pending');
  });

  it('stays off route across a pause', () => {
    expect(resumeOffRoute(getOffRoute(buildOffsetFixes([150, 150, 150]))).status).toBe('offRoute');
  });
});
