import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApprovalRequest } from '~/entity/approval';
import { convertApprovalRequest, TransactionRow } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { isolateText } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { RowGroup, Text } from '~/shared/ui';

interface DecidedRequestCardProps {
  request: ApprovalRequest;
  /** A press on an approved request opens its transaction. */
  isLink?: boolean;
}

export function DecidedRequestCard({
  request,
  isLink = false,
}: DecidedRequestCardProps): ReactElement {
  const { t } = useTranslation('approvals', { keyPrefix: 'outcome' });
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const { status, decidedAt, decidedByName, declineReason, transactionId } = request;
  const isDeclined = status === 'declined';
  const decision =
    decidedAt && decidedByName
      ? t(isDeclined ? 'declinedBy' : 'approvedBy', {
          name: isolateText(decidedByName),
          date: formatDateTime(decidedAt),
        })
      : t('recorded');
  const openTransaction = (): void => router.navigate(`/transactions/${transactionId}`);

  return (
    <RowGroup>
      <TransactionRow
        transaction={convertApprovalRequest(request)}
        onPress={isLink && transactionId ? openTransaction : undefined}
      />
      <View className="gap-0.5 px-4 py-3">
        <Text size="caption" color={isDeclined ? 'muted' : 'credit'}>
          {decision}
        </Text>
        {!!declineReason && <Text>{declineReason}</Text>}
      </View>
    </RowGroup>
  );
}
