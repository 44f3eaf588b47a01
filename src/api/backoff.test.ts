import { getBackoffDelay } from './backoff';

it.each([
  [1, 0, 5_000],
  [1, 1, 10_000],
  [2, 0, 10_000],
  [6, 1, 300_000],
  [2000, 0, 150_000],
  [2000, 1, 300_000],
])('after %i failures with jitter %d waits %i ms', (failureCount, random, expectedDelay) => {
  expect(getBackoffDelay(failureCount, { getRandom: () => random })).toBe(expectedDelay);
});
