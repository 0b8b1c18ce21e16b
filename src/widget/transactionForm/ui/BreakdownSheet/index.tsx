import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '~/entity/sync';
import { BreakdownCard } from '~/entity/transaction';
import { useDelayedFlag } from '~/shared/notice';
import { Amount, Sheet } from '~/shared/ui';
import type { FormSource, Submission } from '../../model/formValues';
import { type RecordingResult, useRecordTransaction } from '../../model/useRecordTransaction';
import { type Review, useReview } from '../../model/useReview';
import { AccountSummary } from './AccountSummary';
import { BalanceChanges } from './BalanceChanges';
import { ConfirmButton } from './ConfirmButton';
import { ConfirmError } from './ConfirmError';
import { Warnings } from './Warnings';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface BreakdownSheetProps {
  source: FormSource;
  submission: Submission;
  onClose(): void;
  onRecorded(result: RecordingResult): void;
}

export function BreakdownSheet({
  source,
  submission,
  onClose,
  onRecorded,
}: BreakdownSheetProps): ReactElement {
  const { t } = useTranslation('transactionForm');
  const recordTransaction = useRecordTransaction(source);
  const original = source.kind === 'correction' ? source.original : undefined;
  const needsConnection = useIsOffline() && !!original;
  const acceptsTaps = useDelayedFlag(true, DOUBLE_TAP_INTERVAL_MS);
  const isRecordingRef = useRef(false);
  const [error, setError] = useState<unknown>(null);

  // From Confirm on, the current balances may already include this transaction.
  const [confirmedReview, setConfirmedReview] = useState<Review | null>(null);
  const currentReview = useReview(submission, original);
  const review = confirmedReview ?? currentReview;
  const { status, account, toAccount } = review;

  async function confirmTransaction(): Promise<void> {
    // The second tap of a double tap can arrive before the button is disabled.
    if (isRecordingRef.current) return;
    isRecordingRef.current = true;
    setConfirmedReview(review);
    setError(null);

    await recordTransaction(submission, {
      kind: status === 'staffOverdraft' ? 'approval_request' : 'transaction',
      confirmNegativeBalance: status === 'ownerOverdraft',
      accountName: account?.name ?? '',
      toAccountName: toAccount?.name ?? null,
    }).then(onRecorded, (cause: unknown) => {
      isRecordingRef.current = false;
      setConfirmedReview(null);
      setError(cause);
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDismissible={!confirmedReview}
      title={t(`review.${original ? 'correction' : submission.fields.type}`)}
      footer={
        <>
          <ConfirmError
            error={error}
            hasPhotos={submission.photoUris.length > 0}
            needsConnection={needsConnection}
          />
          <ConfirmButton
            status={status}
            isLoading={!!confirmedReview}
            isDisabled={needsConnection}
            onPress={confirmTransaction}
          />
          {/* Confirm appears where Save was. This absorbs the second tap of a double tap on Save. */}
          {!acceptsTaps && <View collapsable={false} className="absolute inset-0" />}
        </>
      }>
      <Warnings review={review} fields={submission.fields} />
      {account && (
        <AccountSummary account={account} label={toAccount ? t('fields.sender') : undefined} />
      )}
      {toAccount && <AccountSummary account={toAccount} label={t('fields.receiver')} />}
      <BreakdownCard
        transaction={{ ...submission.fields, ...submission.breakdown }}
        amountLabel={t('breakdown.gross')}
        renderEffect={({ amountMinor, currency }) => (
          <Amount size="title" hasPlusSign amountMinor={amountMinor} currency={currency} />
        )}
        className="py-2.5"
      />
      <BalanceChanges changes={review.balanceChanges} />
    </Sheet>
  );
}
