import type { MapMarker } from '@/components/map/map-types';
import { buildEndpointMarker, buildPoiMarkers } from '@/components/map/route-overlays';
import { getLastPoint } from '@/lib/geo/line-queries';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import { findPoisInRange } from '@/lib/plan/plan-pois';

/** Builds the markers of a stage: its fixed ends, and the POIs of the stage and its neighbours. */
export function buildStageMarkers({ planRoute }: LoadedPlan, stageIndex: number): MapMarker[] {
  const { stages, line } = planRoute;
  const { startKm } = stages[stageIndex - 1] ?? stages[stageIndex];
  const { endKm } = stages[stageIndex + 1] ?? stages[stageIndex];
  const markers = buildPoiMarkers(findPoisInRange(planRoute, { startKm, endKm }));
  if (stageIndex === 0) markers.push(buildEndpointMarker('start', line.points[0]));
  if (stageIndex === stages.length - 1) {
    markers.push(buildEndpointMarker('finish', getLastPoint(line)));
  }
  return markers;
}
