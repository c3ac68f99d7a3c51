import { getGroupKey, type Postings } from './searchTables';

/** Group key to lines; see `SearchTables.pinyinWords`. */
export type TermTable = ReadonlyMap<string, string>;

function findLines(lines: string | undefined, lineStart: string, maxLineCount: number): Postings[] {
  const matches: Postings[] = [];
  let offset = lines?.indexOf(`\n${lineStart}`) ?? -1;
  while (lines && offset >= 0 && matches.length < maxLineCount) {
    const endOffset = lines.indexOf('\n', offset + 1);
    const postingsText = lines.slice(lines.indexOf(' ', offset) + 1, endOffset < 0 ? undefined : endOffset);
    matches.push(postingsText.split(' ').map(Number));
    offset = lines.indexOf(`\n${lineStart}`, offset + 1);
  }
  return matches;
}

/** The postings of each term whose key is `key`. */
export function findTerms(table: TermTable, key: string): Postings[] {
  return findLines(table.get(getGroupKey(key)), `${key} `, Infinity);
}

/** The postings of the commonest terms whose key starts with `prefix`, within the group of `prefix`. */
export function completeTerms(table: TermTable, prefix: string, maxTermCount: number): Postings[] {
  return findLines(table.get(getGroupKey(prefix)), prefix, maxTermCount);
}
