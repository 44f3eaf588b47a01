import { createApiClient } from '../api/client';
import { openDeviceStorage } from '../db/deviceStorage';
import { readValue, writeValue } from '../db/keyValues';
import { openUserStorage } from '../db/userStorage';
import type { User } from '../domain/entities';
import { isSyncPaused } from '../domain/entitlement';
import { createSyncEngine } from '../sync/engine';
import { refreshEntitlement, updateSyncPause } from './account';
import { appearanceChanged } from './appearanceSlice';
import { databaseApi } from './databaseApi';
import { getDevice, getSession, type Runtime, type UserSession } from './runtime';
import { sessionAbsent, sessionClosed, sessionExpired, sessionOpened } from './sessionSlice';
import { watchSession } from './sessionWatcher';
import { APPEARANCE_KEY, ENTITLEMENT_KEY, SESSION_USER_KEY } from './storageKeys';
import type { AppThunk } from './store';
import { entitlementCacheLoaded } from './subscriptionSlice';

async function createSession(runtime: Runtime, user: User, token: string | null) {
  const { services } = runtime;
  const storage = await openUserStorage(services, user);
  const api = createApiClient({ apiUrl: services.apiUrl, token });
  const session: UserSession = {
    id: services.createUuid(),
    storage,
    token,
    api,
    engine: createSyncEngine({ storage, api, device: getDevice(runtime) }),
    subscription: services.createSubscriptionService({
      orgId: user.orgId,
      fetchEntitlement: api.fetchEntitlement,
    }),
    lastStartedCheck: 0,
    lastRecordedCheck: 0,
  };
  return session;
}

export function closeSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { session } = runtime;
    if (!session) return;
    session.stopWatching?.();
    runtime.session = null;
    dispatch(sessionClosed());
    await session.engine.stop();
    await session.storage.database.close().catch(console.warn);
    dispatch(databaseApi.util.resetApiState());
  };
}

/** Only a new sign-in waits for the server, because its entitlement decides the first screen. */
export function openSession(
  user: User,
  token: string | null,
  isNewSignIn: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    try {
      const session = await createSession(runtime, user, token);
      runtime.session = session;
      const cachedState = await readValue(session.storage, ENTITLEMENT_KEY);
      if (cachedState) dispatch(entitlementCacheLoaded(cachedState));
      if (!token) dispatch(sessionExpired());
      if (isNewSignIn) await dispatch(refreshEntitlement());
      dispatch(updateSyncPause());
      await session.engine.start();
      session.stopWatching = dispatch(watchSession());

      const { entitlementState } = getState().subscription;
      const startsAtSubscription = isNewSignIn && isSyncPaused(entitlementState);
      dispatch(sessionOpened({ user, startsAtSubscription }));
    } catch (error) {
      console.warn(error);
      await dispatch(closeSession());
      dispatch(sessionAbsent('userDatabaseError'));
    }
  };
}

function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { tokenStore } = runtime.services;
    runtime.device ??= await openDeviceStorage(runtime.services);
    dispatch(appearanceChanged((await readValue(runtime.device, APPEARANCE_KEY)) ?? 'system'));

    const user = await readValue(runtime.device, SESSION_USER_KEY);
    if (!user) {
      // The iOS keychain keeps the token of a deleted installation.
      await tokenStore.deleteToken().catch(console.warn);
      dispatch(sessionAbsent('signedOut'));
      return;
    }
    // An unreadable token is not a sign-out: capture works, and the next start reads it again.
    const token = await tokenStore.readToken().catch(() => null);
    await dispatch(openSession(user, token, false));
  };
}

/** Needs no network. After a database error it tries again and deletes nothing. */
export function startApp(): AppThunk<Promise<void>> {
  return (dispatch, _getState, runtime) =>
    runtime.enqueueLifecycleTask(async () => {
      if (runtime.session) return;
      dispatch(sessionAbsent('loading'));
      await dispatch(restoreSession()).catch((error) => {
        console.warn(error);
        dispatch(sessionAbsent('deviceDatabaseError'));
      });
    });
}

export function stopApp(): AppThunk<Promise<void>> {
  return (dispatch, _getState, runtime) =>
    runtime.enqueueLifecycleTask(async () => {
      await dispatch(closeSession());
      await runtime.device?.database.close();
      runtime.device = null;
    });
}

/** Works offline, and keeps the user's database and files for their next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, runtime) =>
    runtime.enqueueLifecycleTask(async () => {
      const api = runtime.session?.api;
      await dispatch(closeSession());
      await runtime.services.tokenStore.deleteToken().catch(console.warn);
      await writeValue(getDevice(runtime), SESSION_USER_KEY, null).catch(console.warn);
      dispatch(sessionAbsent('signedOut'));
      // If the server is unreachable, its session lapses unused: the only copy of the token is gone.
      api?.signOut().catch(() => undefined);
    });
}

export function getOpenSession(): AppThunk<UserSession> {
  return (_dispatch, _getState, runtime) => getSession(runtime);
}
