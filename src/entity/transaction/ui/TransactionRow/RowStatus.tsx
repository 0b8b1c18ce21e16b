import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter } from '~/shared/date';
import { useErrorMessage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Icon, Text } from '~/shared/ui';
import { STATUS_STYLES } from '../../lib/statusStyles';
import type { DisplayedTransaction } from '../../model/displayedTransaction';

interface RowStatusProps {
  transaction: DisplayedTransaction;
}

export function RowStatus({ transaction }: RowStatusProps): ReactElement | null {
  const { t } = useTranslation('transactions');
  const { formatDate } = useDateFormatter(useProfile().business.timeZone);
  const getErrorMessage = useErrorMessage();
  const { status, failure, voidPostingDate, isApprovalRequest } = transaction;
  if (status === 'saved') return null;

  const getLabel = (): string => {
    if (failure) return getErrorMessage(failure);
    if (voidPostingDate) return t('status.voidedOn', { date: formatDate(voidPostingDate) });
    if (status === 'pending' && isApprovalRequest) return t('status.pendingRequest');
    return t(`status.${status}`);
  };
  const { icon, color } = STATUS_STYLES[status];

  return (
    <View className="flex-row items-start gap-1 pt-0.5">
      <Icon name={icon} size={16} color={color} />
      <Text size="caption" color={color} className="flex-1">
        {getLabel()}
      </Text>
    </View>
  );
}
