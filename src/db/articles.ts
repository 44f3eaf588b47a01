import { eq } from 'drizzle-orm';

import { type Article, stampEdit } from '../domain/entities';
import { RuleError } from '../domain/ruleError';
import { type ArticleInput, articleSchema, parseInput } from '../domain/schemas';
import { isAnyOf } from './bulk';
import type { Executor } from './database';
import { editCatalog } from './outbox';
import { articles, drafts, usedArticles } from './schema/user';
import { type SearchRequest, searchRows } from './searchIndex';
import type { UserStorage } from './userStorage';

export interface ArticleDetail extends Article {
  isUsed: boolean;
}

/** Includes archived and deleted articles. */
export async function selectArticles(db: Executor, ids: string[]): Promise<Article[]> {
  return db.select().from(articles).where(isAnyOf(articles.id, ids));
}

export async function requireArticle(db: Executor, id: string): Promise<Article> {
  const [article] = await selectArticles(db, [id]);
  if (!article) throw new RuleError('This article no longer exists', 'articleId');
  return article;
}

async function isArticleUsed(db: Executor, id: string): Promise<boolean> {
  if (await db.$count(usedArticles, eq(usedArticles.articleId, id))) return true;
  const rows = await db.select().from(drafts);
  return rows.some(({ document }) => document.restockLines.some((line) => line.articleId === id));
}

export function readArticle(storage: UserStorage, id: string): Promise<ArticleDetail | null> {
  return storage.database.read(async (db) => {
    const [article] = await selectArticles(db, [id]);
    if (!article || article.deletedAt) return null;
    return { ...article, isUsed: await isArticleUsed(db, id) };
  });
}

/** Searches either the active articles or, with `archived`, the archived ones. */
export function searchArticles(
  storage: UserStorage,
  request: SearchRequest & { archived?: boolean },
): Promise<Article[]> {
  const scope = request.archived ? 'archivedArticle' : 'article';
  return storage.database.read((db) =>
    searchRows(db, scope, request, (ids) => selectArticles(db, ids)),
  );
}

/** Creates an article, or edits the one with `id`. Resolves to its id. */
export function saveArticle(
  storage: UserStorage,
  input: ArticleInput,
  id = storage.createUuid(),
): Promise<string> {
  return editCatalog(storage, async (db) => {
    const [previous = null] = await selectArticles(db, [id]);
    const row = {
      ...parseInput(articleSchema, input),
      ...stampEdit(id, previous, storage.getCurrentTime()),
      archived: previous?.archived ?? false,
      deletedAt: null,
    };
    return { entity: 'article', row };
  });
}

export async function setArticleArchived(
  storage: UserStorage,
  id: string,
  archived: boolean,
): Promise<void> {
  await editCatalog(storage, async (db) => {
    const article = await requireArticle(db, id);
    const stamp = stampEdit(id, article, storage.getCurrentTime());
    return { entity: 'article', row: { ...article, ...stamp, archived } };
  });
}

export async function deleteArticle(storage: UserStorage, id: string): Promise<void> {
  await editCatalog(storage, async (db) => {
    const article = await requireArticle(db, id);
    if (await isArticleUsed(db, id))
      throw new RuleError('This article is used in a report. Archive it instead.');
    const stamp = stampEdit(id, article, storage.getCurrentTime());
    return { entity: 'article', row: { ...article, ...stamp, deletedAt: stamp.updatedAt } };
  });
}
