import { useFormikContext } from 'formik';
import { memo, type ReactElement, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { PhotoField } from '~/entity/photo';
import { FormTextField } from '~/shared/ui';
import type { FormSource, FormValues } from '../../model/formValues';
import { useChangeSelection } from '../../model/useChangeSelection';
import { useInvalidFieldFocus } from '../../model/useInvalidFieldFocus';
import { AmountField } from '../AmountField';
import { ChoiceFields } from '../ChoiceFields';
import { CommissionField } from '../CommissionField';
import { RateField } from '../RateField';
import { SourceBanner } from './SourceBanner';

const MemoizedPhotoField = memo(PhotoField);

export function FormFields({ source }: { source: FormSource }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { values, initialValues, errors, submitCount, setFieldValue } =
    useFormikContext<FormValues>();
  const changeSelection = useChangeSelection();
  const changePhotos = useCallback(
    (uris: string[]) => setFieldValue('photoUris', uris),
    [setFieldValue]
  );
  const { type, accountId, toAccountId, currency, toCurrency } = values;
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
  useEffect(() => focusEmptyAmount(), [type, accountId, toAccountId, currency, toCurrency]);

  return (
    <>
      <SourceBanner source={source} />
      <View className="gap-3">
        <ChoiceFields
          {...{ type, accountId, toAccountId, currency, toCurrency, errors }}
          initialPair={initialValues}
          isSubmitted={submitCount > 0}
          onChangeSelection={changeSelection}
          onChangeAccount={setFieldValue}
        />
        <AmountField ref={amountRef} autoFocus={source.kind === 'new'} original={original} />
      </View>
      {type === 'exchange' && toCurrency !== '' && <RateField ref={rateRef} />}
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
      <MemoizedPhotoField
        clientId={source.kind === 'retry' ? source.item.id : undefined}
        uris={values.photoUris}
        onChange={changePhotos}
      />
    </>
  );
}
