import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnseenOutcomes } from '~/entity/approval';
import { AlertSheet } from '~/shared/notice';
import { Banner } from '~/shared/ui';
import { DecidedRequestCard } from '../DecidedRequestCard';

export function OutcomeAlert(): ReactElement | null {
  const { t } = useTranslation('approvals', { keyPrefix: 'outcome' });
  const { decidedRequests, markOutcomesSeen } = useUnseenOutcomes();
  if (decidedRequests.length === 0) return null;

  const hasDeclinedRequest = decidedRequests.some(({ status }) => status === 'declined');
  const singleTitle = t(hasDeclinedRequest ? 'declinedTitle' : 'approvedTitle');

  return (
    <AlertSheet
      title={decidedRequests.length === 1 ? singleTitle : t('severalTitle')}
      actions={[{ label: t('acknowledge'), onPress: markOutcomesSeen }]}>
      <Banner
        variant={hasDeclinedRequest ? 'warning' : 'info'}
        message={t(hasDeclinedRequest ? 'declinedHint' : 'approvedHint')}
      />
      {decidedRequests.map((request) => (
        <DecidedRequestCard key={request.id} request={request} />
      ))}
    </AlertSheet>
  );
}
