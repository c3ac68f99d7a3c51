import type { LocatedPhrase } from './messagePhrases';

const NUMERALS = '一二三四五六七八九十';
const NUMERAL_PHRASE = new RegExp(`^[${NUMERALS}]+$`);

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
export function removeNumbering(phrases: readonly LocatedPhrase[]): LocatedPhrase[] {
  let expectedNumber = 1;
  return phrases.filter(({ text, followingText }, index) => {
    if (NUMERAL_PHRASE.test(text) && followingText.startsWith(')')) return false;
    const isNumber = text === formatNumeral(expectedNumber) && /^[、.]/.test(followingText);
    if (!isNumber || isCharacterSeries(phrases[index + 1])) return true;
    expectedNumber++;
    return false;
  });
}
