import type { ApiSchemas } from '~/shared/api';

export type ErrorCode = ApiSchemas['ErrorCode'];

export const ERROR_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  staff_disabled: 403,
  not_found: 404,
  negative_balance: 409,
  account_archived: 409,
  already_voided: 409,
  already_decided: 409,
  currency_in_use: 409,
  email_in_use: 409,
  payload_too_large: 413,
  invalid_amount: 422,
  invalid_commission: 422,
  commission_exceeds_amount: 422,
  invalid_rate: 422,
  invalid_converted_amount: 422,
  same_currency: 422,
  same_account: 422,
  currency_inactive: 422,
  balance_limit_exceeded: 422,
  invalid_one_time_code: 422,
  invalid_photo: 422,
  photo_limit_exceeded: 422,
  invalid_import: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export function buildErrorBody(code: ErrorCode, field?: string): ApiSchemas['ErrorBody'] {
  return { code, message: `The request failed with ${code}.`, field: field ?? null };
}

/** Ends a handler with an API error. msw sends a thrown Response as the handler's result. */
export function refuseRequest(code: ErrorCode, field?: string): never {
  throw Response.json(buildErrorBody(code, field), { status: ERROR_STATUSES[code] });
}
