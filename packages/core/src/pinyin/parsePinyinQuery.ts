import { NEUTRAL_TONE, replaceMarksWithDigits } from './tones';

/** Offsets count the letters that precede a position in `letters`. */
export interface PinyinQuery {
  /** Spelled as `Syllable.spelling` is, with nothing between syllables. */
  letters: string;
  /** Each belongs to the syllable that holds the letter before `offset`. */
  tones: { offset: number; tone: number }[];
  /** Where a space, an apostrophe, other punctuation or a tone number ends a syllable before the last. */
  boundaries: number[];
}

/** Textbook typefaces use the single-storey ɑ and ɡ, and a breve is often typed for the third tone's caron. */
const LOOKALIKES: Record<string, string> = { ɑ: 'a', ɡ: 'g', '\u0306': '\u030C' };

function normalizePinyin(text: string): string {
  const decomposedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ɑɡ\u0306]/g, (character) => LOOKALIKES[character])
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\d/g, '$& ');
  return replaceMarksWithDigits(decomposedText)
    .replace(/([jqxy])v/g, '$1u')
    .replace(/([ln])ue/g, '$1ve');
}

/** Reads pinyin as people type or paste it: any case or width, tone marks or numbers, and ü as ü, v or u:. */
export function parsePinyinQuery(text: string): PinyinQuery {
  const query: PinyinQuery = { letters: '', tones: [], boundaries: [] };
  for (const [, letters, digit] of normalizePinyin(text).matchAll(/([a-z]+)|(\d)|[^a-z\d]+/g)) {
    const offset = query.letters.length;
    if (letters) query.letters += letters;
    else if (digit) query.tones.push({ offset, tone: Number(digit) || NEUTRAL_TONE });
    else query.boundaries.push(offset);
  }
  query.tones = query.tones.filter(({ offset }) => offset > 0);
  query.boundaries = query.boundaries.filter((offset) => offset > 0 && offset < query.letters.length);
  return query;
}

/** The part of `query` from offset `start` to offset `end`. */
export function slicePinyinQuery(query: PinyinQuery, start: number, end: number): PinyinQuery {
  return {
    letters: query.letters.slice(start, end),
    tones: query.tones
      .filter(({ offset }) => offset > start && offset <= end)
      .map(({ offset, tone }) => ({ offset: offset - start, tone })),
    boundaries: query.boundaries
      .filter((offset) => offset > start && offset < end)
      .map((offset) => offset - start),
  };
}
