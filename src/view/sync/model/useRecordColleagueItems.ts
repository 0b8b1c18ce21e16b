import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { type OutboxItem, useOutbox } from '~/entity/outbox';
import { useApi } from '~/shared/session';
import { showToast } from '~/shared/ui';
import { recordColleagueItems } from './resolveItems';

export function useRecordColleagueItems(): UseMutationResult<unknown, Error, OutboxItem[]> {
  const { t } = useTranslation('sync');
  const api = useApi();
  const outbox = useOutbox();

  return useMutation({
    mutationFn: (items: OutboxItem[]) => recordColleagueItems(api, outbox, items),
    onSuccess: (outcome) => showToast(t(`outcomes.${outcome}`), 'info'),
  });
}
