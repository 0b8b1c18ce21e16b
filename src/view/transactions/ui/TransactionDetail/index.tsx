import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '~/entity/photo';
import type { DisplayedTransactionResult } from '~/entity/sync';
import { usePermissions } from '~/shared/session';
import { Button, ErrorState, LoadingState, Screen, ScrollContent } from '~/shared/ui';
import { AmountsCard } from './AmountsCard';
import { AuditCard } from './AuditCard';
import { DetailLinks } from './DetailLinks';
import { DetailSummary } from './DetailSummary';
import { ReversalActions } from './ReversalActions';
import { StatusNotice } from './StatusNotice';

export function TransactionDetail({
  data: transaction,
  error,
  refetch,
}: DisplayedTransactionResult): ReactElement {
  const { t } = useTranslation('transactions');
  const { canVoid } = usePermissions();

  if (!transaction) {
    return (
      <Screen title={t('detail.title')}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
      </Screen>
    );
  }

  const { id, clientId, status, photoIds, isApprovalRequest } = transaction;
  const receiptButton = status !== 'failed' && !isApprovalRequest && (
    <Button
      icon="receipt-outline"
      label={t('detail.receipt')}
      onPress={() => router.push(`/receipts/${clientId}`)}
    />
  );

  return (
    <Screen title={t('detail.title')} footer={receiptButton}>
      <ScrollContent onRefresh={refetch}>
        <DetailSummary transaction={transaction} />
        <StatusNotice transaction={transaction} />
        <DetailLinks transaction={transaction} />
        <AmountsCard transaction={transaction} />
        {status !== 'declined' && (
          <PhotoGallery
            clientId={clientId}
            uploadedIds={photoIds}
            onOpen={(photoId) => router.push(`/photos/${photoId}?clientId=${clientId}`)}
          />
        )}
        <AuditCard transaction={transaction} />
        {canVoid && status === 'saved' && id !== null && (
          <ReversalActions transaction={{ ...transaction, id }} />
        )}
      </ScrollContent>
    </Screen>
  );
}
