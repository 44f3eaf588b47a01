import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { UserStorage } from '../db/userStorage';
import type { User } from '../domain/entities';
import type { EntitlementState } from '../domain/entitlement';
import type { AppearancePreference } from '../theme';
import { refreshEntitlement } from './account';
import { saveAppearance } from './appearanceSlice';
import type { UserSession } from './runtime';
import { signOut } from './sessionLifecycle';
import type { AppDispatch, RootState } from './store';
import type { SyncState } from './syncSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Screens hold their session through this context, so one that is unmounting never sees the next user's. */
export const SessionContext = createContext<{ user: User; session: UserSession } | null>(null);

function useSessionContext() {
  const value = useContext(SessionContext);
  if (!value) throw new Error('This hook requires a signed-in user');
  return value;
}

export function useCurrentUser(): User {
  return useSessionContext().user;
}

export function useSession(): UserSession {
  return useSessionContext().session;
}

/** The first argument of every function in `src/db`. */
export function useUserStorage(): UserStorage {
  return useSession().storage;
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}

export function useEntitlementState(): EntitlementState {
  return useAppSelector((state) => state.subscription.entitlementState);
}

export function useSyncStatus(): SyncState {
  return useAppSelector((state) => state.sync);
}

/** The returned function never rejects. While sync is paused, it first asks whether the pause has ended. */
export function useSyncNow(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { engine } = useSession();
  return async () => {
    if (engine.getStatus().phase === 'paused') await dispatch(refreshEntitlement());
    await engine.syncNow();
  };
}

export function useMayBeOutOfDate(): boolean {
  return useAppSelector(({ sync }) => !sync.isConnected || sync.hasBacklog);
}

export function useAppearance() {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.appearance);
  const setPreference = (value: AppearancePreference) => void dispatch(saveAppearance(value));
  return [preference, setPreference] as const;
}
