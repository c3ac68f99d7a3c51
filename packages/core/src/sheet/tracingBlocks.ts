import type { Point } from '../geometry';
import { createCellGlyph, createGridRow, createPinyinBand, getBandPitch } from './cells';
import { listIndices, type Mark, type UnplacedBlock } from './marks';
import { CELL_SIZES, CONTENT_WIDTH, PRINT_COLORS } from './printStyle';
import type { Sheet } from './sheet';
import type { GlyphPaths, Typesetter } from './typesetter';

const ROW_GAP = 1.1;
/** The size of a stroke-order step, as a fraction of the cell size. */
const STEP_RATIO = 0.52;
/** Between the stroke-order strip and what stands on either side of it. */
const STRIP_GAP = 2;
const STROKE_COUNT_FONT_SIZE = 2.8;
const STROKE_COUNT_LIFT = 2.4;

interface BlockContext {
  sheet: Sheet;
  typesetter: Typesetter;
  cellSize: number;
  cellCount: number;
  gridRow: readonly Mark[];
}

/** Each step shows the strokes so far, with the newest emphasised. */
function createStripSteps(
  paths: readonly string[],
  left: number,
  stepSize: number,
  stepsPerLine: number,
): Mark[] {
  return paths.flatMap((path, index) => {
    const corner: Point = [
      left + (index % stepsPerLine) * stepSize,
      Math.floor(index / stepsPerLine) * stepSize,
    ];
    const currentStroke = createCellGlyph([path], corner, stepSize, PRINT_COLORS.currentStroke);
    if (index === 0) return [currentStroke];
    return [
      createCellGlyph(paths.slice(0, index), corner, stepSize, PRINT_COLORS.earlierStroke),
      currentStroke,
    ];
  });
}

/** What stands above the rows: the pinyin over the model's cell, the stroke-order strip and the stroke count. */
function createHeading(
  paths: readonly string[],
  reading: string,
  { sheet, typesetter, cellSize }: BlockContext,
): { marks: Mark[]; height: number } {
  const { leftHanded, showPinyin } = sheet;
  const stepSize = cellSize * STEP_RATIO;
  const strokeCount = sheet.labels.formatStrokeCount(paths.length);
  const pinyinWidth = showPinyin ? cellSize + STRIP_GAP : 0;
  const strokeCountWidth = typesetter.measureWidth(strokeCount, STROKE_COUNT_FONT_SIZE) + STRIP_GAP;
  const maxStepsPerLine = Math.floor((CONTENT_WIDTH - pinyinWidth - strokeCountWidth) / stepSize);
  const stepsPerLine = Math.min(paths.length, maxStepsPerLine);
  const height = Math.ceil(paths.length / stepsPerLine) * stepSize;
  // The steps read from left to right for either hand; the strip only moves next to the model.
  const stripLeft = leftHanded ? CONTENT_WIDTH - pinyinWidth - stepsPerLine * stepSize : pinyinWidth;
  const bandCorner: Point = [leftHanded ? CONTENT_WIDTH - cellSize : 0, height - getBandPitch(cellSize)];
  const marks = [
    ...(showPinyin ? createPinyinBand([reading], bandCorner, cellSize, typesetter) : []),
    ...createStripSteps(paths, stripLeft, stepSize, stepsPerLine),
    typesetter.setText(strokeCount, {
      x: leftHanded ? 0 : CONTENT_WIDTH,
      baseline: height - STROKE_COUNT_LIFT,
      fontSize: STROKE_COUNT_FONT_SIZE,
      color: PRINT_COLORS.label,
      align: leftHanded ? 'left' : 'right',
    }),
  ];
  return { marks, height };
}

/** A faint glyph in every cell of the rows at `rowTops`, except the model's cell. */
function createTracingMarks(
  paths: readonly string[],
  rowTops: readonly number[],
  modelLeft: number,
  { cellSize, cellCount }: BlockContext,
): Mark[] {
  const glyph = [createCellGlyph(paths, [0, 0], cellSize, PRINT_COLORS.tracing)];
  const cellOffsets = listIndices(cellCount).map((index): Point => [index * cellSize, 0]);
  const repeatRow = (offsets: Point[], tops: readonly number[]): Mark => ({
    type: 'repeat',
    marks: [{ type: 'repeat', marks: glyph, offsets }],
    offsets: tops.map((top) => [0, top]),
  });
  const firstRowOffsets = cellOffsets.filter(([left]) => left !== modelLeft);
  const firstRow = repeatRow(firstRowOffsets, rowTops.slice(0, 1));
  return rowTops.length > 1 ? [firstRow, repeatRow(cellOffsets, rowTops.slice(1))] : [firstRow];
}

function createBlock(
  code: string,
  reading: string,
  paths: readonly string[],
  context: BlockContext,
): UnplacedBlock {
  const { sheet, cellSize, gridRow } = context;
  const heading = createHeading(paths, reading, context);
  const rowTops = listIndices(sheet.traceRows + 1).map(
    (index) => heading.height + index * (cellSize + ROW_GAP),
  );
  const modelLeft = sheet.leftHanded ? CONTENT_WIDTH - cellSize : 0;
  const hasTracing = sheet.modelStyle === 'faint' && sheet.traceRows > 0;
  return {
    text: code,
    width: CONTENT_WIDTH,
    height: rowTops[sheet.traceRows] + cellSize,
    marks: [
      ...heading.marks,
      // Tracing goes under the grid, so that the guide lines show where a stroke crosses them.
      ...(hasTracing ? createTracingMarks(paths, rowTops.slice(0, -1), modelLeft, context) : []),
      { type: 'repeat', marks: gridRow, offsets: rowTops.map((top) => [0, top]) },
      createCellGlyph(paths, [modelLeft, rowTops[0]], cellSize, PRINT_COLORS.ink),
    ],
  };
}

/** One block for each character of `sheet.words` that has an entry in `glyphPaths`. */
export function createTracingBlocks(
  sheet: Sheet,
  glyphPaths: GlyphPaths,
  typesetter: Typesetter,
): UnplacedBlock[] {
  const cellSize = CELL_SIZES[sheet.cellSize];
  const cellCount = CONTENT_WIDTH / cellSize;
  const context = {
    sheet,
    typesetter,
    cellSize,
    cellCount,
    gridRow: createGridRow(sheet.grid, cellCount, cellSize),
  };
  return sheet.words.flatMap(({ text, pinyin }) =>
    Array.from(text).flatMap((code, index) => {
      const paths = glyphPaths.get(code);
      return paths ? createBlock(code, pinyin[index], paths, context) : [];
    }),
  );
}
