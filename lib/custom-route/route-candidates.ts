import { max, maxIndex, sum } from 'd3-array';

import {
  buildTrackChains,
  getChainDistanceKm,
  getGapsM,
  MAX_GAP_M,
  MAX_GAP_SHARE,
  type TrackChain,
  type TrackPart,
} from '@/lib/custom-route/track-chains';
import { getDistanceM } from '@/lib/geo/geo-point';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';
import { GpxError } from '@/lib/gpx/gpx-error';
import type { GpxDocument, GpxLine, GpxPoint } from '@/lib/gpx/gpx-types';
import { MIN_STAGE_KM } from '@/lib/plan/plan-limits';

/** One interpretation of a GPX file as a single line. */
export interface RouteCandidate {
  /** The name of its first track. */
  name: string | null;
  line: RouteLine;
  /** The indexes of its tracks in the document's `lines`. */
  lineIndexes: number[];
  /** Where each of its tracks ends; the last value is `line.distanceKm`. */
  trackEndKms: number[];
  /** The longest straight line that was added between two tracks. */
  maxGapM: number;
  /** True for the candidate that joins every track in file order, across any gap. */
  isWholeFile: boolean;
}

export const MAX_TRACK_COUNT = 1000;
export const MAX_WAYPOINT_COUNT = 10_000;
export const MAX_ROUTE_KM = 10_000;
const MIN_DOMINANT_SHARE = 0.75;

/** Returns at least one candidate, the most likely first. Throws `GpxError`. */
export function findRouteCandidates(
  document: GpxDocument,
  excludedLineIndexes: readonly number[] = [],
): RouteCandidate[] {
  const parts = document.lines.flatMap((line, lineIndex) =>
    excludedLineIndexes.includes(lineIndex) ? [] : splitIntoParts(line, lineIndex),
  );
  if (parts.length === 0) throw new GpxError('noLine', 'document has no line of 2 or more points');
  assertCount('track count', parts.length, MAX_TRACK_COUNT);
  assertCount('waypoint count', document.waypoints.length, MAX_WAYPOINT_COUNT);

  const chains = buildTrackChains(parts);
  const candidates = chains.flatMap(addDominantPart).map((chain) => createCandidate(chain, false));
  if (chains.length > 1 && hasOnlyTransferGaps(parts)) {
    candidates.push(createCandidate(parts, true));
  }

  const validCandidates = candidates.filter(
    ({ line }) => line.distanceKm >= MIN_STAGE_KM && line.distanceKm <= MAX_ROUTE_KM,
  );
  if (validCandidates.length > 0) return validCandidates;
  const { distanceKm } = candidates[0].line;
  throw new GpxError(
    distanceKm < MIN_STAGE_KM ? 'tooShort' : 'tooLong',
    `distanceKm must be within [${MIN_STAGE_KM}, ${MAX_ROUTE_KM}], got ${distanceKm}`,
  );
}

/** Returns the candidate with the most tracks in `lineIndexes` and the fewest others. */
export function findClosestCandidate(
  candidates: RouteCandidate[],
  lineIndexes: number[],
): RouteCandidate {
  const scores = candidates.map((candidate) =>
    sum(candidate.lineIndexes, (lineIndex) => (lineIndexes.includes(lineIndex) ? 1 : -1)),
  );
  return candidates[maxIndex(scores)];
}

function assertCount(label: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new GpxError('tooManyItems', `${label} must be at most ${maxCount}, got ${count}`);
  }
}

/** Segments of one track stay together unless they are more than `MAX_GAP_M` apart. */
function splitIntoParts({ name, points }: GpxLine, lineIndex: number): TrackPart[] {
  const pointGroups: GpxPoint[][] = [];
  let previous: GpxPoint | undefined;
  for (const point of clearPlaceholderAltitudes(points)) {
    const isNewPart =
      !previous ||
      (point.segmentIndex !== previous.segmentIndex && getDistanceM(previous, point) > MAX_GAP_M);
    if (isNewPart) pointGroups.push([]);
    pointGroups[pointGroups.length - 1].push(point);
    previous = point;
  }
  return pointGroups
    .filter((group) => group.length >= 2)
    .map((group) => ({ name, lineIndex, line: createRouteLine(group) }));
}

/** Route editors without terrain data write 0 for every altitude. */
function clearPlaceholderAltitudes(points: GpxPoint[]): GpxPoint[] {
  const isPlaceholder = points.every((point) => point.altM === 0);
  return isPlaceholder ? points.map((point) => ({ ...point, altM: null })) : points;
}

/** A track that meets a much longer one at its end may be a side trip, so both are offered. */
function addDominantPart(chain: TrackChain): TrackChain[] {
  const minDistanceKm = getChainDistanceKm(chain) * MIN_DOMINANT_SHARE;
  const dominantPart = chain.find((part) => part.line.distanceKm >= minDistanceKm);
  return dominantPart && chain.length > 1 ? [chain, [dominantPart]] : [chain];
}

/** Gaps that are small in relation to the whole file can be boat or bus transfers. */
function hasOnlyTransferGaps(parts: TrackPart[]): boolean {
  return sum(getGapsM(parts)) / 1000 <= getChainDistanceKm(parts) * MAX_GAP_SHARE;
}

function createCandidate(chain: TrackChain, isWholeFile: boolean): RouteCandidate {
  const line =
    chain.length === 1 ? chain[0].line : createRouteLine(chain.flatMap((part) => part.line.points));
  const trackEndKms: number[] = [];
  let pointCount = 0;
  for (const [index, part] of chain.entries()) {
    pointCount += part.line.points.length;
    if (part.lineIndex !== chain[index + 1]?.lineIndex) {
      trackEndKms.push(line.cumulativeDistancesKm[pointCount - 1]);
    }
  }
  const maxGapM = max(getGapsM(chain)) ?? 0;
  const lineIndexes = [...new Set(chain.map((part) => part.lineIndex))];
  return { name: chain[0].name, line, lineIndexes, trackEndKms, maxGapM, isWholeFile };
}
