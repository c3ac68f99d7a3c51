import { getWordKey, removeRepeatedWords, type Word } from '@inkgrid/core';

/** A word that the user may keep or leave out. It holds its position either way. */
interface Candidate {
  word: Word;
  isIncluded: boolean;
}

/** A run of characters that may be a list without separators. */
export interface LongPhrase {
  text: string;
  characters: readonly Word[];
}

export interface Draft {
  candidates: readonly Candidate[];
  /** Those of the last message. */
  longPhrases: readonly LongPhrase[];
}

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

/** Includes `words`, and appends those of `words` and `leftOutWords` that `draft` lacks. */
export function addWords(draft: Draft, words: readonly Word[], leftOutWords: readonly Word[] = []): Draft {
  const includedKeys = new Set([...listDraftWords(draft), ...words].map(getWordKey));
  const allWords = removeRepeatedWords([
    ...draft.candidates.map(({ word }) => word),
    ...words,
    ...leftOutWords,
  ]);
  const candidates = allWords.map((word) => ({ word, isIncluded: includedKeys.has(getWordKey(word)) }));
  return { ...draft, candidates };
}

/** Replaces `phrase` with its characters. */
export function splitLongPhrase({ candidates, longPhrases }: Draft, phrase: LongPhrase): Draft {
  const remainingDraft = {
    candidates: candidates.filter(({ word }) => word.text !== phrase.text),
    longPhrases: longPhrases.filter(({ text }) => text !== phrase.text),
  };
  return addWords(remainingDraft, phrase.characters);
}
