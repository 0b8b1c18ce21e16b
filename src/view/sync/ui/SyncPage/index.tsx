import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type OutboxItem, useThrottledOutboxState } from '~/entity/outbox';
import { useSyncWorker } from '~/entity/sync';
import { List, Screen } from '~/shared/ui';
import { buildSyncRows } from '../../lib/buildSyncRows';
import { DiscardSheet } from '../DiscardSheet';
import { SyncListRow } from '../SyncListRow';
import { SyncStatusCard } from '../SyncStatusCard';
import { UnreadableRecordsBanner } from '../UnreadableRecordsBanner';

export function SyncPage(): ReactElement {
  const { t } = useTranslation('sync');
  const { requestSync } = useSyncWorker();
  const outboxState = useThrottledOutboxState((state) => state);
  const rows = useMemo(() => buildSyncRows(outboxState), [outboxState]);
  const [itemToDiscard, setItemToDiscard] = useState<OutboxItem | null>(null);

  return (
    <Screen title={t('title')}>
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <SyncListRow row={row} onDiscard={setItemToDiscard} />}
        onRefresh={requestSync}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3 pt-2">
            <SyncStatusCard outboxState={outboxState} />
            <UnreadableRecordsBanner />
          </View>
        }
      />
      {itemToDiscard && (
        <DiscardSheet item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
    </Screen>
  );
}
