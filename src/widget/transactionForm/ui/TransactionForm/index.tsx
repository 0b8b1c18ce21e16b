import { FormikProvider } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayedAccount } from '~/entity/balance';
import { useIsOffline } from '~/entity/sync';
import { Button, DiscardGuard, type DiscardGuardHandle, FormScreen, showToast } from '~/shared/ui';
import type { FormSource, Submission } from '../../model/formValues';
import type { RecordingResult } from '../../model/useRecordTransaction';
import { useTransactionForm } from '../../model/useTransactionForm';
import { BreakdownSheet } from '../BreakdownSheet';
import { LiveBreakdown } from '../LiveBreakdown';
import { FormFields } from './FormFields';

interface TransactionFormProps {
  source: FormSource;
  /** Must navigate away from the form. */
  onRecorded(result: RecordingResult): void;
}

export function TransactionForm({ source, onRecorded }: TransactionFormProps): ReactElement {
  const { t } = useTranslation(['transactionForm', 'common']);
  const isOffline = useIsOffline();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const [submission, setSubmission] = useState<Submission | null>(null);
  const formik = useTransactionForm(source, setSubmission);
  const { type, accountId, amount, memo, photoUris } = formik.values;
  const account = useDisplayedAccount(accountId);
  // Trying other modes or currencies on an empty form is not input worth a question.
  const hasInput = formik.dirty && (amount !== '' || memo !== '' || photoUris.length > 0);

  const closeForm = (result: RecordingResult): void => {
    if (source.kind === 'correction') showToast(t('correction.done'));
    else if (result.kind === 'approval_request') {
      showToast(t(isOffline ? 'approval.queued' : 'approval.sent'), 'info');
    }
    setSubmission(null);
    guardRef.current?.allowExit();
    onRecorded(result);
  };

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={t(
          source.kind === 'correction' ? 'correction.title' : `common:transactionTypes.${type}`
        )}
        subtitle={account?.name}
        footer={
          <>
            <LiveBreakdown />
            <Button label={t('common:actions.save')} onPress={formik.submitForm} />
          </>
        }>
        <FormFields source={source} />
      </FormScreen>
      {submission && (
        <BreakdownSheet
          source={source}
          submission={submission}
          onClose={() => setSubmission(null)}
          onRecorded={closeForm}
        />
      )}
      <DiscardGuard ref={guardRef} isDirty={hasInput} />
    </FormikProvider>
  );
}
