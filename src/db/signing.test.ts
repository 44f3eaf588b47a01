import { hashContent } from '../domain/hashing';
import { saveCustomer } from './customers';
import { setNotes } from './draftEdits';
import { deleteDraft, readDraft } from './drafts';
import { readReport } from './reports';
import { clearEmployeeSignature, sealReport, signAsEmployee } from './signing';
import { addDraft, sealTestReport } from './testing/factories';
import { createPngDataUrl } from './testing/images';
import { openTestStorage, removeTestDirectories } from './testing/storage';

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
});
afterAll(removeTestDirectories);

async function addSignedDraft() {
  const id = await addDraft(storage);
  await signAsEmployee(storage, id, createPngDataUrl());
  return id;
}

function signAsCustomer(id, input) {
  return sealReport(storage, id, {
    signerName: 'Site contact',
    pngDataUrl: createPngDataUrl(),
    ...input,
  });
}

describe("the employee's signature", () => {
  it.each([
    [[], 'Select at least one task'],
    [['refill'], 'Add at least one article'],
  ])('is refused for the tasks %j', async (tasks, message) => {
    const id = await addDraft(storage, { tasks });

    await expect(signAsEmployee(storage, id, createPngDataUrl())).rejects.toThrow(message);
  });

  it.each([null, 'data:,', 'data:image/png;base64,'])(
    'is refused for the empty pad %j',
    async (pngDataUrl) => {
      await expect(
        signAsEmployee(storage, await addDraft(storage), pngDataUrl),
      ).rejects.toMatchObject({ field: 'signature' });
    },
  );

  it('locks the content', async () => {
    await expect(setNotes(storage, await addSignedDraft(), 'Changed')).rejects.toThrow(
      'Clear your signature',
    );
  });

  it('freezes the names', async () => {
    const id = await addSignedDraft();
    await saveCustomer(storage, { name: 'Renamed' }, (await readDraft(storage, id)).customerId);

    await signAsCustomer(id);

    expect((await readReport(storage, id)).content.customerName).toBe('Harbor Logistics');
  });

  it('returns the report to draft when it is cleared', async () => {
    const id = await addSignedDraft();

    await clearEmployeeSignature(storage, id);

    expect(await readDraft(storage, id)).toMatchObject({ state: 'draft', employeeSignature: null });
  });

  it('shortens a display name to the limit of a signer name', async () => {
    storage = await openTestStorage({ displayName: '😀'.repeat(200) });

    const draft = await readDraft(storage, await addSignedDraft());

    expect(draft.employeeSignature.signerName).toBe('😀'.repeat(80));
  });
});

describe('sealing', () => {
  it('replaces the draft with a pending report that matches its hash', async () => {
    const id = await sealTestReport(storage);

    const report = await readReport(storage, id);

    expect(report).toMatchObject({
      syncState: 'pending',
      contentHash: hashContent(report.content),
    });
    expect(await readDraft(storage, id)).toBeNull();
  });

  it("needs the employee's signature", async () => {
    await expect(signAsCustomer(await addDraft(storage))).rejects.toThrow('signs first');
  });

  it("needs the customer's name", async () => {
    await expect(signAsCustomer(await addSignedDraft(), { signerName: ' ' })).rejects.toMatchObject(
      { field: 'signerName' },
    );
  });

  it('happens once on a double tap', async () => {
    const id = await addSignedDraft();

    await Promise.all([
      signAsCustomer(id, { signerName: 'First' }),
      signAsCustomer(id, { signerName: 'Second' }),
    ]);

    expect((await readReport(storage, id)).content.signatures[1].signerName).toBe('First');
  });

  it('leaves the signed draft when the signature cannot be stored', async () => {
    const id = await addSignedDraft();
    jest.spyOn(storage.media, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(signAsCustomer(id)).rejects.toThrow('ENOSPC');

    expect(await readDraft(storage, id)).toMatchObject({ state: 'signed_employee' });
  });
});

describe('a sealed report', () => {
  it('cannot be edited', async () => {
    await expect(setNotes(storage, await sealTestReport(storage), 'Changed')).rejects.toThrow(
      'no longer be changed',
    );
  });

  it('cannot be deleted', async () => {
    const id = await sealTestReport(storage);

    await deleteDraft(storage, id);

    expect(await readReport(storage, id)).not.toBeNull();
    expect(await storage.media.listFileNames()).toHaveLength(2);
  });
});
