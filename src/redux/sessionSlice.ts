import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../domain/entities';

interface SessionState {
  phase: 'loading' | 'signedOut' | 'signedIn' | 'deviceDatabaseError' | 'userDatabaseError';
  user: User | null;
  /** The server no longer accepts the token. Capture continues and sync waits for a new sign-in. */
  isExpired: boolean;
  startsAtSubscription: boolean;
}

const initialState: SessionState = {
  phase: 'loading',
  user: null,
  isExpired: false,
  startsAtSubscription: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state, action: PayloadAction<{ user: User; startsAtSubscription: boolean }>) {
      return { ...state, ...action.payload, phase: 'signedIn' };
    },
    sessionClosed: () => initialState,
    sessionAbsent(_state, action: PayloadAction<Exclude<SessionState['phase'], 'signedIn'>>) {
      return { ...initialState, phase: action.payload };
    },
    sessionExpired(state) {
      state.isExpired = true;
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
});

export const { sessionOpened, sessionClosed, sessionAbsent, sessionExpired, userUpdated } =
  sessionSlice.actions;
