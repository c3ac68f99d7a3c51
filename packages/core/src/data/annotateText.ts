import { extractHanRuns } from '../text';
import type { ReadingTable } from './assetFormat';

/** Bounds the lookahead, which keeps the time linear in the length of the text. */
const MAX_WORD_LENGTH = 8;

function getCommonestReading(table: ReadingTable, code: string): string {
  return table[code]?.split('|', 1)[0] ?? '';
}

/** The syllables of the longest word that `text` starts with, or of its first character, `firstCode`. */
function readLongestWord(table: ReadingTable, text: string, firstCode: string): string[] {
  for (const entry of table[firstCode]?.split('|').slice(1) ?? []) {
    const [word, ...syllables] = entry.split(' ');
    if (!text.startsWith(word)) continue;
    return syllables.length > 0 ? syllables : Array.from(word, (code) => getCommonestReading(table, code));
  }
  return [getCommonestReading(table, firstCode)];
}

/** One reading for each item of `extractHanCharacters(text)`. A word never spans punctuation or a space. */
export function annotateText(table: ReadingTable, text: string): string[] {
  return extractHanRuns(text).flatMap((codes) => {
    const readings: string[] = [];
    while (readings.length < codes.length) {
      const remainingCodes = codes.slice(readings.length, readings.length + MAX_WORD_LENGTH);
      readings.push(...readLongestWord(table, remainingCodes.join(''), remainingCodes[0]));
    }
    return readings;
  });
}
