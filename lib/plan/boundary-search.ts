import { bisector } from 'd3-array';

import type { KmRange } from '@/lib/geo/line-queries';
import { KM_EPSILON } from '@/lib/plan/plan-limits';

/** A possible end for one stage. */
export interface BoundaryCandidate {
  km: number;
  /** The length of the stage that ends here must be within [minStageKm, maxStageKm]. */
  minStageKm: number;
  maxStageKm: number;
  /** Added to the cost, in km². */
  penalty: number;
}

export interface BoundarySearch<T extends BoundaryCandidate> {
  stageCount: number;
  targetKm: number;
  /** `startRange` spans the kilometres at which the stage can start. */
  listCandidates(stageIndex: number, startRange: KmRange): T[];
}

/** The lowest-cost path to a stage end at `km`. The start of the plan has no `step`. */
interface SearchNode<T> {
  km: number;
  cost: number;
  step: { candidate: T; previousNode: SearchNode<T> } | null;
}

const nodeBisector = bisector((node: { km: number }) => node.km);

/** `previousNodes` is sorted by `km`. Returns null when none is at a permitted distance. */
function linkCandidate<T extends BoundaryCandidate>(
  previousNodes: SearchNode<T>[],
  candidate: T,
  targetKm: number,
): SearchNode<T> | null {
  const { km, minStageKm, maxStageKm, penalty } = candidate;
  const maxStartKm = km - minStageKm + KM_EPSILON;
  let previousNode: SearchNode<T> | null = null;
  let lowestCost = Infinity;
  let index = nodeBisector.left(previousNodes, km - maxStageKm - KM_EPSILON);
  for (; index < previousNodes.length && previousNodes[index].km <= maxStartKm; index++) {
    const cost = previousNodes[index].cost + (km - previousNodes[index].km - targetKm) ** 2;
    if (cost < lowestCost) {
      lowestCost = cost;
      previousNode = previousNodes[index];
    }
  }
  return previousNode && { km, cost: lowestCost + penalty, step: { candidate, previousNode } };
}

/**
 * Chooses one candidate per stage by dynamic programming, minimizing the penalties plus each
 * stage's squared deviation from `targetKm`. The last stage must have exactly one candidate.
 * Among equal candidates at one kilometre, the first listed wins.
 */
export function findCheapestBoundaries<T extends BoundaryCandidate>({
  stageCount,
  targetKm,
  listCandidates,
}: BoundarySearch<T>): T[] {
  let nodes: SearchNode<T>[] = [{ km: 0, cost: 0, step: null }];
  for (let stageIndex = 0; stageIndex < stageCount; stageIndex++) {
    const previousNodes = nodes;
    nodes = listCandidates(stageIndex, { startKm: nodes[0].km, endKm: nodes[nodes.length - 1].km })
      .sort((first, second) => first.km - second.km)
      .map((candidate) => linkCandidate(previousNodes, candidate, targetKm))
      .filter((node) => node !== null);
    if (nodes.length === 0) throw new Error(`No reachable candidate for stageIndex ${stageIndex}`);
  }

  const boundaries: T[] = [];
  for (let { step } = nodes[0]; step; step = step.previousNode.step)
    boundaries.push(step.candidate);
  return boundaries.reverse();
}
