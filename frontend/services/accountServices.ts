import { ApiError, isAffectedBy, refetchQueries, type ApiClient } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { Adapters } from './ports';
import { getCacheKey, type Session } from './session';
import { createPhotoQueue, type PhotoQueue } from './sync/photoQueue';
import { createSyncQueue, type SyncQueue } from './sync/syncQueue';

/** Everything that belongs to one signed-in account, and is replaced when another signs in. */
export interface AccountServices {
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  syncQueue: SyncQueue;
  photoQueue: PhotoQueue;
  /** Starts uploading and persisting. Returns a function that stops both. */
  start: () => () => void;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Data is refetched on socket events, on reconnect and on foreground, never on a timer.
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnMount: (query) => query.state.isInvalidated || query.state.status === 'error',
        // Offline, a query fails rather than pauses, so a screen can say why it has no data.
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.isTransient,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads the account's cache and queues from disk. It makes no request. */
export async function loadAccountServices(
  adapters: Adapters,
  session: Session,
  accountId: string,
  token: string,
): Promise<AccountServices> {
  const api = session.createApi(token);
  const queryClient = createQueryClient();
  const photoQueue = createPhotoQueue(accountId, api, adapters.photoFiles);
  const syncQueue = createSyncQueue({
    accountId,
    api,
    onSent: ({ payload }) =>
      refetchQueries(queryClient, (query) => isAffectedBy(query, payload.path), {
        throwOnError: true,
      }),
  });
  const persistence = {
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: getCacheKey(accountId),
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one may arrive after sign-out has cleared the cache.
        setItem: (key, value) =>
          session.getState().token === token ? AsyncStorage.setItem(key, value) : undefined,
      },
    }),
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query while offline.
      shouldDehydrateQuery: ({ state, meta }: Query) =>
        state.data !== undefined && !meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  };
  await Promise.all([
    syncQueue.load(),
    photoQueue.load(),
    // An unreadable cache is discarded, and its data is fetched again.
    persistQueryClientRestore(persistence).catch(console.warn),
  ]);

  const start = () => {
    // A save serialises the whole cache, so a transient query, such as a draft, must not start one.
    const stopPersisting = queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isChanged = type === 'updated' || type === 'removed';
      if (isChanged && !query.meta?.isTransient) void persistQueryClientSave(persistence);
    });
    syncQueue.start();
    photoQueue.start();
    return () => {
      stopPersisting();
      syncQueue.stop();
      photoQueue.stop();
    };
  };
  return { token, api, queryClient, syncQueue, photoQueue, start };
}
