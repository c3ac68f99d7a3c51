/** A Han run, the gap after it, and Latin text. A digit before 、 . or ) numbers the next word, and is no tone. */
const HAN_RUN_WITH_LATIN_TEXT =
  /(\p{Unified_Ideograph}+)(?:([ :]*)([a-z\u00C0-\u036F](?:[a-z\u00C0-\u036F'’]|[1-5](?![\d、.)])| (?=[a-z\u00C0-\u036F]))*))?/giu;
const TONE = /[\u0300\u0301\u0304\u0306\u030C]|[aeiouv](?:ng?|r)?[1-4]/;

export function countSyllables(pinyin: string): number {
  const letters = pinyin.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  return letters.match(/[aɑeiouv]+/gi)?.length ?? 0;
}

function hasTone(text: string): boolean {
  return TONE.test(text.normalize('NFD'));
}

/** Pinyin after a gap must cover its whole word, on a line that does not put pinyin before its words. */
function bracketLine(line: string): string {
  const startsWithPinyin = hasTone(line.split(/\p{Unified_Ideograph}/u, 1)[0]);
  return line.replace(HAN_RUN_WITH_LATIN_TEXT, (match, run: string, gap?: string, pinyin?: string) => {
    if (pinyin === undefined || !hasTone(pinyin)) return match;
    if (gap === '' && !startsWithPinyin) return `${run}(${pinyin})`;
    return !startsWithPinyin && countSyllables(pinyin) === [...run].length ? `${run} (${pinyin})` : match;
  });
}

/** Puts brackets around toned pinyin that follows its word: 大意dà yi becomes 大意(dà yi). */
export function bracketBarePinyin(text: string): string {
  return text.split('\n').map(bracketLine).join('\n');
}
