import { existsSync, readFileSync } from 'node:fs';

import { BOX_SIZE, type Point } from '@inkgrid/core';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { create, type Font } from 'fontkit';

import type { Transform } from '../glyphs/transform';
import { type Sample, sampleSkeleton } from './samples';
import { thinBitmap } from './skeleton';

/** The centre lines of a font's glyph. They steer the layout; no outline of the font is copied. */
export interface Guide {
  samples: Sample[];
  /** The font is the typeface of the source glyphs, so single strokes can be fitted to it. */
  isSourceTypeface: boolean;
}

interface GuideFont {
  path: string;
  debianPackage: string;
  postscriptName?: string;
  /** From the font's em square, scaled to the 1024 box with y up, to the frame of the source glyphs. */
  transform: Transform;
  isSourceTypeface: boolean;
}

const FONT_DIRECTORY = '/usr/share/fonts/truetype';
/** Aligns the mean box of its skeletons with that of UKai's. */
const TW_KAI_TRANSFORM: Transform = { scaleX: 0.99, scaleY: -1.02, translateX: 5, translateY: 801 };
const GUIDE_FONTS: GuideFont[] = [
  {
    path: `${FONT_DIRECTORY}/arphic/ukai.ttc`,
    debianPackage: 'fonts-arphic-ukai',
    postscriptName: 'UKaiCN',
    transform: { scaleX: 1, scaleY: -1, translateX: 0, translateY: 900 },
    isSourceTypeface: true,
  },
  {
    path: `${FONT_DIRECTORY}/cns11643/TW-Kai-98_1.ttf`,
    debianPackage: 'fonts-cns11643-kai',
    transform: TW_KAI_TRANSFORM,
    isSourceTypeface: false,
  },
  {
    path: `${FONT_DIRECTORY}/cns11643/TW-Kai-Ext-B-98_1.ttf`,
    debianPackage: 'fonts-cns11643-kai',
    transform: TW_KAI_TRANSFORM,
    isSourceTypeface: false,
  },
];
const RASTER_SIZE = 192;
const PIXEL_SIZE = BOX_SIZE / RASTER_SIZE;
const MIN_INK_ALPHA = 128;

const context = createCanvas(RASTER_SIZE, RASTER_SIZE).getContext('2d');

/** Rasterises an SVG path in the 1024 box and samples its skeleton. */
export function traceOutline(outlinePath: string): Sample[] {
  context.reset();
  context.scale(1 / PIXEL_SIZE, 1 / PIXEL_SIZE);
  context.fill(new Path2D(outlinePath));
  const { data } = context.getImageData(0, 0, RASTER_SIZE, RASTER_SIZE);
  const pixels = new Uint8Array(RASTER_SIZE ** 2);
  for (let row = 1; row < RASTER_SIZE - 1; row++) {
    for (let index = row * RASTER_SIZE + 1; index < (row + 1) * RASTER_SIZE - 1; index++) {
      pixels[index] = data[index * 4 + 3] >= MIN_INK_ALPHA ? 1 : 0;
    }
  }
  const getPixelCenter = (index: number): Point => [
    ((index % RASTER_SIZE) + 0.5) * PIXEL_SIZE,
    (Math.floor(index / RASTER_SIZE) + 0.5) * PIXEL_SIZE,
  ];
  return sampleSkeleton(thinBitmap({ size: RASTER_SIZE, pixels }).map(getPixelCenter));
}

function openFont({ path, debianPackage, postscriptName }: GuideFont): Font {
  if (!existsSync(path)) throw new Error(`guide font ${path} does not exist; install ${debianPackage}`);
  return create(readFileSync(path), postscriptName) as Font;
}

function getOutlinePath(font: Font, codePoint: number, transform: Transform): string {
  const emScale = BOX_SIZE / font.unitsPerEm;
  const { scaleX, scaleY, translateX, translateY } = transform;
  return font
    .glyphForCodePoint(codePoint)
    .path.transform(scaleX * emScale, 0, 0, scaleY * emScale, translateX, translateY)
    .toSVG();
}

/** Opens the fonts. The returned function yields a guide from each font that has `character`, best first. */
export function openGuideFonts(): (character: string) => Iterable<Guide> {
  const fonts = GUIDE_FONTS.map((guideFont) => ({
    ...guideFont,
    font: openFont(guideFont),
  }));
  return function* listGuides(character) {
    const codePoint = character.codePointAt(0)!;
    for (const { font, transform, isSourceTypeface } of fonts) {
      const outlinePath = font.hasGlyphForCodePoint(codePoint)
        ? getOutlinePath(font, codePoint, transform)
        : '';
      if (outlinePath !== '') yield { samples: traceOutline(outlinePath), isSourceTypeface };
    }
  };
}
