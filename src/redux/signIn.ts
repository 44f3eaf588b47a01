import { ApiError } from '../api/apiError';
import { createApiClient } from '../api/client';
import { writeValue } from '../db/keyValues';
import { recordLoginEvent } from '../db/loginEvents';
import type { User } from '../domain/entities';
import { getDevice, type Runtime } from './runtime';
import { closeSession, openSession } from './sessionLifecycle';
import { SESSION_USER_KEY } from './storageKeys';
import type { AppThunk } from './store';

export type SignInFailure =
  | 'invalidEmail'
  | 'wrongCode'
  | 'rateLimited'
  | 'unreachable'
  | 'mailUnavailable'
  | 'storageFailed';

function classifyFailure(error: unknown): SignInFailure {
  if (!(error instanceof ApiError)) return 'storageFailed';
  if (error.code === 'mail_unavailable') return 'mailUnavailable';
  switch (error.kind) {
    case 'unauthenticated':
      return 'wrongCode';
    case 'rateLimited':
      return 'rateLimited';
    case 'rejected':
      return 'invalidEmail';
    default:
      return 'unreachable';
  }
}

/** A null `userId` records a failure. The sync engine pushes the event later. */
function recordAttempt(runtime: Runtime, id: string, email: string, userId: string | null) {
  const at = runtime.services.getCurrentTime().toISOString();
  const outcome = userId ? 'success' : 'failure';
  return recordLoginEvent(getDevice(runtime), { id, userId, email, at, outcome }).catch(
    console.warn,
  );
}

/** The order ensures that an interruption never leaves one user stored beside another's token. */
async function storeCredentials(runtime: Runtime, user: User, token: string) {
  await writeValue(getDevice(runtime), SESSION_USER_KEY, null);
  await runtime.services.tokenStore.writeToken(token);
  await writeValue(getDevice(runtime), SESSION_USER_KEY, user);
}

/** Resolves to null on success. */
export function requestSignInCode(email: string): AppThunk<Promise<SignInFailure | null>> {
  return async (_dispatch, _getState, runtime) => {
    const { apiUrl, createUuid } = runtime.services;
    try {
      await createApiClient({ apiUrl }).requestCode(email);
      return null;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'unreachable') await recordAttempt(runtime, createUuid(), email, null);
      return failure;
    }
  };
}

/** Resolves to null on success. It replaces an expired session, whichever user that belonged to. */
export function signIn(email: string, code: string): AppThunk<Promise<SignInFailure | null>> {
  return (dispatch, _getState, runtime) =>
    runtime.enqueueLifecycleTask(async () => {
      const { apiUrl, createUuid } = runtime.services;
      const loginEventId = createUuid();
      const request = { email, code, loginEventId, deviceId: getDevice(runtime).deviceId };
      try {
        const { user, token } = await createApiClient({ apiUrl }).verifyCode(request);
        await storeCredentials(runtime, user, token);
        await recordAttempt(runtime, loginEventId, email, user.id);
        await dispatch(closeSession());
        await dispatch(openSession(user, token, true));
        return null;
      } catch (error) {
        await recordAttempt(runtime, loginEventId, email, null);
        return classifyFailure(error);
      }
    });
}
