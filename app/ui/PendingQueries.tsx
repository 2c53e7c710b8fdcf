import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface PendingQueriesProps {
  queries: readonly Pick<UseQueryResult, 'isError' | 'refetch'>[];
}

/** Takes the place of content whose `queries` have no data yet: a spinner, or Retry if one failed. */
export function PendingQueries({queries}: PendingQueriesProps): ReactElement {
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length === 0) {
    return <LoadingState />;
  }
  return (
    <ErrorState
      onRetry={() => failedQueries.forEach(query => query.refetch())}
    />
  );
}
