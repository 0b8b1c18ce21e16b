import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingApprovalRequests } from '~/entity/approval';
import { isolateText } from '~/shared/i18n';
import { showToast } from '~/shared/ui';

export function NewRequestToast(): null {
  const { t } = useTranslation('approvals');
  const { data: requests } = usePendingApprovalRequests();
  const previousRequestsRef = useRef(requests);

  useEffect(() => {
    const previousIds = previousRequestsRef.current?.map(({ id }) => id);
    previousRequestsRef.current = requests;
    const newRequest = previousIds && requests?.find(({ id }) => !previousIds.includes(id));
    if (newRequest) {
      showToast(t('newRequest', { name: isolateText(newRequest.createdByName) }), 'info');
    }
  }, [requests, t]);

  return null;
}
