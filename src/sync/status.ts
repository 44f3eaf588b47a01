import type { LoopState } from './retryLoop';

export type PauseReason = 'unauthenticated' | 'subscriptionRequired';

/** Counts rows and files since the queue was last empty. */
export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'retrying' | 'paused';
  pauseReason: PauseReason | null;
  /** Null unless queued work is being sent. */
  progress: SyncProgress | null;
  lastSyncedAt: string | null;
}

export function getPhase(
  pauseReason: PauseReason | null,
  loopStates: LoopState[],
): SyncStatus['phase'] {
  if (pauseReason) return 'paused';
  if (loopStates.includes('running')) return 'syncing';
  return loopStates.includes('backingOff') ? 'retrying' : 'idle';
}

/** Fewer pending items advance the progress, and more extend its total. */
export function advanceProgress(
  progress: SyncProgress | null,
  pendingCount: number,
): SyncProgress | null {
  if (pendingCount === 0) return null;
  const totalCount = Math.max(
    progress?.totalCount ?? 0,
    (progress?.completedCount ?? 0) + pendingCount,
  );
  return { completedCount: totalCount - pendingCount, totalCount };
}
