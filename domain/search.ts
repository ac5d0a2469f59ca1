import { z } from 'zod';

import type { QuerySpec, StoredDocument } from './collection';

/** Longer words are indexed and matched by this prefix, which bounds a document's index entries. */
const MAX_TOKEN_LENGTH = 15;
export const MAX_SEARCH_LENGTH = 100;

export const searchTokensSchema = z.array(z.string()).default([]);

export interface SearchableDocument extends StoredDocument {
  searchTokens: string[];
}

/** Splits text into words without case or diacritics; i, ı, İ and I all become `i`. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '')
    .map((word) => Array.from(word).slice(0, MAX_TOKEN_LENGTH).join(''));
}

/** Every prefix of every word, including the empty prefix that an empty search matches. */
export function createSearchTokens(...texts: string[]): string[] {
  const tokens = new Set(['']);
  for (const word of texts.flatMap(splitSearchWords)) {
    let prefix = '';
    for (const character of word) {
      prefix += character;
      tokens.add(prefix);
    }
  }
  return [...tokens];
}

export function createSearchPredicate(searchText: string): (document: { searchTokens: string[] }) => boolean {
  const words = splitSearchWords(searchText);
  return ({ searchTokens }) => words.every((word) => searchTokens.includes(word));
}

/**
 * Firestore allows one `array-contains` per query, so this filters by the longest word.
 * Apply `createSearchPredicate` to the results for the other words.
 */
export function addSearchFilter<Model extends SearchableDocument>(
  query: QuerySpec<Model>,
  searchText: string,
): QuerySpec<Model> {
  const [longestWord = ''] = splitSearchWords(searchText).sort((left, right) => right.length - left.length);
  const otherFilters = (query.filters ?? []).filter(([field]) => field !== 'searchTokens');
  return { ...query, filters: [...otherFilters, ['searchTokens', 'array-contains', longestWord]] };
}
