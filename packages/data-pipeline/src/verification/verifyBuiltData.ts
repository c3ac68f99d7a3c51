import type { CharacterLibrary, Glyph } from '@inkgrid/core';

import { Decomposer, readIdsTable } from '../decomposition';
import { getGb2312Characters } from '../dictionary';
import { readStandardCharacters } from '../reference/standardCharacters';
import { readStrokeOrder } from '../reference/strokeOrder';
import { loadLibraryGlyphs } from './loadLibraryGlyphs';
import { verifyGlyphs } from './verifyGlyphs';

export interface VerificationReport {
  summaryLines: string[];
  failures: string[];
}

const MIN_GLYPH_COUNT = 20_001;

function describeCoverage(
  listName: string,
  characters: string[],
  glyphs: ReadonlyMap<string, Glyph>,
): string {
  const missingCharacters = characters.filter((character) => !glyphs.has(character));
  const summary = `${listName}: ${characters.length - missingCharacters.length} of ${characters.length}`;
  return missingCharacters.length === 0 ? summary : `${summary}; missing: ${missingCharacters.join('')}`;
}

/** Compares every glyph of `library` with the public tables in `referenceDirectory`. */
export async function verifyBuiltData(
  library: CharacterLibrary,
  referenceDirectory: string,
): Promise<VerificationReport> {
  const sequences = readStrokeOrder(referenceDirectory);
  const decomposer = new Decomposer(readIdsTable(referenceDirectory), sequences);
  const standardCharacters = readStandardCharacters(referenceDirectory);
  const requiredCharacters = getGb2312Characters();
  const glyphs = await loadLibraryGlyphs(library);
  const fontCount = [...glyphs.values()].filter((glyph) => glyph.origin === 'font').length;
  return {
    summaryLines: [
      `Glyphs: ${glyphs.size} (${fontCount} font, ${glyphs.size - fontCount} composed)`,
      describeCoverage('GB 2312', [...requiredCharacters], glyphs),
      describeCoverage('通用规范汉字表', standardCharacters, glyphs),
    ],
    failures: verifyGlyphs(glyphs, {
      sequences,
      decomposer,
      requiredCharacters,
      minGlyphCount: MIN_GLYPH_COUNT,
    }),
  };
}
