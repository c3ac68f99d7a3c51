import { type Arrangement, listArrangements } from './arrangements';
import { type IdsExpression, type IdsTable, parseIds } from './ids';
import { createWholePart, getComponentKey, type Part, rebasePart, selectDigits } from './part';
import { calculateSequenceDistance, countUnpairedDigits } from './sequenceDistance';

export interface Split {
  operator: string;
  /** In the order of the IDS: left, top or outer first. Three for ⿲ and ⿳, otherwise two. */
  parts: Part[];
  /** Under 0.5 when every part has its own standard sequence; about 1 more for each stroke that differs. */
  cost: number;
}

export interface ComponentTree extends Part {
  /** Null for a component that cannot be split, which has no children. */
  operator: string | null;
  /** Their `strokeIndices` are indices into the whole character. */
  children: ComponentTree[];
}

/** A component may gain or lose this many strokes inside a character, as 食 does in 飯. */
const MAX_STROKE_COUNT_CHANGE = 1;
/** An alternative IDS wins only where it fits the sequence better than the primary one. */
const ALTERNATIVE_COST = 0.35;
/** Bounds the search through nested components, which is exponential without it. */
const MAX_UNPAIRED_DIGIT_COUNT = 2;
const STROKE_LIST_PATTERN = /^#\((.*)\)$/u;
const SIMPLE_STROKE_CLASSES: Record<string, string> = { H: '1', T: '1', S: '2', P: '3', D: '4', N: '4' };
const TURNING_CLASS = '5';
const BINARY_EQUIVALENTS: Record<string, string> = { '⿲': '⿰', '⿳': '⿱' };

/** Assigns the strokes of a character to its components, by the standard's stroke class sequences. */
export class Decomposer {
  private readonly splitCache = new Map<string, Split[]>();
  private readonly sequenceCache = new Map<string, string>();

  constructor(
    private readonly idsTable: IdsTable,
    private readonly sequences: ReadonlyMap<string, string>,
  ) {}

  /** The best split of every level, down to single strokes. `character` must have a standard sequence. */
  partitionCharacter(character: string): ComponentTree {
    const sequence = this.sequences.get(character);
    if (sequence === undefined) throw new Error(`character ${character} has no standard sequence`);
    return this.buildTree(createWholePart(character, sequence));
  }

  /** One split for each IDS of `component` that can hold `sequence`, lowest cost first. */
  listSplits(component: string, sequence: string): readonly Split[] {
    const cacheKey = getComponentKey({ component, sequence });
    let splits = this.splitCache.get(cacheKey);
    if (splits === undefined) {
      splits = this.listExpressions(component)
        .flatMap((expression, index) => {
          const split = this.splitExpression(expression, sequence);
          return split ? [{ ...split, cost: split.cost + (index > 0 ? ALTERNATIVE_COST : 0) }] : [];
        })
        .sort((first, second) => first.cost - second.cost);
      this.splitCache.set(cacheKey, splits);
    }
    return splits;
  }

  private buildTree(part: Part): ComponentTree {
    const split = this.listSplits(part.component, part.sequence).at(0);
    const children = split?.parts.map((child) => this.buildTree(rebasePart(child, part.strokeIndices)));
    return { ...part, operator: split?.operator ?? null, children: children ?? [] };
  }

  private listExpressions(component: string): IdsExpression[] {
    return (this.idsTable.get(component) ?? [component])
      .map(parseIds)
      .filter((expression): expression is IdsExpression => (expression?.operands.length ?? 0) > 1);
  }

  /** The standard sequence of `component`, or else that of its operands in IDS order. */
  private getNominalSequence(component: string): string {
    let sequence = this.sequences.get(component) ?? this.sequenceCache.get(component);
    if (sequence === undefined) {
      sequence = this.deriveSequence(this.idsTable.get(component)?.[0] ?? component);
      this.sequenceCache.set(component, sequence);
    }
    return sequence;
  }

  private deriveSequence(ids: string): string {
    const strokeList = STROKE_LIST_PATTERN.exec(ids)?.[1] ?? '';
    const operands = parseIds(ids)?.operands ?? strokeList.match(/\P{ASCII}/gu);
    if (operands) return operands.map((operand) => this.getNominalSequence(operand)).join('');
    return SIMPLE_STROKE_CLASSES[strokeList] ?? TURNING_CLASS;
  }

  private calculateMismatch(component: string, sequence: string): number {
    const nominalSequence = this.getNominalSequence(component);
    const distance = calculateSequenceDistance(nominalSequence, sequence);
    if (distance === 0 || this.sequences.has(component)) return distance;
    if (countUnpairedDigits(nominalSequence, sequence) > MAX_UNPAIRED_DIGIT_COUNT) return distance;
    // A derived sequence only guesses the order of the operands, so their best arrangement counts too.
    return Math.min(distance, this.listSplits(component, sequence).at(0)?.cost ?? Infinity);
  }

  private splitExpression({ operator, operands }: IdsExpression, sequence: string): Split | null {
    const [first, ...rest] = operands;
    if (rest.length === 1) return this.splitPair(operator, first, rest[0], sequence);

    const split = this.splitPair(operator, first, BINARY_EQUIVALENTS[operator] + rest.join(''), sequence);
    if (split === null) return null;
    const [firstPart, remainder] = split.parts;
    const innerSplit = this.listSplits(remainder.component, remainder.sequence).at(0);
    if (innerSplit === undefined) return null;
    const innerParts = innerSplit.parts.map((part) => rebasePart(part, remainder.strokeIndices));
    return { ...split, parts: [firstPart, ...innerParts] };
  }

  private listPlausibleArrangements(operator: string, pair: string[], strokeCount: number): Arrangement[] {
    const [firstCount, secondCount] = pair.map((component) => this.getNominalSequence(component).length);
    const surplus = strokeCount - firstCount - secondCount;
    if (Math.abs(surplus) > 2 * MAX_STROKE_COUNT_CHANGE) return [];
    return [...new Set([firstCount, firstCount + Math.sign(surplus), firstCount + surplus])]
      .filter((count) => count > 0 && count < strokeCount)
      .flatMap((count) => listArrangements(operator, strokeCount, count));
  }

  private splitPair(operator: string, first: string, second: string, sequence: string): Split | null {
    const arrangements = this.listPlausibleArrangements(operator, [first, second], sequence.length).sort(
      (left, right) => left.orderCost - right.orderCost,
    );
    let bestSplit: Split | null = null;
    for (const { firstIndices, secondIndices, orderCost } of arrangements) {
      if (bestSplit !== null && orderCost >= bestSplit.cost) break;
      const parts = [
        { component: first, sequence: selectDigits(sequence, firstIndices), strokeIndices: firstIndices },
        { component: second, sequence: selectDigits(sequence, secondIndices), strokeIndices: secondIndices },
      ];
      let cost = orderCost;
      // The shorter part is cheaper to compare, and usually rules the arrangement out.
      for (const part of parts.toSorted((left, right) => left.sequence.length - right.sequence.length)) {
        if (cost < (bestSplit?.cost ?? Infinity))
          cost += this.calculateMismatch(part.component, part.sequence);
      }
      if (bestSplit === null || cost < bestSplit.cost) bestSplit = { operator, parts, cost };
    }
    return bestSplit;
  }
}
