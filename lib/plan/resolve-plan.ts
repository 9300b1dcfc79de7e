import { maxIndex, minIndex } from 'd3-array';

import type { PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { clamp, interpolateNumber } from '@/lib/math';
import { getMaxStageCount, isSameKm, MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import { isWholeRoute, orientKm, toPlanKm, type PlanSection } from '@/lib/plan/plan-section';
import { getStageDistanceKm, linkStages } from '@/lib/plan/plan-stage';

/** A stage end whose new kilometre is known. */
interface Anchor {
  stageIndex: number;
  previousKm: number;
  km: number;
}

type RouteKmByPoiId = ReadonlyMap<string | null, number>;

function resolveSection(
  route: LoadedRoute,
  plan: PlanData,
  routeKmByPoiId: RouteKmByPoiId,
): PlanSection {
  const routeDistanceKm = route.line.distanceKm;
  const orientation = { direction: plan.direction, routeDistanceKm };
  const scale = routeDistanceKm / plan.routeDistanceKm;
  const minDistanceKm = Math.min(MIN_STAGE_KM, routeDistanceKm);

  const startPoiKm = plan.sectionStartKm > 0 ? routeKmByPoiId.get(plan.startPoiId) : undefined;
  const startKm =
    startPoiKm === undefined ? plan.sectionStartKm * scale : orientKm(orientation, startPoiKm);
  const sectionStartKm = route.isLoop
    ? startKm % routeDistanceKm
    : Math.min(startKm, routeDistanceKm - minDistanceKm);

  const maxDistanceKm = route.isLoop ? routeDistanceKm : routeDistanceKm - sectionStartKm;
  const longestSection = { ...orientation, sectionStartKm, sectionDistanceKm: maxDistanceKm };
  const reachesRouteEnd = route.isLoop
    ? isWholeRoute(plan)
    : isSameKm(plan.sectionStartKm + plan.sectionDistanceKm, plan.routeDistanceKm);
  if (reachesRouteEnd) return longestSection;

  const endPoiKm = routeKmByPoiId.get(plan.stages[plan.stages.length - 1].overnightPoiId);
  const poiDistanceKm =
    endPoiKm === undefined ? 0 : toPlanKm(longestSection, route.isLoop, endPoiKm);
  const requiredKm = Math.min(plan.stages.length * MIN_STAGE_KM, maxDistanceKm);
  const distanceKm = poiDistanceKm >= requiredKm ? poiDistanceKm : plan.sectionDistanceKm * scale;
  return { ...longestSection, sectionDistanceKm: clamp(distanceKm, requiredKm, maxDistanceKm) };
}

/** On a route that became too short for its stages, removes the shortest, booked ones last. */
function removeExcessStages(stages: PlanStage[], distanceKm: number): PlanStage[] {
  const remainingStages = [...stages];
  while (remainingStages.length > getMaxStageCount(distanceKm)) {
    const removedIndex = minIndex(remainingStages.slice(0, -1), (stage) =>
      stage.booking ? Number.MAX_VALUE : getStageDistanceKm(stage),
    );
    remainingStages.splice(removedIndex, 1);
  }
  return remainingStages;
}

/** Stops that a new line brings together, even in slightly the wrong order, are still in order. */
function canPrecede(first: Anchor, second: Anchor): boolean {
  return second.km >= first.km - MIN_STAGE_KM;
}

/** Returns all anchors from `start` to `end`, moved apart where a stage would be too short. */
function spaceAnchors(start: Anchor, poiAnchors: Anchor[], end: Anchor): Anchor[] {
  const anchors = [start];
  for (const anchor of poiAnchors) {
    const previous = anchors[anchors.length - 1];
    const minKm = previous.km + (anchor.stageIndex - previous.stageIndex) * MIN_STAGE_KM;
    const maxKm = end.km - (end.stageIndex - anchor.stageIndex) * MIN_STAGE_KM;
    anchors.push({ ...anchor, km: clamp(anchor.km, minKm, maxKm) });
  }
  return [...anchors, end];
}

/** Longest increasing subsequence, so that one misplaced POI does not invalidate the others. */
function selectOrderedAnchors(anchors: Anchor[]): Anchor[] {
  const isOrdered = anchors.every(
    (anchor, index) => index === 0 || canPrecede(anchors[index - 1], anchor),
  );
  if (isOrdered) return anchors;

  const chains: Anchor[][] = [[]];
  for (const anchor of anchors) {
    const prefixIndex = maxIndex(chains, (chain) =>
      chain.length === 0 || canPrecede(chain[chain.length - 1], anchor) ? chain.length : -1,
    );
    chains.push([...chains[prefixIndex], anchor]);
  }
  return chains[maxIndex(chains, (chain) => chain.length)];
}

/** Scales the stage ends between two anchors, keeping each stage at its minimum length. */
function scaleStagesBetween(stages: PlanStage[], from: Anchor, to: Anchor): PlanStage[] {
  const scaledStages: PlanStage[] = [];
  let startKm = from.km;
  for (let index = from.stageIndex + 1; index < to.stageIndex; index++) {
    const fraction = (stages[index].endKm - from.previousKm) / (to.previousKm - from.previousKm);
    const shiftKm = interpolateNumber(from.km - from.previousKm, to.km - to.previousKm, fraction);
    const maxEndKm = to.km - (to.stageIndex - index) * MIN_STAGE_KM;
    const endKm = clamp(stages[index].endKm + shiftKm, startKm + MIN_STAGE_KM, maxEndKm);
    scaledStages.push({ ...stages[index], endKm, overnightPoiId: null });
    startKm = endKm;
  }
  return [...scaledStages, { ...stages[to.stageIndex], endKm: to.km }];
}

/**
 * Fits a stored plan to the current version of its route, after a catalogue update or an exact
 * track. Stage ends follow their POIs and the others scale. The result is always a valid plan.
 */
export function resolvePlan<T extends PlanData>(route: LoadedRoute, plan: T): T {
  const routeKmByPoiId: RouteKmByPoiId = new Map(route.pois.map((poi) => [poi.id, poi.routeKm]));
  const section = resolveSection(route, plan, routeKmByPoiId);
  const stages = removeExcessStages(plan.stages, section.sectionDistanceKm);

  const start: Anchor = { stageIndex: -1, previousKm: 0, km: 0 };
  const end: Anchor = {
    stageIndex: stages.length - 1,
    previousKm: plan.sectionDistanceKm,
    km: section.sectionDistanceKm,
  };
  const poiAnchors = stages.slice(0, -1).flatMap((stage, stageIndex) => {
    const routeKm = routeKmByPoiId.get(stage.overnightPoiId);
    if (routeKm === undefined) return [];
    const km = toPlanKm(section, route.isLoop, routeKm);
    const anchor = { stageIndex, previousKm: stage.endKm, km };
    return canPrecede(start, anchor) && canPrecede(anchor, end) ? [anchor] : [];
  });

  const anchors = spaceAnchors(start, selectOrderedAnchors(poiAnchors), end);
  const resolvedStages = anchors
    .slice(1)
    .flatMap((anchor, index) => scaleStagesBetween(stages, anchors[index], anchor));
  return { ...plan, ...section, stages: linkStages(resolvedStages) };
}
