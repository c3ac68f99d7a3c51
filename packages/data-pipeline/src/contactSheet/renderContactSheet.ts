import { BOX_SIZE, type Stroke } from '@inkgrid/core';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

export interface ContactSheetCell {
  label: string;
  strokes: readonly Omit<Stroke, 'kind'>[];
  /** Printed under the label, such as the stroke names. */
  caption?: string;
  /** When given, these strokes are red and the others grey. */
  highlightedIndices?: readonly number[];
}

export interface ContactSheetOptions {
  columnCount?: number;
  /** Side of one glyph, in pixels. */
  cellSize?: number;
  /** `colored` gives each stroke its own colour; `numbered` adds its median and its number. */
  style?: 'plain' | 'colored' | 'numbered';
}

type SheetStyle = NonNullable<ContactSheetOptions['style']>;

const FONT_FAMILY = '"Noto Sans CJK SC", sans-serif';
const TEXT_SIZE = 13;
const TEXT_LINE_HEIGHT = 16;
const NUMBER_SIZE = 15;
/** Successive multiples of the golden angle give consecutive strokes distant hues. */
const HUE_STEP = 137.5;

function getStrokeColor(cell: ContactSheetCell, strokeIndex: number, style: SheetStyle): string {
  if (cell.highlightedIndices) {
    return cell.highlightedIndices.includes(strokeIndex) ? '#e01010' : '#bbbbbb';
  }
  if (style === 'plain') return '#111111';
  const lightness = style === 'numbered' ? 72 : 42;
  return `hsl(${Math.round(strokeIndex * HUE_STEP) % 360}, 75%, ${lightness}%)`;
}

function drawStrokeNumbers(context: SKRSContext2D, cell: ContactSheetCell, scale: number): void {
  context.strokeStyle = '#00000055';
  context.lineWidth = 1 / scale;
  for (const { median } of cell.strokes) context.stroke(new Path2D(`M${median.join('L')}`));

  context.font = `bold ${NUMBER_SIZE / scale}px ${FONT_FAMILY}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = '#000000';
  cell.strokes.forEach(({ median }, index) => context.fillText(`${index + 1}`, ...median[0]));
}

function drawGlyph(
  context: SKRSContext2D,
  cell: ContactSheetCell,
  cellSize: number,
  style: SheetStyle,
): void {
  const scale = cellSize / BOX_SIZE;
  context.save();
  context.strokeStyle = '#dddddd';
  context.strokeRect(0, 0, cellSize, cellSize);
  context.scale(scale, scale);
  cell.strokes.forEach(({ outlinePath }, index) => {
    context.fillStyle = getStrokeColor(cell, index, style);
    context.fill(new Path2D(outlinePath));
  });
  if (style === 'numbered') drawStrokeNumbers(context, cell, scale);
  context.restore();
}

/** Draws the cells in rows and returns the PNG bytes. */
export function renderContactSheet(
  cells: readonly ContactSheetCell[],
  { columnCount = 10, cellSize = 150, style = 'plain' }: ContactSheetOptions = {},
): Buffer {
  const textLineCount = cells.some((cell) => cell.caption) ? 2 : 1;
  const rowHeight = cellSize + textLineCount * TEXT_LINE_HEIGHT;
  const rowCount = Math.ceil(cells.length / columnCount);
  const canvas = createCanvas(columnCount * cellSize, rowCount * rowHeight);
  const context = canvas.getContext('2d');
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#0030a0';
  context.font = `${TEXT_SIZE}px ${FONT_FAMILY}`;

  cells.forEach((cell, index) => {
    context.resetTransform();
    context.translate((index % columnCount) * cellSize, Math.floor(index / columnCount) * rowHeight);
    drawGlyph(context, cell, cellSize, style);
    [cell.label, cell.caption ?? ''].forEach((text, lineIndex) =>
      context.fillText(text, 2, cellSize + TEXT_SIZE + lineIndex * TEXT_LINE_HEIGHT, cellSize - 4),
    );
  });
  return canvas.toBuffer('image/png');
}
