import { parsePoint } from '../glyphs/parsePoint';
import { listPackageCharacters, type PackageStroke, readPackageGlyph } from './packageGlyphs';
import { readTableCharacters, readTableRows } from '../tableFile';

const REVERSE_MEDIAN = 'reverse';

function repairStroke(stroke: PackageStroke, median: string, outlinePath?: string): PackageStroke {
  return {
    ...stroke,
    median: median === REVERSE_MEDIAN ? stroke.median.toReversed() : median.split(' ').map(parsePoint),
    outlinePath: outlinePath ?? stroke.outlinePath,
  };
}

/** Reads hanzi-writer-data and applies the tables of exclusions, stroke repairs and stroke orders. */
export function loadCorrectedGlyphs(): Map<string, PackageStroke[]> {
  const excludedCharacters = readTableCharacters('excludedGlyphs.tsv');
  const glyphs = new Map(
    listPackageCharacters()
      .filter((character) => !excludedCharacters.has(character))
      .map((character) => [character, readPackageGlyph(character)]),
  );
  const getStrokes = (character: string): PackageStroke[] => {
    const strokes = glyphs.get(character);
    if (!strokes) throw new Error(`character ${character} has a correction but no source glyph`);
    return strokes;
  };

  // Repairs are addressed by package stroke number, so they must precede the reordering.
  for (const [character, strokeNumber, median, outlinePath] of readTableRows('strokeRepairs.tsv')) {
    const strokes = getStrokes(character);
    const index = Number(strokeNumber) - 1;
    strokes[index] = repairStroke(strokes[index], median, outlinePath);
  }
  for (const [character, strokeNumbers] of readTableRows('strokeOrders.tsv')) {
    const strokes = getStrokes(character);
    glyphs.set(
      character,
      strokeNumbers.split(' ').map((strokeNumber) => strokes[Number(strokeNumber) - 1]),
    );
  }
  return glyphs;
}
