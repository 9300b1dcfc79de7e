import type { CustomRouteData, Poi } from '@/lib/api/generated/types.gen';
import { cleanText } from '@/lib/custom-route/clean-text';
import type { RouteCandidate } from '@/lib/custom-route/route-candidates';
import { getLineStats } from '@/lib/custom-route/route-fields';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { RouteLine } from '@/lib/geo/route-line';
import { getTitleFromFileName } from '@/lib/gpx/gpx-file-name';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';

const MAX_LOOP_GAP_KM = 0.5;
const MAX_LOOP_GAP_SHARE = 0.1;

/** A custom route before it is saved. */
export interface CustomRouteDraft {
  id: string;
  name: string;
  line: RouteLine;
  pois: Poi[];
  stageEndKms: number[];
}

function isLoopLine({ points, distanceKm }: RouteLine): boolean {
  const gapKm = getDistanceM(points[0], points[points.length - 1]) / 1000;
  return gapKm <= Math.min(MAX_LOOP_GAP_KM, distanceKm * MAX_LOOP_GAP_SHARE);
}

/** The first of several joined tracks names a day, not the route. */
export function suggestRouteName(
  documentName: string | null,
  candidate: RouteCandidate,
  fileName: string,
): string | null {
  const trackName = candidate.trackEndKms.length === 1 ? candidate.name : null;
  const name = documentName ?? trackName ?? getTitleFromFileName(fileName);
  return cleanText(name, MAX_NAME_LENGTH);
}

export function buildCustomRouteData(
  { name, line, pois, stageEndKms }: CustomRouteDraft,
  baseRouteId: string | null,
  createdAt: string,
): CustomRouteData {
  return {
    ...getLineStats(line),
    name,
    baseRouteId,
    createdAt,
    isLoop: isLoopLine(line),
    pointCount: line.points.length,
    pois,
    stageEndKms,
  };
}
