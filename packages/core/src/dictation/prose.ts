import { COUNT_MARK, LESSON_MARK, type LocatedPhrase } from './messagePhrases';

export const MAX_WORD_CHARACTER_COUNT = 8;
/** A phrase of this many characters is rarely one word. */
export const LONG_PHRASE_CHARACTER_COUNT = 5;

const CLASSROOM_VOCABULARY =
  /家长|孩子|同学|老师|作业|词|生字|今[天晚日]|明[天早]|复习|预习|完成|检查|订正|写|请|要/;
/** Greetings and instructions. The dots keep a bare word such as 听写, 家长 or 谢谢 on the list. */
const MESSAGE_FORMULAS = new RegExp(
  [
    '各位.|亲爱的.|家长[们好]|(大家|老师|同学们|[早晚]上|[上中下]午)好|(谢谢|感谢|辛苦).',
    '^请.{3}|如下|以下.|^每个.|.签[字名]|.[听默]写|[听默]写.|[一两二三四五]遍$|.{2}作业$',
    '^(词语|生字|写字|识字)表|温馨提示|.老师$',
  ].join('|'),
);
const CLOSING_WORDS = /^(谢谢|感谢|辛苦|加油|收到)$/;
const SECTION_NAMES = /^(语文|数学|英语|科学|通知|作业|听写|默写|生字|词语)$/;
const OTHER_SUBJECTS = /^(数学|英语|科学|体育)(作业)?$/;
const TASK_VERBS = /^(背诵|朗读|熟读|阅读|听读|抄写|预习|复习|口算|完成|订正|练习|跳绳)/;
const TASK_UNITS = /^(道?题|道|分钟|小时|篇|首|[个次下])$/;
const AFTER_LESSON_NUMBER = new RegExp(`${LESSON_MARK}[ :]*$`);
const PAGES_OR_COUNT = new RegExp(`^ *(${COUNT_MARK}|p\\.? ?\\d)`, 'i');
/** A verb with its object, as in 朗读课文. */
const MIN_CLAUSE_LENGTH = 4;

/** A phrase with its neighbours in the message. */
interface PhraseContext {
  phrase: LocatedPhrase;
  previous: LocatedPhrase | undefined;
  next: LocatedPhrase | undefined;
}

function isLong({ text }: LocatedPhrase): boolean {
  return [...text].length >= LONG_PHRASE_CHARACTER_COUNT;
}

function isHeading({ text, precedingText, followingText }: LocatedPhrase): boolean {
  if (precedingText.endsWith('【') && SECTION_NAMES.test(text)) return true;
  return text.length > 1 && /^[ 】]*:(?! *[a-z\u00C0-\u024F])/i.test(followingText);
}

/** A mention, a title in 《》, or a WeChat emoticon code such as [玫瑰]. */
function isQuoted({ precedingText }: LocatedPhrase): boolean {
  return /[@《[]$/.test(precedingText);
}

function isInstruction(phrase: LocatedPhrase): boolean {
  const { text, precedingText, followingText } = phrase;
  if (followingText.startsWith(LESSON_MARK) || MESSAGE_FORMULAS.test(text)) return true;
  return (isLong(phrase) || precedingText.endsWith(LESSON_MARK)) && CLASSROOM_VOCABULARY.test(text);
}

/** Homework with an object or an amount: 背诵《咏柳》, 朗读课文, 口算20题. 背诵 and 练习本 alone are words. */
function isTask({ phrase: { text, followingText }, next }: PhraseContext): boolean {
  const verb = TASK_VERBS.exec(text)?.[0];
  if (followingText.startsWith('《') || (verb && text.length >= MIN_CLAUSE_LENGTH)) return true;
  if (verb && PAGES_OR_COUNT.test(followingText)) return true;
  // In 1上2下3个 a single digit is numbering.
  const amountPattern = verb ? /^ ?\d+ ?$/ : /^\d{2,}$/;
  return amountPattern.test(followingText) && TASK_UNITS.test(next?.text ?? '') && text.length > 1;
}

function followsLessonNumber({ precedingText }: LocatedPhrase): boolean {
  return AFTER_LESSON_NUMBER.test(precedingText);
}

/** What follows 第1课 is its title when it is long, or stands alone above the lesson's words. */
function isLessonTitle({ phrase, next }: PhraseContext): boolean {
  if (!followsLessonNumber(phrase)) return false;
  const isAboveWords =
    next !== undefined && /^\s*\n/.test(phrase.followingText) && !followsLessonNumber(next);
  return isLong(phrase) || isAboveWords;
}

/** 谢谢 is prose when it is exclaimed or continues a sentence, and a word when it stands in the list. */
function isClosing({ phrase, previous }: PhraseContext): boolean {
  if (!CLOSING_WORDS.test(phrase.text)) return false;
  if (/^[!~]/.test(phrase.followingText)) return true;
  return previous !== undefined && isSentence(previous) && /^[,。!]\s*$/.test(phrase.precedingText);
}

function isSentence(phrase: LocatedPhrase): boolean {
  return [...phrase.text].length > MAX_WORD_CHARACTER_COUNT || isInstruction(phrase);
}

type ContinuationRule = (phrase: LocatedPhrase) => boolean;

function continuesLine({ precedingText }: LocatedPhrase): boolean {
  return !/[\n【]/.test(precedingText);
}

/** The unit of a task's amount, or a clause after a comma. */
function continuesTask({ text, precedingText }: LocatedPhrase): boolean {
  if (TASK_UNITS.test(text)) return /^ ?\d+ ?$/.test(precedingText);
  return text.length >= MIN_CLAUSE_LENGTH && /, *$/.test(precedingText);
}

/** Which phrases after this one are prose because of it. Another subject's heading covers its whole line. */
function getContinuationRule(context: PhraseContext): ContinuationRule | null {
  if (OTHER_SUBJECTS.test(context.phrase.text) && isHeading(context.phrase)) return continuesLine;
  return isTask(context) ? continuesTask : null;
}

function isProse(context: PhraseContext): boolean {
  const { phrase } = context;
  if (phrase.pinyinNotes.length > 0) return [...phrase.text].length > MAX_WORD_CHARACTER_COUNT;
  return (
    [isSentence, isHeading, isQuoted].some((matches) => matches(phrase)) ||
    [isTask, isLessonTitle, isClosing].some((matches) => matches(context))
  );
}

/** For each of `phrases`, whether it is a greeting, a heading, a title or other homework, and so no word to learn. */
export function detectProse(phrases: readonly LocatedPhrase[]): boolean[] {
  let continuationRule: ContinuationRule | null = null;
  return phrases.map((phrase, index) => {
    const context = { phrase, previous: phrases[index - 1], next: phrases[index + 1] };
    const isContinuation = continuationRule?.(phrase) ?? false;
    if (isHeading(phrase) || !isContinuation) continuationRule = getContinuationRule(context);
    return isContinuation || isProse(context);
  });
}
