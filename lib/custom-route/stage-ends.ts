import { least } from 'd3-array';

import type { Poi } from '@/lib/api/generated/types.gen';
import {
  getMaxStageCount,
  isValidBoundary,
  isValidStageRange,
  MAX_STAGE_COUNT,
  MIN_STAGE_KM,
} from '@/lib/plan/plan-limits';
import { isOvernightPoi } from '@/lib/plan/plan-pois';

/** An overnight POI ends a stage only if that stage is at least this share of the daily limit. */
const MIN_DAILY_SHARE = 0.4;
const MAX_STOP_DETOUR_M = 1000;

/** One stage per track. A track shorter than the minimum stage joins its neighbour. */
export function getStageEndsFromTracks(trackEndKms: number[]): number[] {
  const distanceKm = trackEndKms[trackEndKms.length - 1];
  const endKms: number[] = [];
  for (const endKm of trackEndKms) {
    const startKm = endKms.at(-1) ?? 0;
    if (isValidBoundary(startKm, endKm, distanceKm)) endKms.push(endKm);
  }
  return [...endKms.slice(0, MAX_STAGE_COUNT - 1), distanceKm];
}

/**
 * Ends each stage at the furthest overnight POI within `maxDailyKm`, and balances the last two.
 * Where there is no such POI, the stage is an equal share of the remaining distance.
 */
export function getStageEndsFromDailyLimit(
  distanceKm: number,
  maxDailyKm: number,
  pois: Poi[],
): number[] {
  const overnightKms = pois
    .filter((poi) => isOvernightPoi(poi) && poi.distanceFromLineM <= MAX_STOP_DETOUR_M)
    .map((poi) => poi.routeKm)
    .filter((routeKm) => isValidStageRange(routeKm, distanceKm));

  function getNextEndKm(startKm: number, stageIndex: number): number {
    const remainingKm = distanceKm - startKm;
    const availableCount = Math.min(MAX_STAGE_COUNT - stageIndex, getMaxStageCount(remainingKm));
    const requiredCount = Math.ceil(remainingKm / maxDailyKm);
    if (Math.min(requiredCount, availableCount) === 1) return distanceKm;
    if (requiredCount >= availableCount) return startKm + remainingKm / availableCount;

    const equalShareEndKm = startKm + remainingKm / requiredCount;
    const minEndKm = startKm + Math.max(MIN_STAGE_KM, maxDailyKm * MIN_DAILY_SHARE);
    const maxEndKm = startKm + maxDailyKm;
    const targetKm = requiredCount === 2 ? equalShareEndKm : maxEndKm;
    const reachableKms = overnightKms.filter((km) => km >= minEndKm && km <= maxEndKm);
    return least(reachableKms, (km) => Math.abs(km - targetKm)) ?? equalShareEndKm;
  }

  const endKms: number[] = [];
  while (endKms.at(-1) !== distanceKm) endKms.push(getNextEndKm(endKms.at(-1) ?? 0, endKms.length));
  return endKms;
}
