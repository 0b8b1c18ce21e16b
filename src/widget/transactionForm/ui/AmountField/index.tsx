import { useFormikContext } from 'formik';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import {
  calculateBalanceChanges,
  getBalanceMinor,
  isOverdraft,
  useDisplayedAccount,
} from '~/entity/balance';
import type { Transaction } from '~/entity/transaction';
import { isolateLtrText } from '~/shared/i18n';
import { formatAmountInput, formatMoney } from '~/shared/money';
import { useGetExponent } from '~/shared/session';
import { Badge, Text } from '~/shared/ui';
import { parseFormValues } from '../../lib/parseFormValues';
import type { FormValues } from '../../model/formValues';
import { NumberField } from '../NumberField';

interface AmountFieldProps {
  ref: Ref<TextInput>;
  autoFocus: boolean;
  /** The transaction that the form corrects. */
  original?: Transaction;
}

export function AmountField({ original, ...inputProps }: AmountFieldProps): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values } = useFormikContext<FormValues>();
  const getExponent = useGetExponent();
  const account = useDisplayedAccount(values.accountId);
  const { currency } = values;
  const exponent = getExponent(currency);

  const result = parseFormValues(values, getExponent);
  const recorded = 'fields' in result && { ...result.fields, ...result.breakdown };
  const hasOverdraft =
    recorded &&
    calculateBalanceChanges({ recorded, voided: original }, [account]).some(isOverdraft);
  const balance = account && formatMoney(getBalanceMinor(account, currency), currency, exponent);

  return (
    <View className="gap-1">
      <NumberField
        {...inputProps}
        isLarge
        name="amount"
        label={t('fields.amount')}
        placeholder={formatAmountInput(0, exponent)}
        unit={currency}
        exponent={exponent}
      />
      {!!balance && (
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text size="caption" color="muted" className="max-w-full">
            {t('fields.balance', { amount: isolateLtrText(balance) })}
          </Text>
          {hasOverdraft && <Badge tone="danger" icon="warning" label={t('fields.overdraft')} />}
        </View>
      )}
    </View>
  );
}
