import type { ComponentTree } from '../decomposition';

export type Axis = 'horizontal' | 'vertical';

export const OVERLAY_OPERATOR = '⿻';
const AXES: Record<string, Axis> = {
  '⿰': 'horizontal',
  '⿲': 'horizontal',
  '⿱': 'vertical',
  '⿳': 'vertical',
};

/** Undefined for an enclosure, an overlay and an undivided component. */
export function getAxis({ operator }: ComponentTree): Axis | undefined {
  return AXES[operator ?? ''];
}

export function isEnclosure(tree: ComponentTree): boolean {
  return tree.operator !== null && tree.operator !== OVERLAY_OPERATOR && getAxis(tree) === undefined;
}

export function isSingleStroke({ sequence }: { sequence: string }): boolean {
  return sequence.length === 1;
}
