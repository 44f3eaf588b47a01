import { MutationCache, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';

import { client } from './client';
import { ApiError, hasStatus } from './errors';

/** Resolves to null when nobody is signed in. */
export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: async () => {
    try {
      return (await client.GET('/api/office/session')).data;
    } catch (error) {
      if (hasStatus(error, 401, 403)) return null;
      throw error;
    }
  },
});

/** A refusal means that the session or the subscription changed, which the session query shows. */
function refreshSessionOnRefusal(error: unknown): void {
  if (hasStatus(error, 401, 402, 403)) {
    void queryClient.invalidateQueries({ queryKey: sessionQuery.queryKey });
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails with a message instead of waiting for the connection.
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: refreshSessionOnRefusal }),
  mutationCache: new MutationCache({
    onError: refreshSessionOnRefusal,
    onSuccess: (_data, _variables, _context, mutation): void => {
      if (!mutation.meta?.isReadOnly) void queryClient.invalidateQueries();
    },
  }),
});
