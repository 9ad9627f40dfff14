const MODULUS = 0x7fffffff;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in (0, 1). Its fixed seed keeps results deterministic. */
export function createRandom() {
  let state = 1;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
