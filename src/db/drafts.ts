import { eq } from 'drizzle-orm';

import type { Article } from '../domain/entities';
import { type Draft, listFileKeys } from '../domain/report';
import { RuleError } from '../domain/ruleError';
import { selectArticles } from './articles';
import { selectCustomer } from './customers';
import type { Executor } from './database';
import { selectMachine } from './machines';
import { deleteUnreferencedFiles } from './mediaFiles';
import { selectReport } from './reports';
import { drafts } from './schema/user';
import type { UserStorage } from './userStorage';

export function copyArticleFields(article: Article) {
  return { articleId: article.id, articleName: article.name, sku: article.sku, unit: article.unit };
}

async function selectSiteFields(db: Executor, machineId: string) {
  const machine = await selectMachine(db, machineId);
  const customer = machine && (await selectCustomer(db, machine.customerId));
  if (!machine || !customer) return null;
  return {
    machineId: machine.id,
    machineCode: machine.qrCode,
    locationLabel: machine.locationLabel,
    customerId: customer.id,
    customerName: customer.name,
  };
}

/** An unsigned draft shows current names. A correction keeps the site of the visit that it corrects. */
async function refreshNames(db: Executor, draft: Draft): Promise<Draft> {
  if (draft.state !== 'draft') return draft;
  const siteFields = draft.correctsReportId ? null : await selectSiteFields(db, draft.machineId);
  const articles = await selectArticles(
    db,
    draft.restockLines.map((line) => line.articleId),
  );
  const fieldsByArticleId = new Map(
    articles.map((article) => [article.id, copyArticleFields(article)]),
  );
  const restockLines = draft.restockLines.map((line) => ({
    ...line,
    ...fieldsByArticleId.get(line.articleId),
  }));
  return { ...draft, ...siteFields, restockLines };
}

export async function selectDraft(db: Executor, id: string): Promise<Draft | null> {
  const row = await db.select().from(drafts).where(eq(drafts.id, id)).get();
  return row ? refreshNames(db, row.document) : null;
}

export async function requireDraft(db: Executor, id: string): Promise<Draft> {
  const draft = await selectDraft(db, id);
  if (!draft) throw new RuleError('This report can no longer be changed');
  return draft;
}

export async function selectAllDrafts(db: Executor): Promise<Draft[]> {
  const rows = await db.select().from(drafts);
  return Promise.all(rows.map((row) => refreshNames(db, row.document)));
}

export async function findOpenDraftId(db: Executor, machineId: string): Promise<string | null> {
  for (const { document } of await db.select().from(drafts)) {
    if (document.correctsReportId) continue;
    if ((await selectMachine(db, document.machineId))?.id === machineId) return document.id;
  }
  return null;
}

export function readDraft(storage: UserStorage, id: string): Promise<Draft | null> {
  return storage.database.read((db) => selectDraft(db, id));
}

/** Replaces the draft in one transaction. Resolves to the draft as it was before. */
export function updateDraft(
  storage: UserStorage,
  id: string,
  update: (draft: Draft, db: Executor) => Draft | Promise<Draft>,
): Promise<Draft> {
  return storage.database.write(async (db) => {
    const draft = await requireDraft(db, id);
    await db
      .update(drafts)
      .set({ document: await update(draft, db) })
      .where(eq(drafts.id, id));
    return draft;
  });
}

type InitialFields = Omit<
  Draft,
  'id' | 'orgId' | 'technicianId' | 'technicianName' | 'startedAt' | 'state' | 'employeeSignature'
>;

async function insertDraft(
  db: Executor,
  storage: UserStorage,
  fields: InitialFields,
): Promise<string> {
  const document: Draft = {
    ...fields,
    id: storage.createUuid(),
    orgId: storage.user.orgId,
    technicianId: storage.user.id,
    technicianName: storage.user.displayName,
    startedAt: storage.getCurrentTime().toISOString(),
    state: 'draft',
    employeeSignature: null,
  };
  await db.insert(drafts).values({ id: document.id, document });
  return document.id;
}

/** Resolves to the id of the machine's open draft, which it creates when there is none. */
export function startDraft(storage: UserStorage, machineId: string): Promise<string> {
  return storage.database.write(async (db) => {
    const siteFields = await selectSiteFields(db, machineId);
    if (!siteFields)
      throw new RuleError("This machine's customer is not on this phone yet. Sync and try again.");
    const emptyFields = {
      correctsReportId: null,
      notes: null,
      tasks: [],
      restockLines: [],
      photos: [],
    };
    return (
      (await findOpenDraftId(db, siteFields.machineId)) ??
      insertDraft(db, storage, { ...siteFields, ...emptyFields })
    );
  });
}

/** Resolves to the id of the draft that corrects the report, which it prefills when there is none. */
export function startCorrection(storage: UserStorage, reportId: string): Promise<string> {
  const renewId = <Entry extends { id: string }>(entry: Entry) => ({
    ...entry,
    id: storage.createUuid(),
  });
  return storage.database.write(async (db) => {
    const report = await selectReport(db, reportId);
    if (!report) throw new RuleError('This report is not on this phone');
    if (report.correctedByReportId)
      throw new RuleError('This report already has a correction. Correct that one instead.');
    const openDraft = (await db.select().from(drafts)).find(
      ({ document }) => document.correctsReportId === reportId,
    );
    if (openDraft) return openDraft.id;

    const { machineId, machineCode, locationLabel, customerId, customerName, notes } =
      report.content;
    return insertDraft(db, storage, {
      machineId,
      machineCode,
      locationLabel,
      customerId,
      customerName,
      notes,
      correctsReportId: reportId,
      tasks: report.content.tasks.map(renewId),
      restockLines: report.content.restockLines.map(renewId),
      photos: report.content.photos.map(renewId),
    });
  });
}

/** Deletes the draft and the files that only it used. */
export function deleteDraft(storage: UserStorage, id: string): Promise<void> {
  return storage.enqueueFileTask(async () => {
    const rows = await storage.database.write((db) =>
      db.delete(drafts).where(eq(drafts.id, id)).returning(),
    );
    await deleteUnreferencedFiles(
      storage,
      rows.flatMap(({ document }) => listFileKeys(document)),
    );
  });
}
