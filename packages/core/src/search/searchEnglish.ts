import type { Postings } from './searchTables';
import { completeTerms, findTerms, type TermTable } from './termTable';

const MAX_COMPLETION_COUNT = 8;
const COMMON_ENTRY_COUNT = 3500;
/** The entries of about the 7,000 commonest characters come before this one. */
const FIRST_RARE_ENTRY_INDEX = 7500;
/** Dropped from a phrase, so that "to eat" equals "eat". Alone, each is an ordinary word. */
const STOP_WORDS = new Set(['a', 'an', 'the', 'to', 'of', 'be', 's', 'sb', 'sth']);
/** Inflections to undo, in the order tried: dogs, boxes, flies, smiled, walked, running. */
const INFLECTIONS: readonly (readonly [pattern: RegExp, stem: string])[] = [
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.{2,}(?:[osx]|[cs]h))es$/, '$1'],
  [/^(.{2,})ie[sd]$/, '$1y'],
  [/^(.{3,})(?:ed|ing)$/, '$1e'],
  [/^(.{3,})(?:ed|ing)$/, '$1'],
  [/^(.{2,}(.))\2(?:ed|ing)$/, '$1'],
];

/** The words by which English `text` is indexed or searched. */
export function extractEnglishKeys(text: string): string[] {
  const foldedText = text.normalize('NFKD').toLowerCase();
  const words: string[] = foldedText.replace(/[\u0300-\u036F]/g, '').match(/[a-z\d]+/g) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** The words of which `word` may be an inflection, likeliest first. */
export function listStems(word: string): string[] {
  return INFLECTIONS.filter(([pattern]) => pattern.test(word)).map(([pattern, stem]) =>
    word.replace(pattern, stem),
  );
}

export function isCommonEntry(entryIndex: number): boolean {
  return entryIndex < COMMON_ENTRY_COUNT;
}

/** `word` itself comes first if a common character has it (news), and otherwise its stem does (dogs). */
function findWord(table: TermTable, word: string): Postings {
  const findPostings = (key: string): Postings => findTerms(table, key)[0] ?? [];
  const stemPostings = listStems(word)
    .map(findPostings)
    .find((postings) => postings.length > 0);
  const ownPostings = findPostings(word);
  if (!stemPostings) return ownPostings;
  return isCommonEntry(ownPostings[0]) ? ownPostings.concat(stemPostings) : stemPostings.concat(ownPostings);
}

function moveRareEntriesLast(postings: Postings): Postings {
  const isRare = (entryIndex: number): boolean => entryIndex >= FIRST_RARE_ENTRY_INDEX;
  return postings.filter((entryIndex) => !isRare(entryIndex)).concat(postings.filter(isRare));
}

/** The entries of the Chinese word that means the phrase `words`, then those whose meaning has every one. */
export function searchEnglish(table: TermTable, words: readonly string[]): Postings {
  if (words.length === 0) return [];
  let matches = findWord(table, words[0]);
  for (const word of new Set(words.slice(1))) {
    if (matches.length === 0) break;
    const postings = new Set(findWord(table, word));
    matches = matches.filter((entryIndex) => postings.has(entryIndex));
  }
  return moveRareEntriesLast(words.length > 1 ? findWord(table, words.join('')).concat(matches) : matches);
}

export function completeEnglish(table: TermTable, prefix: string): Postings {
  return moveRareEntriesLast(completeTerms(table, prefix, MAX_COMPLETION_COUNT).flat());
}
