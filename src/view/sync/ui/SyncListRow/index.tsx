import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OutboxItem } from '~/entity/outbox';
import { SectionHeading, Text } from '~/shared/ui';
import type { SyncRow } from '../../lib/buildSyncRows';
import { ColleagueItemCard } from '../ColleagueItemCard';
import { FailedItemCard } from '../FailedItemCard';
import { OutboxItemRow } from '../OutboxItemRow';
import { RecordAllButton } from '../RecordAllButton';

interface SyncListRowProps {
  row: SyncRow;
  onDiscard(item: OutboxItem): void;
}

export function SyncListRow({ row, onDiscard }: SyncListRowProps): ReactElement {
  const { t } = useTranslation('sync');

  switch (row.type) {
    case 'pending':
      return <OutboxItemRow item={row.item} isLink />;
    case 'failed':
      return <FailedItemCard item={row.item} onDiscard={() => onDiscard(row.item)} />;
    case 'colleague':
      return <ColleagueItemCard item={row.item} onDiscard={() => onDiscard(row.item)} />;
    case 'heading': {
      const isColleagueSection = row.section === 'colleague';
      return (
        <View className="gap-2 px-4 pb-3">
          <SectionHeading>{t(`counts.${row.section}`, { count: row.itemCount })}</SectionHeading>
          {isColleagueSection && (
            <Text size="caption" color="muted">
              {t('colleague.hint')}
            </Text>
          )}
          {isColleagueSection && row.itemCount > 1 && <RecordAllButton />}
        </View>
      );
    }
  }
}
