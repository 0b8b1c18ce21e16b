import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMISSION_TYPES } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { useGetExponent, useProfile } from '~/shared/session';
import { ChipGroup, Field, FormDecimalField, SegmentedControl, Text } from '~/shared/ui';

export interface CommissionValues {
  commissionType: ApiSchemas['CommissionType'];
  commissionValue: string;
  currency: string;
}

export function CommissionFields(): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { business } = useProfile();
  const getExponent = useGetExponent();
  const { values, resetForm, setFieldValue } = useFormikContext<CommissionValues>();
  const { commissionType, currency } = values;

  function changeType(newType: CommissionValues['commissionType']): void {
    // The value is cleared, so that a fixed 5.00 cannot become 5% unnoticed.
    if (newType !== commissionType) {
      resetForm({ values: { commissionType: newType, commissionValue: '', currency } });
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('commissions.type')}
        options={COMMISSION_TYPES.map((value) => ({
          value,
          label: t(`common:commissionTypes.${value}`),
        }))}
        value={commissionType}
        onChange={changeType}
      />
      {commissionType === 'none' && <Text color="muted">{t('commissions.noneHint')}</Text>}
      {commissionType === 'percent' && (
        <FormDecimalField
          name="commissionValue"
          label={t('commissions.percent')}
          unit="%"
          autoFocus
        />
      )}
      {commissionType === 'fixed' && (
        <>
          <FormDecimalField
            name="commissionValue"
            label={t('commissions.amount')}
            unit={currency}
            exponent={getExponent(currency)}
            autoFocus
          />
          <Field label={t('commissions.currency')} hint={t('commissions.fixedHint', { currency })}>
            <ChipGroup
              label={t('commissions.currency')}
              options={business.currencies.map((code) => ({ value: code, label: code }))}
              value={currency}
              onChange={(code) => setFieldValue('currency', code)}
            />
          </Field>
        </>
      )}
    </>
  );
}
