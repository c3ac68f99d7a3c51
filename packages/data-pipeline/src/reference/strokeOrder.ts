import { readFileSync } from 'node:fs';
import path from 'node:path';

const DIGIT_SEQUENCE = /^[1-5]+$/;

/**
 * Maps each character to the national standard's stroke classes, one digit a stroke.
 * Where order.tsv lists a second sequence for the GB glyph, that sequence is used.
 */
export function readStrokeOrder(referenceDirectory: string): Map<string, string> {
  const text = readFileSync(path.join(referenceDirectory, 'stroke-order', 'order.tsv'), 'utf8');
  return new Map(
    text
      .split(/\r?\n/)
      .filter((line) => line !== '')
      .map((line) => {
        const [, character, , , sequence, gbSequence = ''] = line.split('\t');
        return [character, DIGIT_SEQUENCE.test(gbSequence) ? gbSequence : sequence];
      }),
  );
}
