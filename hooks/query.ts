import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { EndpointName, Output, Sent } from '@/domain/contract';
import type { Page } from '@/domain/contract/fields';
import type { Topic } from '@/domain/contract/realtime';
import { api } from '@/services/api';
import { ApiError } from '@/services/ApiError';
import { refreshTopics } from '@/services/cache';
import { sendOnce } from '@/services/sendOnce';
import { askForProfile } from '@/stores/profilePrompt';

export type Read<Name extends EndpointName> = UseQueryResult<Output<Name>>;

type ReadOptions<Name extends EndpointName> = Pick<
  UseQueryOptions<Output<Name>>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData' | 'gcTime'
>;

/** One record. It is fetched again whenever a write or the server says that `topic` changed. */
export function useRead<Name extends EndpointName>(
  topic: Topic,
  name: Name,
  input: Sent<Name>,
  options?: ReadOptions<Name>,
): Read<Name> {
  return useQuery<Output<Name>>({
    queryKey: [topic, name, input],
    queryFn: () => api(name, input),
    ...options,
  });
}

type PagedName = { [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never }[EndpointName];
type ItemOf<Name extends PagedName> = Output<Name> extends Page<infer Item> ? Item : never;

export interface PagedRead<Item> {
  /** Every page loaded so far; empty before the first. */
  items: Item[];
  /** The same, but undefined until the first page has come, as `Loaded` expects. */
  data: Item[] | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

type PagedOptions = { enabled?: boolean; refetchInterval?: number };

export function usePagedRead<Name extends PagedName>(
  topic: Topic,
  name: Name,
  input: Sent<Name>,
  options?: PagedOptions,
): PagedRead<ItemOf<Name>> {
  return usePages(
    [topic, name, input],
    (cursor) => api(name, { ...input, cursor }) as Promise<Page<ItemOf<Name>>>,
    options,
  );
}

/** `usePagedRead`, for an answer that is paged in a way of its own. */
export function usePages<Item>(
  key: [Topic, EndpointName, unknown],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: PagedOptions,
): PagedRead<Item> {
  const query = useInfiniteQuery({
    queryKey: [...key, 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    items: data ?? [],
    data,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export type Write<Name extends EndpointName> = UseMutationResult<Output<Name>, ApiError, Sent<Name>> & {
  endpoint: Name;
};

/**
 * A change, never queued. Where the server wants a complete profile first, the missing pages open and the
 * change is then sent again. `onSaved` runs even if the screen has closed meanwhile.
 */
export function useWrite<Name extends EndpointName>(
  name: Name,
  refreshes: readonly Topic[],
  onSaved?: (saved: Output<Name>) => unknown,
): Write<Name> {
  const cache = useQueryClient();
  const mutation = useMutation({
    mutationFn: async (input: Sent<Name>) => {
      try {
        return await sendOnce(name, input);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code !== 'profile_incomplete') throw error;
        await refreshTopics(cache, ['me']);
        if (await askForProfile()) return sendOnce(name, input);
        throw error;
      }
    },
    onSuccess: (saved) => onSaved?.(saved),
    // A refusal often means that the screen is out of date, and a timeout may have been saved.
    onSettled: () => void refreshTopics(cache, refreshes),
  });
  return { ...mutation, endpoint: name };
}
