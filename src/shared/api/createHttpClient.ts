import axios, { type AxiosInstance, type AxiosResponse, HttpStatusCode } from 'axios';
import { ApiError, convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

// A captive portal answers any request with 200 and its own HTML page, or with no body.
function rejectNonJsonResponse(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.status !== HttpStatusCode.NoContent) {
    throw new ApiError('unexpected_response', `Status ${response.status} has a non-JSON body`);
  }
  return response;
}

export function createBareClient(baseURL: string, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    baseURL,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** Makes every failed request of `client` reject with an ApiError. */
export function addResponseChecks(client: AxiosInstance): void {
  client.interceptors.response.use(rejectNonJsonResponse, (error: unknown) => {
    throw convertAxiosError(error);
  });
}

/** Creates a client for the endpoints that need no access token. */
export function createHttpClient(baseUrl: string, signal?: AbortSignal): AxiosInstance {
  const client = createBareClient(baseUrl, signal);
  addResponseChecks(client);
  return client;
}
