import { greatest, least, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Poi, Route, RouteStage } from '@/lib/api/generated/types.gen';
import type { AscentPrecision } from '@/lib/catalog/ascent-precision';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { findLinePasses } from '@/lib/custom-route/line-passes';
import {
  getGeometryFields,
  getLineStats,
  getLongestStageKm,
  getStageStats,
} from '@/lib/custom-route/route-fields';
import type { LatLon } from '@/lib/geo/geo-point';
import { getPointAtKm } from '@/lib/geo/line-queries';
import type { Projection } from '@/lib/geo/project-point';
import { createRouteLine, type RouteLine } from '@/lib/geo/route-line';
import { clamp } from '@/lib/math';
import { MIN_STAGE_KM } from '@/lib/plan/plan-limits';
import { MAX_DETOUR_M } from '@/lib/plan/plan-pois';
import type { CustomRoute } from '@/lib/records/record-types';

const PASS_MARGIN_M = 200;

/** Two devices can each add a track for one route; the latest applies. */
export function findExactTrack(
  customRoutes: Record<string, CustomRoute>,
  routeId: string,
): CustomRoute | undefined {
  const tracks = Object.values(customRoutes).filter((track) => track.baseRouteId === routeId);
  return greatest(tracks, (track) => track.createdAt);
}

export function summarizeExactTrack(
  route: Route,
  exactTrack: CustomRoute,
): Route & AscentPrecision {
  const { distanceKm, ascentM, descentM, profileM } = exactTrack;
  const summary = { ...route, distanceKm, lineToleranceM: 0 };
  if (profileM.length === 0) return { ...summary, hasOutlineAltitudes: true };
  return { ...summary, ascentM, descentM, profileM };
}

/** Of the times that `track` passes `point`, returns the one nearest to `fraction` of its length. */
export function locateOnTrack(track: RouteLine, point: LatLon, fraction: number): Projection {
  const passes = findLinePasses(track, point, PASS_MARGIN_M);
  const expectedKm = fraction * track.distanceKm;
  return least(passes, (pass) => Math.abs(pass.routeKm - expectedKm)) ?? passes[0];
}

/**
 * Replaces the line of `outline` with `track`, which must have the same direction and start.
 * POIs and stages keep their ids and move to the track's kilometres, so that plans follow them as
 * they do after a catalogue update.
 */
export function applyExactTrack(outline: LoadedRoute, track: RouteLine): LoadedRoute {
  const pois = outline.pois.map((poi) => {
    const { routeKm, distanceM } = locateOnTrack(track, poi, poi.routeKm / outline.distanceKm);
    return { ...poi, routeKm, distanceFromLineM: Math.round(distanceM) };
  });
  const stageEndKms = locateStageEnds(outline, track, pois);
  const hasOutlineAltitudes = !track.hasElevation && outline.line.hasElevation;
  const line = hasOutlineAltitudes ? addOutlineAltitudes(track, outline.line) : track;
  return {
    ...outline,
    ...getLineStats(line),
    ...getGeometryFields(line),
    pois: sort(pois, (poi) => poi.routeKm),
    stages: outline.stages.map((stage, index) => ({
      ...stage,
      ...getStageStats(line, stageEndKms, index),
    })),
    longestStageKm: getLongestStageKm(stageEndKms),
    lineToleranceM: 0,
    hasOutlineAltitudes,
    source: 'exactTrack',
  };
}

/** Returns the stage ends that are out of reach of the line, as when a track takes a variant. */
export function findBypassedStops({ stages, pois }: LoadedRoute): Poi[] {
  const stopIds = new Set(stages.map((stage) => stage.toPoiId));
  return pois.filter((poi) => stopIds.has(poi.id) && poi.distanceFromLineM > MAX_DETOUR_M);
}

/** Without altitudes, a track would turn known climbs into flat walking times. */
function addOutlineAltitudes(track: RouteLine, outlineLine: RouteLine): RouteLine {
  const anchors = outlineLine.points.flatMap((point, index) => {
    if (point.altM === null) return [];
    const fraction = outlineLine.cumulativeDistancesKm[index] / outlineLine.distanceKm;
    return { routeKm: locateOnTrack(track, point, fraction).routeKm, altM: point.altM };
  });
  anchors.sort((first, second) => first.routeKm - second.routeKm);
  const getAltitudeM = scaleLinear(
    anchors.map(({ routeKm }) => routeKm),
    anchors.map(({ altM }) => altM),
  ).clamp(true);
  const { points, cumulativeDistancesKm } = track;
  return createRouteLine(
    points.map((point, index) => ({
      ...point,
      altM: Math.round(getAltitudeM(cumulativeDistancesKm[index])),
    })),
    cumulativeDistancesKm,
  );
}

function locateStageEnds(outline: LoadedRoute, track: RouteLine, trackPois: Poi[]): number[] {
  function locateStageEnd({ toPoiId, endKm }: RouteStage): number {
    const poi = trackPois.find(({ id }) => id === toPoiId);
    const endPoint = getPointAtKm(outline.line, endKm);
    return (poi ?? locateOnTrack(track, endPoint, endKm / outline.distanceKm)).routeKm;
  }

  const endKms: number[] = [];
  const nightStages = outline.stages.slice(0, -1);
  for (const [index, stage] of nightStages.entries()) {
    const minKm = (endKms[index - 1] ?? 0) + MIN_STAGE_KM;
    const maxKm = track.distanceKm - (nightStages.length - index) * MIN_STAGE_KM;
    endKms.push(clamp(locateStageEnd(stage), minKm, maxKm));
  }
  return [...endKms, track.distanceKm];
}
