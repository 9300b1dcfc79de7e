import { least } from 'd3-array';

import type { KmRange } from '@/lib/geo/line-queries';
import { findNearProjections } from '@/lib/geo/project-point';
import type { RouteLine } from '@/lib/geo/route-line';
import {
  convertFromScreen,
  getMetresPerPoint,
  type Point,
  type Viewport,
} from '@/lib/map/viewport';
import { clamp } from '@/lib/math';

export interface HandleTrack {
  line: RouteLine;
  km: number;
  rangeKm: KmRange;
}

/** Parts of the line within this many points of the nearest one compete for the handle. */
const SNAP_MARGIN = 24;
/** The cost of a metre along the line, relative to a metre from the finger. */
const TRAVEL_COST = 0.05;

/** Returns the kilometre for a handle dragged to `screenPoint`. It keeps to its own pass. */
export function snapHandle(handle: HandleTrack, screenPoint: Point, viewport: Viewport): number {
  const { line, km, rangeKm } = handle;
  const projections = findNearProjections(
    line,
    convertFromScreen(viewport, screenPoint),
    SNAP_MARGIN * getMetresPerPoint(viewport),
    rangeKm,
  );
  const best = least(
    projections,
    ({ distanceM, routeKm }) => distanceM + TRAVEL_COST * Math.abs(routeKm - km) * 1000,
  );
  return clamp(best?.routeKm ?? km, rangeKm.startKm, rangeKm.endKm);
}
