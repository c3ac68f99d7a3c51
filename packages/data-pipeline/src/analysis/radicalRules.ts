import type { ComponentTree, Part } from '../decomposition';
import { getAxis, isEnclosure, isSingleStroke, OVERLAY_OPERATOR } from './componentTree';
import type { AnalysisSources, TreeBuilder } from './treeBuilder';

/** The five single-stroke radicals, in the order of the stroke classes 1 to 5. */
export const STROKE_RADICALS = '一丨丿丶乛';
/** At the top of a part that is not a character, these head the whole character: 劳, 常, 寒, 合, 前. */
const HEADING_RADICALS = ['艹', '⺮', '宀', '穴', '雨', '人', '⺌', '士', '爫', '罒', '卜', '十'];
const HEADING_PARTS = ['䒑', '𠅃', '𠫓'];

/** A part on the edge of a character. `hidden` lists the sides of it that face the character's middle. */
interface EdgePart {
  tree: ComponentTree;
  hiddenSides: string[];
}

function isUnbroken({ strokeIndices }: Part): boolean {
  return strokeIndices.every((index, offset) => index === strokeIndices[0] + offset);
}

/** Finds the part that is a character's radical by the rules of GF 0012. */
export class RadicalRules {
  constructor(
    private readonly sources: AnalysisSources,
    private readonly builder: TreeBuilder,
  ) {}

  findRadical(tree: ComponentTree, isSingle: boolean): Part {
    if (this.isRadical(tree)) return tree;
    const part = isSingle ? this.findInSingle(tree) : this.findInCompound(tree);
    if (part) return part;
    const sequence = tree.sequence[0];
    return { component: STROKE_RADICALS[Number(sequence) - 1], sequence, strokeIndices: [0] };
  }

  private isRadical(part: Part): boolean {
    return this.sources.mainForms.has(part.component);
  }

  /** A single component has no positions, except a head (六, 象) or a radical with one stroke added (太, 刃). */
  private findInSingle(tree: ComponentTree): Part | undefined {
    if (tree.operator === null || tree.operator === OVERLAY_OPERATOR) return undefined;
    const [first] = tree.children;
    const isCandidate = this.isRadical(first) && !isSingleStroke(first) && first.strokeIndices[0] === 0;
    return isCandidate ? first : undefined;
  }

  private findInCompound(tree: ComponentTree): Part | undefined {
    if (tree.operator === OVERLAY_OPERATOR) return undefined;
    const leadingPart = this.findLeadingRadical(tree);
    if (leadingPart) return this.findLargestNested(tree, leadingPart);
    const trailingPart = tree.children[tree.children.length - 1];
    if (this.isRadical(trailingPart) && tree.operator !== '⿴') return trailingPart;
    return this.findOnEdges(this.listEdgeParts({ tree, hiddenSides: [] }));
  }

  /** The left, top or outer part. The leftmost of three columns counts, however they are grouped (鸿). */
  private findLeadingRadical(tree: ComponentTree): Part | undefined {
    const [first] = tree.children;
    if (this.isRadical(first)) return first;
    if (this.builder.isAtomic(first) || getAxis(tree) === undefined || getAxis(first) !== getAxis(tree))
      return undefined;
    const part = this.findLeadingRadical(first);
    if (part === undefined || isSingleStroke(part)) return undefined;
    if (getAxis(tree) === 'horizontal' || HEADING_PARTS.includes(first.component)) return part;
    const isCharacter = this.sources.standardCharacters.has(first.component);
    return !isCharacter && HEADING_RADICALS.includes(part.component) ? part : undefined;
  }

  /** Where radicals nest at the leading position, the one with the most strokes: 音 in 章, not 立. */
  private findLargestNested(parent: Part, part: Part): Part {
    return this.builder
      .listAlternatives(parent)
      .map(([first]) => first)
      .filter((other) => this.isRadical(other) && isUnbroken(other))
      .filter((other) => part.strokeIndices.every((index) => other.strokeIndices.includes(index)))
      .reduce((largest, other) => (other.sequence.length > largest.sequence.length ? other : largest), part);
  }

  /** Searches the parts of the parts, level by level, left before right and top before bottom. */
  private findOnEdges(parents: EdgePart[]): Part | undefined {
    if (parents.length === 0) return undefined;
    const levels = parents
      .filter(({ tree }) => !this.builder.isAtomic(tree))
      .map((parent) => ({ parent: parent.tree, parts: this.listEdgeParts(parent) }));
    for (const { parent, parts } of levels) {
      const match = parts.find(({ tree }) => this.isRadical(tree) && !isSingleStroke(tree));
      if (match) return this.findLargestNested(parent, match.tree);
    }
    return this.findOnEdges(levels.flatMap(({ parts }) => parts));
  }

  /** The children of a part that are not in the middle of the character. */
  private listEdgeParts({ tree, hiddenSides }: EdgePart): EdgePart[] {
    const axis = getAxis(tree);
    if (axis === undefined) {
      const isOpen = tree.operator !== '⿴' && hiddenSides.length === 0;
      const children = isEnclosure(tree) ? tree.children.slice(0, isOpen ? 2 : 1) : [];
      return children.map((child) => ({ tree: child, hiddenSides }));
    }
    const [start, end] = axis === 'horizontal' ? ['left', 'right'] : ['top', 'bottom'];
    return [
      { child: tree.children[0], outerSide: start, innerSide: end },
      { child: tree.children[tree.children.length - 1], outerSide: end, innerSide: start },
    ]
      .filter(({ outerSide }) => !hiddenSides.includes(outerSide))
      .map(({ child, innerSide }) => ({ tree: child, hiddenSides: [...hiddenSides, innerSide] }));
  }
}
