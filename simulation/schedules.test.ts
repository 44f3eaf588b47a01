import * as reply from '../src/api/reply';
import * as outbox from '../src/db/outbox';
import * as pullState from '../src/db/pullState';
import { RetryLoop } from '../src/sync/retryLoop';
import { runSchedule } from './schedule';
import { startSimulationServer } from './server';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

let server;
beforeAll(async () => {
  server = await startSimulationServer();
});
afterAll(() => server.dispose());
afterEach(() => jest.restoreAllMocks());

it.each(SEEDS)('holds every invariant in schedule %i', async (seed) => {
  await expect(runSchedule(server, seed)).resolves.toBeUndefined();
});

describe('a deliberately broken engine', () => {
  async function runSchedules() {
    for (const seed of SEEDS) await runSchedule(server, seed);
  }

  it('fails when it takes any 200 as a stored file', async () => {
    const { parseReply } = reply;
    jest
      .spyOn(reply, 'parseReply')
      .mockImplementation((response, expectedKey) =>
        expectedKey === 'remoteKey' && response.status === 200
          ? {}
          : parseReply(response, expectedKey),
      );

    await expect(runSchedules()).rejects.toThrow(/File .* is not on the server/);
  });

  it('fails when it dequeues rows before the server has answered', async () => {
    const { readEntries, applyPushOutcomes } = outbox;
    jest.spyOn(outbox, 'readEntries').mockImplementation(async (storage, sequences) => {
      const entries = await readEntries(storage, sequences);
      await applyPushOutcomes(
        storage,
        entries.map((entry) => ({ entry, errorCode: null })),
      );
      return entries;
    });

    await expect(runSchedules()).rejects.toThrow(
      /not on the server|The phone and the server differ/,
    );
  });

  it('fails when it stores only the last page of a pull', async () => {
    const { storePulledPage } = pullState;
    jest.spyOn(pullState, 'storePulledPage').mockImplementation(async (storage, page) => {
      if (!page.hasMore) await storePulledPage(storage, page);
    });

    await expect(runSchedules()).rejects.toThrow('The phone and the server differ');
  });

  it('fails when it never schedules a retry', async () => {
    jest.spyOn(RetryLoop.prototype, 'scheduleNextRun').mockImplementation(() => {});

    await expect(runSchedules()).rejects.toThrow(
      /queue is not empty|The phone and the server differ/,
    );
  });
});
