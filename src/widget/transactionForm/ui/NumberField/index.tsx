import { useFormikContext } from 'formik';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { parseDecimalInput } from '~/shared/money';
import { useGetExponent } from '~/shared/session';
import { FormDecimalField } from '~/shared/ui';
import { getMaxDecimalCounts, type NumberFieldName } from '../../lib/parseFormValues';
import type { FormValues } from '../../model/formValues';

type NumberFieldProps = ComponentProps<typeof FormDecimalField> & { name: NumberFieldName };

/** Reports excess decimals while the user types, since no further digit can make them valid. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { name } = props;
  const { values, setFieldTouched } = useFormikContext<FormValues>();
  const maxDecimalCount = getMaxDecimalCounts(values, useGetExponent())[name];
  const result = parseDecimalInput(values[name], maxDecimalCount);
  const hasExcessDecimals = 'error' in result && result.error === 'too_many_decimals';

  useEffect(() => {
    if (hasExcessDecimals) void setFieldTouched(name, true, false);
  }, [hasExcessDecimals, name, setFieldTouched]);

  return <FormDecimalField {...props} />;
}
