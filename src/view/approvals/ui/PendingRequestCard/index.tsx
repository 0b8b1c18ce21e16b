import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApprovalRequest } from '~/entity/approval';
import { convertApprovalRequest, TransactionRow } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { isolateText } from '~/shared/i18n';
import { usePermissions, useProfile } from '~/shared/session';
import { Button, Divider, Text } from '~/shared/ui';
import { BalancePreview } from '../BalancePreview';

interface PendingRequestCardProps {
  request: ApprovalRequest;
  onApprove(): void;
  onDecline(): void;
}

export function PendingRequestCard({
  request,
  onApprove,
  onDecline,
}: PendingRequestCardProps): ReactElement {
  const { t } = useTranslation('approvals');
  const { isOwner } = usePermissions();
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);

  return (
    <View className="rounded-card border border-line pb-1 pt-3">
      <Text size="caption" color="muted" className="px-4">
        {t('requestedBy', {
          name: isolateText(request.createdByName),
          date: formatDateTime(request.createdAt),
        })}
      </Text>
      <TransactionRow transaction={convertApprovalRequest(request)} />
      <Divider isInset />
      <BalancePreview approval={request} />
      {isOwner && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-3">
          <Button isCompact label={t('approve.action')} onPress={onApprove} className="grow" />
          <Button
            isCompact
            variant="neutral"
            label={t('decline.action')}
            onPress={onDecline}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
