import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMISSION_TYPES } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { Field, SegmentedControl } from '~/shared/ui';

interface CommissionTypeTabsProps {
  value: ApiSchemas['CommissionType'];
  onChange(value: ApiSchemas['CommissionType']): void;
}

export const CommissionTypeTabs = memo(function CommissionTypeTabs(
  props: CommissionTypeTabsProps
): ReactElement {
  const { t } = useTranslation(['transactionForm', 'common']);
  const options = COMMISSION_TYPES.map((value) => ({
    value,
    label: t(`common:commissionTypes.${value}`),
  }));

  return (
    <Field label={t('commission.label')}>
      <SegmentedControl {...props} label={t('commission.type')} options={options} />
    </Field>
  );
});
