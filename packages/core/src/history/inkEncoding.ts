import { simplifyPolyline, type TimedPoint } from '../geometry';

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** A digit holds a value below `RADIX`, plus `RADIX` when another digit of the same number follows. */
const RADIX = 32;
/** The stored resolution of x and y, in box units, and of time, in milliseconds. */
const RESOLUTIONS = [2, 2, 10] as const;
/** In box units: about one display point on a phone's canvas. */
const SIMPLIFICATION_TOLERANCE = 3;
/** Bounds the size of a stroke that wanders, by loosening its tolerance. */
const MAX_VERTEX_COUNT = 32;

function encodeInteger(value: number): string {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (remainder >= RADIX) {
    text += DIGITS[RADIX + (remainder % RADIX)];
    remainder = Math.floor(remainder / RADIX);
  }
  return text + DIGITS[remainder];
}

function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let unsignedValue = 0;
  let weight = 1;
  for (const character of text) {
    const digit = DIGITS.indexOf(character);
    unsignedValue += (digit % RADIX) * weight;
    weight *= RADIX;
    if (digit >= RADIX) continue;
    values.push(unsignedValue % 2 === 0 ? unsignedValue / 2 : -(unsignedValue + 1) / 2);
    unsignedValue = 0;
    weight = 1;
  }
  return values;
}

function simplifyInk(points: readonly TimedPoint[], tolerance: number): TimedPoint[] {
  const vertices = simplifyPolyline(points, tolerance);
  return vertices.length <= MAX_VERTEX_COUNT ? vertices : simplifyInk(points, tolerance * 2);
}

/** Simplifies one stroke's ink and writes each vertex as its difference from the previous one. */
export function encodeInk(points: readonly TimedPoint[]): string {
  const previous = [0, 0, 0];
  let text = '';
  for (const vertex of simplifyInk(points, SIMPLIFICATION_TOLERANCE)) {
    for (let axis = 0; axis < RESOLUTIONS.length; axis++) {
      const value = Math.round(vertex[axis] / RESOLUTIONS[axis]);
      text += encodeInteger(value - previous[axis]);
      previous[axis] = value;
    }
  }
  return text;
}

export function decodeInk(text: string): TimedPoint[] {
  const deltas = decodeIntegers(text);
  const points: TimedPoint[] = [];
  let [x, y, time] = [0, 0, 0];
  for (let index = 0; index + 2 < deltas.length; index += 3) {
    x += deltas[index] * RESOLUTIONS[0];
    y += deltas[index + 1] * RESOLUTIONS[1];
    time += deltas[index + 2] * RESOLUTIONS[2];
    points.push([x, y, time]);
  }
  return points;
}
