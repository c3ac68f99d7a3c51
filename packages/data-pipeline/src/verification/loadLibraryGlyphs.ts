import type { CharacterLibrary, Glyph } from '@inkgrid/core';

export async function loadLibraryGlyphs(library: CharacterLibrary): Promise<Map<string, Glyph>> {
  const glyphs = new Map<string, Glyph>();
  for (const code of await library.loadCharacterCodes()) {
    const character = await library.loadCharacter(code);
    if (character?.glyph) glyphs.set(code, character.glyph);
  }
  return glyphs;
}
