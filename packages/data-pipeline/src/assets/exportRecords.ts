import { parseOutlinePath, type Character, type CharacterLibrary } from '@inkgrid/core';
import { EXPORT_FILE_NOTICE } from './notices';

function convertToAbsolutePath(outlinePath: string): string {
  return parseOutlinePath(outlinePath)
    .flatMap(({ command, coordinates }) => [command, ...coordinates])
    .join(' ');
}

function createRecord(character: Character): object {
  const { code, pinyin, radical, radicalStrokes, totalStrokes, structure, meaning, levels, glyph } =
    character;
  return {
    code,
    pinyin,
    radical,
    radicalStrokes,
    totalStrokes,
    structure,
    meaning,
    words: character.words.map(({ text }) => text),
    levels,
    origin: glyph?.origin ?? null,
    strokes: (glyph?.strokes ?? []).map(({ kind, outlinePath, median }) => ({
      kind,
      outlinePath: convertToAbsolutePath(outlinePath),
      median,
    })),
  };
}

/**
 * Yields one JSON line for each character of `library`, commonest first. JSON Lines has no comments, so the first
 * record carries the notice of changes.
 */
export async function* generateExportLines(library: CharacterLibrary): AsyncGenerator<string> {
  for (const [index, code] of (await library.loadCharacterCodes()).entries()) {
    const record = createRecord((await library.loadCharacter(code))!);
    yield `${JSON.stringify(index === 0 ? { notice: EXPORT_FILE_NOTICE, ...record } : record)}\n`;
  }
}
