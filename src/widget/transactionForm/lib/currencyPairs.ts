import type { PairRate } from '~/entity/rate';
import type { Selection } from '../model/formValues';

export type CurrencyPair = Pick<Selection, 'currency' | 'toCurrency'>;

export function formatPair({ currency, toCurrency }: CurrencyPair): string {
  return `${currency} → ${toCurrency}`;
}

/** Lists both directions of each pair of `activeCurrencies` that the owner quotes. */
export function listQuotedPairs(
  pairRates: readonly PairRate[],
  activeCurrencies: readonly string[]
): CurrencyPair[] {
  return pairRates
    .filter(
      ({ base, quote }) => activeCurrencies.includes(base) && activeCurrencies.includes(quote)
    )
    .flatMap(({ base, quote }) => [
      { currency: base, toCurrency: quote },
      { currency: quote, toCurrency: base },
    ]);
}
