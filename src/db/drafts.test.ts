import { setArticleArchived } from './articles';
import { saveCustomer } from './customers';
import {
  addRestockLine,
  removePhoto,
  repeatLastRestock,
  setNotes,
  setTaskNote,
  setTaskSelected,
  updateRestockLine,
} from './draftEdits';
import { deleteDraft, readDraft, startCorrection, startDraft } from './drafts';
import { readReport } from './reports';
import {
  addArticle,
  addDraft,
  addMachine,
  capturePhoto,
  sealTestReport,
  signAndSeal,
} from './testing/factories';
import { openTestStorage, removeTestDirectories } from './testing/storage';

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
});
afterAll(removeTestDirectories);

it('starts one draft on a double tap', async () => {
  const machineId = await addMachine(storage);

  const ids = await Promise.all([startDraft(storage, machineId), startDraft(storage, machineId)]);

  expect(ids[1]).toBe(ids[0]);
});

it('keeps every one of several concurrent edits', async () => {
  const id = await addDraft(storage, { tasks: ['repair'] });

  await Promise.all([
    setTaskSelected(storage, id, 'cleaning', true),
    setTaskNote(storage, id, 'repair', 'Coin slot'),
    setNotes(storage, id, 'Door sticks'),
  ]);

  expect(await readDraft(storage, id)).toMatchObject({
    notes: 'Door sticks',
    tasks: [{ type: 'cleaning' }, { type: 'repair', note: 'Coin slot' }],
  });
});

it('shows current names until it is signed', async () => {
  const id = await addDraft(storage);

  await saveCustomer(storage, { name: 'Renamed' }, (await readDraft(storage, id)).customerId);

  expect(await readDraft(storage, id)).toMatchObject({ customerName: 'Renamed' });
});

describe('restock', () => {
  it('changes only the given fields of a line', async () => {
    const id = await addDraft(storage, {
      restockLines: [{ articleId: await addArticle(storage), quantity: 1, batch: 'L1' }],
    });
    const [line] = (await readDraft(storage, id)).restockLines;

    await updateRestockLine(storage, id, line.id, { quantity: 24 });

    expect((await readDraft(storage, id)).restockLines).toEqual([{ ...line, quantity: 24 }]);
  });

  it('refuses line 201', async () => {
    const line = { articleId: await addArticle(storage), quantity: 1 };
    const id = await addDraft(storage, { restockLines: Array(200).fill(line) });

    await expect(addRestockLine(storage, id, line)).rejects.toThrow('at most 200');
  });

  describe('repeating the last one', () => {
    let articleId;
    let id;
    beforeEach(async () => {
      const machineId = await addMachine(storage);
      articleId = await addArticle(storage);
      await sealTestReport(storage, {
        machineId,
        restockLines: [{ articleId, quantity: 24, batch: 'L1', expiry: '2027-08-01' }],
      });
      id = await addDraft(storage, { machineId });
    });

    it('copies articles and quantities once, without batch and expiry', async () => {
      await Promise.all([repeatLastRestock(storage, id), repeatLastRestock(storage, id)]);

      expect((await readDraft(storage, id)).restockLines).toMatchObject([
        { articleId, quantity: 24, batch: null, expiry: null },
      ]);
    });

    it('skips an archived article', async () => {
      await setArticleArchived(storage, articleId, true);

      await repeatLastRestock(storage, id);

      expect((await readDraft(storage, id)).restockLines).toEqual([]);
    });
  });
});

describe('photos', () => {
  it('refuses a sixth photo', async () => {
    const id = await addDraft(storage, { photoCount: 5 });

    await expect(capturePhoto(storage, id)).rejects.toThrow('at most 5');
  });

  it('leaves the draft intact when the file cannot be written', async () => {
    const id = await addDraft(storage, { photoCount: 1 });
    const expectedDraft = await readDraft(storage, id);
    jest.spyOn(storage.media, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(capturePhoto(storage, id)).rejects.toThrow('ENOSPC');

    expect(await readDraft(storage, id)).toEqual(expectedDraft);
  });

  it('deletes the file of a removed photo', async () => {
    const id = await addDraft(storage, { photoCount: 2 });
    const [removed, kept] = (await readDraft(storage, id)).photos;

    await removePhoto(storage, id, removed.id);

    expect(await storage.media.listFileNames()).toEqual([`${kept.sha256}.jpg`]);
  });

  it('deletes the files of a deleted draft', async () => {
    await deleteDraft(storage, await addDraft(storage, { photoCount: 2 }));

    expect(await storage.media.listFileNames()).toEqual([]);
  });
});

describe('a correction', () => {
  let originalId;
  let id;
  beforeEach(async () => {
    originalId = await sealTestReport(storage, { tasks: ['repair'], photoCount: 1 });
    id = await startCorrection(storage, originalId);
  });

  it('is prefilled from the original and unsigned', async () => {
    const [{ sha256 }] = (await readReport(storage, originalId)).content.photos;

    expect(await readDraft(storage, id)).toMatchObject({
      correctsReportId: originalId,
      state: 'draft',
      tasks: [{ type: 'repair' }],
      photos: [{ sha256 }],
    });
  });

  it('marks the original once it is sealed', async () => {
    await signAndSeal(storage, id);

    expect(await readReport(storage, originalId)).toMatchObject({ correctedByReportId: id });
  });

  it('cannot be started for a corrected report', async () => {
    await signAndSeal(storage, id);

    await expect(startCorrection(storage, originalId)).rejects.toThrow('already has a correction');
  });

  it("leaves the original's files when it is deleted", async () => {
    await deleteDraft(storage, id);

    expect(await storage.media.listFileNames()).toHaveLength(3);
  });
});
