import type { Word } from '../data';
import { createCellGlyph, createGridRow, createPinyinBand, getBandPitch } from './cells';
import type { UnplacedBlock } from './marks';
import { CELL_SIZES, CONTENT_WIDTH, PRINT_COLORS } from './printStyle';
import type { Sheet } from './sheet';
import type { GlyphPaths, Typesetter } from './typesetter';

/** Pinyin over one cell for each character. A cell is empty unless `answerPaths` has its character. */
export function createWordBlock(
  { text, pinyin }: Word,
  sheet: Sheet,
  answerPaths: GlyphPaths,
  typesetter: Typesetter,
): UnplacedBlock {
  const codes = Array.from(text);
  // A word too long for a row of large cells gets smaller cells rather than a line break.
  const cellSize = Math.min(CELL_SIZES[sheet.cellSize], CONTENT_WIDTH / codes.length);
  const rowTop = getBandPitch(cellSize);
  const answers = codes.flatMap((code, index) => {
    const paths = answerPaths.get(code);
    return paths ? createCellGlyph(paths, [index * cellSize, rowTop], cellSize, PRINT_COLORS.ink) : [];
  });
  return {
    text,
    width: codes.length * cellSize,
    height: rowTop + cellSize,
    marks: [
      ...createPinyinBand(pinyin, [0, 0], cellSize, typesetter),
      { type: 'repeat', marks: createGridRow(sheet.grid, codes.length, cellSize), offsets: [[0, rowTop]] },
      ...answers,
    ],
  };
}
