import type { Point } from '../geometry';

/** Filled outlines. Their 1024 box is scaled to `width` by `height`, with its top left corner at `x`, `y`. */
export interface OutlineMark {
  type: 'outline';
  paths: readonly string[];
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

export interface LineStyle {
  color: string;
  lineWidth: number;
  /** The length of each dash and each gap. A line without it is solid. */
  dashLength?: number;
}

export interface LineMark extends LineStyle {
  type: 'line';
  /** SVG path with absolute M, L and Z commands. */
  path: string;
}

export interface TextMark {
  type: 'text';
  text: string;
  letters: readonly OutlineMark[];
}

/** Draws `marks` once at each offset. A PDF stores each distinct `marks` array once. */
export interface RepeatMark {
  type: 'repeat';
  marks: readonly Mark[];
  offsets: readonly Point[];
}

/** Lengths are in millimetres, with y down. Colours are `#RRGGBB`. */
export type Mark = OutlineMark | LineMark | TextMark | RepeatMark;

/** One character's rows, or one word. Its marks are relative to `x`, `y`. */
export interface SheetBlock {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  marks: readonly Mark[];
}

export type UnplacedBlock = Omit<SheetBlock, 'x' | 'y'>;

export interface SheetPage {
  /** The header and the page number. */
  marks: readonly Mark[];
  blocks: readonly SheetBlock[];
}

export interface SheetLayout {
  title: string;
  pages: readonly SheetPage[];
  /** The distinct parts of the title that have no outline and are left out, such as emoji. */
  omittedTitleParts: readonly string[];
}

/** Rounds to 0.01, which keeps paths short and is finer than any printer. */
export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function createLineMark(segments: readonly (readonly [Point, Point])[], style: LineStyle): LineMark {
  const formatPoint = (point: Point): string => point.map(roundLength).join(' ');
  const path = segments.map(([start, end]) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
  return { type: 'line', path, ...style };
}

/** `[0, 1, …, count - 1]`. */
export function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
