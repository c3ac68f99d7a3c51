import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each character's ideographic description sequences (IDS) for its default form, the primary one first. */
export type IdsTable = ReadonlyMap<string, readonly string[]>;

export interface IdsExpression {
  operator: string;
  /** Each operand is a character, a `#(…)` stroke list or a nested IDS. */
  operands: string[];
}

const TERNARY_OPERATORS = '⿲⿳';
const BINARY_OPERATORS = '⿰⿱⿴⿵⿶⿷⿸⿹⿺⿻\u2ffc\u2ffd';
/** Reflection and rotation. */
const UNARY_OPERATORS = '\u2ffe\u2fff';

const TOKEN_PATTERN = /#\([^)]*\)|./gu;
/** Glyph annotations in braces and overlap annotations in brackets. */
const ANNOTATION_PATTERN = /\{[^}]*\}|\[[^\]]*\]/gu;
const VARIANT_LABELS_PATTERN = /(?<!#)\(([^()]*)\)$/u;
const DEFAULT_VARIANT_LABEL = '.';

function getOperandCount(token: string): number {
  if (TERNARY_OPERATORS.includes(token)) return 3;
  if (BINARY_OPERATORS.includes(token)) return 2;
  return UNARY_OPERATORS.includes(token) ? 1 : 0;
}

/** Splits `ids` at its top operator. Returns null for a character or a stroke list. */
export function parseIds(ids: string): IdsExpression | null {
  const [operator, ...tokens] = ids.match(TOKEN_PATTERN) ?? [];
  if (operator === undefined || getOperandCount(operator) === 0) return null;

  const operands: string[] = [];
  let pendingTokenCount = 0;
  for (const token of tokens) {
    if (pendingTokenCount === 0) {
      operands.push('');
      pendingTokenCount = 1;
    }
    operands[operands.length - 1] += token;
    pendingTokenCount += getOperandCount(token) - 1;
  }
  if (pendingTokenCount !== 0 || operands.length !== getOperandCount(operator)) {
    throw new Error(`ids ${ids} does not have ${getOperandCount(operator)} complete operands`);
  }
  return { operator, operands };
}

function isDefaultVariant(variant: string): boolean {
  const labels = VARIANT_LABELS_PATTERN.exec(variant)?.[1];
  return labels === undefined || labels.split(',').includes(DEFAULT_VARIANT_LABEL);
}

/** Parses the format of `ids_lv2.txt`: a character, its variants, then alternative descriptions. */
export function parseIdsTable(text: string): IdsTable {
  const table = new Map<string, string[]>();
  for (const line of text.split('\n').filter(Boolean)) {
    const [character, ...columns] = line.split('\t');
    const variants = columns.flatMap((column) => column.split(';'));
    const defaultVariants = variants.filter(isDefaultVariant);
    table.set(
      character,
      (defaultVariants.length > 0 ? defaultVariants : variants.slice(0, 1)).map((variant) =>
        variant.replace(VARIANT_LABELS_PATTERN, '').replace(ANNOTATION_PATTERN, ''),
      ),
    );
  }
  return table;
}

export function readIdsTable(referenceDirectory: string): IdsTable {
  return parseIdsTable(readFileSync(join(referenceDirectory, 'decomposition', 'ids_lv2.txt'), 'utf8'));
}
