import { parsePinyinQuery } from '../pinyin';
import { extractHanCharacters } from '../text';
import { mergePostings, type Postings } from './postings';
import { isQueryTooLong, QueryTooLongError } from './queryLimit';
import { completeEnglish, extractEnglishKeys, searchEnglish } from './searchEnglish';
import {
  completeSyllable,
  completeWord,
  searchPhrase,
  searchPinyin,
  type PinyinTables,
} from './searchPinyin';
import type { Radical, SearchTables } from './searchTables';
import type { TermTable } from './termTable';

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
  searchStrokeCount(count: number): SearchResult[];
  /** The counts that have results, ascending. */
  listStrokeCounts(): number[];
  listRadicals(): readonly Radical[];
  /** The counts that have results, ascending. */
  listResidualCounts(radical: string): number[];
  /** Matches the standard radical and the dictionary radical. A null `residualCount` matches every count. */
  searchRadical(radical: string, residualCount: number | null): SearchResult[];
}

function searchLatinText(pinyinTables: PinyinTables, englishWords: TermTable, text: string): Postings {
  const query = parsePinyinQuery(text);
  if (query.letters === '') return [];
  const englishKeys = extractEnglishKeys(text);
  const pinyinMatches = searchPinyin(pinyinTables, query);
  // A tone says that the query is pinyin: `mǎn` is not the English `man`.
  const isPinyin = query.tones.length > 0 && pinyinMatches.length > 0;
  const englishMatches = isPinyin || englishKeys.length === 0 ? [] : searchEnglish(englishWords, englishKeys);
  const matches = pinyinMatches.concat(englishMatches, completeSyllable(pinyinTables, query));
  if (matches.length > 0) return matches;

  const completions = completeWord(pinyinTables, query).concat(
    englishKeys.length === 1 ? completeEnglish(englishWords, englishKeys[0]) : [],
  );
  return completions.length > 0 ? completions : searchPhrase(pinyinTables, query);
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

function removeRepeatedCharacters(results: SearchResult[]): SearchResult[] {
  const codes = new Set<string>();
  return results.filter(({ code }) => codes.size < codes.add(code).size);
}

export function createSearchIndex(tables: SearchTables): SearchIndex {
  const entries = createEntries(tables);
  const firstEntries = mapFirstEntries(entries);
  const syllables = tables.readings.map((reading) => ({ spelling: reading[1], tone: reading[2] }));
  const pinyinTables: PinyinTables = {
    bySpelling: new Map(tables.bySpelling),
    words: new Map(tables.pinyinWords),
    getSyllable: (entryIndex) => syllables[tables.entryReadingIndices[entryIndex]],
  };
  const englishWords = new Map(tables.englishWords);
  const byStrokeCount = new Map(tables.byStrokeCount);
  const byRadical = new Map(tables.byRadical);
  const getResults = (postings: Postings): SearchResult[] =>
    postings.map((entryIndex) => entries[entryIndex]);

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
    searchStrokeCount: (count) => getResults(byStrokeCount.get(count) ?? []),
    listStrokeCounts: () => [...byStrokeCount.keys()],
    listRadicals: () => tables.radicals,
    listResidualCounts: (radical) => (byRadical.get(radical) ?? []).map(([residualCount]) => residualCount),
    searchRadical(radical, residualCount) {
      const groups = (byRadical.get(radical) ?? []).filter(
        ([count]) => residualCount === null || count === residualCount,
      );
      return getResults(mergePostings(groups.map(([, postings]) => postings)));
    },
  };
}
