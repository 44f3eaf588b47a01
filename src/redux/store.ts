import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services';
import { appearanceSlice } from './appearanceSlice';
import { databaseApi } from './databaseApi';
import { createRuntime, type Runtime } from './runtime';
import { sessionSlice } from './sessionSlice';
import { subscriptionSlice } from './subscriptionSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(
  appearanceSlice,
  databaseApi,
  sessionSlice,
  subscriptionSlice,
  syncSlice,
);

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createRuntime(services) },
        // These development checks walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
