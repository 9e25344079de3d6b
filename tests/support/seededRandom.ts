import fc from 'fast-check';

const SAMPLE_COUNT = 20_000;

/** The same choices for the same `seed`, so that a failure can be replayed. */
export function createSeededRandom(seed: number) {
  const samples = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: SAMPLE_COUNT });
  let sampleIndex = 0;
  const getInteger = (limit: number) => samples[sampleIndex++ % SAMPLE_COUNT] % limit;
  return {
    getInteger,
    /** Undefined for an empty list. */
    pickItem: <Item>(items: Item[]): Item | undefined => items[getInteger(items.length)],
  };
}
