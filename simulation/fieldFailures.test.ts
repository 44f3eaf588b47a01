import { renameSync } from 'node:fs';

import { startTemporaryServer } from '../scripts/temporaryServer';
import { deleteCustomer, saveCustomer } from '../src/db/customers';
import { readDraft } from '../src/db/drafts';
import { readMachine, saveMachine } from '../src/db/machines';
import { enqueueChange } from '../src/db/outbox';
import { listOwnReports, readReport } from '../src/db/reports';
import { sealReport, signAsEmployee } from '../src/db/signing';
import { countUnsynced, listSyncQueue } from '../src/db/syncQueue';
import {
  addCustomer,
  addDraft,
  addMachine,
  capturePhoto,
  sealTestReport,
} from '../src/db/testing/factories';
import { createPngDataUrl } from '../src/db/testing/images';
import { hashBytes } from '../src/domain/hashing';
import { getPhotoKey } from '../src/domain/report';
import { decodeSignatureImage } from '../src/domain/signatureImage';
import { NETWORK_FAULTS } from './networkFaults';
import { passThrough } from './proxy';
import { createTestOrganization } from './testOrganization';

let server;
let organization;
let phone;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.dispose());

beforeEach(async () => {
  organization = await createTestOrganization(server.url);
  phone = await organization.startPhone(organization.admin);
});
afterEach(() => organization.dispose());

function goOffline() {
  phone.network.handler = NETWORK_FAULTS.droppedRequest;
}

function goOnline() {
  phone.network.handler = passThrough;
}

function failPhotoUploads(fault) {
  phone.network.handler = (request, forward) =>
    (request.path.endsWith('.jpg') ? fault : passThrough)(request, forward);
}

async function expectDelivered(fileCount) {
  await organization.assertConvergence();
  const { reports, fileHashes } = await organization.getSnapshot();
  expect([reports.length, Object.keys(fileHashes).length]).toEqual([1, fileCount]);
}

it('acceptance check 8: a report sealed offline reaches the server with its files', async () => {
  goOffline();
  await sealTestReport(phone.storage, { photoCount: 5 });
  await phone.engine.syncNow();
  expect(await countUnsynced(phone.storage)).toMatchObject({ reportCount: 1 });

  goOnline();
  await phone.engine.syncNow();

  expect(await countUnsynced(phone.storage)).toMatchObject({ totalCount: 0 });
  await expectDelivered(7);
});

it('keeps both of two signatures made in quick succession', async () => {
  const id = await addDraft(phone.storage);
  const drawings = [createPngDataUrl(), createPngDataUrl()];

  await Promise.all([
    signAsEmployee(phone.storage, id, drawings[0]),
    sealReport(phone.storage, id, { signerName: 'Site contact', pngDataUrl: drawings[1] }),
  ]);

  const { signatures } = (await readReport(phone.storage, id)).content;
  const expectedHashes = await Promise.all(drawings.map(decodeSignatureImage).map(hashBytes));
  expect(signatures.map(({ sha256 }) => sha256)).toEqual(expectedHashes);
  await expectDelivered(2);
});

it('uploads queued photos after an update has moved the data directory', async () => {
  goOffline();
  await sealTestReport(phone.storage, { photoCount: 2 });
  await phone.quitApp();

  const movedDirectory = `${phone.dataDirectory}-moved`;
  renameSync(phone.dataDirectory, movedDirectory);
  phone.dataDirectory = movedDirectory;
  goOnline();
  await phone.launchApp();

  await expectDelivered(4);
});

it.each([0, 1, 2, 3, 5, 8])(
  "keeps a draft's photos when the app dies %i steps into the next capture",
  async (stepCount) => {
    const id = await addDraft(phone.storage, { photoCount: 2 });
    const expectedPhotos = (await readDraft(phone.storage, id)).photos;
    await phone.engine.stop();

    phone.process.killAfterSteps(stepCount);
    await expect(capturePhoto(phone.storage, id)).rejects.toThrow();
    await phone.relaunchApp();

    expect((await readDraft(phone.storage, id)).photos).toEqual(expectedPhotos);
    expect((await phone.storage.media.listFileNames()).sort()).toEqual(
      expectedPhotos.map(getPhotoKey).sort(),
    );
  },
);

it.each(['captivePortal', 'cutRequest', 'serverError'])(
  'does not show a report as synced while its photo meets a %s',
  async (fault) => {
    failPhotoUploads(NETWORK_FAULTS[fault]);
    const id = await sealTestReport(phone.storage, { photoCount: 1 });

    await phone.engine.syncNow();

    expect(await readReport(phone.storage, id)).toMatchObject({
      syncState: 'pending',
      receivedAt: expect.any(String),
    });
  },
);

it('recovers from a 500 without the user', async () => {
  phone.network.handler = NETWORK_FAULTS.serverError;
  await sealTestReport(phone.storage, { photoCount: 1 });
  await phone.engine.syncNow();

  goOnline();

  await expectDelivered(3);
});

describe('after a sign-out in the middle of an upload', () => {
  beforeEach(async () => {
    const uploadStarted = new Promise((resolve) => {
      failPhotoUploads(() => new Promise(() => resolve()));
    });
    await sealTestReport(phone.storage, { photoCount: 1 });
    await uploadStarted;
    await phone.quitApp();
    goOnline();
  });

  it('finishes the queue at the next sign-in', async () => {
    await phone.relaunchApp(organization.admin);

    await expectDelivered(3);
  });

  it('sends nothing of it for the next user', async () => {
    const methods = new Set();
    phone.network.handler = (request, forward) => {
      if (request.headers.authorization.endsWith(organization.owner.token))
        methods.add(request.method);
      return forward(request);
    };

    await phone.relaunchApp(organization.owner);
    await phone.engine.syncNow();

    expect(methods).toEqual(new Set(['GET']));
    expect(await listOwnReports(phone.storage, { limit: 10 })).toEqual([]);
    expect(await phone.storage.media.listFileNames()).toEqual([]);
  });
});

it('syncs the rows behind an invalid one', async () => {
  goOffline();
  const invalidId = await sealTestReport(phone.storage);
  const { content } = await readReport(phone.storage, invalidId);
  await phone.storage.database.write((db) =>
    enqueueChange(db, { entity: 'report', row: { content, contentHash: '0'.repeat(64) } }),
  );
  const validId = await sealTestReport(phone.storage);

  goOnline();
  await phone.engine.syncNow();

  expect((await organization.getSnapshot()).reports).toMatchObject([{ id: validId }]);
  expect(await listSyncQueue(phone.storage, { limit: 10 })).toMatchObject([
    { id: invalidId, state: 'error' },
  ]);
});

describe('offline edits that depend on their order', () => {
  let machine;
  beforeEach(async () => {
    machine = await readMachine(phone.storage, await addMachine(phone.storage, { qrCode: 'VM-1' }));
    await phone.engine.syncNow();
    goOffline();
  });

  async function syncAndReadServer() {
    goOnline();
    await organization.assertConvergence();
    return organization.getSnapshot();
  }

  it('deletes a customer after its machine has moved', async () => {
    await saveCustomer(phone.storage, { name: 'Renamed' }, machine.customerId);
    await saveMachine(
      phone.storage,
      { ...machine, customerId: await addCustomer(phone.storage) },
      machine.id,
    );
    await deleteCustomer(phone.storage, machine.customerId);

    const { customers } = await syncAndReadServer();

    expect(customers.filter(({ deletedAt }) => deletedAt)).toMatchObject([
      { id: machine.customerId },
    ]);
  });

  it('does not merge a new machine into the one whose former code it has', async () => {
    await saveMachine(phone.storage, { ...machine, qrCode: 'VM-2' }, machine.id);
    await addMachine(phone.storage, { qrCode: 'VM-1' });
    await saveMachine(phone.storage, { ...machine, qrCode: 'VM-3' }, machine.id);

    const { machines } = await syncAndReadServer();

    expect(machines).toMatchObject([{ mergedIntoId: null }, { mergedIntoId: null }]);
  });
});
