import { parseWordList, type Phrase } from '../dictation';
import { extractHanCharacters, extractHanRuns } from '../text';
import { MAX_SHEET_CHARACTER_COUNT, MAX_SHEET_WORD_LENGTH, type SheetOptions } from './sheet';

type SheetKind = SheetOptions['kind'];

/** Expected between the words of a list, so that leaving them out needs no notice. */
const WORD_SEPARATORS = /[,，、;；]/g;
const INVISIBLE_TEXT = /^\p{Default_Ignorable_Code_Point}*$/u;

/** One for each Han character of a sheet's text. Null takes the reading from the surrounding word. */
export type ReadingOverrides = readonly (string | null)[];

export type SheetTextFault =
  | { type: 'empty' }
  | { type: 'tooManyCharacters'; characterCount: number }
  | { type: 'wordTooLong'; word: string };

/** Why no sheet of this `kind` can be made from `text`, or null when one can. */
export function findSheetTextFault(text: string, kind: SheetKind): SheetTextFault | null {
  const runs = extractHanRuns(text);
  const characterCount = runs.flat().length;
  if (characterCount === 0) return { type: 'empty' };
  if (characterCount > MAX_SHEET_CHARACTER_COUNT) return { type: 'tooManyCharacters', characterCount };
  const longRun = kind === 'words' && runs.find((run) => run.length > MAX_SHEET_WORD_LENGTH);
  return longRun ? { type: 'wordTooLong', word: longRun.join('') } : null;
}

/** The distinct visible runs of `text` that are not Han characters, and so are not on the sheet. */
export function listDroppedParts(text: string, kind: SheetKind): string[] {
  const candidates = kind === 'words' ? text.replace(WORD_SEPARATORS, ' ') : text;
  const parts = candidates
    .replace(/\p{Unified_Ideograph}+/gu, ' ')
    .replace(/[^\0-\x7F]/gu, (character) => (extractHanCharacters(character).length > 0 ? ' ' : character))
    .split(/\s+/);
  return [...new Set(parts)].filter((part) => !INVISIBLE_TEXT.test(part));
}

/**
 * The words of `text` when it holds more than a plain list: a greeting, numbering in Han numerals or bracketed
 * pinyin. Otherwise null.
 */
export function findMessageWords(text: string): readonly Phrase[] | null {
  const parsedList = parseWordList(text);
  if (parsedList.status !== 'ok' || parsedList.words.length === 0) return null;
  const { words } = parsedList;
  const hasPinyin = words.some(({ pinyinNotes }) => pinyinNotes.length > 0);
  return hasPinyin || words.length !== extractHanRuns(text).length ? words : null;
}

/** The Han characters of `text` that fit the limit. A `words` sheet keeps only whole words. */
export function truncateSheetText(text: string, kind: SheetKind): string {
  const keptRuns: string[] = [];
  let remainingCount = MAX_SHEET_CHARACTER_COUNT;
  for (const run of extractHanRuns(text)) {
    const splitsWord = kind === 'words' && run.length > remainingCount && keptRuns.length > 0;
    if (remainingCount <= 0 || splitsWord) break;
    keptRuns.push(run.slice(0, remainingCount).join(''));
    remainingCount -= run.length;
  }
  return keptRuns.join(' ');
}

/** Keeps each override with its character across one edit, which replaces one range of `previousText`. */
export function moveReadingOverrides(
  overrides: ReadingOverrides,
  previousText: string,
  text: string,
): ReadingOverrides {
  const [previousCodes, codes] = [previousText, text].map(extractHanCharacters);
  const sharedLength = Math.min(previousCodes.length, codes.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousCodes[prefixLength] === codes[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousCodes.at(-1 - suffixLength) === codes.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return codes.map((_, index) => {
    if (index < prefixLength) return overrides[index] ?? null;
    if (index < codes.length - suffixLength) return null;
    return overrides[index - codes.length + previousCodes.length] ?? null;
  });
}
