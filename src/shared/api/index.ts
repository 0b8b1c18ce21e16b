import type { components, paths } from './schema';

export { ApiError, type ApiErrorCode, hasErrorCode, isConnectionError } from './apiError';
export { type ApiClient, createApiClient, type SessionEndReason } from './createApiClient';
export { createHttpClient } from './createHttpClient';
export { createQueryClient, OFFLINE_QUERY_OPTIONS, persistOfflineQueries } from './queryClient';
export { TEXT_LIMITS } from './textLimits';

export type ApiSchemas = components['schemas'];

/** The query parameters of `GET Path`. */
export type ApiQuery<Path extends keyof paths> = NonNullable<
  NonNullable<paths[Path]['get']>['parameters']['query']
>;

/** The JSON body of a successful `GET Path`. */
export type ApiResponse<Path extends keyof paths> = paths[Path]['get'] extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;
