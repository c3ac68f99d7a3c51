import { normalizeHanText } from '../text';

/** Pinyin in brackets, which stood after the first `offset` characters of its phrase. */
export interface PinyinNote {
  offset: number;
  pinyin: string;
}

/** A run of Han characters in a message. */
export interface Phrase {
  text: string;
  pinyinNotes: readonly PinyinNote[];
}

export interface LocatedPhrase extends Phrase {
  /** The non-Han text between this phrase and the previous one. */
  precedingText: string;
  followingText: string;
}

/** Enclosed numerals and emoji, such as ㊀ and ㊗, which NFKC would turn into plain Han characters. */
const ENCLOSED_IDEOGRAPHS = /[\u3220-\u33FF\u{1F200}-\u{1F2FF}]/gu;
/** Lesson numbers, dates, counts and class names, whose digits would otherwise cut them into false words. */
const QUANTITIES =
  /(?:[预复]习|朗读|背诵)?第 *[\d\-~]+ *(?:课|单元|页|周)|\d+月\d+[日号]|\d+ *(?:遍|页|个字|个词语?)|[一二三四五六](?:年级)?\(?\d+\)?班/g;
const HAN_RUN_WITH_NOTE =
  /([\p{Unified_Ideograph}〇]+)(?:( *)[([【{] *([a-z\u00C0-\u036F][a-z\u00C0-\u036F\d :'’,-]*)[)\]】}])?/giu;

function isSingleSyllable(pinyin: string): boolean {
  const letters = pinyin.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  return letters.match(/[aɑeiouv]+/gi)?.length === 1;
}

/** Splits `message` at everything that is not Han, except a one-syllable note within a word, as in 长(zhǎng)大. */
export function splitMessage(message: string): LocatedPhrase[] {
  const text = normalizeHanText(message.replace(ENCLOSED_IDEOGRAPHS, ' ')).replace(QUANTITIES, ' ');
  const phrases: LocatedPhrase[] = [];
  let previousEnd = 0;
  let isWordOpen = false;
  for (const match of text.matchAll(HAN_RUN_WITH_NOTE)) {
    const [matchedText, run, spaces, pinyin] = match;
    const separator = text.slice(previousEnd, match.index);
    if (!isWordOpen || separator !== '') {
      if (phrases.length > 0) phrases[phrases.length - 1].followingText = separator;
      phrases.push({ text: '', pinyinNotes: [], precedingText: separator, followingText: '' });
    }
    const phrase = phrases[phrases.length - 1];
    phrase.text += run;
    if (pinyin) phrase.pinyinNotes = [...phrase.pinyinNotes, { offset: [...phrase.text].length, pinyin }];
    isWordOpen = spaces === '' && isSingleSyllable(pinyin);
    previousEnd = match.index + matchedText.length;
  }
  if (phrases.length > 0) phrases[phrases.length - 1].followingText = text.slice(previousEnd);
  return phrases;
}
