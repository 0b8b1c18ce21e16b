import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type OutboxItem, useOutbox } from '~/entity/outbox';
import { useApi, useProfile } from '~/shared/session';
import { ConfirmSheet, RowGroup, showToast } from '~/shared/ui';
import { discardColleagueItem } from '../../model/settleColleagueItems';
import { OutboxItemRow } from '../OutboxItemRow';

interface DiscardSheetProps {
  item: OutboxItem;
  onClose(): void;
}

export function DiscardSheet({ item, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  const api = useApi();
  const outbox = useOutbox();
  const isOwnItem = item.authorId === useProfile().staffMember.id;

  const discarding = useMutation({
    mutationFn: async () => {
      if (!isOwnItem) return discardColleagueItem(api, outbox, item);
      await outbox.discardItem(item.id);
      return 'discarded' as const;
    },
    onSuccess: (outcome) => {
      onClose();
      showToast(t(`outcomes.${outcome}`), 'info');
    },
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('discard.title')}
      message={t(item.kind === 'account' ? 'discard.accountMessage' : 'discard.transactionMessage')}
      confirmLabel={t('discard.action')}
      cancelLabel={t('discard.keep')}
      isLoading={discarding.isPending}
      error={discarding.error}
      onConfirm={discarding.mutate}
      onClose={onClose}>
      <RowGroup>
        <OutboxItemRow item={item} />
      </RowGroup>
    </ConfirmSheet>
  );
}
