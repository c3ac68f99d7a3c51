import { dict } from '@node-rs/jieba/dict.js';

import { getWordEntries } from './cedict';
import { computeOnce } from '../collections';
import { getGb2312Characters } from './gb2312';

const getWordCounts = computeOnce(() => {
  const counts = new Map<string, number>();
  for (const [, word, count] of new TextDecoder().decode(dict).matchAll(/^(\S+) (\d+)/gm)) {
    counts.set(word, Number(count));
  }
  return counts;
});

const getCharacterCounts = computeOnce(() => {
  const counts = new Map<string, number>();
  for (const [word, count] of getWordCounts()) {
    for (const code of word) {
      // The corpus has mojibake, which would rank 鈥 and 銆 among the common characters.
      if (getGb2312Characters().has(code) || getWordEntries().has(word)) {
        counts.set(code, (counts.get(code) ?? 0) + count);
      }
    }
  }
  return counts;
});

/** Occurrences of `text` as a whole word in jieba's corpus. */
export function getWordFrequency(text: string): number {
  return getWordCounts().get(text) ?? 0;
}

/** Occurrences of `code` in jieba's corpus, alone or in any word. */
export function getCharacterFrequency(code: string): number {
  return getCharacterCounts().get(code) ?? 0;
}
