import { createStore, type StoreApi } from 'zustand';
import { ApiError, isConnectionError } from '~/shared/api';
import type { CrashReports } from '~/shared/device';
import { calculateBackoffMs } from '~/shared/lib';

export interface SyncStatus {
  isOffline: boolean;
  /** Why the last cycle failed, or null if it succeeded. */
  error: unknown;
  /** End of the last successful cycle since the launch. */
  lastSyncedAt: string | null;
}

export interface SyncWorker {
  store: StoreApi<SyncStatus>;
  /** Resolves once a cycle that started after this call has ended. Never rejects. */
  requestSync(): Promise<void>;
  stopWorker(): void;
}

/** Runs `runCycle` on request, never concurrently, and repeats a failed cycle with backoff. */
export function createSyncWorker(
  runCycle: () => Promise<void>,
  crashReports: CrashReports
): SyncWorker {
  const store = createStore<SyncStatus>(() => ({
    isOffline: false,
    error: null,
    lastSyncedAt: null,
  }));
  let activeLoop: Promise<void> | null = null;
  let isCycleRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptCycle(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runCycle();
      failureCount = 0;
      store.setState({ isOffline: false, error: null, lastSyncedAt: new Date().toISOString() });
    } catch (error) {
      if (isStopped) return;
      failureCount += 1;
      if (failureCount === 1 && !(error instanceof ApiError)) crashReports.reportError(error);
      store.setState({ isOffline: isConnectionError(error), error });
      retryTimer = setTimeout(requestSync, calculateBackoffMs(failureCount));
    }
  }

  async function runLoop(): Promise<void> {
    while (isCycleRequested && !isStopped) {
      isCycleRequested = false;
      await attemptCycle();
    }
    activeLoop = null;
  }

  async function requestSync(): Promise<void> {
    if (isStopped) return;
    isCycleRequested = true;
    activeLoop ??= runLoop();
    await activeLoop;
  }

  function stopWorker(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { store, requestSync, stopWorker };
}
