import type { Direction, PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { refuseEdit, type EditResult } from '@/lib/plan/edit-result';
import { isSameKm, isValidStageRange, KM_EPSILON } from '@/lib/plan/plan-limits';
import { findPoisInRange, isOvernightPoi } from '@/lib/plan/plan-pois';
import {
  isWholeRoute,
  orientKm,
  toPlanKm,
  toRouteKm,
  type PlanSection,
} from '@/lib/plan/plan-section';
import { createStage } from '@/lib/plan/plan-stage';
import { absorbRemovedNights, replaceStages } from '@/lib/plan/removed-nights';

/** A start or finish. `routeKm` counts in the route's own direction. */
export interface Terminus {
  routeKm: number;
  poiId: string | null;
}

/** On a loop, a finish at the start means the whole loop. */
export interface SectionChoice {
  direction: Direction;
  start: Terminus;
  finish: Terminus;
}

export function getSectionChoice(plan: PlanData): SectionChoice {
  const lastStage = plan.stages[plan.stages.length - 1];
  return {
    direction: plan.direction,
    start: { routeKm: toRouteKm(plan, 0), poiId: plan.startPoiId },
    finish: { routeKm: toRouteKm(plan, lastStage.endKm), poiId: lastStage.overnightPoiId },
  };
}

export function reverseSectionChoice({ direction, start, finish }: SectionChoice): SectionChoice {
  return {
    direction: direction === 'forward' ? 'reverse' : 'forward',
    start: finish,
    finish: start,
  };
}

/** Returns null when the finish is not at least 1 km after the start. */
function createSection(route: LoadedRoute, choice: SectionChoice): PlanSection | null {
  const routeDistanceKm = route.line.distanceKm;
  const orientation = { direction: choice.direction, routeDistanceKm };
  const startKm = orientKm(orientation, choice.start.routeKm);
  const isAtOrigin = isSameKm(startKm, 0) || (route.isLoop && isSameKm(startKm, routeDistanceKm));
  const wholeRoute = {
    ...orientation,
    sectionStartKm: isAtOrigin ? 0 : startKm,
    sectionDistanceKm: routeDistanceKm,
  };

  const sectionDistanceKm = toPlanKm(wholeRoute, route.isLoop, choice.finish.routeKm);
  if (isValidStageRange(0, sectionDistanceKm)) return { ...wholeRoute, sectionDistanceKm };
  return route.isLoop ? wholeRoute : null;
}

export function isWholeLoop(route: LoadedRoute, choice: SectionChoice): boolean {
  const section = createSection(route, choice);
  return route.isLoop && section !== null && isWholeRoute(section);
}

/** A former start or finish becomes a night; its stop is whatever lodging stands there. */
function findOvernightPoiId(route: LoadedRoute, { routeKm, poiId }: Terminus): string | null {
  const pois = findPoisInRange(route, { startKm: routeKm, endKm: routeKm }).filter(isOvernightPoi);
  const poi: Poi | undefined = pois.find(({ id }) => id === poiId) ?? pois[0];
  return poi?.id ?? null;
}

/** Lists nights for the parts that `plan` did not cover: its own start and the route's stages. */
function listAddedNights(route: LoadedRoute, plan: PlanData): Terminus[] {
  const { start } = getSectionChoice(plan);
  const routeNights = route.stages
    .filter(({ endKm }) => {
      const planKm = toPlanKm(plan, route.isLoop, endKm);
      return planKm < -KM_EPSILON || planKm > plan.sectionDistanceKm + KM_EPSILON;
    })
    .map(({ endKm, toPoiId }) => ({ routeKm: endKm, poiId: toPoiId }));
  return [{ ...start, poiId: findOvernightPoiId(route, start) }, ...routeNights];
}

function canAddNight(stages: PlanStage[], km: number, sectionDistanceKm: number): boolean {
  return (
    isValidStageRange(0, km) &&
    km < sectionDistanceKm &&
    stages.every((stage) => isValidStageRange(0, Math.abs(stage.endKm - km)))
  );
}

/**
 * Changes the direction, start or finish. Nights inside the new section stay at their stops. The
 * bookings and notes of the others move to the nearest remaining night.
 */
export function setSection(
  plan: PlanData,
  route: LoadedRoute,
  choice: SectionChoice,
  createId: () => string,
): EditResult {
  const section = createSection(route, choice);
  if (section === null) return refuseEdit('invalidSection');
  const { sectionDistanceKm } = section;
  const finish = isWholeLoop(route, choice) ? choice.start : choice.finish;

  const previousFinishPoiId = findOvernightPoiId(route, getSectionChoice(plan).finish);
  const previousNights = plan.stages.map((stage, index) => ({
    ...stage,
    endKm: toPlanKm(section, route.isLoop, toRouteKm(plan, stage.endKm)),
    overnightPoiId: index === plan.stages.length - 1 ? previousFinishPoiId : stage.overnightPoiId,
  }));
  const nightAtFinish = previousNights.find(({ endKm }) => isSameKm(endKm, sectionDistanceKm));
  const stages = [
    nightAtFinish
      ? { ...nightAtFinish, endKm: sectionDistanceKm, overnightPoiId: finish.poiId }
      : createStage(createId(), sectionDistanceKm, finish.poiId),
  ];

  const removedNights: PlanStage[] = [];
  for (const night of previousNights.filter((night) => night !== nightAtFinish)) {
    if (canAddNight(stages, night.endKm, sectionDistanceKm)) stages.push(night);
    else removedNights.push({ ...night, restDayCount: 0 });
  }
  for (const { routeKm, poiId } of listAddedNights(route, plan)) {
    const km = toPlanKm(section, route.isLoop, routeKm);
    if (canAddNight(stages, km, sectionDistanceKm)) stages.push(createStage(createId(), km, poiId));
  }

  stages.sort((first, second) => first.endKm - second.endKm);
  return replaceStages(
    { ...plan, ...section, startPoiId: choice.start.poiId },
    absorbRemovedNights(stages, removedNights),
  );
}
