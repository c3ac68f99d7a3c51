import {
  annotateWords,
  type CharacterLibrary,
  countCharacters,
  getWordKey,
  MAX_WORD_CHARACTER_COUNT,
  MAX_WORD_COUNT,
  parseWordList,
  removeRepeatedWords,
  type Word,
} from '@inkgrid/core';
import { MAX_TITLE_LENGTH } from '../../store/fieldSchemas';

export const MAX_NAME_CHARACTER_COUNT = 40;

/** A word that the user may keep or leave out. It holds its position either way. */
export interface Candidate {
  word: Word;
  isIncluded: boolean;
}

export interface Draft {
  candidates: readonly Candidate[];
  /** The phrases of the last message that are too long to be a word. */
  longPhrases: readonly string[];
}

export type MessageRefusal =
  { status: 'tooLong' } | { status: 'noWords' } | { status: 'tooManyWords'; wordCount: number };

export function createDraft(words: readonly Word[]): Draft {
  return { candidates: words.map((word) => ({ word, isIncluded: true })), longPhrases: [] };
}

export function listDraftWords({ candidates }: Draft, isIncluded = true): Word[] {
  return candidates.filter((candidate) => candidate.isIncluded === isIncluded).map(({ word }) => word);
}

export function toggleWord(draft: Draft, word: Word): Draft {
  const candidates = draft.candidates.map((candidate) =>
    candidate.word === word ? { word, isIncluded: !candidate.isIncluded } : candidate,
  );
  return { ...draft, candidates };
}

function isTooLong({ text }: { text: string }): boolean {
  return [...text].length > MAX_WORD_CHARACTER_COUNT;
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
  if (parsed.words.length + shortPhrases.length === 0) return { status: 'noWords' };

  const newWords = await annotateWords(parsed.words, library);
  const includedKeys = new Set([...listDraftWords(draft), ...newWords].map(getWordKey));
  if (includedKeys.size > MAX_WORD_COUNT) return { status: 'tooManyWords', wordCount: includedKeys.size };

  const words = [
    ...draft.candidates.map(({ word }) => word),
    ...newWords,
    ...(await annotateWords(shortPhrases, library)),
  ];
  const candidates = removeRepeatedWords(words).map((word) => ({
    word,
    isIncluded: includedKeys.has(getWordKey(word)),
  }));
  const longPhrases = parsed.otherPhrases.filter(isTooLong).map(({ text }) => text);
  return { status: 'ok', draft: { candidates, longPhrases } };
}

export function validateListName(name: string): 'empty' | 'tooLong' | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'empty';
  const isNameTooLong =
    trimmedName.length > MAX_TITLE_LENGTH || countCharacters(trimmedName) > MAX_NAME_CHARACTER_COUNT;
  return isNameTooLong ? 'tooLong' : null;
}
