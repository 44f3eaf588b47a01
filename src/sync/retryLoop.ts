import { getBackoffDelay, type Scheduler } from '../api/backoff';

const POLL_INTERVAL_MS = 300_000;

export type LoopState = 'idle' | 'running' | 'backingOff';

export interface RetryLoopOptions {
  runTask(signal: AbortSignal): Promise<void>;
  /** Asked after each successful run, since work may have been queued during it. */
  hasWork(): Promise<boolean>;
  onError(error: unknown): void;
  onStateChange(): void;
  scheduler: Scheduler;
}

/** Runs a task, one run at a time: again after a backoff when it fails, and after 5 minutes otherwise. */
export class RetryLoop {
  state: LoopState = 'idle';
  private failureCount = 0;
  private isRunRequested = false;
  /** Null while the loop is disabled. */
  private controller: AbortController | null = null;
  private activeRun = Promise.resolve();
  private cancelTimer?: () => void;

  constructor(private readonly options: RetryLoopOptions) {}

  enable(): void {
    this.controller ??= new AbortController();
    this.failureCount = 0;
    void this.runNow();
  }

  /** Aborts the current run and resolves once it has ended. */
  disable(): Promise<void> {
    this.controller?.abort();
    this.controller = null;
    this.cancelTimer?.();
    return this.activeRun;
  }

  /** Skips the backoff. Resolves after a run that started no earlier than this call. Never rejects. */
  runNow(): Promise<void> {
    this.isRunRequested = true;
    if (this.controller && this.state !== 'running') this.activeRun = this.runWhileRequested();
    return this.activeRun;
  }

  /** For new work, which does not shorten a backoff. */
  runIfIdle(): void {
    if (this.state === 'idle') void this.runNow();
  }

  private async runWhileRequested(): Promise<void> {
    this.cancelTimer?.();
    this.state = 'running';
    // Listeners may call back into the loop, so `activeRun` is assigned before they are notified.
    await Promise.resolve();
    this.options.onStateChange();

    while (this.isRunRequested && this.controller) {
      const { signal } = this.controller;
      this.isRunRequested = false;
      try {
        await this.options.runTask(signal);
        this.failureCount = 0;
        if (await this.options.hasWork()) this.isRunRequested = true;
      } catch (error) {
        if (signal.aborted) continue;
        this.failureCount++;
        this.options.onError(error);
      }
    }

    this.state = this.failureCount > 0 ? 'backingOff' : 'idle';
    if (this.controller) this.scheduleNextRun();
    this.options.onStateChange();
  }

  private scheduleNextRun(): void {
    const { scheduler } = this.options;
    const delayMs =
      this.failureCount > 0 ? getBackoffDelay(this.failureCount, scheduler) : POLL_INTERVAL_MS;
    this.cancelTimer = scheduler.startTimer(() => void this.runNow(), delayMs);
  }
}
