const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator, so that a positive integer `seed` always gives the same image. */
export function createRandom(seed: number): (min: number, max: number) => number {
  let state = (seed * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
