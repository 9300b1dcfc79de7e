import { range } from 'd3-array';

/** In metres or feet. */
const ELEVATION_STEPS = [50, 100, 200, 250, 500, 1000, 2000, 2500, 5000, 10_000];
const MAX_ELEVATION_INTERVALS = 3;
/** A coastal track may dip this share of its height under 0 without a negative tick. */
const SEA_LEVEL_NOISE_RATIO = 0.05;
const DISTANCE_STEP_FACTORS = [1, 2, 5, 10];

/** Returns 2 to 4 round values that enclose `lowest` and `max`, given in the hiker's units. */
export function getElevationTicks(lowest: number, max: number): number[] {
  const min = lowest < 0 && -lowest < max * SEA_LEVEL_NOISE_RATIO ? 0 : lowest;
  const step =
    ELEVATION_STEPS.find(
      (candidate) =>
        Math.ceil(max / candidate) - Math.floor(min / candidate) <= MAX_ELEVATION_INTERVALS,
    ) ?? Math.ceil(max - min);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(max / step));
  return range(firstIndex, lastIndex + 1).map((index) => index * step);
}

/** Returns round distances from 0. They stop short of `total`, which has a label of its own. */
export function getDistanceTicks(total: number, maxIntervals: number): number[] {
  if (total <= 0) return [];

  const minStep = total / maxIntervals;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = DISTANCE_STEP_FACTORS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return range(0, total - minStep * 1.4, factor * magnitude);
}
