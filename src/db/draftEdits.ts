import { MAX_PHOTO_COUNT, MAX_RESTOCK_LINE_COUNT } from '../domain/limits';
import {
  type Draft,
  getPhotoKey,
  type ReportBody,
  type RestockLine,
  TASK_TYPES,
  type TaskType,
} from '../domain/report';
import { assertEditable } from '../domain/reportRules';
import { RuleError } from '../domain/ruleError';
import {
  notesSchema,
  parseInput,
  type RestockLineInput,
  restockLineSchema,
} from '../domain/schemas';
import { requireArticle, selectArticles } from './articles';
import type { Executor } from './database';
import { copyArticleFields, selectDraft, updateDraft } from './drafts';
import { deleteUnreferencedFiles, storeFile } from './mediaFiles';
import { selectLastRestock } from './reports';
import type { UserStorage } from './userStorage';

export interface RepeatableRestock {
  sealedAt: string;
  lines: Omit<RestockLine, 'id'>[];
}

type Changes = Partial<Pick<ReportBody, 'tasks' | 'notes' | 'restockLines' | 'photos'>>;

function editDraft(
  storage: UserStorage,
  id: string,
  buildChanges: (draft: Draft, db: Executor) => Changes | Promise<Changes>,
): Promise<Draft> {
  return updateDraft(storage, id, async (draft, db) => {
    assertEditable(draft);
    return { ...draft, ...(await buildChanges(draft, db)) };
  });
}

export async function setTaskSelected(
  storage: UserStorage,
  id: string,
  type: TaskType,
  isSelected: boolean,
): Promise<void> {
  await editDraft(storage, id, ({ tasks }) => {
    const otherTasks = tasks.filter((task) => task.type !== type);
    if (!isSelected) return { tasks: otherTasks };
    const selectedTask = tasks.find((task) => task.type === type) ?? {
      id: storage.createUuid(),
      type,
      note: null,
    };
    return {
      tasks: [...otherTasks, selectedTask].sort(
        (first, second) => TASK_TYPES.indexOf(first.type) - TASK_TYPES.indexOf(second.type),
      ),
    };
  });
}

export async function setTaskNote(
  storage: UserStorage,
  id: string,
  type: TaskType,
  text: string,
): Promise<void> {
  const note = parseInput(notesSchema, text, 'note');
  await editDraft(storage, id, ({ tasks }) => ({
    tasks: tasks.map((task) => (task.type === type ? { ...task, note } : task)),
  }));
}

export async function setNotes(storage: UserStorage, id: string, text: string): Promise<void> {
  await editDraft(storage, id, () => ({ notes: parseInput(notesSchema, text, 'notes') }));
}

async function buildRestockLine(
  db: Executor,
  input: RestockLineInput,
): Promise<Omit<RestockLine, 'id'>> {
  const fields = parseInput(restockLineSchema, input);
  return { ...fields, ...copyArticleFields(await requireArticle(db, fields.articleId)) };
}

function appendLines(
  storage: UserStorage,
  draft: Draft,
  lines: Omit<RestockLine, 'id'>[],
): Changes {
  if (draft.restockLines.length + lines.length > MAX_RESTOCK_LINE_COUNT) {
    throw new RuleError(`A report can have at most ${MAX_RESTOCK_LINE_COUNT} restock lines`);
  }
  const newLines = lines.map((line) => ({ ...line, id: storage.createUuid() }));
  return { restockLines: [...draft.restockLines, ...newLines] };
}

export async function addRestockLine(
  storage: UserStorage,
  id: string,
  input: RestockLineInput,
): Promise<void> {
  await editDraft(storage, id, async (draft, db) =>
    appendLines(storage, draft, [await buildRestockLine(db, input)]),
  );
}

export async function updateRestockLine(
  storage: UserStorage,
  id: string,
  lineId: string,
  input: Partial<RestockLineInput>,
): Promise<void> {
  await editDraft(storage, id, async ({ restockLines }, db) => ({
    restockLines: await Promise.all(
      restockLines.map(async (line) =>
        line.id === lineId
          ? { ...line, ...(await buildRestockLine(db, { ...line, ...input })) }
          : line,
      ),
    ),
  }));
}

export async function removeRestockLine(
  storage: UserStorage,
  id: string,
  lineId: string,
): Promise<void> {
  await editDraft(storage, id, ({ restockLines }) => ({
    restockLines: restockLines.filter((line) => line.id !== lineId),
  }));
}

/** The last restock's articles and quantities, without unavailable articles and those already in the draft. */
async function selectRepeatableRestock(
  db: Executor,
  draft: Draft,
): Promise<RepeatableRestock | null> {
  const lastRestock = await selectLastRestock(db, draft.machineId);
  if (!lastRestock) return null;
  const articles = await selectArticles(
    db,
    lastRestock.restockLines.map((line) => line.articleId),
  );
  const lines = lastRestock.restockLines.flatMap(({ articleId, quantity }) => {
    const article = articles.find(({ id }) => id === articleId);
    const isInDraft = draft.restockLines.some((line) => line.articleId === articleId);
    if (!article || article.archived || article.deletedAt || isInDraft) return [];
    return { ...copyArticleFields(article), quantity, batch: null, expiry: null };
  });
  return lines.length > 0 ? { sealedAt: lastRestock.sealedAt, lines } : null;
}

export function readRepeatableRestock(
  storage: UserStorage,
  id: string,
): Promise<RepeatableRestock | null> {
  return storage.database.read(async (db) => {
    const draft = await selectDraft(db, id);
    return draft && selectRepeatableRestock(db, draft);
  });
}

export async function repeatLastRestock(storage: UserStorage, id: string): Promise<void> {
  await editDraft(storage, id, async (draft, db) => {
    const restock = await selectRepeatableRestock(db, draft);
    return appendLines(storage, draft, restock?.lines ?? []);
  });
}

/** Moves a captured JPEG into the media directory, and only then adds it to the draft. */
export function addPhoto(storage: UserStorage, id: string, temporaryUri: string): Promise<void> {
  const takenAt = storage.getCurrentTime().toISOString();
  return storage.enqueueFileTask(async () => {
    const bytes = await storage.media.readTemporaryFile(temporaryUri);
    const sha256 = await storeFile(storage, bytes, getPhotoKey);
    await storage.media.deleteTemporaryFile(temporaryUri);
    await editDraft(storage, id, ({ photos }) => {
      if (photos.length >= MAX_PHOTO_COUNT)
        throw new RuleError(`A report can have at most ${MAX_PHOTO_COUNT} photos`);
      return { photos: [...photos, { id: storage.createUuid(), takenAt, sha256 }] };
    });
  });
}

export function removePhoto(storage: UserStorage, id: string, photoId: string): Promise<void> {
  return storage.enqueueFileTask(async () => {
    const previous = await editDraft(storage, id, ({ photos }) => ({
      photos: photos.filter((photo) => photo.id !== photoId),
    }));
    await deleteUnreferencedFiles(storage, previous.photos.map(getPhotoKey));
  });
}
