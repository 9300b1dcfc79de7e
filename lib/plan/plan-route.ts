import type { PlanData, PlanStage, Poi } from '@/lib/api/generated/types.gen';
import type { AscentPrecision } from '@/lib/catalog/ascent-precision';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import type { RouteLine } from '@/lib/geo/route-line';
import { buildSectionPois, isWholeRoute, type PlanSection } from '@/lib/plan/plan-section';
import { resolvePlan } from '@/lib/plan/resolve-plan';
import { buildSectionLine } from '@/lib/plan/section-line';

/** A route as a plan walks it. Every kilometre counts from the plan's start. */
export interface PlanRoute extends AscentPrecision {
  routeId: string;
  line: RouteLine;
  /** In walking order. */
  pois: Poi[];
  stages: PlanStage[];
  lineToleranceM: number;
  /** True when the plan ends where it starts; false for a section of a loop. */
  isLoop: boolean;
}

type SectionGeometry = Pick<PlanRoute, 'line' | 'pois'>;

const MAX_CACHED_SECTIONS_PER_ROUTE = 8;
const geometryCache = new WeakMap<LoadedRoute, Map<string, SectionGeometry>>();

function getSectionGeometry(route: LoadedRoute, section: PlanSection): SectionGeometry {
  const geometries = geometryCache.get(route) ?? new Map<string, SectionGeometry>();
  const key = `${section.direction}:${section.sectionStartKm}:${section.sectionDistanceKm}`;
  const cachedGeometry = geometries.get(key);
  if (cachedGeometry) return cachedGeometry;

  const geometry = {
    line: buildSectionLine(route.line, section),
    pois: buildSectionPois(route, section),
  };
  if (geometries.size >= MAX_CACHED_SECTIONS_PER_ROUTE) geometries.clear();
  geometryCache.set(route, geometries.set(key, geometry));
  return geometry;
}

/** `line` and `pois` keep their identity until the route or the plan's section changes. */
export function buildPlanRoute(route: LoadedRoute, plan: PlanData): PlanRoute {
  const resolvedPlan = resolvePlan(route, plan);
  return {
    routeId: route.id,
    ...getSectionGeometry(route, resolvedPlan),
    stages: resolvedPlan.stages,
    lineToleranceM: route.lineToleranceM,
    hasOutlineAltitudes: route.hasOutlineAltitudes,
    isLoop: route.isLoop && isWholeRoute(resolvedPlan),
  };
}
