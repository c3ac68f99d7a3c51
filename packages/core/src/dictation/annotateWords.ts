import type { CharacterLibrary, Word } from '../data';
import {
  convertToToneMark,
  parsePinyinQuery,
  parseReading,
  type PinyinQuery,
  slicePinyinQuery,
} from '../pinyin';
import type { Phrase, PinyinNote } from './messagePhrases';

export type ReadingSource = Pick<CharacterLibrary, 'annotateText' | 'loadCharacter'>;

/** Readings that teachers write and dictionaries do not list: tone sandhi, and erhua. */
export const SPOKEN_READINGS: Record<string, readonly string[] | undefined> = {
  一: ['yí', 'yì'],
  不: ['bú'],
  儿: ['r'],
};

/**
 * One reading from each of the first lists of `readingLists`, which together spell `query`; else null.
 * When `hasTones`, a syllable without a tone is neutral.
 */
function matchReadings(
  query: PinyinQuery,
  readingLists: readonly (readonly string[])[],
  hasTones: boolean,
): string[] | null {
  if (query.letters === '') return [];
  const triedSpellings = new Set<string>();
  for (const reading of readingLists[0] ?? []) {
    const { spelling, tone } = parseReading(reading);
    const writtenTone = query.tones.find(({ offset }) => offset <= spelling.length)?.tone;
    if (!query.letters.startsWith(spelling) || (writtenTone ?? tone) !== tone) continue;
    if (triedSpellings.has(spelling)) continue;
    triedSpellings.add(spelling);
    const remainingQuery = slicePinyinQuery(query, spelling.length, query.letters.length);
    const remainingReadings = matchReadings(remainingQuery, readingLists.slice(1), hasTones);
    const isNeutral = hasTones && writtenTone === undefined;
    if (remainingReadings) return [isNeutral ? convertToToneMark(spelling) : reading, ...remainingReadings];
  }
  return null;
}

/** A note may cover only part of its word, as in 长大(zhǎng). The match nearest to the bracket wins. */
function applyNote(
  pinyin: string[],
  note: PinyinNote,
  readingLists: readonly (readonly string[])[],
): string[] {
  const query = parsePinyinQuery(note.pinyin);
  for (let start = note.offset - 1; start >= 0; start--) {
    const readings = matchReadings(query, readingLists.slice(start, note.offset), query.tones.length > 0);
    if (readings) return pinyin.map((syllable, index) => readings[index - start] ?? syllable);
  }
  return pinyin;
}

async function annotateWord({ text, pinyinNotes }: Phrase, library: ReadingSource): Promise<Word> {
  const pinyin = await library.annotateText(text);
  if (pinyinNotes.length === 0) return { text, pinyin };
  const readingLists = await Promise.all(
    [...text].map(async (code, index) => {
      const character = await library.loadCharacter(code);
      return [pinyin[index], ...(character?.pinyin ?? []), ...(SPOKEN_READINGS[code] ?? [])].filter(Boolean);
    }),
  );
  return {
    text,
    pinyin: pinyinNotes.reduce((result, note) => applyNote(result, note, readingLists), pinyin),
  };
}

/** Gives each phrase the dictionary's pinyin, overridden by its notes where the characters can be read so. */
export function annotateWords(phrases: readonly Phrase[], library: ReadingSource): Promise<Word[]> {
  return Promise.all(phrases.map((phrase) => annotateWord(phrase, library)));
}

/** Equal for two words with the same characters and the same pinyin. */
export function getWordKey(word: Word): string {
  return `${word.text} ${word.pinyin.join(' ')}`;
}

export function removeRepeatedWords(words: readonly Word[]): Word[] {
  return [...new Map(words.map((word) => [getWordKey(word), word])).values()];
}
