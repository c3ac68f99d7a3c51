import type { Grid, Point } from '../geometry';
import {
  createLineMark,
  listIndices,
  roundLength,
  type LineMark,
  type Mark,
  type OutlineMark,
} from './marks';
import { LINE_STYLES, PRINT_COLORS } from './printStyle';
import { X_HEIGHT_RATIO, type Typesetter } from './typesetter';

/** Fractions of the cell size. */
const GLYPH_RATIO = 0.86;
const BAND_HEIGHT_RATIO = 0.44;
const BAND_GAP_RATIO = 0.05;
const SYLLABLE_WIDTH_RATIO = 0.9;

/** The reading of a 儿 that only colours the syllable before it. */
const ERHUA_READING = 'r';
const STANDALONE_ER_READING = 'ér';

type Segment = [Point, Point];

function listGuideSegments(grid: Grid, left: number, size: number): Segment[] {
  const [center, right, middle] = [left + size / 2, left + size, size / 2];
  const sideMidpoints: Point[] = [
    [center, 0],
    [right, middle],
    [center, size],
    [left, middle],
  ];
  const corners: Point[] = [
    [left, 0],
    [right, 0],
    [right, size],
    [left, size],
  ];
  // Every line starts at the centre, so that the dashes are symmetric and meet in a cross.
  return [...sideMidpoints, ...(grid === 'mi' ? corners : [])].map((end) => [[center, middle], end]);
}

/** A row of empty cells with its top left corner at the origin. */
export function createGridRow(grid: Grid, cellCount: number, cellSize: number): LineMark[] {
  const cellLefts = listIndices(cellCount).map((index) => index * cellSize);
  const guides = cellLefts.flatMap((left) => listGuideSegments(grid, left, cellSize));
  const dividers = cellLefts.slice(1).map((left): Segment => [
    [left, 0],
    [left, cellSize],
  ]);
  const frame = createLineMark(dividers, LINE_STYLES.frame);
  const [width, height] = [cellCount * cellSize, cellSize].map(roundLength);
  const border = `M0 0L${width} 0L${width} ${height}L0 ${height}Z`;
  return [createLineMark(guides, LINE_STYLES.guide), { ...frame, path: border + frame.path }];
}

/** A glyph centred in the cell whose top left corner is `left`, `top`. */
export function createCellGlyph(
  paths: readonly string[],
  [left, top]: Point,
  cellSize: number,
  color: string,
): OutlineMark {
  const inset = (cellSize * (1 - GLYPH_RATIO)) / 2;
  const size = cellSize * GLYPH_RATIO;
  return { type: 'outline', paths, x: left + inset, y: top + inset, width: size, height: size, color };
}

/** The height of a pinyin band together with the gap below it. */
export function getBandPitch(cellSize: number): number {
  return cellSize * (BAND_HEIGHT_RATIO + BAND_GAP_RATIO);
}

interface Syllable {
  text: string;
  firstCellIndex: number;
  cellCount: number;
}

/** 哪儿 is one syllable, nǎr, over two cells. */
function listSyllables(readings: readonly string[]): Syllable[] {
  const syllables: Syllable[] = [];
  for (const [index, text] of readings.entries()) {
    const previous = syllables.at(-1);
    if (text === ERHUA_READING && previous) {
      previous.text += text;
      previous.cellCount += 1;
    } else {
      syllables.push({
        text: text === ERHUA_READING ? STANDALONE_ER_READING : text,
        firstCellIndex: index,
        cellCount: 1,
      });
    }
  }
  return syllables;
}

/** Four ruled lines with one reading over each cell. As taught, a letter such as a fills the middle space. */
export function createPinyinBand(
  readings: readonly string[],
  [left, top]: Point,
  cellSize: number,
  typesetter: Typesetter,
): Mark[] {
  const lineGap = (cellSize * BAND_HEIGHT_RATIO) / 3;
  const rules = listIndices(4).map((index): Segment => [
    [left, top + index * lineGap],
    [left + readings.length * cellSize, top + index * lineGap],
  ]);
  const syllableMarks = listSyllables(readings).map(({ text, firstCellIndex, cellCount }) =>
    typesetter.setText(text, {
      x: left + (firstCellIndex + cellCount / 2) * cellSize,
      baseline: top + 2 * lineGap,
      fontSize: lineGap / X_HEIGHT_RATIO,
      color: PRINT_COLORS.ink,
      align: 'center',
      maxWidth: cellCount * cellSize * SYLLABLE_WIDTH_RATIO,
    }),
  );
  return [createLineMark(rules, LINE_STYLES.band), ...syllableMarks];
}
