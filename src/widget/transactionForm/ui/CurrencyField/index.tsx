import type { FormikErrors } from 'formik';
import type { ReactElement } from 'react';
import { useProfile } from '~/shared/session';
import { ChipGroup, Field } from '~/shared/ui';
import type { CurrencyPair } from '../../lib/currencyPairs';
import type { ChangeSelection } from '../../model/useChangeSelection';

export interface CurrencyChoiceProps {
  pair: CurrencyPair;
  initialPair: CurrencyPair;
  errors: FormikErrors<CurrencyPair>;
  onChange: ChangeSelection;
}

interface CurrencyFieldProps extends CurrencyChoiceProps {
  name: keyof CurrencyPair;
  label: string;
}

export function CurrencyField({
  name,
  label,
  pair,
  initialPair,
  errors,
  onChange,
}: CurrencyFieldProps): ReactElement {
  const { mainCurrency, currencies } = useProfile().business;
  // The preselected currency is first, so that it is visible without scrolling.
  const codes = [...new Set([initialPair[name], mainCurrency, ...currencies])].filter(
    (code) => code !== '' && (name === 'currency' || code !== pair.currency)
  );

  return (
    <Field label={label} error={errors[name]}>
      <ChipGroup
        isScrollable
        label={label}
        options={codes.map((code) => ({ value: code, label: code }))}
        value={pair[name]}
        onChange={(code) => onChange({ [name]: code })}
      />
    </Field>
  );
}
