export interface Random {
  /** Returns true with the given probability. */
  nextBoolean(probability: number): boolean;
  /** Includes both `min` and `max`. */
  nextInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park–Miller generator. Its products stay below 2^53, so every JavaScript engine yields the same sequence. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = (min: number, max: number) => min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextBoolean: (probability) => nextFraction() < probability,
    nextInteger,
    pickItem: <T>(items: readonly T[]) => items[nextInteger(0, items.length - 1)] as T,
  };
}
