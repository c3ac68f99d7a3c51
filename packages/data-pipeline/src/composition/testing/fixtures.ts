import { getDistance, resamplePolyline } from '@inkgrid/core';

import { Decomposer, parseIdsTable } from '../../decomposition';
import { getClassSequence } from '../../glyphs/classSequence';
import { placeSourceGlyph } from '../../glyphs/placedStroke';
import { loadSourceGlyphs } from '../../sourceGlyphs';
import { getPlacedMedian } from '../boxes';
import { createComponentIndex } from '../createComponentIndex';
import { traceOutline } from '../guides';

export const sourceGlyphs = loadSourceGlyphs();

const IDS_LINES = [
  '村\t⿰木寸',
  '柱\t⿰木主',
  '杆\t⿰木干',
  '往\t⿰彳主',
  '住\t⿰亻主',
  '付\t⿰亻寸',
  '肝\t⿰月干',
  '肘\t⿰月寸',

  '过\t⿺辶寸',
  '近\t⿺辶斤',
  '迂\t⿺辶于',
  '林\t⿰木木',
  '李\t⿱木子',
];
const COMPONENT_SEQUENCES = { 辶: '454' };

const sequences = new Map([
  ...[...sourceGlyphs].map(([character, strokes]) => [character, getClassSequence(strokes)]),
  ...Object.entries(COMPONENT_SEQUENCES),
]);

export function getTarget(character) {
  return { component: character, sequence: sequences.get(character) };
}

export function placeGlyph(character) {
  return placeSourceGlyph(character, sourceGlyphs.get(character));
}

/** An index that knows only the glyphs of `characters`. */
export function createIndex(characters, sketches = []) {
  const glyphs = new Map([...characters].map((character) => [character, sourceGlyphs.get(character)]));
  return createComponentIndex(
    new Decomposer(parseIdsTable(IDS_LINES.join('\n')), sequences),
    glyphs,
    sketches,
  );
}

/** The font's own outline of `character` serves as its guide, so that no font file is needed. */
export function createGuide(character, isSourceTypeface = true) {
  const outlinePath = sourceGlyphs
    .get(character)
    .map((stroke) => stroke.outlinePath)
    .join('');
  return { samples: traceOutline(outlinePath), isSourceTypeface };
}

/** The mean distance of each stroke from the stroke with the same index in the font's glyph. */
export function measureStrokeErrors(strokes, character) {
  const pointCount = 10;
  return sourceGlyphs.get(character).map(({ median }, strokeIndex) => {
    const points = resamplePolyline(getPlacedMedian(strokes[strokeIndex]), pointCount);
    return resamplePolyline(median, pointCount).reduce(
      (sum, point, index) => sum + getDistance(point, points[index]) / pointCount,
      0,
    );
  });
}
