import { AppState } from 'react-native';

import { connectLive } from '../api/live';
import { isSyncPaused } from '../domain/entitlement';
import type { SyncStatus } from '../sync/engine';
import { expireSession, recordEntitlementEvent, refreshEntitlement, refreshUser } from './account';
import { DATABASE_TAG, databaseApi } from './databaseApi';
import { getSession } from './runtime';
import type { AppThunk } from './store';
import { entitlementEventOccurred } from './subscriptionSlice';
import { connectionChanged, syncStatusChanged } from './syncSlice';

const ACCOUNT_CHECK_INTERVAL_MS = 5 * 60 * 1000;

/** Connects the open session to everything that can change it. Returns the function that disconnects it. */
export function watchSession(): AppThunk<() => void> {
  return (dispatch, getState, runtime) => {
    const { storage, engine, token } = getSession(runtime);
    const { apiUrl, network, getCurrentTime } = runtime.services;
    // One check per 402 would loop if the server refused requests while reporting an active entitlement.
    let hasCheckedAfterRefusal = false;

    function checkEntitlement() {
      hasCheckedAfterRefusal = false;
      const deviceTime = getCurrentTime().getTime();
      dispatch(entitlementEventOccurred({ type: 'timeElapsed', deviceTime }));
      void dispatch(refreshEntitlement());
    }

    function checkAccount() {
      checkEntitlement();
      void dispatch(refreshUser());
    }

    function checkAccountAndSync() {
      checkAccount();
      void engine.syncNow();
    }

    function handleSyncStatus(status: SyncStatus) {
      dispatch(syncStatusChanged(status));
      const { session, subscription } = getState();
      if (status.pauseReason === 'unauthenticated' && !session.isExpired) dispatch(expireSession());
      if (status.pauseReason !== 'subscriptionRequired') return;
      if (isSyncPaused(subscription.entitlementState)) return;
      dispatch(recordEntitlementEvent({ type: 'requestRefused' }));
      if (!hasCheckedAfterRefusal) void dispatch(refreshEntitlement());
      hasCheckedAfterRefusal = true;
    }

    function handleConnection(isConnected: boolean) {
      const hasReconnected = isConnected && !getState().sync.isConnected;
      dispatch(connectionChanged(isConnected));
      if (hasReconnected) checkAccountAndSync();
    }

    const liveEventHandlers = {
      ready: checkAccountAndSync,
      dataChanged: () => void engine.syncNow(),
      entitlementChanged: checkEntitlement,
    };

    handleSyncStatus(engine.getStatus());
    checkAccount();
    const timer = setInterval(checkAccount, ACCOUNT_CHECK_INTERVAL_MS);
    const appStateListener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkAccountAndSync();
    });
    const cleanups = [
      () => clearInterval(timer),
      () => appStateListener.remove(),
      engine.subscribe(handleSyncStatus),
      network.subscribe(handleConnection),
      storage.database.subscribe((tableNames) => {
        if (tableNames.every((tableName) => tableName === 'key_values')) return;
        dispatch(databaseApi.util.invalidateTags([DATABASE_TAG]));
      }),
    ];
    if (token) {
      cleanups.push(connectLive({ apiUrl, token, onEvent: (type) => liveEventHandlers[type]() }));
    }
    return () => cleanups.forEach((cleanup) => cleanup());
  };
}
