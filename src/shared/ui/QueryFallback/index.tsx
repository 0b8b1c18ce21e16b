import type { ReactElement } from 'react';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
}

/** The loading or error state of a `query` that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  if (!query.error) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
