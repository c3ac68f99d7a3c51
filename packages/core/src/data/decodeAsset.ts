import type { Point } from '../geometry';
import type { AssetEnvelope, EncodedCharacter, EncodedGlyph } from './assetFormat';
import type { Character, Glyph } from './character';
import { parseNumbers } from './outlinePath';

export class DamagedAssetError extends Error {
  override name = 'DamagedAssetError';

  constructor(assetName: string, cause: unknown) {
    super(`Asset ${assetName} is damaged: ${String(cause)}`, { cause });
  }
}

export function decodeEnvelope<Content>(assetName: string, text: string): Content {
  try {
    const { name, content } = JSON.parse(text) as AssetEnvelope<Content>;
    if (name !== assetName) throw new Error(`expected name ${assetName}, found ${name}`);
    return content;
  } catch (cause) {
    throw new DamagedAssetError(assetName, cause);
  }
}

/** A shard is a JSON array with one record a line, so that opening a character parses only its own record. */
export function splitShard(assetName: string, text: string): string[] {
  const lines = text.split('\n');
  if (lines.pop() !== ']') throw new DamagedAssetError(assetName, 'the closing bracket is missing');
  return lines;
}

function decodeMedian(text: string): Point[] {
  const deltas = parseNumbers(text);
  const median: Point[] = [];
  for (let index = 0, x = 0, y = 0; index < deltas.length; index += 2) {
    x += deltas[index];
    y += deltas[index + 1];
    median.push([x, y]);
  }
  return median;
}

function decodeGlyph([origin, kinds, outlinePaths, medians]: EncodedGlyph): Glyph {
  const strokes = kinds.map((kind, index) => ({
    kind,
    outlinePath: outlinePaths[index],
    median: decodeMedian(medians[index]),
  }));
  return { origin, strokes };
}

/** `line` starts with the array's opening bracket or with a comma. */
export function decodeCharacter(assetName: string, line: string, expectedCode: string): Character {
  try {
    const record = JSON.parse(line.slice(1)) as EncodedCharacter;
    if (record.code !== expectedCode) throw new Error(`expected code ${expectedCode}, found ${record.code}`);
    return { ...record, glyph: record.glyph === null ? null : decodeGlyph(record.glyph) };
  } catch (cause) {
    throw new DamagedAssetError(assetName, cause);
  }
}
