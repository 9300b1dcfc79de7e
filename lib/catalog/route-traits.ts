import type { Difficulty } from '@/lib/api/generated/types.gen';
import { zDifficulty, zFitness, zLandscape } from '@/lib/api/generated/zod.gen';

/** From the easiest to the hardest. */
export const DIFFICULTIES = zDifficulty.options;
export const FITNESS_LEVELS = zFitness.options;
export const LANDSCAPES = zLandscape.options;
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const REMOTENESS_LEVELS = [1, 2, 3, 4, 5] as const;

export const MIN_DAYS = 1;
export const MAX_DAYS = 30;

export interface DayRange {
  minDays: number;
  maxDays: number;
}

export function getTopDifficulty(difficulties: readonly Difficulty[]): Difficulty | undefined {
  return DIFFICULTIES.findLast((difficulty) => difficulties.includes(difficulty));
}

export function getDifficultiesUpTo(topDifficulty: Difficulty): Difficulty[] {
  return DIFFICULTIES.slice(0, DIFFICULTIES.indexOf(topDifficulty) + 1);
}
