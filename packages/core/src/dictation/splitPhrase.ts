import type { Word } from '../data';
import { NEUTRAL_TONE, parseReading } from '../pinyin';
import { annotateWords, type ReadingSource, removeRepeatedWords } from './annotateWords';
import type { Phrase } from './messagePhrases';

/** Each distinct character of `phrase` as a word, with its reading in the phrase. A lone character is stressed. */
export async function splitPhrase(phrase: Phrase, library: ReadingSource): Promise<Word[]> {
  const [{ pinyin }] = await annotateWords([phrase], library);
  const words = [...phrase.text].map(async (code, index) => {
    const isNeutral = parseReading(pinyin[index]).tone === NEUTRAL_TONE;
    return { text: code, pinyin: isNeutral ? await library.annotateText(code) : [pinyin[index]] };
  });
  return removeRepeatedWords(await Promise.all(words));
}
