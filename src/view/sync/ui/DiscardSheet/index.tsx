import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type OutboxItem, useOutbox } from '~/entity/outbox';
import { isFaultCode } from '~/entity/sync';
import { useApi, useProfile } from '~/shared/session';
import { ConfirmSheet, RowGroup, showToast } from '~/shared/ui';
import { discardUnlessSaved } from '../../model/resolveItems';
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
  // Only a refusal proves that the server did not save the item.
  const mayBeSaved = !isOwnItem || (!!item.failure && isFaultCode(item.failure.code));

  const discardMutation = useMutation({
    mutationFn: async () => {
      if (mayBeSaved) return discardUnlessSaved(api, outbox, item);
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
      isLoading={discardMutation.isPending}
      error={discardMutation.error}
      onConfirm={discardMutation.mutate}
      onClose={onClose}>
      <RowGroup>
        <OutboxItemRow item={item} />
      </RowGroup>
    </ConfirmSheet>
  );
}
