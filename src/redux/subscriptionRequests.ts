import type { SubscriptionResult } from '../services/subscription';
import { recordEntitlement, recordEntitlementEvent, refreshEntitlement } from './account';
import { getSession } from './runtime';
import type { AppThunk } from './store';
import { runningRequestChanged, type SubscriptionRequest } from './subscriptionSlice';

function checkEntitlement(): AppThunk<Promise<SubscriptionResult>> {
  return async (dispatch) => {
    const entitlement = await dispatch(refreshEntitlement());
    if (!entitlement) return { outcome: 'failed', reason: 'unreachable' };
    return { outcome: entitlement.active ? 'success' : 'nothingToRestore', entitlement };
  };
}

function applyStoreResult(result: SubscriptionResult): AppThunk {
  return (dispatch) => {
    switch (result.outcome) {
      case 'success':
      case 'nothingToRestore':
        dispatch(recordEntitlement(result.entitlement));
        return dispatch(recordEntitlementEvent({ type: 'purchaseSettled' }));
      case 'pending':
        return dispatch(recordEntitlementEvent({ type: 'purchaseDeferred' }));
      case 'failed':
        // Without an answer the purchase may have gone through, so the server decides.
        if (result.reason === 'unreachable') return void dispatch(refreshEntitlement());
        return dispatch(recordEntitlementEvent({ type: 'purchaseSettled' }));
    }
  };
}

/** Resolves to null when another request is running, so a double tap buys once, or after a sign-out. */
export function runSubscriptionRequest(
  request: SubscriptionRequest,
): AppThunk<Promise<SubscriptionResult | null>> {
  return async (dispatch, getState, runtime) => {
    if (getState().subscription.runningRequest) return null;
    const session = getSession(runtime);
    dispatch(runningRequestChanged(request));
    const result = await (request === 'check'
      ? dispatch(checkEntitlement())
      : session.subscription[request]());
    if (runtime.session !== session) return null;
    if (request !== 'check') dispatch(applyStoreResult(result));
    dispatch(runningRequestChanged(null));
    return result;
  };
}
