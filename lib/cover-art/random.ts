/** Returns a number in [min, max). */
export type Random = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences on every device. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (let index = 0; index < seed.length; index++) {
    state = ((state + seed.charCodeAt(index)) * MULTIPLIER) % MODULUS || 1;
  }
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function createRandomValues(random: Random, count: number): number[] {
  return Array.from({ length: count }, () => random(0, 1));
}
