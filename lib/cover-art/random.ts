import { convertToSeed, createSeededRandom } from '@/lib/seeded-random';

/** Returns a number in [min, max). */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: string): Random {
  const getNextValue = createSeededRandom(convertToSeed(seed));
  return (min, max) => min + getNextValue() * (max - min);
}

export function createRandomValues(random: Random, count: number): number[] {
  return Array.from({ length: count }, () => random(0, 1));
}
