import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '~/entity/photo';
import type { DisplayedTransactionResult } from '~/entity/sync';
import { BreakdownCard, EffectAmount } from '~/entity/transaction';
import { usePermissions } from '~/shared/session';
import { Button, QueryFallback, Screen, ScrollContent } from '~/shared/ui';
import { AuditCard } from './AuditCard';
import { DetailLinks } from './DetailLinks';
import { DetailSummary } from './DetailSummary';
import { ReversalActions } from './ReversalActions';
import { StatusNotice } from './StatusNotice';

export function TransactionDetail({ query }: { query: DisplayedTransactionResult }): ReactElement {
  const { t } = useTranslation('transactions');
  const { canVoid } = usePermissions();
  const transaction = query.data;

  if (!transaction) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={query} />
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
      <ScrollContent onRefresh={query.refetch}>
        <DetailSummary transaction={transaction} />
        <StatusNotice transaction={transaction} />
        <DetailLinks transaction={transaction} />
        <BreakdownCard
          transaction={transaction}
          amountLabel={t('detail.amount')}
          renderEffect={(effect) => <EffectAmount transaction={transaction} effect={effect} />}
        />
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
