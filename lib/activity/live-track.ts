import {
  accumulateStats,
  INITIAL_STATS_STATE,
  type StatsState,
} from '@/lib/activity/activity-stats';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { LocationFix } from '@/lib/navigation/location-fix';

const SAMPLE_DISTANCE_M = 10;
const SAMPLE_INTERVAL_SEC = 15;
/** A faster move is the receiver correcting its position, not travel. */
const MAX_TRAVEL_SPEED_M_PER_SEC = 100;

interface PointNode {
  point: TrackPoint;
  previous: PointNode | null;
}

/** An immutable track. Its points are a linked list, so appending costs the same at any length. */
export interface LiveTrack {
  lastNode: PointNode | null;
  pointCount: number;
  /** True when the next point starts a new segment. */
  isSegmentClosed: boolean;
  stats: StatsState;
}

const EMPTY_TRACK: LiveTrack = {
  lastNode: null,
  pointCount: 0,
  isSegmentClosed: true,
  stats: INITIAL_STATS_STATE,
};

function appendPoint(track: LiveTrack, point: TrackPoint): LiveTrack {
  return {
    lastNode: { point, previous: track.lastNode },
    pointCount: track.pointCount + 1,
    isSegmentClosed: false,
    stats: accumulateStats(track.stats, point),
  };
}

export function closeSegment(track: LiveTrack): LiveTrack {
  return { ...track, isSegmentClosed: true };
}

/** Returns a track of `points` whose next point starts a new segment. */
export function createLiveTrack(points: readonly TrackPoint[]): LiveTrack {
  return closeSegment(points.reduce(appendPoint, EMPTY_TRACK));
}

/** Appends `fix` if it starts a segment, or is 10 m or 15 s from the last point. */
export function sampleFix(track: LiveTrack, fix: LocationFix): LiveTrack {
  if (track.lastNode === null) return appendPoint(track, { ...fix, segmentIndex: 0 });

  const lastPoint = track.lastNode.point;
  const distanceM = getDistanceM(lastPoint, fix);
  const elapsedSec = (fix.t - (lastPoint.t ?? 0)) / 1000;
  if (track.isSegmentClosed || distanceM > MAX_TRAVEL_SPEED_M_PER_SEC * Math.max(1, elapsedSec)) {
    return appendPoint(track, { ...fix, segmentIndex: lastPoint.segmentIndex + 1 });
  }
  if (distanceM < SAMPLE_DISTANCE_M && elapsedSec < SAMPLE_INTERVAL_SEC) return track;
  return appendPoint(track, { ...fix, segmentIndex: lastPoint.segmentIndex });
}

/** Returns the points from `startIndex` on, in time proportional to their count. */
export function getTrackPoints(track: LiveTrack, startIndex = 0): TrackPoint[] {
  const points: TrackPoint[] = [];
  let node = track.lastNode;
  while (node !== null && points.length < track.pointCount - startIndex) {
    points.push(node.point);
    node = node.previous;
  }
  return points.reverse();
}

/** Returns the length of the prefix that two versions of one track have in common. */
export function countSharedPoints(first: LiveTrack, second: LiveTrack): number {
  let firstNode = first.lastNode;
  let secondNode = second.lastNode;
  let count = Math.max(first.pointCount, second.pointCount);
  while (firstNode !== secondNode) {
    if (count <= first.pointCount) firstNode = firstNode?.previous ?? null;
    if (count <= second.pointCount) secondNode = secondNode?.previous ?? null;
    count--;
  }
  return count;
}
