import { useFormikContext } from 'formik';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { OPPOSITE_DIRECTIONS } from '~/entity/rate';
import { formatRate, getRateCurrencies } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { isolateLtrText, useLayoutDirection } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { IconButton, Text } from '~/shared/ui';
import type { FormValues } from '../../model/formValues';
import { useRatePrefill } from '../../model/useRatePrefill';
import { NumberField } from '../NumberField';

/** Reads "1 USD = [3.68] ILS" from left to right in every language. */
export function RateField({ ref }: { ref: RefObject<TextInput | null> }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values, setValues, setFieldTouched } = useFormikContext<FormValues>();
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const isRtl = useLayoutDirection() === 'rtl';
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

  const unitLabel = (
    <Text font="strong" className="mx-3.5">
      {isolateLtrText(`1 ${unitCurrency} =`)}
    </Text>
  );
  const priceLabel = (
    <Text font="strong" color="muted" className={isRtl ? 'ms-3.5' : undefined}>
      {priceCurrency}
    </Text>
  );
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
      style={{ textAlign: 'left', writingDirection: 'ltr', paddingLeft: 0, paddingRight: 0 }}
      leading={isRtl ? priceLabel : unitLabel}
      trailing={
        <>
          {isRtl ? unitLabel : priceLabel}
          <IconButton icon="swap-horizontal" label={t('rate.swap')} onPress={swapDirection} />
        </>
      }
    />
  );
}
