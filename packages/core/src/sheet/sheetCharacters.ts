import type { CharacterLibrary, Word } from '../data';
import { SPOKEN_READINGS } from '../dictation';
import { extractHanCharacters, extractHanRuns } from '../text';
import type { ReadingOverrides } from './sheetText';

export interface SheetCharacter {
  code: string;
  /** Empty when no reading is known. */
  reading: string;
  /** Includes `reading`. A polyphone has more than one. */
  readingChoices: readonly string[];
  hasStrokeData: boolean;
}

/** One entry for each Han character of `text`, in order and with duplicates. */
export async function loadSheetCharacters(
  text: string,
  overrides: ReadingOverrides,
  library: CharacterLibrary,
): Promise<SheetCharacter[]> {
  const codes = extractHanCharacters(text);
  const [contextReadings, characters] = await Promise.all([
    library.annotateText(text),
    Promise.all(codes.map(library.loadCharacter)),
  ]);
  return codes.map((code, index) => {
    const reading = overrides[index] ?? contextReadings[index];
    const choices = new Set([
      ...(characters[index]?.pinyin ?? []),
      ...(SPOKEN_READINGS[code] ?? []),
      contextReadings[index],
      reading,
    ]);
    choices.delete('');
    return { code, reading, readingChoices: [...choices], hasStrokeData: Boolean(characters[index]?.glyph) };
  });
}

/** The words of `text` with their readings. Anything but a Han character ends a word. */
export async function loadSheetWords(
  text: string,
  overrides: ReadingOverrides,
  library: CharacterLibrary,
): Promise<Word[]> {
  const readings = (await loadSheetCharacters(text, overrides, library)).map(({ reading }) => reading);
  return extractHanRuns(text).map((run) => ({ text: run.join(''), pinyin: readings.splice(0, run.length) }));
}
