import CheapRuler from 'cheap-ruler';
import { greatest, range } from 'd3-array';

import { getDistanceM, interpolatePoint, type GeoPoint } from '@/lib/geo/geo-point';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { wrapLongitude } from '@/lib/geo/longitude';
import { projectPoint } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';
import type { LocationFix } from '@/lib/navigation/location-fix';
import { computeStageStats } from '@/lib/plan/itinerary';

export const FIX_INTERVAL_SEC = 5;

const ACCURACY_M = 6;
const OFF_PATH_SPEED_M_PER_SEC = 1.1;
const PACE_WINDOW_KM = 0.2;
const SEARCH_STEP_M = 10;
const SEARCH_BEARINGS_DEG = range(0, 360, 15);

/** Generates a hiker's fixes, 5 s apart on a simulated clock that may run ahead of the real one. */
export interface SimulatedHiker {
  getRouteKm(): number;
  standStill(): LocationFix[];
  /** Walks at the pace of the walking-time estimate, for `maxFixCount` fixes or to `endKm`. */
  followLine(endKm: number, maxFixCount: number): LocationFix[];
  /** Walks straight to `destination`. Before the first fix, starts there. */
  walkTo(destination: GeoPoint): LocationFix[];
}

/** Returns the point nearest to `origin` that lies at least `distanceM` from all of `line`. */
export function findPointOffLine(line: RouteLine, origin: GeoPoint, distanceM: number): GeoPoint {
  const ruler = new CheapRuler(origin.lat, 'meters');
  for (let radiusM = distanceM; ; radiusM += SEARCH_STEP_M) {
    const candidates = SEARCH_BEARINGS_DEG.map((bearingDeg) => {
      const [lon, lat] = ruler.destination([origin.lon, origin.lat], radiusM + 1, bearingDeg);
      return { lat, lon, altM: origin.altM };
    });
    const furthest = greatest(candidates, (point) => projectPoint(line, point).distanceM);
    if (furthest && projectPoint(line, furthest).distanceM >= distanceM) return furthest;
  }
}

export function createSimulatedHiker(
  line: RouteLine,
  startKm: number,
  startTimeMs: number,
): SimulatedHiker {
  let routeKm = startKm;
  let timeMs = startTimeMs;
  let position: GeoPoint | null = null;

  function moveTo({ lat, lon, altM }: GeoPoint): LocationFix {
    const fix = { t: timeMs, lat, lon: wrapLongitude(lon), altM, accM: ACCURACY_M };
    position = { lat, lon, altM };
    timeMs += FIX_INTERVAL_SEC * 1000;
    return fix;
  }

  function getStepKm(): number {
    const window = { startKm: routeKm, endKm: routeKm + PACE_WINDOW_KM };
    return (
      (PACE_WINDOW_KM * FIX_INTERVAL_SEC) / computeStageStats(line, window, 'medium').walkingSec
    );
  }

  return {
    getRouteKm: () => routeKm,

    standStill: () => [moveTo(position ?? getPointAtKm(line, routeKm))],

    followLine(endKm, maxFixCount) {
      const fixes: LocationFix[] = [];
      while (routeKm < endKm && fixes.length < maxFixCount) {
        routeKm = Math.min(endKm, routeKm + getStepKm());
        fixes.push(moveTo(getPointAtKm(line, routeKm)));
      }
      return fixes;
    },

    walkTo(destination) {
      const origin = position ?? destination;
      const durationSec = getDistanceM(origin, destination) / OFF_PATH_SPEED_M_PER_SEC;
      const stepCount = Math.max(1, Math.ceil(durationSec / FIX_INTERVAL_SEC));
      return range(1, stepCount + 1).map((step) =>
        moveTo(interpolatePoint(origin, destination, step / stepCount)),
      );
    },
  };
}
