import type { CharacterLibrary } from '../data';
import { countCharacters, extractHanCharacters } from '../text';
import type { Mark, SheetBlock, SheetLayout } from './marks';
import { createFieldMarks, createPageNumberMark, createTitleMark } from './pageMarks';
import { paginateBlocks, type BlockGaps } from './paginateBlocks';
import { MAX_SHEET_CHARACTER_COUNT, MAX_SHEET_WORD_LENGTH, MAX_TRACE_ROW_COUNT, type Sheet } from './sheet';
import { createTracingBlocks } from './tracingBlocks';
import { createTypesetter, type GlyphPaths, type SheetFont, type Typesetter } from './typesetter';
import { createWordBlock } from './wordBlocks';

/** Six blocks with one tracing row fill a page. */
const TRACING_GAPS: BlockGaps = { horizontal: 0, vertical: 3.1 };
/** Two-character words fill a line exactly: five in standard cells, four in large ones. */
const WORD_GAPS: Record<Sheet['cellSize'], BlockGaps> = {
  standard: { horizontal: 7.5, vertical: 5.5 },
  large: { horizontal: 20 / 3, vertical: 6.5 },
};

interface Section {
  header: readonly Mark[];
  pageBlocks: readonly SheetBlock[][];
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} is ${value}, expected an integer from ${min} to ${max}`);
  }
}

function assertWithinLimits({ kind, traceRows, words }: Sheet): void {
  const wordLengths = words.map(({ text }) => countCharacters(text));
  const characterCount = wordLengths.reduce((total, length) => total + length, 0);
  assertInRange('characterCount', characterCount, 1, MAX_SHEET_CHARACTER_COUNT);
  assertInRange('traceRows', traceRows, 0, MAX_TRACE_ROW_COUNT);
  if (kind === 'words') assertInRange('wordLength', Math.max(...wordLengths), 1, MAX_SHEET_WORD_LENGTH);
}

async function loadGlyphPaths(
  { title, words, labels }: Sheet,
  library: CharacterLibrary,
): Promise<GlyphPaths> {
  const labelTexts = [...labels.headerFields, labels.answerSuffix, labels.formatStrokeCount(1)];
  const codes = new Set(
    extractHanCharacters([title, ...labelTexts, ...words.map(({ text }) => text)].join('')),
  );
  const characters = await Promise.all([...codes].map(library.loadCharacter));
  return new Map(
    characters.flatMap((character) =>
      character?.glyph
        ? [[character.code, character.glyph.strokes.map(({ outlinePath }) => outlinePath)]]
        : [],
    ),
  );
}

function createSections(sheet: Sheet, glyphPaths: GlyphPaths, typesetter: Typesetter): Section[] {
  const { title, labels, words, cellSize } = sheet;
  const header = [
    createTitleMark(title, '', typesetter),
    ...createFieldMarks(labels.headerFields, typesetter),
  ];
  if (sheet.kind === 'tracing') {
    return [
      {
        header,
        pageBlocks: paginateBlocks(createTracingBlocks(sheet, glyphPaths, typesetter), TRACING_GAPS),
      },
    ];
  }
  const paginateWords = (answerPaths: GlyphPaths): SheetBlock[][] =>
    paginateBlocks(
      words.map((word) => createWordBlock(word, sheet, answerPaths, typesetter)),
      WORD_GAPS[cellSize],
    );
  const questions = { header, pageBlocks: paginateWords(new Map()) };
  if (!sheet.includeAnswers) return [questions];
  const answerHeader = [createTitleMark(title, labels.answerSuffix, typesetter)];
  return [questions, { header: answerHeader, pageBlocks: paginateWords(glyphPaths) }];
}

/**
 * Lays `sheet` out on A4 pages, for both the preview and the PDF. A tracing sheet leaves out each character
 * without stroke data. Rejects with a RangeError when `sheet` is outside the limits in `sheet.ts`.
 */
export async function loadSheetLayout(
  sheet: Sheet,
  library: CharacterLibrary,
  font: SheetFont,
): Promise<SheetLayout> {
  assertWithinLimits(sheet);
  const title = sheet.title
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const glyphPaths = await loadGlyphPaths(sheet, library);
  const typesetter = createTypesetter(font, glyphPaths);
  // Answer pages have their own numbering, because a teacher hands out only the questions.
  const pages = createSections({ ...sheet, title }, glyphPaths, typesetter).flatMap(
    ({ header, pageBlocks }) =>
      pageBlocks.map((blocks, pageIndex) => ({
        marks: [
          { type: 'repeat', marks: header, offsets: [[0, 0]] } satisfies Mark,
          createPageNumberMark(pageIndex, pageBlocks.length, typesetter),
        ],
        blocks,
      })),
  );
  return { title, pages, omittedTitleParts: typesetter.listOmittedParts(title) };
}
