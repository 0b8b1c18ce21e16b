import { type FormikContextType, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useDisplayedAccount } from '~/entity/balance';
import { usePairRates } from '~/entity/rate';
import { useDevice } from '~/shared/device';
import { useGetExponent, useProfile } from '~/shared/session';
import { useSchemaValidator } from '~/shared/ui';
import { buildInitialValues } from '../lib/buildInitialValues';
import { parseFormValues } from '../lib/parseFormValues';
import type { FormSource, FormValues, Submission } from './formValues';
import { useFormSchema } from './useFormSchema';

export function useTransactionForm(
  source: FormSource,
  onSave: (submission: Submission) => void
): FormikContextType<FormValues> {
  const { createUuid } = useDevice();
  const { business } = useProfile();
  const getExponent = useGetExponent();
  const { data: pairRates = [] } = usePairRates();
  const account = useDisplayedAccount(source.kind === 'new' ? source.accountId : null);
  const balances = account?.balances ?? [];
  const isCorrection = source.kind === 'correction';

  const [formClientId] = useState(() => (source.kind === 'retry' ? source.item.id : createUuid()));
  const [initialValues] = useState(() =>
    buildInitialValues(source, { business, balances, pairRates, getExponent })
  );

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validate: useSchemaValidator(useFormSchema(isCorrection)),
    onSubmit: (values) => {
      const result = parseFormValues(values, getExponent);
      if ('issues' in result) return;
      // After a lost response the server would answer an edited correction with the earlier one,
      // if the two shared a `clientId`.
      const clientId = isCorrection ? createUuid() : formClientId;
      onSave({ ...result, clientId, photoUris: values.photoUris, reason: values.reason.trim() });
    },
  });

  // A new currency can change several fields in one commit. `validateOnChange` would check each
  // change without the others.
  const { values, validateForm } = formik;
  useEffect(() => void validateForm(values), [values, validateForm]);

  return formik;
}
