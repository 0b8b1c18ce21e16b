import {
  buildSnapshot,
  type RatesByCurrency,
  type RateSnapshot,
  restateRates,
} from '~/entity/rate';
import type { ApiSchemas } from '~/shared/api';

/**
 * Builds the snapshot to save from the form's `rates`, which are against the main currency.
 * Unedited rates keep the base of `snapshot`, since the form rounds their cross rates.
 */
export function buildRatesRequest(
  rates: RatesByCurrency,
  snapshot: RateSnapshot,
  { mainCurrency, currencies }: Pick<ApiSchemas['Business'], 'mainCurrency' | 'currencies'>
): ApiSchemas['NewRateSnapshot'] {
  const isUnedited = Object.entries(restateRates(snapshot, mainCurrency, currencies)).every(
    ([currency, { rate, rateDirection }]) =>
      rates[currency]?.rate === rate && rates[currency].rateDirection === rateDirection
  );
  // Saving confirms only what the form shows, so a base without a rate on it is not kept.
  const isBaseShown = Boolean(rates[snapshot.base]?.rate);

  return isUnedited && isBaseShown
    ? buildSnapshot(snapshot.base, restateRates(snapshot, snapshot.base, currencies))
    : buildSnapshot(mainCurrency, rates);
}
