import { runWorkerPool } from './workerPool';

const ITEMS = Array.from({ length: 400 }, (_, index) => `item-${index}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves to the number of running tasks at the start of each task. */
async function recordConcurrency(getDurationMs: (taskIndex: number) => number) {
  const runningCounts: number[] = [];
  let runningCount = 0;
  const pool = runWorkerPool(ITEMS, async () => {
    const durationMs = getDurationMs(runningCounts.length);
    runningCounts.push(++runningCount);
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    runningCount--;
  });
  await jest.runAllTimersAsync();
  await pool;
  return runningCounts;
}

it('runs each item once, in order', async () => {
  const startedItems: string[] = [];
  await runWorkerPool(ITEMS, async (item) => void startedItems.push(item));
  expect(startedItems).toEqual(ITEMS);
});

it('grows to 64 workers while tasks are fast', async () => {
  expect(Math.max(...(await recordConcurrency(() => 100)))).toBe(64);
});

it('stays at 8 workers while tasks are slow', async () => {
  expect(Math.max(...(await recordConcurrency(() => 10_000)))).toBe(8);
});

it('returns to 8 workers when tasks become slow', async () => {
  const runningCounts = await recordConcurrency((taskIndex) => (taskIndex < 200 ? 100 : 10_000));
  expect(runningCounts.at(-1)).toBe(8);
});

it('runs the other items before it rejects with a failure', async () => {
  const runTask = jest.fn(async () => undefined).mockRejectedValueOnce(new Error('timeout'));
  await expect(runWorkerPool(ITEMS, runTask)).rejects.toThrow('timeout');
  expect(runTask).toHaveBeenCalledTimes(ITEMS.length);
});
