import type { PlanData, PlanStage } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { DEFAULT_MAX_DAILY_KM, isValidBoundary, MAX_STAGE_COUNT } from '@/lib/plan/plan-limits';
import { createStage, linkStages } from '@/lib/plan/plan-stage';

/** Copies the route's stages into a draft plan. A stage under 1 km joins its neighbour. */
export function createPlanData(
  route: LoadedRoute,
  createdAt: string,
  createId: () => string,
): PlanData {
  const { distanceKm } = route.line;
  const stages: PlanStage[] = [];
  for (const { endKm, toPoiId } of route.stages.slice(0, -1).slice(0, MAX_STAGE_COUNT - 1)) {
    const startKm = stages.at(-1)?.endKm ?? 0;
    if (isValidBoundary(startKm, endKm, distanceKm)) {
      stages.push(createStage(createId(), endKm, toPoiId));
    }
  }
  stages.push(createStage(createId(), distanceKm, route.stages.at(-1)?.toPoiId ?? null));

  return {
    routeId: route.id,
    title: route.name,
    startDate: null,
    maxDailyKm: DEFAULT_MAX_DAILY_KM,
    createdAt,
    isEdited: false,
    direction: 'forward',
    startPoiId: route.stages.at(0)?.fromPoiId ?? null,
    sectionStartKm: 0,
    sectionDistanceKm: distanceKm,
    routeDistanceKm: distanceKm,
    stages: linkStages(stages),
  };
}
