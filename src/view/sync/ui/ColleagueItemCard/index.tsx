import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '~/entity/outbox';
import { useDateFormatter } from '~/shared/date';
import { isolateText, useErrorMessage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Button, showToast, Text } from '~/shared/ui';
import { useRecordColleagueItems } from '../../model/useRecordColleagueItems';
import { ItemCard } from '../ItemCard';
import { OutboxItemRow } from '../OutboxItemRow';

interface ColleagueItemCardProps {
  item: OutboxItem;
  onDiscard(): void;
}

export function ColleagueItemCard({ item, onDiscard }: ColleagueItemCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const getErrorMessage = useErrorMessage();
  const recordMutation = useRecordColleagueItems();
  // A colleague's item is neither sent nor counted, so it must not read as pending.
  const failure = item.failure ?? { code: 'unsent', message: t('colleague.unsent'), isSeen: true };

  const recordButton = (
    <Button
      isCompact
      label={t('colleague.record')}
      // The list recycles this component for other items.
      isLoading={recordMutation.isPending && recordMutation.variables.includes(item)}
      onPress={() =>
        recordMutation.mutate([item], {
          onError: (error) => showToast(getErrorMessage(error), 'error'),
        })
      }
      className="grow"
    />
  );

  return (
    <ItemCard actions={recordButton} onDiscard={onDiscard}>
      <Text size="caption" color="muted" className="px-4 pt-3">
        {t('colleague.author', {
          name: isolateText(item.authorName),
          date: formatDateTime(item.createdAt),
        })}
      </Text>
      <OutboxItemRow item={{ ...item, failure }} />
    </ItemCard>
  );
}
