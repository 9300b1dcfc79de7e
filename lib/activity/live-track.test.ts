import { describe, expect, it } from 'vitest';

import { buildFix, buildFixes } from '@/__tests__/support/navigation-factories';
import { computeActivityStats, getActivityStats } from '@/lib/activity/activity-stats';
import {
  closeSegment,
  countSharedPoints,
  createLiveTrack,
  getTrackPoints,
  sampleFix,
} from '@/lib/activity/live-track';
import { splitTrackSegments } from '@/lib/activity/track-segments';

function sampleFixes(fixes, track = createLiveTrack([])) {
  return fixes.reduce(sampleFix, track);
}

describe('sampleFix', () => {
  it.each([
    [9, 14, 1],
    [11, 5, 2],
    [0, 15, 2],
  ])('after %d m and %d s, the track has %d points', (offsetM, elapsedSec, expectedCount) => {
    expect(sampleFixes([buildFix(), buildFix({ offsetM, elapsedSec })]).pointCount).toBe(
      expectedCount,
    );
  });

  it('starts an unconnected line after a closed segment', () => {
    const pausedTrack = closeSegment(sampleFixes(buildFixes(5)));

    const track = sampleFix(pausedTrack, buildFix({ routeKm: 5, elapsedSec: 900 }));

    expect(splitTrackSegments(getTrackPoints(track)).map(({ length }) => length)).toEqual([3, 1]);
  });

  it('counts no distance when the receiver corrects its position by 8 km', () => {
    const track = sampleFixes([buildFix({ routeKm: 8 }), buildFix({ elapsedSec: 5 })]);

    expect(getActivityStats(track.stats).distanceKm).toBe(0);
  });

  it('keeps the statistics that computeActivityStats gives for its points', () => {
    const track = sampleFixes(buildFixes(200, (index) => ({ altM: 1000 + index })));

    expect(getActivityStats(track.stats)).toEqual(computeActivityStats(getTrackPoints(track)));
  });
});

describe('getTrackPoints', () => {
  it('returns the points from startIndex on', () => {
    const fixes = buildFixes(7);

    expect(getTrackPoints(sampleFixes(fixes), 2)).toMatchObject([fixes[4], fixes[6]]);
  });
});

describe('countSharedPoints', () => {
  const fixes = buildFixes(11);
  const baseTrack = sampleFixes(fixes.slice(0, 5));

  it('returns the length of the earlier version after an append', () => {
    expect(countSharedPoints(baseTrack, sampleFixes(fixes.slice(5), baseTrack))).toBe(3);
  });

  it('returns the length of the common prefix of two diverging versions', () => {
    const trackWithGap = sampleFixes(fixes.slice(9), baseTrack);

    expect(countSharedPoints(trackWithGap, sampleFixes(fixes.slice(5), baseTrack))).toBe(3);
  });
});
