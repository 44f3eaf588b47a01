/** Keeps the session, the entitlement and the sync engine's pause in step with the server. */
import { isApiError } from '../api/apiError';
import { writeValue } from '../db/keyValues';
import { isSyncPaused, type Entitlement, type EntitlementEvent } from '../domain/entitlement';
import { getDevice, getSession, type UserSession } from './runtime';
import { sessionExpired, userUpdated } from './sessionSlice';
import { ENTITLEMENT_KEY, SESSION_USER_KEY } from './storageKeys';
import type { AppThunk } from './store';
import { entitlementEventOccurred } from './subscriptionSlice';

export function updateSyncPause(): AppThunk {
  return (_dispatch, getState, runtime) => {
    const { engine } = getSession(runtime);
    const { session, subscription } = getState();
    if (session.isExpired) engine.pause('unauthenticated');
    else if (isSyncPaused(subscription.entitlementState)) engine.pause('subscriptionRequired');
    else engine.resume();
  };
}

export function expireSession(): AppThunk {
  return (dispatch) => {
    dispatch(sessionExpired());
    dispatch(updateSyncPause());
  };
}

export function recordEntitlementEvent(event: EntitlementEvent): AppThunk {
  return (dispatch, getState, runtime) => {
    dispatch(entitlementEventOccurred(event));
    dispatch(updateSyncPause());
    const { entitlementState } = getState().subscription;
    writeValue(getSession(runtime).storage, ENTITLEMENT_KEY, entitlementState).catch(console.warn);
  };
}

/** Without `checkNumber`, the answer supersedes every check that has started. */
export function recordEntitlement(entitlement: Entitlement, checkNumber?: number): AppThunk {
  return (dispatch, _getState, runtime) => {
    const session = getSession(runtime);
    session.lastRecordedCheck = checkNumber ?? session.lastStartedCheck;
    const deviceTime = runtime.services.getCurrentTime().getTime();
    dispatch(recordEntitlementEvent({ type: 'entitlementReceived', entitlement, deviceTime }));
  };
}

/** Resolves to null when the request fails or when its session ends before the answer. */
function sendRequest<Answer>(
  request: (session: UserSession) => Promise<Answer>,
): AppThunk<Promise<Answer | null>> {
  return async (dispatch, getState, runtime) => {
    const { session } = runtime;
    if (!session || getState().session.isExpired) return null;
    try {
      const answer = await request(session);
      return runtime.session === session ? answer : null;
    } catch (error) {
      const isUnauthenticated = isApiError(error, 'unauthenticated');
      if (isUnauthenticated && runtime.session === session) dispatch(expireSession());
      return null;
    }
  };
}

/** Resolves to the server's answer, or to null when there is none. */
export function refreshEntitlement(): AppThunk<Promise<Entitlement | null>> {
  return async (dispatch, _getState, { session }) => {
    if (!session) return null;
    const checkNumber = ++session.lastStartedCheck;
    const entitlement = await dispatch(
      sendRequest(({ subscription }) => subscription.getEntitlement()),
    );
    if (entitlement && checkNumber > session.lastRecordedCheck) {
      dispatch(recordEntitlement(entitlement, checkNumber));
    }
    return entitlement;
  };
}

export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const user = await dispatch(sendRequest(({ api }) => api.fetchUser()));
    if (!user) return;
    getSession(runtime).storage.user = user;
    dispatch(userUpdated(user));
    await writeValue(getDevice(runtime), SESSION_USER_KEY, user).catch(console.warn);
  };
}
