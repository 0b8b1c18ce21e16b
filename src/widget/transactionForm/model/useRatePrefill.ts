import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { type PairQuote, usePairQuote } from '~/entity/rate';
import type { FormValues } from './formValues';

/**
 * Fills an empty rate when the pair changes or its quote arrives, and returns that quote. A newer
 * quote does not replace a rate that the customer may already have been told.
 */
export function useRatePrefill(): PairQuote | null {
  const { values, setFieldValue } = useFormikContext<FormValues>();
  const quote = usePairQuote(values.currency, values.toCurrency);

  const prefillRate = useEffectEvent(({ rate, rateDirection }: PairQuote) => {
    if (values.rate !== '') return;
    void setFieldValue('rate', rate);
    void setFieldValue('rateDirection', rateDirection);
  });
  useEffect(() => {
    if (quote) prefillRate(quote);
  }, [quote]);

  return quote;
}
