import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '../sync/engine';
import { sessionClosed } from './sessionSlice';

export interface SyncState extends SyncStatus {
  isConnected: boolean;
  /** True from a pause or a failed attempt until the next completed sync. */
  hasBacklog: boolean;
}

const initialState: SyncState = {
  phase: 'idle',
  pauseReason: null,
  progress: null,
  lastSyncedAt: null,
  isConnected: true,
  hasBacklog: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload: status }: PayloadAction<SyncStatus>) {
      const isInterrupted = status.phase === 'paused' || status.phase === 'retrying';
      const hasCompleted = state.phase === 'syncing' && status.phase === 'idle';
      return {
        ...state,
        ...status,
        hasBacklog: isInterrupted || (state.hasBacklog && !hasCompleted),
      };
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { syncStatusChanged, connectionChanged } = syncSlice.actions;
