import { storeCatalogRows } from './catalog';
import { readMachineDetail } from './machineDetail';
import { findMachineByCode, readMachine, saveMachine, searchMachines } from './machines';
import { readReport, storeReports } from './reports';
import { addArticle, addDraft, addMachine, sealTestReport } from './testing/factories';
import { openTestStorage, removeTestDirectories, setClock } from './testing/storage';

let storage;
let machineId;
beforeEach(async () => {
  storage = await openTestStorage();
  machineId = await addMachine(storage, { qrCode: 'VM-1' });
});
afterAll(removeTestDirectories);

function sealAt(time, options) {
  setClock(storage, time);
  return sealTestReport(storage, { machineId, ...options });
}

it('finds a machine by its code in any case', async () => {
  expect(await findMachineByCode(storage, 'vm-1')).toMatchObject({ id: machineId, qrCode: 'VM-1' });
});

it('refuses a code that differs from another only in case', async () => {
  await expect(addMachine(storage, { qrCode: 'vm-1' })).rejects.toMatchObject({ field: 'qrCode' });
});

it('orders visits by time and not by arrival', async () => {
  const laterId = await sealAt('2027-01-05');
  const earlierId = await sealAt('2027-01-04');

  expect(await readMachineDetail(storage, machineId)).toMatchObject({
    lastService: { id: laterId },
    history: [{ id: earlierId }],
  });
});

it("caps a fast clock's visit at its receive time", async () => {
  const report = await readReport(storage, await sealAt('2035-01-01'));
  await storage.database.write((db) =>
    storeReports(db, [{ ...report, receivedAt: '2027-01-04T00:00:00.000Z' }]),
  );

  const laterId = await sealAt('2027-01-05');

  expect(await readMachineDetail(storage, machineId)).toMatchObject({
    lastService: { id: laterId },
  });
});

it('keeps the last restock after a visit without one', async () => {
  const restockId = await sealAt('2027-01-04', {
    restockLines: [{ articleId: await addArticle(storage), quantity: 3 }],
  });
  await sealAt('2027-01-05');

  expect(await readMachineDetail(storage, machineId)).toMatchObject({
    lastRestock: { id: restockId },
  });
});

it.each([
  ['removal', true],
  ['installation', false],
])('after a removal and then %s has isRemoved %s', async (type, isRemoved) => {
  await sealAt('2027-01-04', { tasks: ['removal'] });
  await sealAt('2027-01-05', { tasks: [type] });

  expect(await readMachine(storage, machineId)).toMatchObject({
    isRemoved,
    lastServiceAt: '2027-01-05T00:00:00.000Z',
  });
});

describe('a merged machine', () => {
  let mergedId;
  let reportId;
  let draftId;
  beforeEach(async () => {
    mergedId = await addMachine(storage);
    reportId = await sealTestReport(storage, { machineId: mergedId });
    draftId = await addDraft(storage, { machineId: mergedId });
    const row = {
      ...(await readMachine(storage, mergedId)),
      qrCode: 'vm-1',
      mergedIntoId: machineId,
    };
    await storage.database.write((db) =>
      storeCatalogRows(db, { customers: [], articles: [], machines: [row] }),
    );
  });

  it('is not listed', async () => {
    expect(await searchMachines(storage, { query: '', limit: 10 })).toMatchObject([
      { id: machineId },
    ]);
  });

  it('resolves to the first machine, with its reports and its draft', async () => {
    expect(await readMachineDetail(storage, mergedId)).toMatchObject({
      machine: { id: machineId },
      lastService: { id: reportId },
      openDraftId: draftId,
    });
  });

  it('passes an edit to the first machine, and frees the old code', async () => {
    await saveMachine(
      storage,
      { ...(await readMachine(storage, mergedId)), qrCode: 'VM-2' },
      mergedId,
    );

    expect(await findMachineByCode(storage, 'VM-2')).toMatchObject({ id: machineId });
    expect(await findMachineByCode(storage, 'VM-1')).toBeNull();
  });
});
