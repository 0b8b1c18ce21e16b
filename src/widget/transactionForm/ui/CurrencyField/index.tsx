import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useProfile } from '~/shared/session';
import { ChipGroup, Field } from '~/shared/ui';
import type { FormValues } from '../../model/formValues';
import { useChangeSelection } from '../../model/useChangeSelection';

interface CurrencyFieldProps {
  name: 'currency' | 'toCurrency';
  label: string;
}

export function CurrencyField({ name, label }: CurrencyFieldProps): ReactElement {
  const { values, initialValues, errors } = useFormikContext<FormValues>();
  const { mainCurrency, currencies } = useProfile().business;
  const changeSelection = useChangeSelection();
  // The preselected currency is first, so that it is visible without scrolling.
  const codes = [...new Set([initialValues[name], mainCurrency, ...currencies])].filter(
    (code) => code !== '' && (name === 'currency' || code !== values.currency)
  );

  return (
    <Field label={label} error={errors[name]}>
      <ChipGroup
        isScrollable
        label={label}
        options={codes.map((code) => ({ value: code, label: code }))}
        value={values[name]}
        onChange={(code) => changeSelection({ [name]: code })}
      />
    </Field>
  );
}
