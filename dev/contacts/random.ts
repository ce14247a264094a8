export interface Random {
  /** Returns an integer from 0 up to, but not including, `limit`. */
  nextInteger(limit: number): number;
  nextBoolean(probability: number): boolean;
  nextDigits(digitCount: number): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that a seed gives the same contacts on every engine. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = (limit: number): number => Math.floor(nextFraction() * limit);

  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    nextDigits: (digitCount) => String(nextInteger(10 ** digitCount)).padStart(digitCount, '0'),
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(items.length)] as Item,
  };
}
