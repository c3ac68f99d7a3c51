import {
  type ComponentTree,
  createWholePart,
  Decomposer,
  type IdsTable,
  OVERLAY_OPERATOR,
  parseIds,
  type Part,
  rebasePart,
  selectDigits,
  type Split,
} from '../decomposition';
import { type ComponentForms, getWrittenForm, isDisplayable } from './componentForms';
import { isSingleStroke } from './componentTree';
import { type RegroupContext, regroupParts } from './regroupParts';

export interface AnalysisSources {
  idsTable: IdsTable;
  /** The strokes of a character's first operand, where the stroke classes allow a wrong division. */
  firstOperandIndices: ReadonlyMap<string, readonly number[]>;
  sequences: ReadonlyMap<string, string>;
  /** The main form of each radical, by each of its forms. */
  mainForms: ReadonlyMap<string, string>;
  componentForms: ComponentForms;
  /** 独体字. */
  singleCharacters: ReadonlySet<string>;
  /** 通用规范汉字表. */
  standardCharacters: ReadonlySet<string>;
}

/** Added to the cost of a split, so that the split into familiar parts wins. */
const RARE_PART_COST = 0.3;
const UNDISPLAYABLE_PART_COST = 0.5;
const SINGLE_STROKE_COST = 1.5;
/** An overlay is the last resort, and 行 around 圭 wins over the graphical 徍 beside 亍. */
const OPERATOR_COSTS: Record<string, number> = { [OVERLAY_OPERATOR]: 3, '⿴': -0.7 };

/** Builds the tree of components that a teacher would give, from the candidate splits of the IDS data. */
export class TreeBuilder implements RegroupContext {
  private readonly decomposer: Decomposer;
  private readonly componentsByIds = new Map<string, string>();

  constructor(private readonly sources: AnalysisSources) {
    this.decomposer = new Decomposer(sources.idsTable, sources.sequences);
    for (const [component, descriptions] of sources.idsTable) {
      if (!sources.sequences.has(component)) continue;
      for (const ids of descriptions) {
        if (!this.componentsByIds.has(ids) || this.isFamiliar({ component }))
          this.componentsByIds.set(ids, component);
      }
    }
  }

  /** Every `component` in the tree is a written form, such as 礻, or an IDS. */
  buildCharacterTree(character: string): ComponentTree {
    const sequence = this.sources.sequences.get(character);
    if (sequence === undefined) throw new Error(`character ${character} has no standard sequence`);
    return { ...this.buildTree(createWholePart(character, sequence)), component: character };
  }

  /** The parts of each split of `part` that the IDS data gives, as written forms. */
  listAlternatives(part: Part): Part[][] {
    return this.listSplits(part).map((split) =>
      split.parts.map((child) => this.applyWrittenForm(rebasePart(child, part.strokeIndices))),
    );
  }

  isRadical({ component }: Pick<Part, 'component'>): boolean {
    return this.sources.mainForms.has(component);
  }

  isAtomic(part: Part): boolean {
    return this.isRadical(part) || this.sources.singleCharacters.has(part.component);
  }

  isFamiliar(part: Pick<Part, 'component'>): boolean {
    return this.isRadical(part) || this.sources.standardCharacters.has(part.component);
  }

  joinParts(operator: string, children: ComponentTree[]): ComponentTree {
    const strokes = children
      .flatMap((child) =>
        child.strokeIndices.map((index, offset) => ({ index, digit: child.sequence[offset] })),
      )
      .sort((first, second) => first.index - second.index);
    const ids = operator + children.map((child) => child.component).join('');
    return this.regroupTree({
      component: this.componentsByIds.get(ids) ?? ids,
      sequence: strokes.map((stroke) => stroke.digit).join(''),
      strokeIndices: strokes.map((stroke) => stroke.index),
      operator,
      children,
    });
  }

  private listSplits({ component, sequence }: Part): readonly Split[] {
    const firstIndices = this.sources.firstOperandIndices.get(component);
    const expression = firstIndices && parseIds(this.sources.idsTable.get(component)?.[0] ?? '');
    if (!expression || sequence !== this.sources.sequences.get(component))
      return this.decomposer.listSplits(component, sequence);
    const parts = expression.operands.map((operand, operandIndex) => {
      const strokeIndices = createWholePart(component, sequence).strokeIndices.filter(
        (index) => firstIndices.includes(index) === (operandIndex === 0),
      );
      return { component: operand, sequence: selectDigits(sequence, strokeIndices), strokeIndices };
    });
    return [{ operator: expression.operator, parts, cost: 0 }];
  }

  private applyWrittenForm(part: Part): Part {
    return { ...part, component: getWrittenForm(this.sources.componentForms, part) };
  }

  private calculatePartCost(part: Part): number {
    if (isSingleStroke(part)) return SINGLE_STROKE_COST;
    const { component } = this.applyWrittenForm(part);
    if (this.isFamiliar({ component })) return 0;
    return isDisplayable(component) ? RARE_PART_COST : UNDISPLAYABLE_PART_COST;
  }

  private calculateSplitCost({ operator, parts, cost }: Split): number {
    const operatorCost = OPERATOR_COSTS[operator] ?? 0;
    return parts.reduce((sum, part) => sum + this.calculatePartCost(part), cost + operatorCost);
  }

  private buildTree(part: Part): ComponentTree {
    const split = this.listSplits(part)
      .toSorted((first, second) => this.calculateSplitCost(first) - this.calculateSplitCost(second))
      .at(0);
    const children = split?.parts.map((child) => this.buildTree(rebasePart(child, part.strokeIndices))) ?? [];
    return this.regroupTree({ ...this.applyWrittenForm(part), operator: split?.operator ?? null, children });
  }

  private regroupTree(tree: ComponentTree): ComponentTree {
    if (tree.operator === null || this.sources.singleCharacters.has(tree.component)) return tree;
    const [operator, children] = regroupParts(tree, this) ?? [tree.operator, tree.children];
    return { ...tree, operator, children };
  }
}
