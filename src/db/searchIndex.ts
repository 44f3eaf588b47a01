import { and, eq, exists, gte, inArray, lt, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foldText, splitSearchWords } from '../domain/text';
import { isAnyOf, replaceRows } from './bulk';
import type { Executor, Page } from './database';
import { searchSuffixes, searchTerms } from './schema/user';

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

/** A shorter word, or a number, would match inside too many others. */
const MIN_INFIX_LENGTH = 3;
const MAX_QUERY_WORD_COUNT = 12;
const MAX_COUNTED_MATCHES = 500;
const MAX_CODE_POINT = '\u{10ffff}';

function listTerms({ title, otherTexts }: SearchEntry): string[] {
  const words = splitSearchWords([title, ...otherTexts].join(' '));
  const unpaddedWords = words.map((word) => word.replace(/^0+/, ''));
  return [...new Set(['', ...words, ...unpaddedWords])];
}

function canMatchInside(word: string): boolean {
  return word.length >= MIN_INFIX_LENGTH && !/\p{N}/u.test(word);
}

function listSuffixRows(term: string) {
  const characters = Array.from(term);
  return characters
    .map((_character, index) => characters.slice(index).join(''))
    .filter(canMatchInside)
    .map((suffix) => ({ suffix, term }));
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
  const terms = new Set(rows.map((row) => row.term));
  await replaceRows(db, searchSuffixes, [...terms].flatMap(listSuffixRows));
}

function matchPrefix(term: SQLiteColumn, prefix: string): SQL | undefined {
  return and(gte(term, prefix), lt(term, prefix + MAX_CODE_POINT));
}

function matchWord(db: Executor, term: SQLiteColumn, word: string): SQL | undefined {
  if (!canMatchInside(word)) return matchPrefix(term, word);
  const containingTerms = db
    .select({ term: searchSuffixes.term })
    .from(searchSuffixes)
    .where(matchPrefix(searchSuffixes.suffix, word));
  return inArray(term, containingTerms);
}

/** Counts no further than MAX_COUNTED_MATCHES, so that a common word is as cheap as a rare one. */
async function sortByRarity(db: Executor, scope: SearchScope, words: string[]): Promise<string[]> {
  if (words.length < 2) return words;
  const countedWords = [];
  for (const word of words) {
    const matches = db
      .select({ term: searchTerms.term })
      .from(searchTerms)
      .where(and(eq(searchTerms.scope, scope), matchWord(db, searchTerms.term, word)))
      .limit(MAX_COUNTED_MATCHES);
    countedWords.push({ word, matchCount: await db.$count(matches.as('matches')) });
  }
  countedWords.sort(
    (first, second) =>
      first.matchCount - second.matchCount || second.word.length - first.word.length,
  );
  return countedWords.map(({ word }) => word);
}

/** The rarest word drives the index scan, and each other word is checked per candidate. */
async function matchQuery(
  db: Executor,
  scope: SearchScope,
  query: string,
): Promise<SQL | undefined> {
  if (query.trim() === '') return eq(searchTerms.term, '');
  const words = splitSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  // A query of only punctuation has no word, and no term starts with MAX_CODE_POINT.
  const [rarestWord = MAX_CODE_POINT, ...otherWords] = await sortByRarity(db, scope, words);
  const otherTerms = alias(searchTerms, 'other_terms');
  const hasWord = (word: string) =>
    exists(
      db
        .select({ term: otherTerms.term })
        .from(otherTerms)
        .where(and(eq(otherTerms.rowId, searchTerms.rowId), matchWord(db, otherTerms.term, word))),
    );
  return and(matchWord(db, searchTerms.term, rarestWord), ...otherWords.map(hasWord));
}

/**
 * Returns a page of the rows that match every word of the query. They come in index
 * order (matched term, then title), so the cost depends on the page and not on the table.
 */
export async function searchRows<Row extends { id: string }>(
  db: Executor,
  scope: SearchScope,
  { query, limit }: SearchRequest,
  selectRows: (ids: string[]) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const matches = await db
    .selectDistinct({ rowId: searchTerms.rowId })
    .from(searchTerms)
    .where(and(eq(searchTerms.scope, scope), await matchQuery(db, scope, query)))
    .orderBy(searchTerms.term, searchTerms.sortKey, searchTerms.rowId)
    .limit(limit);
  const ids = matches.map((match) => match.rowId);
  const rowsById = new Map((await selectRows(ids)).map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
