import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '~/shared/ui';

/** Stands in for the data of a `query` that has none yet. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
