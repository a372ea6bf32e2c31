import seedrandom from 'seedrandom';

export interface Random {
  /** Returns a uniform value in [min, max). */
  getNumber: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: string | number): Random {
  const generator = seedrandom.alea(String(seed));
  return {
    getNumber: (min, max) => min + generator() * (max - min),
    pickItem: items => getCyclicItem(items, generator() * items.length),
  };
}

/** Returns the item at `index`, rounded down and wrapped to the array. */
export function getCyclicItem<Item>(items: readonly Item[], index: number) {
  const item = items[Math.floor(index) % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length}`);
  }
  return item;
}
