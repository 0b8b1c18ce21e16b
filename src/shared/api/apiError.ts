import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';
import type { components } from './schema';

/** Failures that the phone detects itself. */
type LocalErrorCode = 'network' | 'timeout' | 'unexpected_response' | 'storage';

export type ApiErrorCode = components['schemas']['ErrorCode'] | LocalErrorCode;

interface ApiErrorDetails {
  status?: number;
  field?: string | null;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, set only if the response had the API's error body. */
  readonly status: number | null;
  readonly field: string | null;

  constructor(code: ApiErrorCode, message: string, { status, field }: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.field = field ?? null;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().nullish(),
});

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the API did not answer. A captive portal's page counts as no answer. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'unexpected_response');
}

/** Converts an axios error, which holds the URL, tokens and body, into an ApiError without them. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout', 'Request timed out');
  if (!error.response) return new ApiError('network', 'Request received no response');

  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return new ApiError('unexpected_response', `Status ${status} has no API error body`);
  return new ApiError(body.code as ApiErrorCode, body.message, { status, field: body.field });
}
