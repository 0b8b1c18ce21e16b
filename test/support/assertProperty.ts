import fc from 'fast-check';

const SEED = 4217;

/** Checks `property` on the same 300 generated inputs in every run. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>): void {
  fc.assert(property, { seed: SEED, numRuns: 300 });
}

export function assertAsyncProperty<Inputs>(property: fc.IAsyncProperty<Inputs>): Promise<void> {
  return fc.assert(property, { seed: SEED, numRuns: 100 });
}
