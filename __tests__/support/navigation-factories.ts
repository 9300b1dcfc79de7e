import { buildLoadedPlan, type PlanOptions } from '@/__tests__/support/plan-factories';
import { getRoutePosition } from '@/__tests__/support/route-factories';
import { createLiveTrack } from '@/lib/activity/live-track';
import { createRouteLine } from '@/lib/geo/route-line';
import { createFixSequence, insertFixes } from '@/lib/navigation/fix-sequence';
import type { LocationFix } from '@/lib/navigation/location-fix';
import { createRecorderState, type NavigationTarget } from '@/lib/navigation/recorder';
import { createProgress } from '@/lib/navigation/route-progress';

export const START_MS = Date.parse('2027-08-09T06:00:00Z');

/** A position beside a factory route: kilometres north, then metres east. */
export type RoutePosition = [routeKm: number, offsetM?: number];

export interface FixOptions extends Partial<LocationFix> {
  routeKm?: number;
  offsetM?: number;
  /** Seconds since `START_MS`. */
  elapsedSec?: number;
}

export function buildFix({
  routeKm = 0,
  offsetM = 0,
  elapsedSec = 0,
  ...overrides
}: FixOptions = {}): LocationFix {
  const t = START_MS + elapsedSec * 1000;
  return { t, ...getRoutePosition(routeKm, offsetM), altM: null, accM: 5, ...overrides };
}

/** Returns `count` fixes 5 s apart. By default they go north at 4.32 km/h. */
export function buildFixes(count: number, getOptions: (index: number) => FixOptions = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildFix({ routeKm: index * 0.006, elapsedSec: index * 5, ...getOptions(index) }),
  );
}

/** Returns one fix at km 5 for each offset from the route, 30 s apart. */
export function buildOffsetFixes(offsetsM: number[]) {
  return offsetsM.map((offsetM, index) =>
    buildFix({ routeKm: 5, offsetM, elapsedSec: index * 30 }),
  );
}

export function buildLineThrough(positions: RoutePosition[]) {
  return createRouteLine(
    positions.map((position) => ({ ...getRoutePosition(...position), altM: null })),
  );
}

export function buildTarget({
  stageIndex = 0,
  ...planOptions
}: PlanOptions & { stageIndex?: number } = {}): NavigationTarget {
  const { planRoute, days } = buildLoadedPlan(planOptions);
  return { planRoute, days, stageIndex };
}

export function buildSequence(target: NavigationTarget | null = null) {
  const startKm = target?.days[target.stageIndex].stage.startKm ?? 0;
  return createFixSequence(createRecorderState(createLiveTrack([]), createProgress(startKm)));
}

/** Delivers each fix alone and on time. */
export function replayFixes(
  fixes: LocationFix[],
  target: NavigationTarget | null = null,
  sequence = buildSequence(target),
) {
  return fixes.reduce((current, fix) => insertFixes(current, [fix], target, fix.t), sequence);
}
