import { and, eq, exists, gte, lt, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foldText, splitSearchWords } from '../domain/text';
import { isAnyOf, replaceRows } from './bulk';
import type { Executor, Page } from './database';
import { searchTerms } from './schema/user';

type SearchScope = (typeof searchTerms.$inferSelect)['scope'];

export interface SearchRequest extends Page {
  query: string;
}

export interface SearchEntry {
  rowId: string;
  /** Null removes the row from the index. */
  scope: SearchScope | null;
  title: string;
  otherTexts: (string | null)[];
}

const MAX_QUERY_WORD_COUNT = 12;
const MAX_CODE_POINT = '\u{10ffff}';

function listTerms({ title, otherTexts }: SearchEntry): string[] {
  const words = splitSearchWords([title, ...otherTexts].join(' '));
  const unpaddedWords = words.map((word) => word.replace(/^0+/, ''));
  return [...new Set(['', ...words, ...unpaddedWords])];
}

export async function updateSearchIndex(db: Executor, entries: SearchEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const rowIds = entries.map((entry) => entry.rowId);
  const rows = entries.flatMap((entry) => {
    const { rowId, scope } = entry;
    const sortKey = foldText(entry.title);
    return scope ? listTerms(entry).map((term) => ({ scope, term, sortKey, rowId })) : [];
  });
  await db.delete(searchTerms).where(isAnyOf(searchTerms.rowId, rowIds));
  await replaceRows(db, searchTerms, rows);
}

function matchPrefix(term: SQLiteColumn, prefix: string): SQL | undefined {
  return and(gte(term, prefix), lt(term, prefix + MAX_CODE_POINT));
}

/** The longest word drives the index scan, and each other word is checked per candidate. */
function matchQuery(db: Executor, query: string): SQL | undefined {
  if (query.trim() === '') return eq(searchTerms.term, '');
  const [longestWord = MAX_CODE_POINT, ...otherWords] = splitSearchWords(query)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_WORD_COUNT);
  const otherTerms = alias(searchTerms, 'other_terms');
  const hasWord = (word: string) =>
    exists(
      db
        .select({ term: otherTerms.term })
        .from(otherTerms)
        .where(and(eq(otherTerms.rowId, searchTerms.rowId), matchPrefix(otherTerms.term, word))),
    );
  return and(matchPrefix(searchTerms.term, longestWord), ...otherWords.map(hasWord));
}

/**
 * Returns a page of the rows in which every word of the query starts a word. They come in index
 * order (matched term, then title), so the cost depends on the page and not on the table.
 */
export async function searchRows<Row extends { id: string }>(
  db: Executor,
  scope: SearchScope,
  { query, limit, offset = 0 }: SearchRequest,
  selectRows: (ids: string[]) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const matches = await db
    .selectDistinct({ rowId: searchTerms.rowId })
    .from(searchTerms)
    .where(and(eq(searchTerms.scope, scope), matchQuery(db, query)))
    .orderBy(searchTerms.term, searchTerms.sortKey, searchTerms.rowId)
    .limit(limit)
    .offset(offset);
  const ids = matches.map((match) => match.rowId);
  const rowsById = new Map((await selectRows(ids)).map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
