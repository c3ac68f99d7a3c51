import { parsePinyinQuery } from '../pinyin';
import { extractHanCharacters } from '../text';
import { isQueryTooLong, QueryTooLongError } from './queryLimit';
import { searchLatinText } from './searchLatinText';
import { createPinyinTables } from './pinyinTables';
import { findWords } from './searchPinyin';
import type { Postings, PostingsByCount, Radical, SearchTables } from './searchTables';

export interface SearchResult {
  code: string;
  /** The reading that matched, else the commonest; empty for a character that has none. */
  reading: string;
  totalStrokes: number;
}

/** Results are commonest first, and list a character once. */
export interface SearchIndex {
  /**
   * Takes Chinese text, whose characters keep their order; the pinyin of a character, word or phrase; or English.
   * Throws `QueryTooLongError` when `isQueryTooLong(query)`.
   */
  searchText(query: string): SearchResult[];
  /** The characters of each word that is spelled as `pinyin`, in any tones. */
  searchWords(pinyin: string): SearchResult[][];
  searchStrokeCount(count: number): SearchResult[];
  /** The counts that have results, ascending. */
  listStrokeCounts(): number[];
  listRadicals(): readonly Radical[];
  /** The counts that have results, ascending. */
  listResidualCounts(radical: string): number[];
  /** Matches the standard radical and the dictionary radical. A null `residualCount` matches every count. */
  searchRadical(radical: string, residualCount: number | null): SearchResult[];
}

function createEntries(tables: SearchTables): SearchResult[] {
  const { readings, entryReadingIndices, entryStrokeCounts } = tables;
  return Array.from(tables.entryCodes).map((code, entryIndex) => ({
    code,
    reading: readings[entryReadingIndices[entryIndex]][0],
    totalStrokes: entryStrokeCounts[entryIndex],
  }));
}

function mapFirstEntries(entries: readonly SearchResult[]): Map<string, SearchResult> {
  const firstEntries = new Map<string, SearchResult>();
  for (let index = entries.length - 1; index >= 0; index--)
    firstEntries.set(entries[index].code, entries[index]);
  return firstEntries;
}

function removeRepeatedCharacters(results: readonly SearchResult[]): SearchResult[] {
  const codes = new Set<string>();
  return results.filter(({ code }) => !codes.has(code) && codes.add(code));
}

export function createSearchIndex(tables: SearchTables): SearchIndex {
  const entries = createEntries(tables);
  const firstEntries = mapFirstEntries(entries);
  const pinyinTables = createPinyinTables(tables);
  const englishWords = new Map(tables.englishWords);
  const getResults = (postings: Postings): SearchResult[] =>
    postings.map((entryIndex) => entries[entryIndex]);
  const mapCounts = (groups: PostingsByCount): Map<number, SearchResult[]> =>
    new Map(groups.map(([count, postings]) => [count, getResults(postings)]));
  const byStrokeCount = mapCounts(tables.byStrokeCount);
  const byRadical = new Map(
    tables.byRadical.map(([radical, all, groups]) => [
      radical,
      { all: getResults(all), byCount: mapCounts(groups) },
    ]),
  );

  return {
    searchText(query) {
      if (isQueryTooLong(query)) throw new QueryTooLongError();
      const codes = extractHanCharacters(query);
      return removeRepeatedCharacters(
        codes.length > 0
          ? codes.flatMap((code) => firstEntries.get(code) ?? [])
          : getResults(searchLatinText(pinyinTables, englishWords, query)),
      );
    },
    searchWords: (pinyin) => findWords(pinyinTables, parsePinyinQuery(pinyin)).map(getResults),
    searchStrokeCount: (count) => byStrokeCount.get(count)?.slice() ?? [],
    listStrokeCounts: () => [...byStrokeCount.keys()],
    listRadicals: () => tables.radicals,
    listResidualCounts: (radical) => [...(byRadical.get(radical)?.byCount.keys() ?? [])],
    searchRadical(radical, residualCount) {
      const groups = byRadical.get(radical);
      return (residualCount === null ? groups?.all : groups?.byCount.get(residualCount))?.slice() ?? [];
    },
  };
}
