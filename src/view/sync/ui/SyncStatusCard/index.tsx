import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OutboxState } from '~/entity/outbox';
import { useIsSyncStalled, useSyncStatus, useSyncWorker } from '~/entity/sync';
import { useDateFormatter } from '~/shared/date';
import { useErrorMessage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Button, Card, IconCircle, Text } from '~/shared/ui';

interface StatusSummary {
  icon: ComponentProps<typeof IconCircle>;
  title: string;
  hint: string;
}

function useStatusSummary(outboxState: OutboxState): StatusSummary {
  const { t } = useTranslation('sync', { keyPrefix: 'status' });
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const getErrorMessage = useErrorMessage();
  const { isOffline, error, lastSyncedAt } = useSyncStatus((status) => status);
  const { items, colleagueItems, unreadableRecords } = outboxState;

  if (isOffline) {
    const icon = { name: 'cloud-offline-outline', tone: 'neutral' } as const;
    return { icon, title: t('offline'), hint: t('offlineHint') };
  }
  if (error) {
    const icon = { name: 'pause', tone: 'note' } as const;
    return { icon, title: t('interrupted'), hint: getErrorMessage(error) };
  }
  if (!lastSyncedAt || items.some((item) => !item.failure)) {
    return { icon: { name: 'sync' }, title: t('sending'), hint: t('sendingHint') };
  }
  if (items.length + colleagueItems.length + unreadableRecords.length > 0) {
    const icon = { name: 'alert', tone: 'danger' } as const;
    return { icon, title: t('attention'), hint: t('attentionHint') };
  }
  const hint = t('lastSynced', { date: formatDateTime(lastSyncedAt) });
  return { icon: { name: 'checkmark' }, title: t('synced'), hint };
}

export function SyncStatusCard({ outboxState }: { outboxState: OutboxState }): ReactElement {
  const { t } = useTranslation('sync');
  const { icon, title, hint } = useStatusSummary(outboxState);
  const isStalled = useIsSyncStalled();
  const { requestSync } = useSyncWorker();
  const syncMutation = useMutation({ mutationFn: requestSync });

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconCircle {...icon} />
        <View className="flex-1 gap-0.5">
          <Text font="strong">{title}</Text>
          <Text size="caption" color="muted">
            {hint}
          </Text>
        </View>
      </View>
      {isStalled && (
        <Button
          isCompact
          variant="neutral"
          label={t('status.syncNow')}
          isLoading={syncMutation.isPending}
          onPress={syncMutation.mutate}
        />
      )}
    </Card>
  );
}
