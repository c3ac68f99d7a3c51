import { type ComponentTree, getAxis, OVERLAY_OPERATOR, type Part } from '../decomposition';
import { isEnclosure, isSingleStroke } from './componentTree';
import { type EdgePart, listEdgeParts } from './edgeParts';
import type { TreeBuilder } from './treeBuilder';

/** The five single-stroke radicals, in the order of the stroke classes 1 to 5. */
const STROKE_RADICALS = '一丨丿丶乛';
/** At the top of a part that is not a character, these are the top of the whole character: 劳, 常, 寒, 合. */
const HEADING_RADICALS = ['艹', '⺮', '宀', '冖', '穴', '雨', '人', '⺌', '士', '爫', '罒', '卜', '十'];
/** 丷 and 亠 head a character only through these parts (前, 卒, 育), and not in 总 or 弯. */
const HEADING_PARTS = ['䒑', '𠅃', '𠫓'];

export function getFirstStrokePart({ sequence: [digit] }: Part): Part {
  return { component: STROKE_RADICALS[Number(digit) - 1], sequence: digit, strokeIndices: [0] };
}

function isContiguous({ strokeIndices }: Part): boolean {
  return strokeIndices.every((index, offset) => index === strokeIndices[0] + offset);
}

/** Finds the part that is a character's radical by the rules of GF 0012. */
export class RadicalRules {
  constructor(private readonly builder: TreeBuilder) {}

  findRadical(tree: ComponentTree, isSingle: boolean): Part {
    if (this.builder.isRadical(tree)) return tree;
    const positionedPart = isSingle ? undefined : this.findRadicalByPosition(tree);
    return positionedPart ?? this.findFirstStrokeRadical(tree) ?? getFirstStrokePart(tree);
  }

  private isMultiStrokeRadical(part: Part): boolean {
    return this.builder.isRadical(part) && !isSingleStroke(part);
  }

  private findRadicalByPosition(tree: ComponentTree): Part | undefined {
    if (tree.operator === OVERLAY_OPERATOR) return undefined;
    const leadingPart = this.findLeadingRadical(tree);
    if (leadingPart) return this.findLargestNestedRadical(tree, leadingPart);

    const edgeParts = listEdgeParts({ tree, coveredSides: [] });
    const trailingPart = edgeParts.at(1)?.tree;
    const isEnclosedStroke = trailingPart && isEnclosure(tree) && isSingleStroke(trailingPart);
    if (trailingPart && this.builder.isRadical(trailingPart) && !isEnclosedStroke) return trailingPart;
    return this.findEdgeRadical(edgeParts);
  }

  /** The left, top or outer part. The leftmost of three columns counts, however they are grouped (鸿). */
  private findLeadingRadical(tree: ComponentTree): Part | undefined {
    const [first] = tree.children;
    if (this.builder.isRadical(first)) return first;
    const axis = getAxis(tree);
    if (this.builder.isAtomic(first) || axis === undefined || getAxis(first) !== axis) return undefined;

    const part = this.findLeadingRadical(first);
    if (part === undefined || isSingleStroke(part)) return undefined;
    if (axis === 'horizontal' || HEADING_PARTS.includes(first.component)) return part;
    return !this.builder.isFamiliar(first) && HEADING_RADICALS.includes(part.component) ? part : undefined;
  }

  /** Where radicals nest at one position, the one with the most strokes: 音 in 章, not 立. */
  private findLargestNestedRadical(parent: Part, part: Part): Part {
    return this.builder
      .listAlternatives(parent)
      .map(([first]) => first)
      .filter((other) => this.builder.isRadical(other) && isContiguous(other))
      .filter((other) => part.strokeIndices.every((index) => other.strokeIndices.includes(index)))
      .reduce((largest, other) => (other.sequence.length > largest.sequence.length ? other : largest), part);
  }

  /** Searches the parts of the parts, level by level, left before right and top before bottom. */
  private findEdgeRadical(parents: EdgePart[]): Part | undefined {
    if (parents.length === 0) return undefined;
    const compounds = parents.filter(({ tree }) => !this.builder.isAtomic(tree));
    for (const parent of compounds) {
      const parts = listEdgeParts(parent).map(({ tree }) => tree);
      const isLeadingExposed = parts.includes(parent.tree.children[0]);
      const leadingPart = isLeadingExposed ? this.findLeadingRadical(parent.tree) : undefined;
      const match = [leadingPart ?? [], parts].flat().find((part) => this.isMultiStrokeRadical(part));
      if (match) return this.findLargestNestedRadical(parent.tree, match);
    }
    return this.findEdgeRadical(compounds.flatMap(listEdgeParts));
  }

  /** A radical that starts with the first stroke and that no stroke crosses is larger than that stroke: 六, 太. */
  private findFirstStrokeRadical(tree: ComponentTree): Part | undefined {
    if (tree.operator === null || tree.operator === OVERLAY_OPERATOR) return undefined;
    const [first] = tree.children;
    if (first.strokeIndices[0] !== 0) return undefined;
    return this.isMultiStrokeRadical(first) ? first : this.findFirstStrokeRadical(first);
  }
}
