import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Point, Stroke } from '@inkgrid/core';
import { compareCodePoints } from '../collections';

/** A stroke without its name. `packageIndex` is its zero-based index in hanzi-writer-data. */
export type PackageStroke = Omit<Stroke, 'kind'> & { packageIndex: number };

interface PackageFile {
  strokes: string[];
  medians: Point[][];
}

/** hanzi-writer-data has y up, with the top of the box at y = 900. */
const PACKAGE_TOP = 900;
const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const GLYPH_FILE_NAME = /^\p{Unified_Ideograph}\.json$/u;

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('hanzi-writer-data/package.json'),
);

function convertPoint([x, y]: Point): Point {
  return [Math.round(x), Math.round(PACKAGE_TOP - y)];
}

function convertOutline(outlinePath: string): string {
  return outlinePath.replace(COORDINATE_PAIR, (_, x: string, y: string) =>
    convertPoint([Number(x), Number(y)]).join(' '),
  );
}

/** Lists the unified ideographs of hanzi-writer-data in code point order. */
export function listPackageCharacters(): string[] {
  return readdirSync(packageDirectory)
    .filter((fileName) => GLYPH_FILE_NAME.test(fileName))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort(compareCodePoints);
}

/** Reads a glyph in the package's stroke order, converted to the 1024 box with y down. */
export function readPackageGlyph(character: string): PackageStroke[] {
  const text = readFileSync(path.join(packageDirectory, `${character}.json`), 'utf8');
  const { strokes, medians } = JSON.parse(text) as PackageFile;
  return strokes.map((outlinePath, packageIndex) => ({
    outlinePath: convertOutline(outlinePath),
    median: medians[packageIndex].map(convertPoint),
    packageIndex,
  }));
}
