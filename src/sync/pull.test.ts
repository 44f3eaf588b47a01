import { ApiError } from '../api/apiError';
import { readCustomer, saveCustomer } from '../db/customers';
import { addCustomer, sealTestReport } from '../db/testing/factories';
import { removeTestDirectories } from '../db/testing/storage';
import { createHarness, createPage, RECEIVED_AT } from './testing/harness';
import { waitUntilSettled } from './testing/waitForStatus';

const OUTAGE = new ApiError('unreachable', 'Network Error');

afterAll(removeTestDirectories);

function createCustomerRow(id, name) {
  return { id, name, createdAt: RECEIVED_AT, updatedAt: RECEIVED_AT };
}

it('follows the cursor until the last page', async () => {
  const { storage, api, startEngine } = await createHarness();
  api.pullChanges
    .mockResolvedValueOnce(createPage({ hasMore: true, customers: [createCustomerRow('a', 'A')] }))
    .mockResolvedValueOnce(
      createPage({ cursor: 'cursor-2', customers: [createCustomerRow('b', 'B')] }),
    );

  await startEngine();

  expect(api.pullChanges.mock.calls.map(([{ since }]) => since)).toEqual([undefined, 'cursor-1']);
  expect([await readCustomer(storage, 'a'), await readCustomer(storage, 'b')]).toMatchObject([
    { name: 'A' },
    { name: 'B' },
  ]);
});

it('resumes an interrupted pull after the last stored page', async () => {
  const { api, engine, startEngine } = await createHarness();
  api.pullChanges
    .mockResolvedValueOnce(createPage({ hasMore: true }))
    .mockRejectedValueOnce(OUTAGE);
  await startEngine();

  await engine.syncNow();

  expect(api.pullChanges.mock.lastCall[0]).toEqual({ since: 'cursor-1' });
});

it('does not advance the cursor past a page that could not be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { api, engine, startEngine } = await createHarness();
  api.pullChanges.mockResolvedValueOnce(createPage({ customers: [createCustomerRow('a', null)] }));
  await startEngine();

  await engine.syncNow();

  expect(api.pullChanges.mock.lastCall[0]).toEqual({ since: undefined });
});

it('does not replace a row that has a pending edit', async () => {
  const { storage, api, startEngine } = await createHarness();
  api.pushRows.mockRejectedValue(OUTAGE);
  api.pullChanges.mockImplementationOnce(async () => {
    await saveCustomer(storage, { name: 'Local' }, 'a');
    return createPage({ customers: [createCustomerRow('a', 'Pulled')] });
  });

  await startEngine();

  expect(await readCustomer(storage, 'a')).toMatchObject({ name: 'Local' });
});

describe('a new sync epoch', () => {
  async function syncInNewEpoch({ api, engine }) {
    jest.clearAllMocks();
    api.pullChanges.mockResolvedValue(createPage({ syncEpoch: 'epoch-2' }));
    await engine.syncNow();
    await waitUntilSettled(engine);
  }

  it('resets the cursor', async () => {
    const harness = await createHarness();
    await harness.startEngine();

    await syncInNewEpoch(harness);

    expect(harness.api.pullChanges.mock.lastCall[0]).toEqual({ since: undefined });
  });

  it('sends synced reports and their files again', async () => {
    const harness = await createHarness();
    const id = await sealTestReport(harness.storage, { photoCount: 1 });
    await harness.startEngine();

    await syncInNewEpoch(harness);

    expect(harness.api.pushRows.mock.lastCall[0].reports).toMatchObject([{ content: { id } }]);
    expect(harness.api.uploadFile).toHaveBeenCalledTimes(3);
  });

  it('is noticed by a phone that has pushed and never finished a pull', async () => {
    const harness = await createHarness();
    const id = await addCustomer(harness.storage);
    harness.api.pullChanges.mockImplementation(({ limit }) =>
      limit ? Promise.resolve(createPage()) : Promise.reject(OUTAGE),
    );
    await harness.startEngine();

    await syncInNewEpoch(harness);

    expect(harness.api.pushRows.mock.lastCall[0].customers).toMatchObject([{ id }]);
  });
});
