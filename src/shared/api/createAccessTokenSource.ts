import type { AxiosInstance } from 'axios';
import { ApiError } from './apiError';
import type { components } from './schema';

type TokenPair = components['schemas']['TokenPair'];

// Below the server's 15 minutes, since sockets, images and downloads cannot retry after a 401.
const MAX_ACCESS_TOKEN_AGE_MS = 12 * 60_000;

export interface RefreshTokenStorage {
  readToken(): Promise<string>;
  writeToken(refreshToken: string): Promise<void>;
}

export interface AccessTokenSource {
  /** Refreshes first if necessary. Concurrent callers share one refresh request. */
  getAccessToken(): Promise<string>;
  /** Forces a refresh, unless `rejectedToken` has already been replaced. */
  invalidateAccessToken(rejectedToken: string): void;
}

export function createAccessTokenSource(
  httpClient: AxiosInstance,
  storage: RefreshTokenStorage,
  initialAccessToken: string | null
): AccessTokenSource {
  let accessToken = initialAccessToken;
  let issuedAtMs = Date.now();
  let activeRefresh: Promise<string> | null = null;

  async function refreshTokens(): Promise<string> {
    const refreshToken = await storage.readToken();
    const { data } = await httpClient.post<TokenPair>('/auth/refresh', { refreshToken });
    if (!data?.refreshToken) throw new ApiError('unexpected_response', 'refreshToken is missing');
    await storage.writeToken(data.refreshToken);
    accessToken = data.accessToken;
    issuedAtMs = Date.now();
    return accessToken;
  }

  return {
    async getAccessToken() {
      // A negative age means that the clock was set back, so the true age is unknown.
      const ageMs = Date.now() - issuedAtMs;
      if (accessToken && ageMs >= 0 && ageMs < MAX_ACCESS_TOKEN_AGE_MS) return accessToken;
      activeRefresh ??= refreshTokens().finally(() => {
        activeRefresh = null;
      });
      return activeRefresh;
    },
    invalidateAccessToken(rejectedToken) {
      if (accessToken === rejectedToken) accessToken = null;
    },
  };
}
