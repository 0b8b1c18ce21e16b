import type { FormikErrors } from 'formik';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import { SegmentedControl } from '~/shared/ui';
import type { CurrencyPair } from '../../lib/currencyPairs';
import type { FormValues, Selection } from '../../model/formValues';
import type { ChangeSelection } from '../../model/useChangeSelection';
import { AccountField } from '../AccountField';
import { CurrencyField } from '../CurrencyField';
import { PairField } from '../PairField';

type AccountFieldName = 'accountId' | 'toAccountId';

interface ChoiceFieldsProps extends Selection, Pick<FormValues, AccountFieldName> {
  initialPair: CurrencyPair;
  errors: FormikErrors<FormValues>;
  isSubmitted: boolean;
  onChangeSelection: ChangeSelection;
  onChangeAccount(name: AccountFieldName, accountId: string): void;
}

/**
 * The type, accounts and currencies. They take props instead of Formik's context, so that a
 * keystroke in a text field does not render their many controls.
 */
export const ChoiceFields = memo(function ChoiceFields({
  type,
  accountId,
  toAccountId,
  currency,
  toCurrency,
  initialPair,
  errors,
  isSubmitted,
  onChangeSelection,
  onChangeAccount,
}: ChoiceFieldsProps): ReactElement {
  const { t } = useTranslation('transactionForm');
  const accountErrors = isSubmitted ? errors : {};
  const pair = { currency, toCurrency };
  const currencyProps = { pair, initialPair, errors, onChange: onChangeSelection };

  return (
    <>
      <SegmentedControl
        label={t('fields.type')}
        options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`actions.${value}`) }))}
        value={type}
        onChange={(value) => onChangeSelection({ type: value })}
      />
      <AccountField
        label={t(type === 'transfer' ? 'fields.sender' : 'fields.customer')}
        accountId={accountId}
        error={accountErrors.accountId}
        onChange={(id) => onChangeAccount('accountId', id)}
      />
      {type === 'transfer' && (
        <AccountField
          label={t('fields.receiver')}
          accountId={toAccountId}
          excludedId={accountId}
          error={accountErrors.toAccountId}
          onChange={(id) => onChangeAccount('toAccountId', id)}
        />
      )}
      {type === 'exchange' ? (
        <PairField {...currencyProps} />
      ) : (
        <CurrencyField {...currencyProps} name="currency" label={t('fields.currency')} />
      )}
    </>
  );
});
