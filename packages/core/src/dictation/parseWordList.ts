import { type Phrase, splitMessage } from './messagePhrases';
import { removeNumbering } from './numbering';
import { detectProse } from './prose';

export const MAX_WORD_COUNT = 200;
/** In UTF-16 units. `MAX_WORD_COUNT` numbered words with their pinyin take less than half of it. */
export const MAX_MESSAGE_LENGTH = 10_000;

export type ParsedWordList =
  | {
      status: 'ok';
      /** In the message's order, with duplicates. */
      words: Phrase[];
      /** Greetings, headings, emoticon codes and sentences, which a user may still choose to keep. */
      otherPhrases: Phrase[];
    }
  | { status: 'tooLong' }
  | { status: 'tooManyWords'; wordCount: number };

/** Finds the words in a teacher's message, whatever numbers, separates or surrounds them. */
export function parseWordList(message: string): ParsedWordList {
  if (message.length > MAX_MESSAGE_LENGTH) return { status: 'tooLong' };
  const locatedPhrases = removeNumbering(splitMessage(message));
  const proseFlags = detectProse(locatedPhrases);
  const phrases = locatedPhrases.map(({ text, pinyinNotes }) => ({ text, pinyinNotes }));
  const words = phrases.filter((_, index) => !proseFlags[index]);
  const otherPhrases = phrases.filter((_, index) => proseFlags[index]);
  const wordCount = new Set(words.map((word) => word.text)).size;
  return wordCount > MAX_WORD_COUNT
    ? { status: 'tooManyWords', wordCount }
    : { status: 'ok', words, otherPhrases };
}
