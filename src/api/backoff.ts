const MIN_DELAY_MS = 5_000;
const MAX_DELAY_MS = 300_000;

/** Timers and randomness, which tests and the simulation replace. */
export interface Scheduler {
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  getRandom(): number;
}

export const SYSTEM_SCHEDULER: Scheduler = {
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandom: Math.random,
};

/** 5 to 10 s after the first failure, doubling up to 2.5 to 5 min. */
export function getBackoffDelay(failureCount: number, scheduler: Scheduler): number {
  const ceiling = Math.min(MAX_DELAY_MS, MIN_DELAY_MS * 2 ** failureCount);
  return (ceiling * (1 + scheduler.getRandom())) / 2;
}
