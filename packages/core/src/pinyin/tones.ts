/** The combining marks of tones 1 to 4. */
const TONE_MARKS = '\u0304\u0301\u030C\u0300';

export const NEUTRAL_TONE = 5;

export interface Syllable {
  /** Lower-case ASCII letters, with `v` for ü. */
  spelling: string;
  /** 1 to 4, or `NEUTRAL_TONE`. */
  tone: number;
}

/** Rewrites decomposed lower-case pinyin so that each tone mark becomes a digit after its letter, and ü becomes v. */
export function replaceMarksWithDigits(decomposedText: string): string {
  return decomposedText
    .replace(/u([\u0304\u0301\u030C\u0300]?)(?:\u0308|:)/g, 'v$1')
    .replace(/\u0302/g, '')
    .replace(/[\u0304\u0301\u030C\u0300]/g, (mark) => String(TONE_MARKS.indexOf(mark) + 1));
}

/** Parses one reading written with a tone mark (`lǜ`) or a tone number (`lv4`, `lu:4`). */
export function parseReading(reading: string): Syllable {
  const text = replaceMarksWithDigits(reading.toLowerCase().normalize('NFD'));
  return { spelling: text.replace(/\d/g, ''), tone: Number(/[1-4]/.exec(text)?.[0] ?? NEUTRAL_TONE) };
}

/** The mark goes on a or e, else on the o of ou, else on the last vowel; m, n and ng have no vowel. */
function findMarkedIndex(spelling: string): number {
  return (/[ae]|ou/.exec(spelling) ?? /[iouv][^iouv]*$/.exec(spelling) ?? /[mn]/.exec(spelling))?.index ?? 0;
}

/** `lv4` and `lu:4` become `lǜ`. */
export function convertToToneMark(reading: string): string {
  const { spelling, tone } = parseReading(reading);
  const markOffset = findMarkedIndex(spelling) + 1;
  const mark = TONE_MARKS.charAt(tone - 1);
  return (spelling.slice(0, markOffset) + mark + spelling.slice(markOffset))
    .replace('v', 'u\u0308')
    .normalize('NFC');
}
