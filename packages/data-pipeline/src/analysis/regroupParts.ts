import { type ComponentTree, getAxis } from '../decomposition';
import { isEnclosure, isSingleStroke } from './componentTree';

export interface RegroupContext {
  /** Builds the component that `children` form under `operator`. */
  joinParts(operator: string, children: ComponentTree[]): ComponentTree;
  /** True for a radical and for a single-component character, which stay whole. */
  isAtomic(part: ComponentTree): boolean;
}

type Layout = [operator: string, children: ComponentTree[]];

const TOP_STROKE_SEQUENCES = ['3', '4'];
/** These wrap their contents from two opposite sides, although they are radicals or single components. */
const SEPARABLE_COMPONENTS = ['衣'];

/** A lone 撇 or 点 on top belongs to the part under it: 岛 is an enclosure around 山, not 丿 over the rest. */
function attachTopStroke(tree: ComponentTree, context: RegroupContext): Layout | null {
  const [topStroke, next, ...rest] = tree.children;
  if (getAxis(tree) !== 'vertical' || !TOP_STROKE_SEQUENCES.includes(topStroke.sequence)) return null;
  if (rest.length > 0) return ['⿱', [context.joinParts('⿱', [topStroke, next]), ...rest]];
  if (context.isAtomic(next) || next.operator === null) return null;
  if (getAxis(next) !== 'vertical' && !isEnclosure(next)) return null;
  const [first, ...others] = next.children;
  return [next.operator, [context.joinParts('⿱', [topStroke, first]), ...others]];
}

/** Contents between the halves of a component make three parts: 街, 辩, 哀. */
function insertBetweenHalves(tree: ComponentTree, context: RegroupContext): Layout | null {
  const [outer, inner] = tree.children;
  const isSeparable = !context.isAtomic(outer) || SEPARABLE_COMPONENTS.includes(outer.component);
  if (!isSeparable || outer.children.length !== 2) return null;
  const children = [outer.children[0], inner, outer.children[1]];
  if (getAxis(outer) === 'horizontal' && '⿴⿵'.includes(tree.operator ?? '')) return ['⿲', children];
  return getAxis(outer) === 'vertical' && tree.operator === '⿴' ? ['⿳', children] : null;
}

/** Contents in a corner of a compound belong to the part at that corner: 旗 is 方 beside the rest. */
function moveIntoCorner(tree: ComponentTree, context: RegroupContext): Layout | null {
  const [outer, inner] = tree.children;
  const { operator, children } = outer;
  const isPartPlusStroke = children.length === 2 && children.some(isSingleStroke);
  if (operator === null || context.isAtomic(outer) || isPartPlusStroke) return null;
  const lastIndex = children.length - 1;
  const joinChild = (index: number, joinOperator: string): Layout => [
    operator,
    children.with(index, context.joinParts(joinOperator, [children[index], inner])),
  ];
  if (getAxis(outer) === 'horizontal' && tree.operator === '⿸') return joinChild(lastIndex, '⿱');
  if (getAxis(outer) === 'horizontal' && tree.operator === '⿹') return joinChild(0, '⿱');
  if (getAxis(outer) === 'vertical' && tree.operator === '⿵') return joinChild(lastIndex, '⿵');
  return operator === '⿸' && tree.operator === '⿸' ? joinChild(lastIndex, '⿱') : null;
}

/**
 * IDS data describes some characters by their history or by their geometry. Returns the layout that a
 * reader sees instead, or null when that is the layout of `tree`.
 */
export function regroupParts(tree: ComponentTree, context: RegroupContext): Layout | null {
  return isEnclosure(tree)
    ? (insertBetweenHalves(tree, context) ?? moveIntoCorner(tree, context))
    : attachTopStroke(tree, context);
}
