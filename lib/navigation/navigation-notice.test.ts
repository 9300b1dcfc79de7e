import { describe, expect, it } from 'vitest';

import {
  buildFix,
  buildOffsetFixes,
  buildTarget,
  replayFixes,
  START_MS,
} from '@/__tests__/support/navigation-factories';
import { buildLoadedRoute, buildPoi, getRoutePosition } from '@/__tests__/support/route-factories';
import { computeGuidance } from '@/lib/navigation/guidance';
import { getNoticeBeforeStart, getNoticeWhileRecording } from '@/lib/navigation/navigation-notice';

const route = buildLoadedRoute({ pois: [buildPoi({ routeKm: 15, distanceFromLineM: 600 })] });

function getNotice(
  fixes,
  { stageIndex = 0, hasAlerts = true, silenceSec = 0, lineToleranceM = 0, pois = route.pois } = {},
) {
  const target = buildTarget({ route: { ...route, lineToleranceM, pois }, stageIndex });
  const sequence = replayFixes(fixes, target);
  const nowMs = START_MS + silenceSec * 1000;
  const guidance = computeGuidance(target, {
    routeKm: sequence.state.progress.routeKm,
    position: sequence.state.filter.lastAcceptedFix,
    fitness: 'medium',
    nowMs,
  });
  const recording = { sequence, hasAlerts, lastSignalAtMs: START_MS };
  return getNoticeWhileRecording(recording, { planRoute: target.planRoute, guidance }, nowMs);
}

function buildCourse(distanceM, compassPoint) {
  return { distanceM: expect.closeTo(distanceM, 0), compassPoint };
}

describe('getNoticeWhileRecording', () => {
  it('waits for GPS before the first fix', () => {
    expect(getNotice([])).toEqual({ kind: 'waitingForGps' });
  });

  it('shows nothing on the route', () => {
    expect(getNotice(buildOffsetFixes([0]), { silenceSec: 59 })).toBeNull();
  });

  it('shows weak GPS after 60 s without a fix', () => {
    expect(getNotice(buildOffsetFixes([0]), { silenceSec: 60 })).toEqual({ kind: 'weakGps' });
  });

  it('shows weak GPS instead of the alert', () => {
    const fixes = [...buildOffsetFixes([150, 150, 150]), buildFix({ elapsedSec: 90, accM: 80 })];

    expect(getNotice(fixes)).toEqual({ kind: 'weakGps' });
  });

  it('gives the distance and direction back when off route', () => {
    expect(getNotice(buildOffsetFixes([150, 150, 150]))).toMatchObject({
      kind: 'offRoute',
      course: buildCourse(150, 'west'),
    });
  });

  it('shows no alert without premium', () => {
    expect(getNotice(buildOffsetFixes([150, 150, 150]), { hasAlerts: false })).toBeNull();
  });

  it('gives the distance to the route after a start far from it', () => {
    expect(getNotice(buildOffsetFixes([-3000]))).toMatchObject({
      kind: 'farFromRoute',
      course: buildCourse(3000, 'east'),
    });
  });

  it('points to tonight’s hut on the walk to it', () => {
    expect(getNotice([buildFix({ routeKm: 15, offsetM: 200 })])).toMatchObject({
      kind: 'approachingStop',
      course: buildCourse(400, 'east'),
    });
  });

  it('points to tonight’s hut from 1 km away on an outline', () => {
    const fixes = [buildFix({ routeKm: 15, offsetM: -300 })];

    expect(getNotice(fixes, { lineToleranceM: 1000 })).toMatchObject({
      kind: 'approachingStop',
      course: buildCourse(900, 'east'),
    });
  });

  it('points to last night’s hut and to the path next morning', () => {
    expect(getNotice([buildFix({ routeKm: 15, offsetM: 200 })], { stageIndex: 1 })).toMatchObject({
      kind: 'leavingStop',
      stopCourse: buildCourse(400, 'east'),
      course: buildCourse(200, 'west'),
    });
  });

  it('finishes the day at the hut', () => {
    const fixes = [
      buildFix({ routeKm: 15 }),
      buildFix({ routeKm: 15, offsetM: 590, elapsedSec: 600 }),
    ];

    expect(getNotice(fixes)).toMatchObject({ kind: 'dayFinished', course: null });
  });

  it('still points to the hut when an outline’s day finishes 300 m from it', () => {
    const fixes = [buildFix({ routeKm: 15.3 })];
    const pois = [buildPoi({ routeKm: 15 })];

    expect(getNotice(fixes, { lineToleranceM: 1000, pois })).toMatchObject({
      kind: 'dayFinished',
      course: buildCourse(300, 'south'),
    });
  });
});

describe('getNoticeBeforeStart', () => {
  const { planRoute } = buildTarget();

  it('shows nothing within 1 km of the route', () => {
    expect(getNoticeBeforeStart(planRoute, getRoutePosition(5, 900))).toBeNull();
  });

  it('gives the distance to the route from further away', () => {
    expect(getNoticeBeforeStart(planRoute, getRoutePosition(-2))).toMatchObject({
      kind: 'farFromRoute',
      course: buildCourse(2000, 'north'),
    });
  });
});
