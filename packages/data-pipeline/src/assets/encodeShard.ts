import {
  parseOutlinePath,
  type Character,
  type EncodedCharacter,
  type EncodedGlyph,
  type Glyph,
  type Point,
} from '@inkgrid/core';
import { SHARD_NOTICE } from './notices';

function dropSpacesBeforeMinus(text: string): string {
  return text.replaceAll(' -', '-');
}

/** Rounds before subtracting, so that rounding errors do not add up along the outline. */
function encodeOutline(outlinePath: string): string {
  let position: Point = [0, 0];
  let subpathStart = position;
  const parts = parseOutlinePath(outlinePath).map(({ command, coordinates }, segmentIndex, segments) => {
    const rounded = coordinates.map(Math.round);
    const deltas = rounded.map((value, index) => value - position[index % 2]).join(' ');
    position = command === 'Z' ? subpathStart : [rounded[rounded.length - 2], rounded[rounded.length - 1]];
    if (command === 'M') subpathStart = position;
    // The first move stays absolute, so that the paths of several strokes can be concatenated.
    if (segmentIndex === 0) return command + deltas;
    const isRepeat = command !== 'M' && command === segments[segmentIndex - 1].command;
    return (isRepeat ? ' ' : command.toLowerCase()) + deltas;
  });
  return dropSpacesBeforeMinus(parts.join(''));
}

function encodeMedian(median: readonly Point[]): string {
  const coordinates = median.flat().map(Math.round);
  return dropSpacesBeforeMinus(
    coordinates.map((value, index) => value - (index < 2 ? 0 : coordinates[index - 2])).join(' '),
  );
}

function encodeGlyph({ origin, strokes }: Glyph): EncodedGlyph {
  return [
    origin,
    strokes.map(({ kind }) => kind),
    strokes.map(({ outlinePath }) => encodeOutline(outlinePath)),
    strokes.map(({ median }) => encodeMedian(median)),
  ];
}

function encodeCharacter({ glyph, ...fields }: Character): EncodedCharacter {
  return { ...fields, glyph: glyph && encodeGlyph(glyph) };
}

export function encodeShard(characters: readonly Character[]): string {
  const lines = [...characters.map(encodeCharacter), SHARD_NOTICE].map((item) => JSON.stringify(item));
  return `[${lines.join('\n,')}\n]`;
}
