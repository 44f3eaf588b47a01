import { addDays } from 'date-fns';

import { ApiError } from '../api/apiError';
import { readReport } from '../db/reports';
import { countUnsynced, readSyncErrorReason } from '../db/syncQueue';
import { addDraft, sealTestReport } from '../db/testing/factories';
import { createJpeg } from '../db/testing/images';
import { removeTestDirectories, setClock } from '../db/testing/storage';
import { hashBytes } from '../domain/hashing';
import { createHarness } from './testing/harness';

const OUTAGE = new ApiError('unreachable', 'Network Error');
const DAY_MS = 24 * 60 * 60 * 1000;

afterAll(removeTestDirectories);

function failPhotoUploads(api, error) {
  api.uploadFile.mockImplementation(async (_media, key) => {
    if (key.endsWith('.jpg')) throw error;
  });
}

describe('uploads', () => {
  it('retries a failed file without sending the row or the other files again', async () => {
    const { storage, api, startEngine, fireTimers } = await createHarness();
    const id = await sealTestReport(storage, { photoCount: 1 });
    api.uploadFile.mockRejectedValueOnce(OUTAGE);
    await startEngine();

    await fireTimers(5_000);

    expect(await readReport(storage, id)).toMatchObject({ syncState: 'synced' });
    expect([api.pushRows.mock.calls.length, api.uploadFile.mock.calls.length]).toEqual([1, 4]);
  });

  it('syncs later reports while one file keeps failing', async () => {
    const { storage, api, startEngine } = await createHarness();
    await sealTestReport(storage, { photoCount: 1 });
    for (let index = 0; index < 6; index++) await sealTestReport(storage);
    failPhotoUploads(api, OUTAGE);

    await startEngine();

    expect(await countUnsynced(storage)).toMatchObject({ totalCount: 1 });
  });

  it('tries at most 8 files during an outage', async () => {
    const { storage, api, startEngine } = await createHarness();
    for (let index = 0; index < 6; index++) await sealTestReport(storage);
    api.uploadFile.mockRejectedValue(OUTAGE);

    await startEngine();

    expect(api.uploadFile).toHaveBeenCalledTimes(8);
  });

  it('marks the report when the server refuses a file', async () => {
    const { storage, api, startEngine } = await createHarness();
    const id = await sealTestReport(storage, { photoCount: 1 });
    failPhotoUploads(api, new ApiError('rejected', 'Not an image', 'invalid'));

    await startEngine();

    expect(await readSyncErrorReason(storage, id)).toMatch(/didn't accept a photo/);
  });

  it('marks the report when a file is missing from the phone', async () => {
    const { storage, startEngine } = await createHarness();
    const id = await sealTestReport(storage);
    await storage.media.deleteFile((await storage.media.listFileNames())[0]);

    await startEngine();

    expect(await readSyncErrorReason(storage, id)).toMatch(/missing from this phone/);
  });
});

describe('downloads', () => {
  async function serveFile(replyBytes) {
    const harness = await createHarness();
    const jpeg = createJpeg();
    harness.api.downloadFile.mockImplementation((media, _key, name) =>
      media.writeFile(name, replyBytes ?? jpeg),
    );
    return { ...harness, key: `${await hashBytes(jpeg)}.jpg` };
  }

  it('fetches an absent file once', async () => {
    const { storage, api, engine, key } = await serveFile();

    await engine.loadMediaUri(key);
    const uri = await engine.loadMediaUri(key);

    expect(uri).toBe(await storage.media.getFileUri(key));
    expect(api.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('keeps nothing of a reply with another hash', async () => {
    const { storage, engine, key } = await serveFile(Buffer.from('<html>Sign in to Wi-Fi</html>'));

    await expect(engine.loadMediaUri(key)).rejects.toThrow('has the hash');

    expect(await storage.media.listFileNames()).toEqual([]);
  });

  it('prunes a fetched file after 30 days', async () => {
    const harness = await serveFile();
    await harness.startEngine();
    await harness.engine.loadMediaUri(harness.key);

    expect(await listFilesAfterDays(harness, 31)).toEqual([]);
  });
});

async function listFilesAfterDays({ storage, fireTimers }, dayCount) {
  setClock(storage, addDays(new Date(), dayCount));
  await fireTimers(DAY_MS);
  return storage.enqueueFileTask(() => storage.media.listFileNames());
}

describe('pruning', () => {
  it.each([
    [29, 3],
    [31, 0],
  ])('after %i days keeps %i files of a synced report', async (dayCount, expectedCount) => {
    const harness = await createHarness();
    await sealTestReport(harness.storage, { photoCount: 1 });
    await harness.startEngine();

    expect(await listFilesAfterDays(harness, dayCount)).toHaveLength(expectedCount);
  });

  it.each(['pushRows', 'uploadFile'])(
    'keeps the files of a report while %s fails',
    async (method) => {
      const harness = await createHarness();
      await sealTestReport(harness.storage, { photoCount: 1 });
      harness.api[method].mockRejectedValue(OUTAGE);
      await harness.startEngine();

      expect(await listFilesAfterDays(harness, 400)).toHaveLength(3);
    },
  );

  it("keeps a draft's photos", async () => {
    const harness = await createHarness();
    await addDraft(harness.storage, { photoCount: 2 });
    await harness.startEngine();

    expect(await listFilesAfterDays(harness, 400)).toHaveLength(2);
  });

  it('deletes an orphan at start', async () => {
    const { storage, startEngine } = await createHarness();
    await storage.media.writeFile('orphan.jpg', createJpeg());

    await startEngine();

    expect(await storage.media.listFileNames()).toEqual([]);
  });
});
