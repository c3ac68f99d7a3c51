import {
  annotateWords,
  type CharacterLibrary,
  LONG_PHRASE_CHARACTER_COUNT,
  MAX_WORD_CHARACTER_COUNT,
  MAX_WORD_COUNT,
  parseWordList,
  type Phrase,
  splitPhrase,
} from '@inkgrid/core';
import { addWords, type Draft, listDraftWords, type LongPhrase } from './wordListDraft';

/** More phrases than this would not fit a list once they are split. */
const MAX_LONG_PHRASE_COUNT = MAX_WORD_COUNT / LONG_PHRASE_CHARACTER_COUNT;

export type MessageRefusal =
  { status: 'tooLong' } | { status: 'noWords' } | { status: 'tooManyWords'; wordCount: number };

function isTooLong({ text }: Phrase): boolean {
  return [...text].length > MAX_WORD_CHARACTER_COUNT;
}

function isSplittable({ text }: Phrase): boolean {
  return [...text].length >= LONG_PHRASE_CHARACTER_COUNT && new Set(text).size <= MAX_WORD_COUNT;
}

function loadLongPhrases(phrases: readonly Phrase[], library: CharacterLibrary): Promise<LongPhrase[]> {
  return Promise.all(
    phrases
      .filter(isSplittable)
      .slice(0, MAX_LONG_PHRASE_COUNT)
      .map(async (phrase) => ({ text: phrase.text, characters: await splitPhrase(phrase, library) })),
  );
}

/** Appends the words of `message` that `draft` lacks, and its other phrases as left out. */
export async function addMessage(
  draft: Draft,
  message: string,
  library: CharacterLibrary,
): Promise<MessageRefusal | { status: 'ok'; draft: Draft }> {
  const parsed = parseWordList(message);
  if (parsed.status !== 'ok') return parsed;
  const shortPhrases = parsed.otherPhrases.filter((phrase) => !isTooLong(phrase)).slice(0, MAX_WORD_COUNT);
  const [words, leftOutWords, longPhrases] = await Promise.all([
    annotateWords(parsed.words, library),
    annotateWords(shortPhrases, library),
    loadLongPhrases([...parsed.words, ...parsed.otherPhrases.filter(isTooLong)], library),
  ]);
  if (words.length + leftOutWords.length + longPhrases.length === 0) return { status: 'noWords' };

  const nextDraft = { ...addWords(draft, words, leftOutWords), longPhrases };
  const wordCount = listDraftWords(nextDraft).length;
  return wordCount > MAX_WORD_COUNT
    ? { status: 'tooManyWords', wordCount }
    : { status: 'ok', draft: nextDraft };
}
