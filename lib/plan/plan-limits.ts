export const MIN_STAGE_KM = 1;
export const MAX_STAGE_COUNT = 400;
export const MAX_REST_DAY_COUNT = 30;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

export const DEFAULT_MAX_DAILY_KM = 20;
export const MIN_DAILY_LIMIT_KM = 1;
export const MAX_DAILY_LIMIT_KM = 100;
export const MAX_DAILY_ASCENT_M = 1500;

/** Absorbs floating-point error in kilometre comparisons. The server allows 0.001 km. */
export const KM_EPSILON = 0.0001;

export function isSameKm(firstKm: number, secondKm: number): boolean {
  return Math.abs(firstKm - secondKm) <= KM_EPSILON;
}

export function isValidStageRange(startKm: number, endKm: number): boolean {
  return endKm - startKm >= MIN_STAGE_KM - KM_EPSILON;
}

export function isValidBoundary(startKm: number, boundaryKm: number, endKm: number): boolean {
  return isValidStageRange(startKm, boundaryKm) && isValidStageRange(boundaryKm, endKm);
}

export function getMaxStageCount(distanceKm: number): number {
  const fittingCount = Math.floor((distanceKm + KM_EPSILON) / MIN_STAGE_KM);
  return Math.max(1, Math.min(fittingCount, MAX_STAGE_COUNT));
}
