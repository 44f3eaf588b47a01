import { ApiError } from '../api/apiError';
import { readReport } from '../db/reports';
import { countUnsynced } from '../db/syncQueue';
import { addCustomer, sealTestReport } from '../db/testing/factories';
import { removeTestDirectories, setClock } from '../db/testing/storage';
import { createHarness } from './testing/harness';
import { waitForStatus, waitUntilSettled } from './testing/waitForStatus';

const OUTAGE = new ApiError('unreachable', 'Network Error');

afterAll(removeTestDirectories);

describe('scheduling', () => {
  it('sends nothing before it is started', async () => {
    const { storage, engine, api } = await createHarness();
    await addCustomer(storage);

    await engine.syncNow();

    expect(api.pushRows).not.toHaveBeenCalled();
  });

  it('pushes a local write without being asked', async () => {
    const { storage, engine, startEngine } = await createHarness();
    await startEngine();

    await addCustomer(storage);
    await waitForStatus(engine, ({ phase }) => phase === 'syncing');
    await waitUntilSettled(engine);

    expect(await countUnsynced(storage)).toMatchObject({ totalCount: 0 });
  });

  it('pulls again after 5 minutes', async () => {
    const { api, startEngine, fireTimers } = await createHarness();
    await startEngine();

    await fireTimers(300_000);

    expect(api.pullChanges).toHaveBeenCalledTimes(2);
  });

  it('doubles the retry delay after each failure', async () => {
    const { api, scheduler, startEngine, fireTimers } = await createHarness();
    api.pullChanges.mockRejectedValue(OUTAGE);
    await startEngine();

    await fireTimers(5_000);
    await fireTimers(10_000);

    expect(Math.min(...scheduler.listDelays())).toBe(20_000);
  });

  it('does not shorten a backoff for a local write', async () => {
    const { storage, api, startEngine } = await createHarness();
    api.pullChanges.mockRejectedValue(OUTAGE);
    await startEngine();

    await sealTestReport(storage);

    expect(api.pushRows).not.toHaveBeenCalled();
  });

  it('skips the backoff on syncNow', async () => {
    const { api, engine, startEngine } = await createHarness();
    api.pullChanges.mockRejectedValueOnce(OUTAGE);
    await startEngine();

    await engine.syncNow();

    expect(engine.getStatus().phase).toBe('idle');
  });

  it('leaves no timer after it is stopped', async () => {
    const { engine, scheduler, startEngine } = await createHarness();
    await startEngine();

    await engine.stop();

    expect(scheduler.listDelays()).toEqual([]);
  });

  it('aborts the request in flight when it is stopped', async () => {
    const { api, engine } = await createHarness();
    const requestSignal = new Promise((resolve) => {
      api.pullChanges.mockImplementation((_parameters, signal) => {
        resolve(signal);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      });
    });
    await engine.start();
    const signal = await requestSignal;

    await engine.stop();

    expect(signal.aborted).toBe(true);
  });
});

describe.each(['unauthenticated', 'subscriptionRequired'])('a request refused as %s', (kind) => {
  describe.each(['pushRows', 'uploadFile', 'pullChanges'])('in %s', (method) => {
    async function startRefused() {
      const harness = await createHarness();
      const reportId = await sealTestReport(harness.storage);
      const original = harness.api[method].getMockImplementation();
      harness.api[method].mockRejectedValue(new ApiError(kind, 'Refused'));
      await harness.startEngine();
      await harness.engine.syncNow();
      harness.api[method].mockImplementation(original);
      return { ...harness, reportId };
    }

    it('pauses and marks no row', async () => {
      const { storage, engine } = await startRefused();

      expect(engine.getStatus()).toMatchObject({ phase: 'paused', pauseReason: kind });
      expect(await countUnsynced(storage)).toMatchObject({ reportCount: 1, errorCount: 0 });
    });

    it('sends no further request', async () => {
      const { storage, api, engine, fireTimers } = await startRefused();
      jest.clearAllMocks();

      await sealTestReport(storage);
      await engine.syncNow();
      await fireTimers(300_000);

      expect(Object.values(api).flatMap((mock) => mock.mock.calls)).toEqual([]);
    });

    it('drains the backlog on resume', async () => {
      const { storage, engine, reportId } = await startRefused();

      engine.resume();
      await waitUntilSettled(engine);

      expect(await readReport(storage, reportId)).toMatchObject({ syncState: 'synced' });
    });
  });
});

describe('status', () => {
  it('counts rows and files in the progress of a backlog', async () => {
    const { storage, api, engine } = await createHarness();
    await sealTestReport(storage, { photoCount: 2 });
    api.uploadFile.mockReturnValueOnce(new Promise(() => {}));

    await engine.start();
    await waitForStatus(engine, ({ progress }) => progress?.completedCount === 6);

    // A customer, a machine, a report, two photos and two signatures.
    expect(engine.getStatus().progress).toEqual({ completedCount: 6, totalCount: 7 });
  });

  it('records the time of the last successful sync', async () => {
    const { storage, engine, startEngine } = await createHarness();
    setClock(storage, '2027-03-01T10:00:00.000Z');

    await startEngine();

    expect(engine.getStatus().lastSyncedAt).toBe('2027-03-01T10:00:00.000Z');
  });

  it('reports a failed sync as retrying', async () => {
    const { api, engine, startEngine } = await createHarness();
    api.pullChanges.mockRejectedValue(OUTAGE);

    await startEngine();

    expect(engine.getStatus()).toMatchObject({ phase: 'retrying', lastSyncedAt: null });
  });
});
