import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DisplayedTransaction, TransactionRow } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { LoadingState, SectionHeading } from '~/shared/ui';
import type { HistoryItem } from '../../lib/buildHistoryItems';

interface HistoryRowProps {
  item: HistoryItem;
  accountId: string | undefined;
}

function openTransaction({ id, clientId, status }: DisplayedTransaction): void {
  if (status === 'failed') router.push('/sync');
  else router.push(id ? `/transactions/${id}` : `/transactions/pending/${clientId}`);
}

function HistoryRowContent({ item, accountId }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDayHeading } = useDateFormatter(useProfile().business.timeZone);

  switch (item.kind) {
    case 'transaction':
      return (
        <TransactionRow
          transaction={item.transaction}
          accountId={accountId}
          onPress={() => openTransaction(item.transaction)}
        />
      );
    case 'day_heading':
      return <SectionHeading className="px-4 pb-1">{formatDayHeading(item.key)}</SectionHeading>;
    case 'status_heading':
      return <SectionHeading className="px-4 pb-1">{t(`list.${item.key}`)}</SectionHeading>;
    case 'spinner':
      return <LoadingState />;
  }
}

const getContent = (item: HistoryItem): unknown =>
  item.kind === 'transaction' ? item.transaction : item.key;

// Every item is rebuilt when the outbox changes, so the comparison looks at what it holds.
export const HistoryRow = memo(
  HistoryRowContent,
  (previous, next) =>
    previous.accountId === next.accountId && getContent(previous.item) === getContent(next.item)
);
