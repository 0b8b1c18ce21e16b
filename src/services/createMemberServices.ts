import type { QueryClient } from '@tanstack/react-query';
import { openAccountReplica } from '~/entity/account';
import { type BalanceStore, createBalanceStore } from '~/entity/balance';
import { openOutbox, type Outbox } from '~/entity/outbox';
import {
  clearDownloadedPhotos,
  openPhotoQueue,
  type PhotoQueue,
  recoverPhotos,
} from '~/entity/photo';
import { startPhotoUploads, startSync, type SyncWorker } from '~/entity/sync';
import { type ApiClient, createQueryClient, persistOfflineQueries } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { getCachePath, type Profile } from '~/shared/session';

/** The stores and workers of one signed-in member. Each sign-in creates its own. */
export interface MemberServices {
  queryClient: QueryClient;
  outbox: Outbox;
  balanceStore: BalanceStore;
  syncWorker: SyncWorker;
  photoQueue: PhotoQueue;
  photoWorker: SyncWorker;
  stopServices(): void;
}

interface MemberServicesOptions {
  device: DeviceAdapters;
  api: ApiClient;
  staffMember: Profile['staffMember'];
  refreshProfile(): Promise<void>;
}

export async function createMemberServices(
  options: MemberServicesOptions
): Promise<MemberServices> {
  const { device, api, staffMember, refreshProfile } = options;
  const queryClient = createQueryClient();
  const [outbox, photoQueue, replica, stopPersistingQueries] = await Promise.all([
    openOutbox(device.keyValueStorage, staffMember),
    openPhotoQueue(device, staffMember),
    openAccountReplica(device, staffMember.id),
    persistOfflineQueries(queryClient, device.files, getCachePath(staffMember.id, 'queries.json')),
  ]);
  const unreadableCount = outbox.store.getState().unreadableRecords.length;
  if (unreadableCount > 0) {
    device.crashReports.reportError(new Error(`Outbox has ${unreadableCount} unreadable records`));
  }

  const balanceStore = createBalanceStore(replica, outbox);
  const syncWorker = startSync({ device, api, outbox, replica, queryClient, refreshProfile });
  const photoWorker = startPhotoUploads({
    device,
    api,
    outbox,
    photoQueue,
    queryClient,
    syncWorker,
  });
  recoverPhotos(device, staffMember.id, photoQueue).catch(device.crashReports.reportError);

  function stopServices(): void {
    syncWorker.stopWorker();
    photoWorker.stopWorker();
    stopPersistingQueries();
    queryClient.clear();
    clearDownloadedPhotos().catch(device.crashReports.reportError);
  }

  return { queryClient, outbox, balanceStore, syncWorker, photoQueue, photoWorker, stopServices };
}
