import type { Fitness } from '@/lib/api/generated/types.gen';
import { SECONDS_PER_HOUR } from '@/lib/format/units';

export interface WalkingEffort {
  distanceKm: number;
  ascentM: number;
  descentM: number;
}

const FLAT_KM_PER_HOUR = 4;
const ASCENT_M_PER_HOUR = 400;
const DESCENT_M_PER_HOUR = 800;
const FITNESS_FACTORS: Record<Fitness, number> = { low: 1.25, medium: 1, high: 0.85 };

/** Estimates walking time without breaks. */
export function estimateWalkingSec(effort: WalkingEffort, fitness: Fitness): number {
  const flatHours = effort.distanceKm / FLAT_KM_PER_HOUR;
  const verticalHours = effort.ascentM / ASCENT_M_PER_HOUR + effort.descentM / DESCENT_M_PER_HOUR;
  const hours = Math.max(flatHours, verticalHours) + Math.min(flatHours, verticalHours) / 2;
  return Math.round(hours * FITNESS_FACTORS[fitness] * SECONDS_PER_HOUR);
}
