import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DirectedRate,
  QUOTE_SCALE,
  swapRateDirection,
  useRateFieldLayout,
} from '~/entity/rate';
import { getRateCurrencies } from '~/entity/transaction';
import { getCurrencyName, useLanguage } from '~/shared/i18n';
import { parseDecimalInput } from '~/shared/money';
import { DecimalField } from '~/shared/ui';

interface RateFieldProps {
  /** Also the name of the Formik field. */
  currency: string;
  mainCurrency: string;
}

function swapTypedRate(typedRate: DirectedRate): DirectedRate {
  const result = parseDecimalInput(typedRate.rate, QUOTE_SCALE);
  return swapRateDirection(
    'decimal' in result ? { ...typedRate, rate: result.decimal } : typedRate
  );
}

/** Reads "1 USD = [3.70] ILS", with a button that swaps the two sides. */
export function RateField({ currency, mainCurrency }: RateFieldProps): ReactElement {
  const { t } = useTranslation('rates');
  const language = useLanguage();
  const [{ value: typedRate }, , { setValue }] = useField<DirectedRate>(currency);
  const [, { error, touched }, { setTouched }] = useField<string>(`${currency}.rate`);
  // A reciprocal is rounded, so a swap changes only the display until the owner types.
  const [isSwapped, setIsSwapped] = useState(false);
  const { rate, rateDirection } = isSwapped ? swapTypedRate(typedRate) : typedRate;
  const [unitCurrency, priceCurrency] = getRateCurrencies(mainCurrency, currency, rateDirection);
  const layoutProps = useRateFieldLayout({
    unitCurrency,
    priceCurrency,
    swapLabel: t('snapshot.swap', { currency }),
    onSwap: () => setIsSwapped(!isSwapped),
  });

  return (
    <DecimalField
      label={getCurrencyName(currency, language)}
      aria-label={t('snapshot.fieldLabel', { unitCurrency, priceCurrency })}
      value={rate}
      selectTextOnFocus
      hint={rate === '' ? t('snapshot.missingHint') : undefined}
      error={touched ? error : undefined}
      onChangeText={(text) => {
        setIsSwapped(false);
        void setValue({ rate: text, rateDirection });
      }}
      onBlur={() => void setTouched(true, false)}
      {...layoutProps}
    />
  );
}
