import { replaceEqualDeep } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import {
  type ApiClient,
  ApiError,
  type ApiSchemas,
  createApiClient,
  createHttpClient,
  type SessionEndReason,
} from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { createMutex } from '~/shared/lib';
import { CACHE_DIRECTORY } from './cachePath';
import {
  fetchProfile,
  type Profile,
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from './profile';

const REFRESH_TOKEN_KEY = 'refreshToken';

/** Why the app signed the user out. The sign-in screen explains it. */
type SignOutReason = SessionEndReason | 'passcode_removed';

export type SessionState =
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'needs_setup'; api: ApiClient }
  | { status: 'signed_in'; api: ApiClient; profile: Profile };

export interface Session {
  store: StoreApi<SessionState>;
  /** For the endpoints that need no access token. */
  publicApi: AxiosInstance;
  /** Resumes the stored session without waiting for a request. */
  restoreSession(): Promise<void>;
  /** Takes the response of a login or of an accepted invitation. */
  startSession(tokens: ApiSchemas['TokenPair']): Promise<void>;
  /** Clears the tokens and cached data. The outbox and unsent photos stay. */
  endSession(reason?: SignOutReason): Promise<void>;
  /** Fetches the member and the business again, such as after business setup. */
  refreshProfile(): Promise<void>;
  /** Fails every current and future request of this sign-in. */
  cancelRequests(): void;
}

export interface SessionHooks {
  /** Completes before the status becomes "signed_in". */
  onSignIn(api: ApiClient, profile: Profile): Promise<void>;
  onSignOut(): void;
}

export function createSession(device: DeviceAdapters, hooks: SessionHooks): Session {
  const { appInfo, secureStorage, keyValueStorage, files, crashReports } = device;
  const store = createStore<SessionState>(() => ({ status: 'signed_out', reason: null }));
  const publicApi = createHttpClient(appInfo.apiUrl);
  // Transitions are serialized, so that a slow sign-out cannot remove the next sign-in's token.
  const runExclusive = createMutex();
  let abortController = new AbortController();

  async function readRefreshToken(): Promise<string> {
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken) return refreshToken;
    throw new ApiError('unauthenticated', 'No refresh token is stored', { status: 401 });
  }

  function cancelRequests(): void {
    abortController.abort();
  }

  function replaceApiClient(accessToken: string | null): ApiClient {
    cancelRequests();
    abortController = new AbortController();
    const { signal } = abortController;
    return createApiClient({
      baseUrl: appInfo.apiUrl,
      signal,
      accessToken,
      refreshTokenStorage: {
        readToken: readRefreshToken,
        writeToken: (refreshToken) => secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
      },
      onSessionEnd: (reason) => {
        if (!signal.aborted) endSession(reason).catch(crashReports.reportError);
      },
    });
  }

  async function applyProfile(api: ApiClient, profile: Profile | null): Promise<void> {
    if (!profile) return store.setState({ status: 'needs_setup', api }, true);

    const state = store.getState();
    if (state.status !== 'signed_in') await hooks.onSignIn(api, profile);
    store.setState(replaceEqualDeep(state, { status: 'signed_in', api, profile }), true);
  }

  async function revokeRefreshToken(): Promise<void> {
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (!refreshToken) return;
    await secureStorage.removeItem(REFRESH_TOKEN_KEY);
    // Not awaited, so that sign-out works offline. An unrevoked session expires on the server.
    publicApi.post('/auth/logout', { refreshToken }).catch(() => undefined);
  }

  async function clearSession(reason: SignOutReason | null): Promise<void> {
    store.setState({ status: 'signed_out', reason }, true);
    hooks.onSignOut();
    // Started together, so that one failing removal cannot leave the phone signed in.
    await Promise.all([
      removeStoredSession(keyValueStorage),
      revokeRefreshToken(),
      files.removePath(CACHE_DIRECTORY),
    ]);
  }

  async function restoreSession(): Promise<void> {
    // The stored session decides, not the refresh token: iOS keeps that across a reinstall.
    const storedSession = await readStoredSession(keyValueStorage);
    if (!storedSession) return;
    await applyProfile(replaceApiClient(null), storedSession.profile);
    // Business setup may have succeeded on another phone, or here without its response arriving.
    if (!storedSession.profile) refreshProfile().catch(() => undefined);
  }

  function startSession({ accessToken, refreshToken }: ApiSchemas['TokenPair']): Promise<void> {
    return runExclusive(async () => {
      const api = replaceApiClient(accessToken);
      // An interrupted sign-out may have left cached data and its change cursor behind.
      await clearSession(null);
      await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
      const profile = await fetchProfile(api);
      await writeStoredSession(keyValueStorage, profile);
      await applyProfile(api, profile);
    });
  }

  function endSession(reason?: SignOutReason): Promise<void> {
    cancelRequests();
    return runExclusive(() => clearSession(reason ?? null));
  }

  function refreshProfile(): Promise<void> {
    return runExclusive(async () => {
      const state = store.getState();
      if (state.status === 'signed_out') return;
      const profile = await fetchProfile(state.api);
      await writeStoredSession(keyValueStorage, profile);
      await applyProfile(state.api, profile);
    });
  }

  return {
    store,
    publicApi,
    restoreSession,
    startSession,
    endSession,
    refreshProfile,
    cancelRequests,
  };
}
