import { useFormikContext } from 'formik';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { OPPOSITE_DIRECTIONS, useRateFieldLayout } from '~/entity/rate';
import { formatRate, getRateCurrencies } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { isolateLtrText } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import type { FormValues } from '../../model/formValues';
import { useRatePrefill } from '../../model/useRatePrefill';
import { NumberField } from '../NumberField';

export function RateField({ ref }: { ref: RefObject<TextInput | null> }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values, setValues, setFieldTouched } = useFormikContext<FormValues>();
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const quote = useRatePrefill();
  const { currency, toCurrency } = values;
  const [unitCurrency, priceCurrency] = getRateCurrencies(
    currency,
    toCurrency,
    values.rateDirection
  );

  // The same digits would mean the reciprocal rate, so they are not kept.
  const swapDirection = (): void => {
    const rateDirection = OPPOSITE_DIRECTIONS[values.rateDirection];
    const rate = quote?.rateDirection === rateDirection ? quote.rate : '';
    void setFieldTouched('rate', false, false);
    void setValues({ ...values, rate, rateDirection });
    if (rate === '') ref.current?.focus();
  };

  const layoutProps = useRateFieldLayout({
    unitCurrency,
    priceCurrency,
    swapLabel: t('rate.swap'),
    onSwap: swapDirection,
  });
  const hint = quote
    ? t('rate.quoteHint', {
        rate: isolateLtrText(formatRate({ currency, toCurrency, ...quote })),
        time: formatDateTime(quote.updatedAt),
      })
    : undefined;

  return (
    <NumberField
      ref={ref}
      name="rate"
      label={t('rate.label')}
      hint={hint}
      placeholder="0.00"
      selectTextOnFocus
      {...layoutProps}
    />
  );
}
