import { BOX_SIZE, type Stroke } from '@inkgrid/core';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

interface ContactSheetCell {
  label: string;
  strokes: readonly Pick<Stroke, 'outlinePath'>[];
}

interface ContactSheetOptions {
  columnCount: number;
  /** Side of one glyph, in pixels. */
  cellSize: number;
}

const COLORS = { background: '#ffffff', border: '#dddddd', glyph: '#111111', label: '#0030a0' };
const LABEL_SIZE = 13;
const LABEL_HEIGHT = 16;
const LABEL_MARGIN = 2;

function drawCell(context: SKRSContext2D, { label, strokes }: ContactSheetCell, cellSize: number): void {
  context.strokeStyle = COLORS.border;
  context.strokeRect(0, 0, cellSize, cellSize);
  context.fillStyle = COLORS.label;
  context.fillText(label, LABEL_MARGIN, cellSize + LABEL_SIZE);
  context.scale(cellSize / BOX_SIZE, cellSize / BOX_SIZE);
  context.fillStyle = COLORS.glyph;
  for (const { outlinePath } of strokes) context.fill(new Path2D(outlinePath));
}

/** Draws the cells in rows and returns the PNG bytes. */
export function renderContactSheet(
  cells: readonly ContactSheetCell[],
  { columnCount, cellSize }: ContactSheetOptions,
): Buffer {
  const rowHeight = cellSize + LABEL_HEIGHT;
  const canvas = createCanvas(columnCount * cellSize, Math.ceil(cells.length / columnCount) * rowHeight);
  const context = canvas.getContext('2d');
  context.fillStyle = COLORS.background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.font = `${LABEL_SIZE}px "Noto Sans CJK SC", sans-serif`;
  cells.forEach((cell, index) => {
    context.resetTransform();
    context.translate((index % columnCount) * cellSize, Math.floor(index / columnCount) * rowHeight);
    drawCell(context, cell, cellSize);
  });
  return canvas.toBuffer('image/png');
}
