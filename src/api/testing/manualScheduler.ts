import type { Scheduler } from '../backoff';

export interface ManualScheduler extends Scheduler {
  listDelays(): number[];
  /** Fires, once, every timer whose delay is at most `maxDelayMs`. */
  fireTimers(maxDelayMs: number): void;
}

export function createManualScheduler(getRandom = () => 0): ManualScheduler {
  const timers = new Set<{ callback: () => void; delayMs: number }>();
  return {
    getRandom,
    startTimer(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    listDelays: () => Array.from(timers, (timer) => timer.delayMs),
    fireTimers(maxDelayMs) {
      for (const timer of [...timers]) {
        if (timer.delayMs <= maxDelayMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
