import { extractHanRuns } from '../text';
import type { ReadingTable } from './assetFormat';

export type TextAnnotator = (text: string) => string[];

/** Bounds the lookahead, which keeps the time linear in the length of the text. */
const MAX_WORD_UNITS = 16;
const ADVERBIAL_PARTICLE = { code: '地', reading: 'de' };

interface WordEntry {
  codes: string[];
  cost: number;
  /** Empty when each character has its commonest reading. */
  syllables: string[];
}

function parseEntry(entry: string): WordEntry {
  const [text, cost, ...syllables] = entry.split(' ');
  return { codes: Array.from(text), cost: Number(cost), syllables };
}

/** Splits `codes` into the words of least total cost. A run that is one word is never split. */
function splitRun(codes: readonly string[], listEntries: (code: string) => string[]): WordEntry[] {
  const totalCosts = new Array<number>(codes.length + 1).fill(Infinity);
  const firstWords = new Array<WordEntry>(codes.length);
  totalCosts[codes.length] = 0;
  let remainingText = '';
  for (let start = codes.length - 1; start >= 0; start--) {
    remainingText = codes[start] + remainingText.slice(0, MAX_WORD_UNITS);
    for (const entry of listEntries(codes[start])) {
      if (!remainingText.startsWith(entry.slice(0, entry.indexOf(' ')))) continue;
      const word = parseEntry(entry);
      if (word.codes.length === codes.length) return [word];
      const totalCost = word.cost + totalCosts[start + word.codes.length];
      if (totalCost < totalCosts[start]) [totalCosts[start], firstWords[start]] = [totalCost, word];
    }
  }
  const words: WordEntry[] = [];
  for (let start = 0; start < codes.length; start += firstWords[start].codes.length)
    words.push(firstWords[start]);
  return words;
}

/** Whether `words[index]` is the 地 that joins a description to its verb: 慢慢地, 高兴地说. */
function isAdverbialParticle(words: readonly WordEntry[], index: number): boolean {
  if (index === 0 || words[index].codes[0] !== ADVERBIAL_PARTICLE.code) return false;
  const previousCodes = words.slice(Math.max(0, index - 2), index).flatMap(({ codes }) => codes);
  const followsReduplication = previousCodes.at(-1) === previousCodes.at(-2);
  const isBetweenWords =
    words[index].codes.length === 1 && words[index - 1].codes.length > 1 && index < words.length - 1;
  return followsReduplication || isBetweenWords;
}

/**
 * The annotator gives one reading for each item of `extractHanCharacters(text)`, from the word that it is in.
 * Longer words win unless they are unlikely: 他的士兵 does not contain 的士.
 */
export function createTextAnnotator(table: ReadingTable): TextAnnotator {
  const rows = new Map(table.map((row) => [row.slice(0, row.indexOf(' ')), row]));
  const getRow = (code: string): string => rows.get(code) ?? `${code} 0 `;
  const listEntries = (code: string): string[] => getRow(code).split('|');
  const getCommonestReading = (code: string): string =>
    parseEntry(getRow(code).split('|', 1)[0]).syllables[0];

  const annotateRun = (runCodes: readonly string[]): string[] =>
    splitRun(runCodes, listEntries).flatMap(({ codes, syllables }, index, words) => {
      const readings = syllables.length > 0 ? syllables : codes.map(getCommonestReading);
      return isAdverbialParticle(words, index)
        ? [ADVERBIAL_PARTICLE.reading, ...readings.slice(1)]
        : readings;
    });

  return (text) => extractHanRuns(text).flatMap(annotateRun);
}
