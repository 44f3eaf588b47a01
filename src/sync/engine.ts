import { ApiError, isApiError } from '../api/apiError';
import { type Scheduler, SYSTEM_SCHEDULER } from '../api/backoff';
import { defineKey, readValue, writeValue } from '../db/keyValues';
import { pruneFiles } from '../db/mediaFiles';
import { countPendingEntries } from '../db/outbox';
import { countPendingUploads } from '../db/uploads';
import type { SyncContext } from './context';
import { loadFileUri } from './download';
import { pullChanges } from './pull';
import { pushChanges, pushLoginEvents } from './push';
import { RetryLoop } from './retryLoop';
import {
  advanceProgress,
  getPhase,
  type PauseReason,
  type SyncProgress,
  type SyncStatus,
} from './status';
import { uploadPendingFiles } from './upload';

export type { PauseReason, SyncStatus };

export interface SyncEngineOptions extends Omit<SyncContext, 'signal'> {
  scheduler?: Scheduler;
}

const LAST_SYNCED_AT = defineKey<string>('lastSyncedAt');
const PAUSE_REASONS: PauseReason[] = ['unauthenticated', 'subscriptionRequired'];
const PRUNE_INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Syncs one user's storage under one session. Rows and files run in two loops with separate
 * backoffs, so neither waits for the other. An engine that has been stopped stays stopped.
 */
export function createSyncEngine({
  scheduler = SYSTEM_SCHEDULER,
  ...dependencies
}: SyncEngineOptions) {
  const { storage } = dependencies;
  const lifetime = new AbortController();
  const listeners = new Set<(status: SyncStatus) => void>();
  let isStarted = false;
  let pauseReason: PauseReason | null = null;
  let progress: SyncProgress | null = null;
  let lastSyncedAt: string | null = null;
  let unsubscribeFromDatabase: (() => void) | undefined;
  let cancelPruneTimer: (() => void) | undefined;

  function createLoop(
    runTask: (context: SyncContext) => Promise<void>,
    countPending: typeof countPendingEntries,
  ) {
    return new RetryLoop({
      runTask: (signal) => runTask({ ...dependencies, signal }),
      hasWork: async () => (await countPending(storage)) > 0,
      onError(error) {
        const reason = PAUSE_REASONS.find((kind) => isApiError(error, kind));
        if (reason) pause(reason);
        if (!(error instanceof ApiError)) console.warn('Sync failed on the phone', error);
      },
      onStateChange: publishStatus,
      scheduler,
    });
  }

  const rowLoop = createLoop(syncRows, countPendingEntries);
  const fileLoop = createLoop(uploadPendingFiles, countPendingUploads);
  const loops = [rowLoop, fileLoop];

  /** The pull follows the push: in parallel, an older `storedRow` could overwrite a pulled row. */
  async function syncRows(context: SyncContext): Promise<void> {
    do {
      await pushChanges(context);
    } while (!(await pullChanges(context)));
    await pushLoginEvents(context);
    const now = storage.getCurrentTime().toISOString();
    await writeValue(storage, LAST_SYNCED_AT, now);
    lastSyncedAt = now;
  }

  function getStatus(): SyncStatus {
    const phase = getPhase(pauseReason, [rowLoop.state, fileLoop.state]);
    return { phase, pauseReason, progress: phase === 'syncing' ? progress : null, lastSyncedAt };
  }

  function publishStatus(): void {
    if (!lifetime.signal.aborted) listeners.forEach((listener) => listener(getStatus()));
  }

  async function handleQueueChange(): Promise<void> {
    const [rowCount, fileCount] = await Promise.all([
      countPendingEntries(storage),
      countPendingUploads(storage),
    ]);
    progress = advanceProgress(progress, rowCount + fileCount);
    if (rowCount > 0) rowLoop.runIfIdle();
    if (fileCount > 0) fileLoop.runIfIdle();
    publishStatus();
  }

  /** A failure only delays the pruning until the next day. */
  async function pruneDaily(): Promise<void> {
    cancelPruneTimer = scheduler.startTimer(() => void pruneDaily(), PRUNE_INTERVAL_MS);
    await pruneFiles(storage).catch(console.warn);
  }

  function enableLoops(): void {
    if (isStarted && !pauseReason && !lifetime.signal.aborted)
      loops.forEach((loop) => loop.enable());
  }

  /** Aborts the requests in flight and sends none until `resume`. No row is marked. */
  function pause(reason: PauseReason): void {
    if (pauseReason === reason) return;
    pauseReason = reason;
    loops.forEach((loop) => void loop.disable());
    publishStatus();
  }

  return {
    async start(): Promise<void> {
      unsubscribeFromDatabase = storage.database.subscribe((tableNames) => {
        // If the counts cannot be read, the next scheduled run still finds the work.
        if (tableNames.includes('outbox') || tableNames.includes('uploads'))
          handleQueueChange().catch(() => undefined);
      });
      [lastSyncedAt] = await Promise.all([
        readValue(storage, LAST_SYNCED_AT),
        handleQueueChange(),
        pruneDaily(),
      ]);
      isStarted = true;
      enableLoops();
      publishStatus();
    },

    /** Resolves once the engine no longer uses the storage. */
    async stop(): Promise<void> {
      lifetime.abort();
      unsubscribeFromDatabase?.();
      cancelPruneTimer?.();
      await Promise.all(loops.map((loop) => loop.disable()));
      await storage.enqueueFileTask(() => Promise.resolve());
    },

    /** Skips any backoff. Never rejects: the status tells the outcome. */
    async syncNow(): Promise<void> {
      await Promise.all(loops.map((loop) => loop.runNow()));
    },

    pause,

    resume(): void {
      if (!pauseReason) return;
      pauseReason = null;
      enableLoops();
      publishStatus();
    },

    getStatus,

    subscribe(listener: (status: SyncStatus) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    loadMediaUri: (key: string) => loadFileUri({ ...dependencies, signal: lifetime.signal }, key),
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
