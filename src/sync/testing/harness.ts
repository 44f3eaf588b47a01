import type { ApiClient, Schemas } from '../../api/client';
import { createManualScheduler } from '../../api/testing/manualScheduler';
import { openDeviceStorage } from '../../db/deviceStorage';
import { createNodeServices, openTestStorage } from '../../db/testing/storage';
import type { MediaDirectory } from '../../services/files';
import { createSyncEngine } from '../engine';
import { waitUntilSettled } from './waitForStatus';

export const RECEIVED_AT = '2027-01-04T12:00:00.000Z';

export function createPage(fields = {}) {
  const rows = { customers: [], articles: [], machines: [], reports: [] };
  return { ...rows, cursor: 'cursor-1', hasMore: false, syncEpoch: 'epoch-1', ...fields };
}

/** Accepts every row, except for the fields that `overrides` gives by row id. */
export function answerPush(
  request: Schemas['PushRequest'],
  overrides: Record<string, object> = {},
) {
  const receipt = { receivedAt: RECEIVED_AT, auditProof: { sequence: 1, chainValue: 'chain' } };
  const { reports = [], ...otherRows } = request;
  const results = [
    ...Object.values(otherRows)
      .flat()
      .map((row) => ({ id: row.id, storedRow: row })),
    ...reports.map(({ content }) => ({ id: content.id, ...receipt })),
  ];
  return {
    results: results.map((result) => ({
      status: 200,
      code: 'applied',
      ...result,
      ...overrides[result.id],
    })),
  };
}

/** An engine over real storage, with a mock API and manual timers. simulation/ uses the real server. */
export async function createHarness() {
  const storage = await openTestStorage();
  const device = await openDeviceStorage(createNodeServices());
  const scheduler = createManualScheduler();
  const api = {
    pushRows: jest.fn(async (request: Schemas['PushRequest']) => answerPush(request)),
    pullChanges: jest.fn(async () => createPage()),
    uploadFile: jest.fn(async (_media: MediaDirectory, _key: string) => {}),
    downloadFile: jest.fn(),
  };
  const engine = createSyncEngine({ storage, device, scheduler, api: api as unknown as ApiClient });
  return {
    storage,
    device,
    scheduler,
    api,
    engine,
    async startEngine() {
      await engine.start();
      await waitUntilSettled(engine);
    },
    async fireTimers(maxDelayMs: number) {
      scheduler.fireTimers(maxDelayMs);
      await waitUntilSettled(engine);
    },
  };
}
