import type { PairRate } from '~/entity/rate';

export type CurrencyPair = Pick<PairRate, 'base' | 'quote'>;

/** Returns the currencies that `base` has no pair with in `listedPairs`, in either order. */
export function findUnpairedCurrencies(
  base: string,
  currencies: readonly string[],
  listedPairs: readonly CurrencyPair[]
): string[] {
  const pairedCurrencies = listedPairs
    .map((pair) => [pair.base, pair.quote])
    .filter((codes) => codes.includes(base))
    .flat();
  return currencies.filter((currency) => currency !== base && !pairedCurrencies.includes(currency));
}
