import { useFormikContext } from 'formik';
import { type ReactElement, type RefObject, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { useGetExponent } from '~/shared/session';
import type { FormValues } from '../../model/formValues';
import { NumberField } from '../NumberField';
import { CommissionTypeTabs } from './CommissionTypeTabs';

export function CommissionField({ ref }: { ref: RefObject<TextInput | null> }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values, setValues, setFieldTouched } = useFormikContext<FormValues>();
  const getExponent = useGetExponent();
  const { commissionType, currency } = values;
  const isFixed = commissionType === 'fixed';

  // A default commission also changes the type, and must leave the focus in the amount field.
  const shouldFocusRef = useRef(false);
  useEffect(() => {
    if (shouldFocusRef.current) ref.current?.focus();
    shouldFocusRef.current = false;
  }, [commissionType, ref]);

  const changeType = useCallback(
    (nextType: FormValues['commissionType']): void => {
      if (nextType === commissionType) return;
      shouldFocusRef.current = true;
      void setFieldTouched('commissionValue', false, false);
      void setValues((current) => ({ ...current, commissionType: nextType, commissionValue: '' }));
    },
    [commissionType, setFieldTouched, setValues]
  );

  return (
    <View className="gap-3">
      <CommissionTypeTabs value={commissionType} onChange={changeType} />
      {commissionType !== 'none' && (
        <NumberField
          ref={ref}
          name="commissionValue"
          label={t(`commission.${commissionType}`)}
          unit={isFixed ? currency : '%'}
          exponent={isFixed ? getExponent(currency) : undefined}
          selectTextOnFocus
        />
      )}
    </View>
  );
}
