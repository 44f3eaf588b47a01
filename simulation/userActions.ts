/** What users do on a phone. Names and codes come from small sets, so offline edits conflict. */
import { deleteArticle, saveArticle, searchArticles, setArticleArchived } from '../src/db/articles';
import { deleteCustomer, saveCustomer, searchCustomers } from '../src/db/customers';
import { addRestockLine, setTaskSelected } from '../src/db/draftEdits';
import { startCorrection, startDraft } from '../src/db/drafts';
import { saveMachine, searchMachines } from '../src/db/machines';
import { listOwnReports, readReport } from '../src/db/reports';
import { clearEmployeeSignature } from '../src/db/signing';
import { capturePhoto, signAndSeal } from '../src/db/testing/factories';
import type { UserStorage } from '../src/db/userStorage';
import type { Ledger } from './invariants';
import type { Random } from './random';

export interface UserContext {
  storage: UserStorage;
  random: Random;
  ledger: Ledger;
}

const ALL_ROWS = { query: '', limit: 100 };

async function pickCustomer({ storage, random }: UserContext) {
  return random.pickItem(await searchCustomers(storage, ALL_ROWS));
}

async function pickMachine({ storage, random }: UserContext) {
  return random.pickItem(await searchMachines(storage, ALL_ROWS));
}

async function pickArticle({ storage, random }: UserContext) {
  return random.pickItem(await searchArticles(storage, ALL_ROWS));
}

function createName({ random }: UserContext): string {
  return `Name ${random.getInteger(1000)}`;
}

async function writeMachine(context: UserContext, id?: string): Promise<void> {
  const customerId = (await pickCustomer(context))?.id ?? '';
  const qrCode = `${context.random.pickItem(['vm', 'VM'])}-${context.random.getInteger(4)}`;
  await saveMachine(
    context.storage,
    { qrCode, customerId, locationLabel: createName(context) },
    id,
  );
}

/** The draft may be one that a kill interrupted, in any state. */
async function finishDraft(context: UserContext, id: string): Promise<void> {
  const { storage, random, ledger } = context;
  const record = ledger.get(id) ?? { technicianId: storage.user.id, minPhotoCount: 0 };
  ledger.set(id, record);
  await clearEmployeeSignature(storage, id);
  await setTaskSelected(storage, id, random.pickWeighted({ cleaning: 3, removal: 1 }), true);
  const article = await pickArticle(context);
  if (article && random.getFraction() < 0.6)
    await addRestockLine(storage, id, { articleId: article.id, quantity: 12 });
  if (random.getFraction() < 0.6) {
    await capturePhoto(storage, id);
    record.minPhotoCount++;
  }
  await signAndSeal(storage, id);
  record.contentHash = (await readReport(storage, id))?.contentHash;
}

export const REPORT_ACTIONS = {
  async sealReport(context: UserContext) {
    const machine = await pickMachine(context);
    if (machine) await finishDraft(context, await startDraft(context.storage, machine.id));
  },
  async correctReport(context: UserContext) {
    const report = context.random.pickItem(await listOwnReports(context.storage, ALL_ROWS));
    if (report) await finishDraft(context, await startCorrection(context.storage, report.id));
  },
};

const ADMIN_ACTIONS = {
  async addCustomer(context: UserContext) {
    await saveCustomer(context.storage, { name: createName(context) });
  },
  async renameCustomer(context: UserContext) {
    await saveCustomer(
      context.storage,
      { name: createName(context) },
      (await pickCustomer(context))?.id,
    );
  },
  async deleteCustomer(context: UserContext) {
    const customer = await pickCustomer(context);
    if (customer) await deleteCustomer(context.storage, customer.id);
  },
  registerMachine: (context: UserContext) => writeMachine(context),
  editMachine: async (context: UserContext) =>
    writeMachine(context, (await pickMachine(context))?.id),
  async addArticle(context: UserContext) {
    await saveArticle(context.storage, { name: createName(context), unit: 'box' });
  },
  async archiveArticle(context: UserContext) {
    const article = await pickArticle(context);
    if (article) await setArticleArchived(context.storage, article.id, true);
  },
  async deleteArticle(context: UserContext) {
    const article = await pickArticle(context);
    if (article) await deleteArticle(context.storage, article.id);
  },
};

const ADMIN_ACTION_WEIGHTS = {
  addCustomer: 2,
  renameCustomer: 2,
  deleteCustomer: 2,
  registerMachine: 3,
  editMachine: 4,
  addArticle: 1,
  archiveArticle: 1,
  deleteArticle: 1,
};

/** Several edits in a row, which then share a push. */
export async function editCatalog(context: UserContext): Promise<void> {
  for (let index = context.random.getInteger(3); index >= 0; index--) {
    await ADMIN_ACTIONS[context.random.pickWeighted(ADMIN_ACTION_WEIGHTS)](context);
  }
}
