const MIN_WORKER_COUNT = 8;
const MAX_WORKER_COUNT = 64;
const FAST_TASK_MS = 2000;

/**
 * Runs `runTask` for each item, in order. A fast task adds two workers and a slow one removes one,
 * so a fast link is not held back by round trips and a slow link is not split until all time out.
 *
 * Each worker stops at its first failure. So an outage costs one task per worker, and an item that
 * keeps failing does not hold up the others. Rejects with the first failure once all have stopped.
 */
export async function runWorkerPool(
  items: string[],
  runTask: (item: string) => Promise<void>,
): Promise<void> {
  const queue = [...items];
  const workers: Promise<void>[] = [];
  const errors: unknown[] = [];
  let workerCount = 0;

  async function runWorker(): Promise<void> {
    workerCount++;
    try {
      for (let item = queue.shift(); item; item = queue.shift()) {
        const startTime = performance.now();
        await runTask(item);
        const isFast = performance.now() - startTime < FAST_TASK_MS;
        if (isFast) startWorkers(Math.min(2, MAX_WORKER_COUNT - workerCount));
        else if (workerCount > MIN_WORKER_COUNT) return;
      }
    } catch (error) {
      errors.push(error);
    } finally {
      workerCount--;
    }
  }

  function startWorkers(count: number): void {
    for (let index = 0; index < count; index++) workers.push(runWorker());
  }

  startWorkers(MIN_WORKER_COUNT);
  // The iteration includes the workers that are added during it.
  for (const worker of workers) await worker;
  if (errors.length > 0) throw errors[0];
}
