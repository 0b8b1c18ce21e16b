import { useFormikContext } from 'formik';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { PhotoField } from '~/entity/photo';
import { FormTextField, PillTabs } from '~/shared/ui';
import { type FormSource, type FormValues, TRANSACTION_TYPES } from '../../model/formValues';
import { useChangeSelection } from '../../model/useChangeSelection';
import { useInvalidFieldFocus } from '../../model/useInvalidFieldFocus';
import { AccountField } from '../AccountField';
import { AmountField } from '../AmountField';
import { CommissionField } from '../CommissionField';
import { CurrencyField } from '../CurrencyField';
import { PairField } from '../PairField';
import { RateField } from '../RateField';
import { SourceBanner } from './SourceBanner';

export function FormFields({ source }: { source: FormSource }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values, setFieldValue } = useFormikContext<FormValues>();
  const changeSelection = useChangeSelection();
  const isExchange = values.type === 'exchange';
  const isTransfer = values.type === 'transfer';
  const original = source.kind === 'correction' ? source.original : undefined;

  const amountRef = useRef<TextInput>(null);
  const rateRef = useRef<TextInput>(null);
  const commissionRef = useRef<TextInput>(null);
  const reasonRef = useRef<TextInput>(null);
  const memoRef = useRef<TextInput>(null);
  useInvalidFieldFocus([
    ['amount', amountRef],
    ['rate', rateRef],
    ['commissionValue', commissionRef],
    ['reason', reasonRef],
    ['memo', memoRef],
  ]);

  // The digits come next after each choice above the amount.
  const focusEmptyAmount = useEffectEvent(() => {
    if (values.amount === '') amountRef.current?.focus();
  });
  useEffect(
    () => focusEmptyAmount(),
    [values.type, values.accountId, values.toAccountId, values.currency, values.toCurrency]
  );

  return (
    <>
      <SourceBanner source={source} />
      <View className="gap-3">
        <PillTabs
          label={t('fields.type')}
          options={TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`actions.${type}`) }))}
          value={values.type}
          onChange={(type) => changeSelection({ type })}
        />
        <AccountField
          name="accountId"
          label={t(isTransfer ? 'fields.sender' : 'fields.customer')}
        />
        {isTransfer && (
          <AccountField
            name="toAccountId"
            label={t('fields.receiver')}
            excludedId={values.accountId}
          />
        )}
        {isExchange ? (
          <PairField />
        ) : (
          <CurrencyField name="currency" label={t('fields.currency')} />
        )}
        <AmountField ref={amountRef} autoFocus={source.kind === 'new'} original={original} />
      </View>
      {isExchange && values.toCurrency !== '' && <RateField ref={rateRef} />}
      <CommissionField ref={commissionRef} />
      {original && (
        <FormTextField
          ref={reasonRef}
          name="reason"
          label={t('correction.reason')}
          hint={t('correction.reasonHint')}
        />
      )}
      <FormTextField
        ref={memoRef}
        name="memo"
        label={t('fields.memo')}
        placeholder={t('fields.optional')}
      />
      <PhotoField
        clientId={source.kind === 'retry' ? source.item.id : undefined}
        uris={values.photoUris}
        onChange={(uris) => setFieldValue('photoUris', uris)}
      />
    </>
  );
}
