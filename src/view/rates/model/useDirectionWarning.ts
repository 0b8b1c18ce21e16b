import { useTranslation } from 'react-i18next';
import { findConflictingRate, type PairRate, useRates } from '~/entity/rate';
import { formatRate } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { isolateLtrText } from '~/shared/i18n';
import type { PairRatesValues } from './rateSchemas';

function isSameBuyRate(left: ApiSchemas['NewPairRate'], right: PairRate): boolean {
  return left.base === right.base && left.quote === right.quote && left.buyRate === right.buyRate;
}

/** Returns a function that describes each edited pair that conflicts with the rates for totals. */
export function useDirectionWarning(savedPairs: PairRate[]): (values: PairRatesValues) => string {
  const { t } = useTranslation('rates');
  const { data: snapshot } = useRates();

  return ({ items }) =>
    items
      .filter((pair) => !savedPairs.some((saved) => isSameBuyRate(pair, saved)))
      .flatMap((pair) => {
        const snapshotRate = snapshot && findConflictingRate(snapshot, pair);
        if (!snapshotRate) return [];

        const rate = formatRate({ currency: pair.base, toCurrency: pair.quote, ...snapshotRate });
        const nonBreakingRate = isolateLtrText(rate.replaceAll(' ', '\u00A0'));
        return t('pairs.invertedRate', { rate: nonBreakingRate });
      })
      .join('\n\n');
}
