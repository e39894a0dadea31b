export interface Dice {
  /** From 0 up to 1. */
  next: () => number;
  /** A whole number, both ends included. */
  between: (min: number, max: number) => number;
  chance: (probability: number) => boolean;
  /** Each key with its own probability. */
  some: <Key extends string>(odds: Partial<Record<Key, number>>) => Key[];
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The same seed gives the same throws (a Lehmer generator). */
export function createDice(seed: number): Dice {
  let state = (seed % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const chance = (probability: number): boolean => next() < probability;

  return {
    next,
    chance,
    between: (min, max) => min + Math.floor(next() * (max - min + 1)),
    some: <Key extends string>(odds: Partial<Record<Key, number>>) =>
      (Object.keys(odds) as Key[]).filter((key) => chance(odds[key] ?? 0)),
  };
}
