import type { Syllable } from '../pinyin';
import type { Postings, SearchTables } from './searchTables';
import type { TermTable } from './termTable';

export interface PinyinTables {
  bySpelling: ReadonlyMap<string, Postings>;
  /** For the start of a syllable, the postings of each longer spelling. */
  byPrefix: ReadonlyMap<string, readonly Postings[]>;
  words: TermTable;
  getSyllable(entryIndex: number): Syllable;
}

/** `lu` is also a prefix of `lü`, which is typed `lu:`. */
function listPrefixes(spelling: string): Set<string> {
  const forms = [spelling, spelling.replace('v', 'u:')];
  return new Set(forms.flatMap((form) => Array.from(form, (_, length) => form.slice(0, length)).slice(1)));
}

export function createPinyinTables(tables: SearchTables): PinyinTables {
  const syllables = tables.readings.map((reading) => ({ spelling: reading[1], tone: reading[2] }));
  const byPrefix = new Map<string, Postings[]>();
  for (const [spelling, postings] of tables.bySpelling) {
    for (const prefix of listPrefixes(spelling))
      byPrefix.set(prefix, [...(byPrefix.get(prefix) ?? []), postings]);
  }
  return {
    bySpelling: new Map(tables.bySpelling),
    byPrefix,
    words: new Map(tables.pinyinWords),
    getSyllable: (entryIndex) => syllables[tables.entryReadingIndices[entryIndex]],
  };
}
