import { buildErrorBody, ERROR_STATUSES, type ErrorCode } from '../fakeApi/errors';
import type { HttpReply } from '../support/transport';

/**
 * The server processes the request only with `drop_response`, `timeout` and `bad_gateway`.
 * An error code is answered with that API error.
 */
export type NetworkFault =
  'drop_request' | 'drop_response' | 'timeout' | 'bad_gateway' | 'captive_portal' | ErrorCode;

export async function applyFault(
  fault: NetworkFault,
  forwardRequest: () => Promise<HttpReply>
): Promise<HttpReply> {
  switch (fault) {
    case 'drop_request':
      throw new Error('The request was dropped');
    case 'drop_response':
      await forwardRequest();
      throw new Error('The response was dropped');
    case 'timeout':
      await forwardRequest();
      throw Object.assign(new Error('The request timed out'), { code: 'ETIMEDOUT' });
    case 'bad_gateway':
      await forwardRequest();
      return { status: 502, body: '<html><h1>502 Bad Gateway</h1></html>' };
    case 'captive_portal':
      return { status: 200, body: '<html><h1>Sign in to Wi-Fi</h1></html>' };
    default:
      return { status: ERROR_STATUSES[fault], body: JSON.stringify(buildErrorBody(fault)) };
  }
}
