import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { User } from '@/domain/contract/accounts';
import type { Topic } from '@/domain/contract/realtime';
import { DAY, HOUR } from '@/domain/rules/facilityTime';
import { useProfilePrompt } from '@/stores/profilePrompt';
import { currentToken, onSignOut, type Session } from '@/stores/signIn';
import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Only these reads are kept on the phone across a restart. */
const SAVED_TOPICS: readonly Topic[] = ['me', 'facility', 'schedule', 'passes'];
const STORAGE_KEY = 'tipoff.cache';

export const ME_KEY = ['me', 'getMe', {}] as const;

/** A cache for one account, or for nobody. `arrival` is the member as sign-in returned them. */
export function createCache(arrival: User | null): QueryClient {
  const cache = new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and says so. Nothing is queued.
      queries: { networkMode: 'always', retry: false, gcTime: HOUR },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const topic of SAVED_TOPICS) cache.setQueryDefaults([topic], { gcTime: Infinity });
  if (arrival) cache.setQueryData(ME_KEY, arrival);
  cache.getQueryCache().subscribe((event) => {
    const answered = event.type === 'updated' && event.action.type === 'success';
    if (answered && matchQuery({ queryKey: ME_KEY }, event.query))
      useProfilePrompt.setState({ confirmed: true });
  });
  return cache;
}

export async function refreshTopics(cache: QueryClient, topics: readonly Topic[]): Promise<void> {
  await Promise.all(
    topics.map(async (topic) => {
      // A first load that is under way may have been answered before the change.
      await cache.cancelQueries({ queryKey: [topic] });
      await cache.invalidateQueries({ queryKey: [topic] });
    }),
  );
}

// A read comes back as its last good answer, due to be fetched again.
function serialize(saved: PersistedClient): string {
  const queries = saved.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

export function savedCacheOptions({
  token,
  userId,
}: Session): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are delayed, and one may fall due after sign-out.
    setItem: async (key: string, value: string) =>
      token === currentToken() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize, throttleTime: 200 }),
    buster: userId,
    maxAge: 90 * DAY,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && SAVED_TOPICS.includes(queryKey[0] as Topic),
    },
  };
}

onSignOut(() => void AsyncStorage.removeItem(STORAGE_KEY));
