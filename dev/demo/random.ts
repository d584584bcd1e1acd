export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat(): number;
  /** Both ends are included. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  nextUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Favors the first items: the first fifth of `items` gets 45% of the picks. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Mulberry32 generator: the same integer `seed` gives the same sequence on every runtime. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function nextFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    nextUuid: () => 'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem: (items) => getItemAtFraction(items, nextFloat()),
    pickSkewedItem: (items) => getItemAtFraction(items, nextFloat() ** 2),
  };
}

function getItemAtFraction<Item>(items: readonly Item[], fraction: number): Item {
  const item = items[Math.floor(fraction * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
