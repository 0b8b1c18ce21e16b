import type { ReactElement } from 'react';
import type { OutboxItem } from '~/entity/outbox';
import { Button } from '~/shared/ui';
import { useFailedItemActions } from '../../model/useFailedItemActions';
import { ItemCard } from '../ItemCard';
import { OutboxItemRow } from '../OutboxItemRow';

interface FailedItemCardProps {
  item: OutboxItem;
  onDiscard(): void;
}

export function FailedItemCard({ item, onDiscard }: FailedItemCardProps): ReactElement {
  const getItemActions = useFailedItemActions();
  const buttons = getItemActions(item).map((action) => (
    <Button key={action.label} {...action} isCompact className="grow" />
  ));

  return (
    <ItemCard actions={buttons} onDiscard={onDiscard}>
      <OutboxItemRow item={item} isLink />
    </ItemCard>
  );
}
