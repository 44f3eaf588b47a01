import { randomUUID } from 'node:crypto';

import { ApiError } from '../api/apiError';
import { deleteCustomer, readCustomer, saveCustomer } from '../db/customers';
import { recordLoginEvent } from '../db/loginEvents';
import { readReport } from '../db/reports';
import {
  countUnsynced,
  discardSyncItem,
  listSyncQueue,
  readSyncErrorReason,
  retrySyncItem,
} from '../db/syncQueue';
import { addCustomer, sealTestReport } from '../db/testing/factories';
import { removeTestDirectories } from '../db/testing/storage';
import { answerPush, createHarness, RECEIVED_AT } from './testing/harness';

afterAll(removeTestDirectories);

function refuseRow(api, id, result) {
  api.pushRows.mockImplementation(async (request) =>
    answerPush(request, { [id]: { receivedAt: null, storedRow: null, ...result } }),
  );
}

function acceptAllRows(api) {
  api.pushRows.mockImplementation(async (request) => answerPush(request));
}

it('stores the receive time and audit proof of an accepted report', async () => {
  const { storage, startEngine } = await createHarness();
  const id = await sealTestReport(storage);

  await startEngine();

  expect(await readReport(storage, id)).toMatchObject({
    syncState: 'synced',
    receivedAt: RECEIVED_AT,
    auditProof: { sequence: 1 },
  });
});

it('sends a large queue in batches of 100 rows', async () => {
  const { storage, api, startEngine } = await createHarness();
  for (let index = 0; index < 130; index++) await addCustomer(storage);

  await startEngine();

  expect(api.pushRows.mock.calls.map(([request]) => request.customers.length)).toEqual([100, 30]);
});

it('keeps each request under 1 MB', async () => {
  const { storage, api, startEngine } = await createHarness();
  for (let index = 0; index < 80; index++) await addCustomer(storage, { notes: '語'.repeat(5000) });

  await startEngine();

  const sizes = api.pushRows.mock.calls.map(([request]) =>
    Buffer.byteLength(JSON.stringify(request)),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

it('leaves rows pending when the server is unreachable', async () => {
  const { storage, api, startEngine } = await createHarness();
  await addCustomer(storage);
  api.pushRows.mockRejectedValue(new ApiError('unreachable', 'Network Error'));

  await startEngine();

  expect(await countUnsynced(storage)).toMatchObject({ totalCount: 1, errorCount: 0 });
});

it('leaves a row pending when the response omits its result', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { storage, api, startEngine } = await createHarness();
  await addCustomer(storage);
  api.pushRows.mockResolvedValue({ results: [] });

  await startEngine();

  expect(await countUnsynced(storage)).toMatchObject({ totalCount: 1, errorCount: 0 });
});

it("adopts the server's row when the edit is stale", async () => {
  const { storage, api, startEngine } = await createHarness();
  const id = await addCustomer(storage);
  const storedRow = { ...(await readCustomer(storage, id)), name: 'Renamed in the office' };
  refuseRow(api, id, { status: 200, code: 'stale', storedRow });

  await startEngine();

  expect(await readCustomer(storage, id)).toEqual(storedRow);
});

it('keeps an edit that was made while its row was in flight', async () => {
  const { storage, api, startEngine } = await createHarness();
  const id = await addCustomer(storage, { name: 'First' });
  api.pushRows.mockImplementationOnce(async (request) => {
    await saveCustomer(storage, { name: 'Second' }, id);
    return answerPush(request);
  });

  await startEngine();

  expect(api.pushRows.mock.lastCall[0].customers).toMatchObject([{ name: 'Second' }]);
  expect(await readCustomer(storage, id)).toMatchObject({ name: 'Second' });
});

it('isolates the row for which a whole request is refused', async () => {
  const { storage, api, startEngine } = await createHarness();
  for (const name of ['A', 'B', 'Refused', 'C', 'D']) await addCustomer(storage, { name });
  api.pushRows.mockImplementation(async (request) => {
    if (request.customers.every((row) => row.name !== 'Refused')) return answerPush(request);
    throw new ApiError('rejected', 'Too large', 'too_large');
  });

  await startEngine();

  expect(await listSyncQueue(storage, { limit: 10 })).toMatchObject([
    { title: 'Refused', state: 'error' },
  ]);
});

describe('a refused report', () => {
  async function startWithRefusal(result) {
    const harness = await createHarness();
    const id = await sealTestReport(harness.storage);
    refuseRow(harness.api, id, result);
    await harness.startEngine();
    acceptAllRows(harness.api);
    return { ...harness, id };
  }

  it('has an error with a reason in plain words', async () => {
    const { storage, id } = await startWithRefusal({ status: 403, code: 'forbidden' });

    expect(await readReport(storage, id)).toMatchObject({ syncState: 'error' });
    expect(await readSyncErrorReason(storage, id)).toMatch(/isn't allowed/);
  });

  it('is not sent again by itself', async () => {
    const { storage, engine, id } = await startWithRefusal({ status: 403, code: 'forbidden' });

    await engine.syncNow();

    expect(await readReport(storage, id)).toMatchObject({ syncState: 'error' });
  });

  it('is sent again on Retry', async () => {
    const { storage, engine, id } = await startWithRefusal({ status: 403, code: 'forbidden' });

    await retrySyncItem(storage, { id });
    await engine.syncNow();

    expect(await readReport(storage, id)).toMatchObject({ syncState: 'synced' });
  });

  it('is sent again on the next sync when it lacked a reference', async () => {
    const { storage, engine, id } = await startWithRefusal({
      status: 424,
      code: 'missing_reference',
    });

    await engine.syncNow();

    expect(await readReport(storage, id)).toMatchObject({ syncState: 'synced' });
  });

  it('cannot be discarded', async () => {
    const { storage, id } = await startWithRefusal({ status: 403, code: 'forbidden' });

    await discardSyncItem(storage, { id });

    expect(await countUnsynced(storage)).toMatchObject({ reportCount: 1 });
  });
});

describe('a refused deletion', () => {
  async function startWithRefusal() {
    const harness = await createHarness();
    const id = await addCustomer(harness.storage);
    const storedRow = await readCustomer(harness.storage, id);
    await deleteCustomer(harness.storage, id);
    refuseRow(harness.api, id, { status: 409, code: 'customer_in_use', storedRow });
    await harness.startEngine();
    return { ...harness, id };
  }

  it("restores the server's row and stays in the queue", async () => {
    const { storage, id } = await startWithRefusal();

    expect(await readCustomer(storage, id)).not.toBeNull();
    expect(await listSyncQueue(storage, { limit: 10 })).toMatchObject([
      { id, state: 'error', canDiscard: true },
    ]);
  });

  it('can be discarded', async () => {
    const { storage, id } = await startWithRefusal();

    await discardSyncItem(storage, { id });

    expect(await countUnsynced(storage)).toMatchObject({ totalCount: 0 });
  });
});

it("pushes own and failed sign-ins once, and never another user's", async () => {
  const { storage, device, api, engine, startEngine } = await createHarness();
  const event = { email: 'user@example.com', at: RECEIVED_AT };
  for (const userId of [storage.user.id, null, randomUUID()]) {
    await recordLoginEvent(device, {
      ...event,
      id: randomUUID(),
      userId,
      outcome: userId ? 'success' : 'failure',
    });
  }

  await startEngine();
  await engine.syncNow();

  const pushedEvents = api.pushRows.mock.calls.flatMap(([request]) => request.loginEvents);
  expect(pushedEvents.map(({ userId }) => userId)).toEqual([storage.user.id, null]);
});
