import { type AxiosInstance, isAxiosError } from 'axios';
import { ApiError, convertAxiosError, hasErrorCode } from './apiError';
import { createAccessTokenSource, type RefreshTokenStorage } from './createAccessTokenSource';
import { addResponseChecks, createBareClient, createHttpClient } from './createHttpClient';

const BEARER_PREFIX = 'Bearer ';

export type SessionEndReason = 'staff_disabled' | 'session_expired';

/** An axios instance bound to one sign-in. Requests reject with ApiError. */
export type ApiClient = AxiosInstance & {
  /** For the event socket, which sends the token as its first message. */
  getAccessToken(): Promise<string>;
  /** For HTTP requests that axios does not send: images and downloads. */
  getAuthorizationHeader(): Promise<string>;
};

interface ApiClientOptions {
  baseUrl: string;
  /** Aborted at sign-out, so that no request continues under the next member's tokens. */
  signal: AbortSignal;
  accessToken: string | null;
  refreshTokenStorage: RefreshTokenStorage;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, signal, accessToken, refreshTokenStorage, onSessionEnd } = options;
  const httpClient = createHttpClient(baseUrl, signal);
  const tokenSource = createAccessTokenSource(httpClient, refreshTokenStorage, accessToken);

  function detectDisabledStaff(error: unknown): never {
    if (hasErrorCode(error, 'staff_disabled')) onSessionEnd('staff_disabled');
    throw error;
  }

  async function getAccessToken(): Promise<string> {
    try {
      return await tokenSource.getAccessToken();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 401) onSessionEnd('session_expired');
      // With the refresh's status, callers would take this for a refusal of their own request.
      return detectDisabledStaff(new ApiError(error.code, error.message));
    }
  }

  async function getAuthorizationHeader(): Promise<string> {
    return BEARER_PREFIX + (await getAccessToken());
  }

  async function retryWithNewToken(error: unknown): Promise<unknown> {
    const request = isAxiosError(error) ? error.config : undefined;
    if (!request || !hasErrorCode(convertAxiosError(error), 'unauthenticated')) throw error;

    const rejectedToken = String(request.headers.Authorization).slice(BEARER_PREFIX.length);
    tokenSource.invalidateAccessToken(rejectedToken);
    request.headers.Authorization = await getAuthorizationHeader();
    // httpClient has no such interceptor, so a request is retried at most once.
    return httpClient.request(request);
  }

  const client = createBareClient(baseUrl, signal);
  client.interceptors.request.use(async (request) => {
    request.headers.Authorization = await getAuthorizationHeader();
    return request;
  });
  client.interceptors.response.use(null, retryWithNewToken);
  addResponseChecks(client);
  client.interceptors.response.use(null, detectDisabledStaff);
  return Object.assign(client, { getAccessToken, getAuthorizationHeader });
}
