const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/** A Lehmer generator: the same non-negative `seed` gives the same values. */
export const createRandom = seed => {
  let state = (seed % (MODULUS - 1)) + 1;
  const pickFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // The first values of small seeds are close together.
  Array.from({ length: WARM_UP_COUNT }, pickFraction);

  /** Both bounds are inclusive. */
  const pickInteger = (min, max) =>
    min + Math.floor(pickFraction() * (max - min + 1));
  return {
    pickInteger,
    pickBoolean: (probability = 0.5) => pickFraction() < probability,
    pickItem: items => items[pickInteger(0, items.length - 1)],
  };
};
