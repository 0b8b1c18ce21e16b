import type { QueryClient } from '@tanstack/react-query';
import type { AccountReplica } from '~/entity/account';
import type { Outbox } from '~/entity/outbox';
import { cacheSavedTransaction } from '~/entity/transaction';
import type { ApiClient } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { createSyncCycle } from './createSyncCycle';
import { createSyncWorker, type SyncWorker } from './createSyncWorker';
import { type EventType, openEventStream } from './openEventStream';

/** A query whose key starts with one of these is fetched again after an event of that type. */
const QUERY_TOPICS: EventType[] = [
  'transactions',
  'business',
  'staff',
  'rates',
  'pair_rates',
  'approval_requests',
];

interface SyncOptions {
  device: DeviceAdapters;
  api: ApiClient;
  outbox: Outbox;
  replica: AccountReplica;
  queryClient: QueryClient;
  refreshProfile(): Promise<void>;
}

/** Starts the sync worker and connects everything that triggers it. */
export function startSync(options: SyncOptions): SyncWorker {
  const { device, api, outbox, replica, queryClient, refreshProfile } = options;
  // Collected until the end of a cycle, so that a long outbox causes one refetch.
  const staleTopics = new Set<EventType>();

  const pushAndPull = createSyncCycle({
    api,
    outbox,
    replica,
    onItemStored(item, transaction) {
      if (item.kind === 'approval_request') staleTopics.add('approval_requests');
      if (!transaction) return;
      cacheSavedTransaction(queryClient, transaction);
      staleTopics.add('transactions');
    },
  });

  async function refetchStaleTopics(): Promise<void> {
    const isProfileStale = staleTopics.has('business') || staleTopics.has('staff');
    staleTopics.forEach((topic) => void queryClient.invalidateQueries({ queryKey: [topic] }));
    staleTopics.clear();
    try {
      if (isProfileStale) await refreshProfile();
    } catch (error) {
      staleTopics.add('business');
      throw error;
    }
  }

  const worker = createSyncWorker(async () => {
    await pushAndPull();
    await refetchStaleTopics();
  }, device.crashReports);

  function syncTopics(topics: EventType[]): void {
    topics.forEach((topic) => staleTopics.add(topic));
    void worker.requestSync();
  }

  const eventStream = openEventStream(api, device.network, {
    onConnect: () => syncTopics(QUERY_TOPICS),
    onEvent: (type) => syncTopics([type]),
    // On a network that blocks WebSockets, this polls at the rate of the reconnection attempts.
    onDisconnect: () => syncTopics(QUERY_TOPICS),
  });

  function resumeSync(): void {
    eventStream.reconnectStream();
    syncTopics(QUERY_TOPICS);
  }

  const subscriptions = [
    device.network.subscribeToConnectivity((isConnected) => {
      if (isConnected) resumeSync();
      else worker.store.setState({ isOffline: true });
    }),
    device.lifecycle.subscribeToStatus((status) => {
      if (status === 'active') resumeSync();
    }),
    outbox.store.subscribe(({ items }, previous) => {
      const lastItem = items.at(-1);
      if (lastItem?.failure === null && lastItem !== previous.items.at(-1)) {
        void worker.requestSync();
      }
    }),
  ];
  void worker.requestSync();

  return {
    ...worker,
    stopWorker() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      eventStream.closeStream();
      worker.stopWorker();
    },
  };
}
