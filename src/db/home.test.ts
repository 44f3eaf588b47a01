import { readHome } from './home';
import { applyPushOutcomes, listPendingSequences, readEntries } from './outbox';
import { listOwnReports } from './reports';
import { addArticle, addDraft, sealTestReport } from './testing/factories';
import { openTestStorage, removeTestDirectories, setClock } from './testing/storage';
import { listPendingKeys, recordUploadOutcomes } from './uploads';

// Without an offset, these are times of the phone's own time zone.
const END_OF_YESTERDAY = '2027-01-03T23:59:59';
const START_OF_TODAY = '2027-01-04T00:00:00';

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
  setClock(storage, END_OF_YESTERDAY);
});
afterAll(removeTestDirectories);

async function markAllSynced() {
  const entries = await readEntries(storage, await listPendingSequences(storage));
  await applyPushOutcomes(
    storage,
    entries.map((entry) => ({ entry, errorCode: null })),
  );
  const keys = await listPendingKeys(storage);
  await recordUploadOutcomes(
    storage,
    keys.map((key) => ({ key, errorCode: null })),
  );
}

it("lists and counts the reports of the phone's local day", async () => {
  await sealTestReport(storage);
  setClock(storage, START_OF_TODAY);
  const line = { articleId: await addArticle(storage), quantity: 1 };
  const id = await sealTestReport(storage, { restockLines: [line, line] });

  expect(await readHome(storage)).toMatchObject({
    todayReports: [{ id }],
    sealedTodayCount: 1,
    restockLineTodayCount: 2,
  });
});

it('keeps only the drafts and unsynced reports of earlier days', async () => {
  await sealTestReport(storage);
  await markAllSynced();
  const expectedIds = [await addDraft(storage), await sealTestReport(storage)];
  setClock(storage, START_OF_TODAY);

  const { earlierReports } = await readHome(storage);

  expect(earlierReports.map(({ id }) => id)).toEqual(expectedIds);
});

it('lists own reports newest first', async () => {
  const olderId = await sealTestReport(storage);
  setClock(storage, START_OF_TODAY);
  const newerId = await sealTestReport(storage);

  expect(await listOwnReports(storage, { limit: 10 })).toMatchObject([
    { id: newerId },
    { id: olderId },
  ]);
});
