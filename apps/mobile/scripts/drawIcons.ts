/** Draws the app icons and the splash image from the app's own glyph of 墨. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BOX_SIZE } from '@inkgrid/core';
import { openBuiltLibrary } from '@inkgrid/data-pipeline';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { colors } from '../src/theme/tokens';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const IMAGE_SIZE = 1024;
const GRID_LINE_OPACITY = 0.45;
/** Leaves a margin inside the frame, as a character in an exercise book does. */
const GLYPH_SCALE = 0.94;
/** Kai's thin strokes would vanish at launcher size. */
const GLYPH_EXTRA_WEIGHT = 12;

interface IconStyle {
  /** The side of the grid, as a fraction of the image. */
  gridScale: number;
  backgroundColor?: string;
  /** Android tints a themed icon by its alpha channel, so the paper must be transparent. */
  isMonochrome?: boolean;
}

/** Android masks an adaptive icon to a circle of 72/108 of its side, and the splash image likewise. */
const ADAPTIVE_GRID_SCALE = 0.44;
const ICON_STYLES: Record<string, IconStyle> = {
  icon: { gridScale: 0.74, backgroundColor: colors.page },
  adaptiveIcon: { gridScale: ADAPTIVE_GRID_SCALE },
  monochromeIcon: { gridScale: ADAPTIVE_GRID_SCALE, isMonochrome: true },
  splash: { gridScale: 0.94 },
};

function drawGrid(context: SKRSContext2D, isMonochrome: boolean): void {
  const frame = new Path2D();
  frame.roundRect(0, 0, BOX_SIZE, BOX_SIZE, 56);
  context.fillStyle = colors.paper;
  if (!isMonochrome) context.fill(frame);
  context.strokeStyle = colors.accent;
  context.lineWidth = 44;
  context.stroke(frame);

  context.save();
  context.clip(frame);
  context.globalAlpha = GRID_LINE_OPACITY;
  context.lineWidth = 12;
  context.setLineDash([44, 30]);
  const center = BOX_SIZE / 2;
  for (const x of [0, center, BOX_SIZE]) {
    for (const y of [0, center, BOX_SIZE]) context.stroke(new Path2D(`M${center} ${center}L${x} ${y}`));
  }
  context.restore();
}

function scaleAboutCenter(context: SKRSContext2D, scale: number): void {
  const margin = (BOX_SIZE * (1 - scale)) / 2;
  context.transform(scale, 0, 0, scale, margin, margin);
}

function drawGlyph(context: SKRSContext2D, glyphPath: Path2D): void {
  scaleAboutCenter(context, GLYPH_SCALE);
  context.fillStyle = colors.text;
  context.strokeStyle = colors.text;
  context.lineWidth = GLYPH_EXTRA_WEIGHT;
  context.lineJoin = 'round';
  context.fill(glyphPath);
  context.stroke(glyphPath);
}

function drawIcon(
  glyphPath: Path2D,
  { gridScale, backgroundColor, isMonochrome = false }: IconStyle,
): Buffer {
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext('2d');
  if (backgroundColor) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  }
  context.scale(IMAGE_SIZE / BOX_SIZE, IMAGE_SIZE / BOX_SIZE);
  scaleAboutCenter(context, gridScale);
  drawGrid(context, isMonochrome);
  drawGlyph(context, glyphPath);
  return canvas.toBuffer('image/png');
}

async function writeIcons(): Promise<void> {
  const character = await openBuiltLibrary().loadCharacter('墨');
  const glyphPath = new Path2D(character!.glyph!.strokes.map(({ outlinePath }) => outlinePath).join(''));
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), drawIcon(glyphPath, style));
  }
}

void writeIcons();
