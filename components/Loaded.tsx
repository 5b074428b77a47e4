import type { ReactElement, ReactNode } from 'react';
import { type ApiError, OFFLINE } from '@/services/ApiError';
import { FailureNotice } from './FailureNotice';
import { EmptyState } from './ui/EmptyState';
import { Spinner } from './ui/Spinner';

/** What `useRead` and `usePagedRead` both return. */
interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

// The record is gone or no longer ours, so an older copy must not keep showing.
const isWithdrawn = (error: ApiError | null): boolean => error?.status === 403 || error?.status === 404;

/** A read's spinner, or its failure with a retry, until there is something to draw. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (data !== undefined && !isWithdrawn(error)) {
    return (
      <>
        <RefreshFailure query={query} />
        {children(data)}
      </>
    );
  }
  if (!error || isFetching) return <Spinner />;
  const offline = error.code === OFFLINE.code;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isWithdrawn(error) ? 'Not available' : 'Could not load this'}
      line={offline ? 'It will load when you are connected again.' : error.message}
      action={{ label: 'Try again', variant: 'black', onPress: () => void refetch() }}
    />
  );
}

/** Says that what is drawn may be out of date. Offline, the page's banner already does. */
export function RefreshFailure({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const { error, isFetching, refetch } = query;
  if (!error || isFetching || error.code === OFFLINE.code) return null;
  return <FailureNotice error={error} onRetry={() => void refetch()} />;
}
