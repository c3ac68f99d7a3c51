import { getGroupKey, type SearchTables } from '@inkgrid/core';
import { groupValues } from '../collections';

export type Term = readonly [key: string, entryIndices: readonly number[]];
export type TermLines = SearchTables['pinyinWords'];

export function encodeTerms(terms: readonly Term[]): TermLines {
  const groups = groupValues(
    terms.map(([key, entryIndices]) => [getGroupKey(key), `\n${key} ${entryIndices.join(' ')}`]),
  );
  return [...groups].map(([groupKey, lines]) => [groupKey, lines.join('')]);
}
