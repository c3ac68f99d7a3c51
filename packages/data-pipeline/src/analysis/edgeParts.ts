import { type ComponentTree, getAxis } from '../decomposition';
import { isEnclosure } from './componentTree';

type Side = 'left' | 'right' | 'top' | 'bottom';

/** A part on the edge of a character. */
export interface EdgePart {
  tree: ComponentTree;
  /** The sides of the part that face another part. */
  coveredSides: readonly Side[];
}

const ALL_SIDES: readonly Side[] = ['left', 'right', 'top', 'bottom'];
/** The sides through which the contents of an enclosure reach its edge. A full enclosure has none. */
const OPEN_SIDES: Record<string, Side[]> = {
  '⿵': ['bottom'],
  '⿶': ['top'],
  '⿷': ['right'],
  '⿸': ['right', 'bottom'],
  '⿹': ['left', 'bottom'],
  '⿺': ['top', 'right'],
};

function listEnclosureParts({ tree, coveredSides }: EdgePart): EdgePart[] {
  const [outer, inner] = tree.children;
  const isInnerExposed = OPEN_SIDES[tree.operator ?? '']?.every((side) => !coveredSides.includes(side));
  const outerPart = { tree: outer, coveredSides };
  return isInnerExposed ? [outerPart, { tree: inner, coveredSides: ALL_SIDES }] : [outerPart];
}

/** The children of `part` that are not in the middle of the character: left, top or outer first. */
export function listEdgeParts(part: EdgePart): EdgePart[] {
  const { tree, coveredSides } = part;
  const axis = getAxis(tree);
  if (axis === undefined) return isEnclosure(tree) ? listEnclosureParts(part) : [];
  const [start, end]: Side[] = axis === 'horizontal' ? ['left', 'right'] : ['top', 'bottom'];
  return [
    { child: tree.children[0], outerSide: start, innerSide: end },
    { child: tree.children[tree.children.length - 1], outerSide: end, innerSide: start },
  ]
    .filter(({ outerSide }) => !coveredSides.includes(outerSide))
    .map(({ child, innerSide }) => ({ tree: child, coveredSides: [...coveredSides, innerSide] }));
}
