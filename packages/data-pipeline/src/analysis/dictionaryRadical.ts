import type { ComponentTree, Part } from '../decomposition';
import { getFirstStrokePart } from './radicalRules';
import type { AnalysisSources, TreeBuilder } from './treeBuilder';

/** Deeper than this, the IDS data splits a component into shapes that no dictionary files it under. */
const MAX_SEARCH_DEPTH = 3;

/** Every part of every split of `parts`, the outer levels first. */
function listDescendants(builder: TreeBuilder, parts: Part[], depth: number): Part[] {
  if (depth === 0) return parts;
  const children = parts.flatMap((part) => builder.listAlternatives(part).flat());
  return [...parts, ...listDescendants(builder, children, depth - 1)];
}

/** The earliest strokes of `tree` that have the classes of `sequence`, in its order. */
function findSubsequence(tree: ComponentTree, sequence: string): number[] | undefined {
  const strokeIndices: number[] = [];
  for (const digit of sequence) {
    const index = tree.sequence.indexOf(digit, (strokeIndices.at(-1) ?? -1) + 1);
    if (index < 0) return undefined;
    strokeIndices.push(index);
  }
  return strokeIndices;
}

/**
 * Locates the radical `form` in `tree`. Undefined where the character does not contain it, which rules out
 * the errors of the dictionary data. A single component has no parts, so its strokes are matched: 木 in 来.
 */
export function findDictionaryPart(
  tree: ComponentTree,
  form: string,
  builder: TreeBuilder,
  { mainForms, sequences, singleCharacters }: AnalysisSources,
): Part | undefined {
  const mainForm = mainForms.get(form);
  if (mainForm === undefined) return undefined;
  const parts = [
    ...tree.children,
    ...listDescendants(builder, [tree], MAX_SEARCH_DEPTH),
    getFirstStrokePart(tree),
  ];
  const part = parts.find(({ component }) => mainForms.get(component) === mainForm);
  const sequence = sequences.get(form);
  if (part || sequence === undefined || !singleCharacters.has(tree.component)) return part;
  const strokeIndices = findSubsequence(tree, sequence);
  return strokeIndices && { component: form, sequence, strokeIndices };
}
