import { max, pairs, range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import {
  buildFix,
  buildLineThrough,
  buildSequence,
  buildTarget,
  replayFixes,
  type RoutePosition,
} from '@/__tests__/support/navigation-factories';
import { buildPoi, getRoutePosition } from '@/__tests__/support/route-factories';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { createFixSequence } from '@/lib/navigation/fix-sequence';
import { restartRecorder } from '@/lib/navigation/recorder';

/** 5 km north, 2 km east and 5 km back south. */
const HORSESHOE = buildLineThrough([[0], [5], [5, 2000], [0, 2000]]);

function buildHorseshoeTarget(lineToleranceM = 1500) {
  const target = buildTarget();
  return { ...target, planRoute: { ...target.planRoute, line: HORSESHOE, lineToleranceM } };
}

/** Returns fixes 10 m and 10 s apart. */
function buildWalk(...positions: RoutePosition[]) {
  const path = buildLineThrough(positions);
  return range(Math.round(path.distanceKm * 100) + 1).map((index) =>
    buildFix({ ...getPointAtKm(path, index / 100), elapsedSec: index * 10 }),
  );
}

function trackRouteKms(fixes, target = buildHorseshoeTarget(), sequence = buildSequence(target)) {
  return fixes.map((fix) => {
    sequence = replayFixes([fix], target, sequence);
    return sequence.state.progress.routeKm;
  });
}

function getLongestStepKm(routeKms: number[]) {
  return max(pairs(routeKms, (previousKm, routeKm) => Math.abs(routeKm - previousKm)));
}

function getRouteKmAfterPause(fixes, [routeKm, offsetM]: RoutePosition) {
  const target = buildHorseshoeTarget();
  const sequence = createFixSequence(restartRecorder(replayFixes(fixes, target).state));
  return trackRouteKms([buildFix({ routeKm, offsetM, elapsedSec: 9000 })], target, sequence)[0];
}

describe('progress on an outline', () => {
  it('advances under 30 m per 10 m walked where the path cuts a corner', () => {
    const routeKms = trackRouteKms(buildWalk([3.9], [4], [5, 1000]));

    expect(getLongestStepKm(routeKms)).toBeLessThan(0.03);
  });

  it('retreats under 30 m per 10 m walked back across a corner', () => {
    const routeKms = trackRouteKms(buildWalk([5, 1000], [4]));

    expect(getLongestStepKm(routeKms)).toBeLessThan(0.03);
  });

  it('catches up by the end of a cut corner', () => {
    expect(trackRouteKms(buildWalk([4], [5, 1000])).at(-1)).toBeCloseTo(6, 1);
  });

  it('catches up within 2 km after a shortcut that skips 6 km', () => {
    expect(trackRouteKms(buildWalk([3], [3, 2000], [1, 2000])).at(-1)).toBeCloseTo(11, 2);
  });

  it('begins wherever the first fix lies', () => {
    expect(trackRouteKms([buildFix({ routeKm: 2, offsetM: 2000 })])[0]).toBeCloseTo(10, 2);
  });

  it('does not jump after a pause on a cut corner', () => {
    const fixes = buildWalk([4], [4.55, 550]);
    const expectedKm = trackRouteKms(fixes).at(-1);

    expect(getRouteKmAfterPause(fixes, [4.55, 550])).toBeCloseTo(expectedKm, 1);
  });

  it('jumps on returning from beyond the tolerance', () => {
    const routeKms = trackRouteKms(buildWalk([2], [2, 1500]), buildHorseshoeTarget(500));

    expect(routeKms.at(-1)).toBeCloseTo(10, 2);
  });

  it('jumps on reaching tonight’s stop by a shortcut', () => {
    const target = buildHorseshoeTarget();
    const overnightPoi = buildPoi(getRoutePosition(0, 2000));
    const days = [{ ...target.days[0], overnightPoi }];

    expect(trackRouteKms(buildWalk([0], [0, 2000]), { ...target, days }).at(-1)).toBeCloseTo(12, 2);
  });

  it('jumps after a ride during a pause', () => {
    expect(getRouteKmAfterPause(buildWalk([1.9], [2]), [2, 2000])).toBeCloseTo(10, 2);
  });
});

describe('progress on a track', () => {
  it('jumps at the end of a shortcut', () => {
    const routeKms = trackRouteKms(buildWalk([2], [2, 2000]), buildHorseshoeTarget(0));

    expect(routeKms.at(-1)).toBeCloseTo(10, 2);
  });
});
