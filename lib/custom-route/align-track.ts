import { min, range, sum } from 'd3-array';

import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { locateOnTrack } from '@/lib/custom-route/exact-track';
import type { RouteCandidate } from '@/lib/custom-route/route-candidates';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { getLastPoint, getPointAtKm, sliceLine } from '@/lib/geo/line-queries';
import { projectPoint } from '@/lib/geo/project-point';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';

export type TrackMismatch =
  | { reason: 'elsewhere'; separationKm: number }
  | { reason: 'partial' | 'tooLong'; trackKm: number };

export type TrackAlignment =
  | { status: 'aligned'; line: RouteLine; isReversed: boolean }
  | { status: 'rejected'; mismatch: TrackMismatch };

const SAMPLE_FRACTIONS = range(101).map((index) => index / 100);
/** Added to the outline's tolerance, because a trek has variants and several trailheads. */
const MATCH_RADIUS_M = 2000;
/** A track that starts or ends this close to the outline's end is not trimmed or rotated. */
const SAME_END_RADIUS_M = 300;
const MIN_MATCHED_SHARE = 0.7;
const MIN_LENGTH_RATIO = 0.7;
const MAX_LENGTH_RATIO = 1.5;

/** Returns the first candidate that aligns with `outline`, or else the most likely one. */
export function alignBestCandidate(
  outline: LoadedRoute,
  candidates: RouteCandidate[],
): { candidate: RouteCandidate; alignment: TrackAlignment } {
  const results = candidates.map((candidate) => ({
    candidate,
    alignment: alignTrack(outline, candidate.line),
  }));
  return results.find(({ alignment }) => alignment.status === 'aligned') ?? results[0];
}

/** Gives `track` the direction, start and finish of `outline`, or says why it is another route. */
export function alignTrack(outline: LoadedRoute, track: RouteLine): TrackAlignment {
  const radiusM = outline.lineToleranceM + MATCH_RADIUS_M;
  const samples = SAMPLE_FRACTIONS.map((fraction) =>
    getPointAtKm(outline.line, fraction * outline.distanceKm),
  );
  const distancesM = samples.map((sample) => projectPoint(track, sample).distanceM);
  const matchedCount = distancesM.filter((distanceM) => distanceM <= radiusM).length;
  if (matchedCount === 0) {
    return rejectTrack({ reason: 'elsewhere', separationKm: (min(distancesM) ?? 0) / 1000 });
  }

  const endGapM = outline.isLoop
    ? getDistanceM(track.points[0], getLastPoint(track))
    : Math.max(distancesM[0], distancesM[distancesM.length - 1]);
  const isPartial =
    endGapM > radiusM ||
    matchedCount < samples.length * MIN_MATCHED_SHARE ||
    track.distanceKm < outline.distanceKm * MIN_LENGTH_RATIO;
  if (isPartial) return rejectTrack({ reason: 'partial', trackKm: track.distanceKm });

  const forward = outline.isLoop ? rotateLoop(track, samples[0]) : track;
  const reversed = createRouteLine([...forward.points].reverse());
  const isReversed = getOrderErrorKm(reversed, samples) < getOrderErrorKm(forward, samples);
  const directed = isReversed ? reversed : forward;
  const line = outline.isLoop ? directed : trimToOutline(directed, outline.line);
  if (line.distanceKm > outline.distanceKm * MAX_LENGTH_RATIO) {
    return rejectTrack({ reason: 'tooLong', trackKm: track.distanceKm });
  }
  return { status: 'aligned', line, isReversed };
}

function rejectTrack(mismatch: TrackMismatch): TrackAlignment {
  return { status: 'rejected', mismatch };
}

/** Near 0 when `track` passes `samples` in their order. */
function getOrderErrorKm(track: RouteLine, samples: GeoPoint[]): number {
  return sum(SAMPLE_FRACTIONS, (fraction, index) =>
    Math.abs(locateOnTrack(track, samples[index], fraction).routeKm - fraction * track.distanceKm),
  );
}

function rotateLoop(track: RouteLine, start: GeoPoint): RouteLine {
  if (getDistanceM(track.points[0], start) <= SAME_END_RADIUS_M) return track;
  const startKm = projectPoint(track, start).routeKm;
  const head = sliceLine(track, startKm, track.distanceKm).points;
  return createRouteLine(head.concat(sliceLine(track, 0, startKm).points));
}

/** Removes what a longer trail adds before the outline's start and after its finish. */
function trimToOutline(track: RouteLine, outlineLine: RouteLine): RouteLine {
  function locateEndKm(fraction: 0 | 1): number {
    const outlineEnd = getPointAtKm(outlineLine, fraction * outlineLine.distanceKm);
    const trackEndKm = fraction * track.distanceKm;
    const gapM = getDistanceM(getPointAtKm(track, trackEndKm), outlineEnd);
    if (gapM <= SAME_END_RADIUS_M) return trackEndKm;
    return locateOnTrack(track, outlineEnd, fraction).routeKm;
  }

  return createRouteLine(sliceLine(track, locateEndKm(0), locateEndKm(1)).points);
}
