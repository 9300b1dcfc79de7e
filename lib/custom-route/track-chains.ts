import { greatest, sort, sum } from 'd3-array';

import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { getLastPoint } from '@/lib/geo/line-queries';
import { projectPoint } from '@/lib/geo/project-point';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';

/** A continuous part of one GPX track or route. */
export interface TrackPart {
  name: string | null;
  /** Index of the source line in the GPX document. */
  lineIndex: number;
  line: RouteLine;
}

/** Parts in walking order, each starting where the previous one ends. */
export type TrackChain = TrackPart[];

interface MeasuredChain {
  chain: TrackChain;
  distanceKm: number;
}

const EMPTY_CHAIN: MeasuredChain = { chain: [], distanceKm: 0 };
/** Ends this close are the same location. */
const SAME_LOCATION_RADIUS_M = 250;
/** The largest gap that is bridged, such as the walk across a village between two days. */
export const MAX_GAP_M = 2000;
/** A gap must also be small in relation to the tracks that it joins. */
export const MAX_GAP_SHARE = 0.2;
const JUNCTION_RADIUS_M = 50;
const MIN_LOOP_KM = 1;
const MAX_CHAIN_COUNT = 50;

/** Joins consecutive parts. Side trips and variants become chains of their own. Longest first. */
export function buildTrackChains(parts: TrackPart[]): TrackChain[] {
  let remainingParts = orientParts(parts);
  const predecessors = new Map(
    remainingParts.map((part, index, all) => [
      part,
      all.slice(0, index).filter((previous) => isContinuation(previous, part)),
    ]),
  );

  const chains: TrackChain[] = [];
  while (remainingParts.length > 0 && chains.length < MAX_CHAIN_COUNT) {
    const chain = findLongestChain(remainingParts, predecessors);
    chains.push(chain);
    remainingParts = remainingParts.filter((part) => !chain.includes(part));
  }
  const mergedChains = mergeChains([...chains, ...remainingParts.map((part) => [part])]);
  return sort(mergedChains, (chain) => -getChainDistanceKm(chain)).slice(0, MAX_CHAIN_COUNT);
}

export function getChainDistanceKm(chain: TrackChain): number {
  return sum(chain, (part) => part.line.distanceKm);
}

/** Returns the straight distance from each part to the next. */
export function getGapsM(chain: TrackChain): number[] {
  return chain.slice(1).map((part, index) => getDistanceM(getEnd(chain[index]), getStart(part)));
}

function getStart(part: TrackPart): GeoPoint {
  return part.line.points[0];
}

function getEnd(part: TrackPart): GeoPoint {
  return getLastPoint(part.line);
}

function isOnPart(part: TrackPart, point: GeoPoint): boolean {
  return projectPoint(part.line, point).distanceM <= JUNCTION_RADIUS_M;
}

/** A part that starts on `previous`, short of its end, is a branch and not the next stage. */
function isContinuation(previous: TrackPart, next: TrackPart): boolean {
  const gapM = getDistanceM(getEnd(previous), getStart(next));
  if (gapM <= SAME_LOCATION_RADIUS_M) return true;
  const shorterPartM = Math.min(previous.line.distanceKm, next.line.distanceKm) * 1000;
  const maxGapM = Math.min(MAX_GAP_M, shorterPartM * MAX_GAP_SHARE);
  return gapM <= maxGapM && !isOnPart(previous, getStart(next));
}

/** Nothing is appended to a closed chain, or a loop stored as `trk` and `rte` would double. */
function isClosedChain(chain: TrackChain): boolean {
  const gapM = getDistanceM(getStart(chain[0]), getEnd(chain[chain.length - 1]));
  return gapM <= SAME_LOCATION_RADIUS_M && getChainDistanceKm(chain) >= MIN_LOOP_KM;
}

/** Reverses a part that was drawn towards the previous one, unless it is a variant of it. */
function orientParts(parts: TrackPart[]): TrackPart[] {
  const orientedParts = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    const previous = orientedParts[orientedParts.length - 1];
    const isBackwards =
      getDistanceM(getEnd(previous), getEnd(part)) <= SAME_LOCATION_RADIUS_M &&
      !isContinuation(previous, part) &&
      projectPoint(previous.line, getStart(part)).distanceM > SAME_LOCATION_RADIUS_M;
    orientedParts.push(
      isBackwards ? { ...part, line: createRouteLine([...part.line.points].reverse()) } : part,
    );
  }
  return orientedParts;
}

/** Finds the longest path through `parts` that keeps their file order. */
function findLongestChain(
  parts: TrackPart[],
  predecessors: Map<TrackPart, TrackPart[]>,
): TrackChain {
  const openChainsByLastPart = new Map<TrackPart, MeasuredChain>();
  let longest = EMPTY_CHAIN;
  for (const part of parts) {
    const prefixes = (predecessors.get(part) ?? []).map((last) => openChainsByLastPart.get(last));
    const prefix = greatest(prefixes, (measured) => measured?.distanceKm) ?? EMPTY_CHAIN;
    const extended = {
      chain: [...prefix.chain, part],
      distanceKm: prefix.distanceKm + part.line.distanceKm,
    };
    if (!isClosedChain(extended.chain)) openChainsByLastPart.set(part, extended);
    if (longest === EMPTY_CHAIN || extended.distanceKm > longest.distanceKm) longest = extended;
  }
  return longest.chain;
}

/** Joins chains that the file lists out of order, as in "Day 1, Day 10, Day 2". */
function mergeChains(chains: TrackChain[]): TrackChain[] {
  const mergedChains = new Set(chains.map((chain) => [...chain]));

  function findTail(head: TrackChain): TrackChain | undefined {
    if (isClosedChain(head)) return undefined;
    const lastPart = head[head.length - 1];
    return [...mergedChains].find(
      (chain) => chain !== head && isContinuation(lastPart, chain[0]) && !isClosedChain(chain),
    );
  }

  for (const head of mergedChains) {
    for (let tail = findTail(head); tail; tail = findTail(head)) {
      head.push(...tail);
      mergedChains.delete(tail);
    }
  }
  return [...mergedChains];
}
