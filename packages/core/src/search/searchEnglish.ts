import type { Postings } from './postings';
import { completeTerms, findTerms, type TermTable } from './termTable';

const MAX_COMPLETION_COUNT = 8;
/** Dropped from a phrase, so that "to eat" equals "eat". Alone, each is an ordinary word. */
const STOP_WORDS = new Set(['a', 'an', 'the', 'to', 'of', 'be', 's', 'sb', 'sth']);
/** Inflections to undo, in the order tried: dogs, boxes, flies, walked, smiled, running. */
const INFLECTIONS: readonly (readonly [RegExp, string])[] = [
  [/s$/, ''],
  [/es$/, ''],
  [/ie[sd]$/, 'y'],
  [/(ed|ing)$/, 'e'],
  [/(ed|ing)$/, ''],
  [/(.)\1(ed|ing)$/, '$1'],
];

/** The words by which English `text` is indexed or searched. */
export function extractEnglishKeys(text: string): string[] {
  const foldedText = text.normalize('NFKD').toLowerCase();
  const words: string[] = foldedText.replace(/[\u0300-\u036F]/g, '').match(/[a-z\d]+/g) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

function findWord(table: TermTable, word: string): Postings {
  const forms = new Set([word]);
  for (const [suffix, replacement] of INFLECTIONS) {
    if (suffix.test(word)) forms.add(word.replace(suffix, replacement));
  }
  const [ownPostings = [], ...stemPostings] = [...forms].map((form) => findTerms(table, form).flat());
  return [...(stemPostings.find((postings) => postings.length > 0) ?? []), ...ownPostings];
}

/** The entries whose meaning has every one of `words`. */
export function searchEnglish(table: TermTable, words: readonly string[]): Postings {
  let matches = findWord(table, words[0]);
  for (const word of new Set(words.slice(1))) {
    if (matches.length === 0) break;
    const postings = new Set(findWord(table, word));
    matches = matches.filter((entryIndex) => postings.has(entryIndex));
  }
  return matches;
}

export function completeEnglish(table: TermTable, prefix: string): Postings {
  return completeTerms(table, prefix, MAX_COMPLETION_COUNT).flat();
}
