import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { countUnsynced, type UnsyncedCounts } from '../db/syncQueue';
import type { UserStorage } from '../db/userStorage';
import { getSession, type Runtime } from './runtime';

export const DATABASE_TAG = 'Database';

/** Defines a query over the signed-in user's database. It runs again after every commit. */
export function defineRead<Result, Argument = void>(
  read: (storage: UserStorage, argument: Argument) => Promise<Result>,
) {
  return {
    providesTags: [DATABASE_TAG] as const,
    async queryFn(argument: Argument, { extra }: BaseQueryApi) {
      try {
        return { data: await read(getSession(extra as Runtime).storage, argument) };
      } catch (error) {
        return { error: String(error) };
      }
    },
  };
}

/** Each area adds its own queries with `databaseApi.injectEndpoints`. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: [DATABASE_TAG],
  endpoints: (build) => ({ countUnsynced: build.query(defineRead<UnsyncedCounts>(countUnsynced)) }),
});

export const { useCountUnsyncedQuery } = databaseApi;
