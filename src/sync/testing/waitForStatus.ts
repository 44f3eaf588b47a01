import type { SyncEngine, SyncStatus } from '../engine';

export function waitForStatus(
  engine: SyncEngine,
  isExpected: (status: SyncStatus) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const checkStatus = (status: SyncStatus) => {
      if (!isExpected(status)) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = engine.subscribe(checkStatus);
    checkStatus(engine.getStatus());
  });
}

export function waitUntilSettled(engine: SyncEngine): Promise<void> {
  return waitForStatus(engine, (status) => status.phase !== 'syncing');
}
