const MODULUS = 2_147_483_647;
const MULTIPLIER = 16_807;

/** The Park–Miller generator: equal seeds give equal sequences in (0, 1) on every device. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function convertToSeed(text: string): number {
  let seed = 1;
  for (let index = 0; index < text.length; index++) {
    seed = ((seed + text.charCodeAt(index)) * MULTIPLIER) % MODULUS || 1;
  }
  return seed;
}
