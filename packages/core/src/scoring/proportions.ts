import type { CharacterAnalysis, Component } from '../data';
import { BOX_SIZE, getBoundingBox } from '../geometry';
import type { ModelStrokes, Polylines } from './writtenCharacter';

/** Components whose shares are within this ratio look equal. */
const MAX_EQUAL_RATIO = 1.25;
/** The median of a lone stroke, such as the right side of 引, has no width, but the stroke takes up room. */
const MIN_SPAN_SIZE = 0.12 * BOX_SIZE;

export type Layout = Pick<CharacterAnalysis, 'structure' | 'components'>;

export type Axis = 'horizontal' | 'vertical';

export interface Proportions {
  /** `horizontal` compares widths, and `vertical` heights. */
  axis: Axis;
  /** Which part is largest: `lastLarger` is 左窄右宽 on the horizontal axis and 上短下长 on the vertical. */
  balance: 'equal' | 'firstLarger' | 'middleLarger' | 'lastLarger';
  /** From left to right or top to bottom. The shares sum to 1. */
  parts: readonly { componentIndex: number; share: number }[];
}

/** A component's extent along an axis. */
export interface Span {
  center: number;
  size: number;
  /** `size` as a fraction of the sum of all the components' sizes. */
  share: number;
}

/** The axis along which the components follow one another, or null if they do not. */
export function getLayoutAxis({ structure, components }: Layout): Axis | null {
  if (components.length < 2 || components.some(({ strokeIndices }) => strokeIndices.length === 0))
    return null;
  if (structure === 'left-right') return 'horizontal';
  return structure === 'top-bottom' ? 'vertical' : null;
}

export function measureSpans(polylines: Polylines, components: readonly Component[], axis: Axis): Span[] {
  const spans = components.map(({ strokeIndices }) => {
    const box = getBoundingBox(strokeIndices.flatMap((index) => polylines[index]));
    const [start, end] = axis === 'horizontal' ? [box.left, box.right] : [box.top, box.bottom];
    return { center: (start + end) / 2, size: Math.max(MIN_SPAN_SIZE, end - start) };
  });
  const totalSize = spans.reduce((sum, span) => sum + span.size, 0);
  return spans.map((span) => ({ ...span, share: span.size / totalSize }));
}

/** The indices of `spans`, from left to right or top to bottom. */
export function sortSpanIndices(spans: readonly Span[]): number[] {
  return spans.map((_, index) => index).sort((first, second) => spans[first].center - spans[second].center);
}

function getBalance(shares: readonly number[]): Proportions['balance'] {
  const maxShare = Math.max(...shares);
  if (maxShare <= MAX_EQUAL_RATIO * Math.min(...shares)) return 'equal';
  if (shares[0] === maxShare) return 'firstLarger';
  return shares[shares.length - 1] === maxShare ? 'lastLarger' : 'middleLarger';
}

/** The model's own proportions; null unless `layout` is left-right or top-bottom. */
export function describeProportions(strokes: ModelStrokes, layout: Layout): Proportions | null {
  const axis = getLayoutAxis(layout);
  if (!axis) return null;
  const medians = strokes.map((stroke) => stroke.median);
  const spans = measureSpans(medians, layout.components, axis);
  const parts = sortSpanIndices(spans).map((index) => ({ componentIndex: index, share: spans[index].share }));
  return { axis, balance: getBalance(parts.map((part) => part.share)), parts };
}
