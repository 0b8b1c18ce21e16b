import type { ApiError } from '~/shared/api';

/**
 * - `refusal`: the server rejected this item, and would do so again.
 * - `fault`: a 500 or a non-API response, which the item may or may not have caused.
 * - `transient`: unrelated to the item.
 */
type SendErrorKind = 'refusal' | 'fault' | 'transient';

/** After this many faults on a healthy server, an item or a photo fails and waits for Retry. */
export const MAX_FAULT_COUNT = 5;

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export function isFaultCode(code: string): boolean {
  return code === 'internal_error' || code === 'unexpected_response';
}

export function classifySendError({ code, status }: ApiError): SendErrorKind {
  if (isFaultCode(code)) return 'fault';
  if (status === null || status >= 500 || code === 'staff_disabled') return 'transient';
  return TRANSIENT_CLIENT_STATUSES.includes(status) ? 'transient' : 'refusal';
}
