import { parseOutlinePath, type Character, type CharacterLibrary } from '@inkgrid/core';

function convertToAbsolutePath(outlinePath: string): string {
  return parseOutlinePath(outlinePath)
    .flatMap(({ command, coordinates }) => [command, ...coordinates])
    .join(' ');
}

function formatRecord(character: Character): string {
  const { code, pinyin, radical, radicalStrokes, totalStrokes, structure, meaning, levels, glyph } =
    character;
  return JSON.stringify({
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
  });
}

/** Yields one JSON line for each character of `library`, commonest first. */
export async function* generateExportLines(library: CharacterLibrary): AsyncGenerator<string> {
  for (const code of await library.loadCharacterCodes()) {
    yield `${formatRecord((await library.loadCharacter(code))!)}\n`;
  }
}
