import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderStrokes } from '../glyphs/renderStrokes';
import { renderContactSheet } from './renderContactSheet';
import { selectLowest } from './selectLowest';
import type { Composition } from './validation';

type Entry = [character: string, composition: Composition];

const RANDOM_COUNT = 500;
const WORST_COUNT = 200;
const CELLS_PER_SHEET = 100;
const SHEET_OPTIONS = { columnCount: 10, cellSize: 120 };

/** A fixed pseudo-random rank, so that two runs show the same sample. */
function getRandomRank([character]: Entry): number {
  return createHash('sha256').update(character).digest().readUInt32BE();
}

/** Writes contact sheets of a random sample, of the worst fits and of every glyph that had no guide. */
export function writeReviewSheets(
  compositions: ReadonlyMap<string, Composition>,
  outputDirectory: string,
): void {
  const entries = [...compositions];
  const guidedEntries = entries.filter(([, { guide }]) => guide !== null);
  const samples: Record<string, Entry[]> = {
    random: selectLowest(entries, RANDOM_COUNT, getRandomRank).map(({ item }) => item),
    worst: selectLowest(guidedEntries, WORST_COUNT, ([, { score }]) => -score).map(({ item }) => item),
    unguided: entries.filter(([, { guide }]) => guide === null),
  };

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, sample] of Object.entries(samples)) {
    const cells = sample.map(([label, { strokes }]) => ({ label, strokes: renderStrokes(strokes) }));
    for (let start = 0; start < cells.length; start += CELLS_PER_SHEET) {
      const sheet = renderContactSheet(cells.slice(start, start + CELLS_PER_SHEET), SHEET_OPTIONS);
      writeFileSync(path.join(outputDirectory, `${name}-${start / CELLS_PER_SHEET + 1}.png`), sheet);
    }
  }
}
