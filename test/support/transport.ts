import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Socket, SocketHandlers } from '~/shared/device';

export interface HttpRequest {
  method: string;
  path: string;
  /** Empty, or starts with "?". */
  queryString: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

export interface HttpReply {
  status: number;
  body: string;
}

/** Rejects if no response arrives. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

/** What a fake phone connects to: the fake API or the real server. */
export interface ApiEndpoint {
  sendRequest: Transport;
  openSocket(handlers: SocketHandlers): Socket;
}

const transportsByBaseUrl = new Map<string | undefined, Transport>();
const httpAdapter = axios.getAdapter('http');

export function splitUrl(url: string): Pick<HttpRequest, 'path' | 'queryString'> {
  const [, path = '', queryString = ''] = /^\w+:\/\/[^/]+([^?]*)(.*)$/.exec(url) ?? [];
  return { path, queryString };
}

function buildRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const { baseURL, url, params, headers, method = 'get', data: body } = config;
  // The receiver sets this header, with the multipart boundary.
  if (typeof body === 'object') headers.delete('Content-Type');
  return {
    ...splitUrl(params ? axios.getUri({ baseURL, url, params }) : `${baseURL}${url}`),
    method: method.toUpperCase(),
    headers: { ...headers.toJSON(true) } as Record<string, string>,
    body,
  };
}

function sendUntilAborted(
  transport: Transport,
  config: InternalAxiosRequestConfig
): Promise<HttpReply> {
  return new Promise((resolve, reject) => {
    config.signal?.addEventListener?.('abort', reject);
    transport(buildRequest(config))
      .then(resolve, reject)
      .finally(() => config.signal?.removeEventListener?.('abort', reject));
  });
}

const routeRequest: AxiosAdapter = async (config) => {
  const transport = transportsByBaseUrl.get(config.baseURL);
  if (!transport) return httpAdapter(config);

  const { status, body } = await sendUntilAborted(transport, config).catch((error) => {
    throw new AxiosError(error.message, error.code ?? AxiosError.ERR_NETWORK, config);
  });
  const response = { status, statusText: '', data: body, headers: {}, config };
  if (config.validateStatus?.(status) ?? true) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};

axios.defaults.adapter = routeRequest;

/** Returns a new base URL. axios hands every request for that URL to `transport`. */
export function registerTransport(transport: Transport): string {
  const baseUrl = `http://host-${transportsByBaseUrl.size + 1}.test`;
  transportsByBaseUrl.set(baseUrl, transport);
  return baseUrl;
}
