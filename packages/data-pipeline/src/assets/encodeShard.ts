import {
  parseOutlinePath,
  type Character,
  type EncodedCharacter,
  type EncodedStroke,
  type Point,
  type Stroke,
} from '@inkgrid/core';

/** Rounds before subtracting, so that rounding errors do not add up along the outline. */
function encodeOutline(outlinePath: string): string {
  let relativePath = '';
  let position: Point = [0, 0];
  let subpathStart = position;
  for (const { command, coordinates } of parseOutlinePath(outlinePath)) {
    const rounded = coordinates.map(Math.round);
    const deltas = rounded.map((value, index) => value - position[index % 2]);
    relativePath += (relativePath === '' ? command : command.toLowerCase()) + deltas.join(' ');
    position = command === 'Z' ? subpathStart : [rounded[rounded.length - 2], rounded[rounded.length - 1]];
    if (command === 'M') subpathStart = position;
  }
  return relativePath.replaceAll(' -', '-');
}

function encodeMedian(median: readonly Point[]): number[] {
  const coordinates = median.flat().map(Math.round);
  return coordinates.map((value, index) => value - (coordinates[index - 2] ?? 0));
}

function encodeStroke({ kind, outlinePath, median }: Stroke): EncodedStroke {
  return [kind, encodeOutline(outlinePath), encodeMedian(median)];
}

function encodeCharacter({ glyph, ...fields }: Character): EncodedCharacter {
  return { ...fields, glyph: glyph && { origin: glyph.origin, strokes: glyph.strokes.map(encodeStroke) } };
}

export function encodeShard(characters: readonly Character[]): string {
  const records = characters.map((character) => JSON.stringify(encodeCharacter(character)));
  return `[${records.join('\n,')}\n]`;
}
