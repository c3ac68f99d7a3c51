import { type ComponentTree, getAxis, OVERLAY_OPERATOR } from '../decomposition';

export function isEnclosure(tree: ComponentTree): boolean {
  return tree.operator !== null && tree.operator !== OVERLAY_OPERATOR && getAxis(tree) === undefined;
}

export function isSingleStroke({ sequence }: { sequence: string }): boolean {
  return sequence.length === 1;
}
