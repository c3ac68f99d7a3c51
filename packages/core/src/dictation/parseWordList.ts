import { type LocatedPhrase, type Phrase, splitMessage } from './messagePhrases';

export const MAX_WORD_COUNT = 200;
export const MAX_WORD_CHARACTER_COUNT = 8;
/** In UTF-16 units. `MAX_WORD_COUNT` numbered words with their pinyin take less than half of it. */
export const MAX_MESSAGE_LENGTH = 10_000;

/** A phrase of this length is rarely a word, so classroom vocabulary in it marks it as prose. */
const SENTENCE_CHARACTER_COUNT = 5;
const CLASSROOM_VOCABULARY =
  /家长|孩子|同学|老师|作业|词|生字|今[天晚日]|明[天早]|复习|预习|完成|检查|订正|写|请|要/;
/** Greetings and instructions. The dots keep a bare word such as 听写, 家长 or 谢谢 on the list. */
const MESSAGE_FORMULAS = new RegExp(
  [
    '各位.|亲爱的.|家长[们好]|(大家|老师|同学们|[早晚]上|[上中下]午)好|(谢谢|感谢|辛苦).',
    '^请.{3}|如下|以下.|^每个.|.签[字名]|.[听默]写|[听默]写.|[一两二三四五]遍$|.{2}作业$',
    '^第.+(课|单元)|^(词语|生字|写字|识字)表|温馨提示|.老师$',
  ].join('|'),
);
const CLOSING_WORDS = /^(谢谢|感谢|辛苦|加油|收到)$/;
const NUMERALS = '一二三四五六七八九十';
const NUMERAL_PHRASE = new RegExp(`^[${NUMERALS}]+$`);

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

function formatNumeral(number: number): string {
  const tens = Math.floor(number / 10);
  return (tens > 1 ? NUMERALS[tens - 1] : '') + (tens > 0 ? '十' : '') + NUMERALS.charAt((number % 10) - 1);
}

/** In 一、二、三 and 一、天、人 the numeral is a character to learn. */
function isCharacterSeries(nextPhrase: LocatedPhrase | undefined): boolean {
  if (!nextPhrase || NUMERAL_PHRASE.test(nextPhrase.text)) return true;
  return nextPhrase.text.length === 1 && nextPhrase.followingText.startsWith('、');
}

/** Drops (一) anywhere, and 一、 二、 三、 where they count upwards. */
function removeNumbering(phrases: readonly LocatedPhrase[]): LocatedPhrase[] {
  let expectedNumber = 1;
  return phrases.filter(({ text, followingText }, index) => {
    if (NUMERAL_PHRASE.test(text) && followingText.startsWith(')')) return false;
    const isNumber = text === formatNumeral(expectedNumber) && /^[、.]/.test(followingText);
    if (!isNumber || isCharacterSeries(phrases[index + 1])) return true;
    expectedNumber++;
    return false;
  });
}

/** A mention, a title in 《》, a WeChat emoticon code such as [玫瑰], or a heading before a colon. */
function isMarkedAsProse({ text, precedingText, followingText }: LocatedPhrase): boolean {
  const isHeading = text.length > 1 && /^[ 】]*:(?! *[a-z\u00C0-\u024F])/i.test(followingText);
  return isHeading || /[@《[]$/.test(precedingText);
}

function isProse(phrase: LocatedPhrase): boolean {
  const characterCount = [...phrase.text].length;
  if (characterCount > MAX_WORD_CHARACTER_COUNT) return true;
  if (phrase.pinyinNotes.length > 0) return false;
  if (characterCount >= SENTENCE_CHARACTER_COUNT && CLASSROOM_VOCABULARY.test(phrase.text)) return true;
  return isMarkedAsProse(phrase) || MESSAGE_FORMULAS.test(phrase.text);
}

/** 谢谢 is prose when it is exclaimed or continues a sentence, and a word when it stands in the list. */
function isClosing(phrase: LocatedPhrase, previousPhrase: LocatedPhrase | undefined): boolean {
  if (!CLOSING_WORDS.test(phrase.text)) return false;
  if (/^[!~]/.test(phrase.followingText)) return true;
  return previousPhrase !== undefined && isProse(previousPhrase) && /^[,。!]\s*$/.test(phrase.precedingText);
}

/** Finds the words in a teacher's message, whatever numbers, separates or surrounds them. */
export function parseWordList(message: string): ParsedWordList {
  if (message.length > MAX_MESSAGE_LENGTH) return { status: 'tooLong' };
  const words: Phrase[] = [];
  const otherPhrases: Phrase[] = [];
  removeNumbering(splitMessage(message)).forEach((phrase, index, phrases) => {
    const group = isProse(phrase) || isClosing(phrase, phrases[index - 1]) ? otherPhrases : words;
    group.push({ text: phrase.text, pinyinNotes: phrase.pinyinNotes });
  });
  const wordCount = new Set(words.map((word) => word.text)).size;
  return wordCount > MAX_WORD_COUNT
    ? { status: 'tooManyWords', wordCount }
    : { status: 'ok', words, otherPhrases };
}
