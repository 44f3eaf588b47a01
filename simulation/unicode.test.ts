import fc from 'fast-check';

import { startTemporaryServer } from '../scripts/temporaryServer';
import { setNotes, setTaskNote } from '../src/db/draftEdits';
import { readReport } from '../src/db/reports';
import { listSyncQueue } from '../src/db/syncQueue';
import {
  addArticle,
  addCustomer,
  addDraft,
  addMachine,
  signAndSeal,
} from '../src/db/testing/factories';
import { hashContent } from '../src/domain/hashing';
import { TASK_TYPES } from '../src/domain/report';
import { RuleError } from '../src/domain/ruleError';
import { createTestOrganization } from './testOrganization';

/** Characters on which JavaScript, Python, JSON, SQLite and PostgreSQL are known to differ. */
const EDGE_CHARACTERS = [
  ...'\0\t\n\r\x1c\x1f\x7f\x85\xa0 "\\/%_\'',
  ...'\u0301\u180e\u200b\u2028\u2029\u202e\u3000\ufeff\ufffe\uffff\ufdfaİß😀\u{10ffff}',
  '\ud800',
  '\udfff',
];
const unit = fc.oneof(
  fc.constantFrom(...EDGE_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

function createText(maxLength) {
  const createString = (minLength, length) => fc.string({ unit, minLength, maxLength: length });
  return fc.oneof(createString(1, 3), createString(1, 30), createString(maxLength, maxLength));
}

const name = createText(200);
const reportInput = fc.record({
  customerName: name,
  locationLabel: name,
  articleName: name,
  sku: name,
  batch: name,
  signerName: createText(80),
  notes: createText(5000),
  taskType: fc.constantFrom(...TASK_TYPES),
  quantity: fc.integer({ min: 1, max: 9999 }),
  expiry: fc.date({
    min: new Date('1000-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  }),
  clock: fc.date({ min: new Date('1970-01-01'), max: new Date('2200-01-01'), noInvalidDate: true }),
});

let server;
let organization;
beforeAll(async () => {
  server = await startTemporaryServer();
  organization = await createTestOrganization(server.url);
});
afterAll(async () => {
  await organization.dispose();
  await server.dispose();
});

async function sealFromInput(storage, input) {
  const { locationLabel, quantity, batch, notes, taskType } = input;
  const customerId = await addCustomer(storage, { name: input.customerName, notes });
  const articleId = await addArticle(storage, { name: input.articleName, sku: input.sku });
  const id = await addDraft(storage, {
    machineId: await addMachine(storage, { customerId, locationLabel }),
    tasks: [taskType],
    restockLines: [{ articleId, quantity, batch, expiry: input.expiry.toISOString().slice(0, 10) }],
  });
  await setNotes(storage, id, notes);
  await setTaskNote(storage, id, taskType, notes);
  await signAndSeal(storage, id, input.signerName);
  return id;
}

it('the server accepts, with the same hash, any report that the app can seal', async () => {
  const author = await organization.startPhone(organization.admin);
  const reader = await organization.startPhone(organization.owner);

  const property = fc.asyncProperty(reportInput, async (input) => {
    author.clockOffsetMs = input.clock.getTime() - Date.now();
    const id = await sealFromInput(author.storage, input).catch((error) => {
      fc.pre(!(error instanceof RuleError));
      throw error;
    });
    const { contentHash } = await readReport(author.storage, id);

    await author.engine.syncNow();
    await reader.engine.syncNow();

    expect(await listSyncQueue(author.storage, { limit: 10 })).toEqual([]);
    const pulledReport = await readReport(reader.storage, id);
    expect([pulledReport.contentHash, hashContent(pulledReport.content)]).toEqual([
      contentHash,
      contentHash,
    ]);
  });

  await fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
});
