import { normalizeHanText } from '../text';
import { bracketBarePinyin, countSyllables } from './barePinyin';

/** Pinyin which stood after the first `offset` characters of its phrase. */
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
/** In the text around a phrase, these stand for a lesson number and for a count, date or class name. */
export const LESSON_MARK = '§';
export const COUNT_MARK = '#';
const LESSON_NUMBERS = /第 *[\d一二三四五六七八九十\-~]+ *(?:课|单元)/g;
/** Their digits would otherwise cut them into false words. */
const COUNTS =
  /第 *[\d\-~]+ *[页周]|\d{1,2}月\d+[日号]|\d{1,3} *(?:遍|页|个字|个词语?)|[一二三四五六](?:年级)?\(?\d+\)?班/g;
const HAN_RUN_WITH_NOTE =
  /([\p{Unified_Ideograph}〇]+)(?:( *)[([【{] *([a-z\u00C0-\u036F][a-z\u00C0-\u036F\d :'’,-]*)[)\]】}])?/giu;

function normalizeMessage(message: string): string {
  const text = normalizeHanText(message.replace(ENCLOSED_IDEOGRAPHS, ' '));
  return bracketBarePinyin(text.replace(LESSON_NUMBERS, LESSON_MARK).replace(COUNTS, COUNT_MARK));
}

/** Splits `message` at everything that is not Han, except a one-syllable note within a word, as in 长(zhǎng)大. */
export function splitMessage(message: string): LocatedPhrase[] {
  const text = normalizeMessage(message);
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
    isWordOpen = spaces === '' && countSyllables(pinyin) === 1;
    previousEnd = match.index + matchedText.length;
  }
  if (phrases.length > 0) phrases[phrases.length - 1].followingText = text.slice(previousEnd);
  return phrases;
}
