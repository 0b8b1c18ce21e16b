import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '~/shared/date';
import { useErrorMessage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Banner, Card, DetailRow } from '~/shared/ui';
import type { SectionProps } from './sectionProps';

/** Explains any status other than saved. */
export function StatusNotice({ transaction }: SectionProps): ReactElement | null {
  const { t } = useTranslation('transactions');
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const getErrorMessage = useErrorMessage();
  const { failure, declineReason, isApprovalRequest, voidReason, voidedByName, voidedAt } =
    transaction;

  switch (transaction.status) {
    case 'saved':
      return null;
    case 'pending':
    case 'awaiting_approval':
      return (
        <Banner
          variant="info"
          message={t(isApprovalRequest ? 'detail.approvalHint' : 'detail.pendingHint')}
        />
      );
    case 'declined':
      return declineReason ? <Banner variant="warning" message={declineReason} /> : null;
    case 'failed':
      return (
        <Banner
          variant="error"
          message={getErrorMessage(failure)}
          action={{ label: t('detail.openSync'), onPress: () => router.push('/sync') }}
        />
      );
    case 'voided':
      return (
        <Card>
          <DetailRow label={t('detail.voidReason')}>{voidReason}</DetailRow>
          <DetailRow label={t('detail.voidedBy')}>{voidedByName}</DetailRow>
          <DetailRow label={t('detail.voidedAt')}>{voidedAt && formatDateTime(voidedAt)}</DetailRow>
        </Card>
      );
  }
}
