import { STROKE_KINDS, type StrokeKind } from '@inkgrid/core';

import type { ComponentTree } from '../decomposition';
import { readTableRows } from '../tableFile';

/** Maps a component followed by a one-based stroke number, such as 心2, to the name of that stroke. */
export type ComponentNames = ReadonlyMap<string, StrokeKind>;

export function readComponentNames(): ComponentNames {
  return new Map(
    readTableRows('componentStrokeNames.tsv').flatMap(([kind, keys]) =>
      keys.split(' ').map((key) => [key, kind as StrokeKind] as const),
    ),
  );
}

/**
 * Maps stroke indices of `tree` to the names that its components prescribe. An outer component overrides
 * those inside it, and a name of another class than the stroke's is ignored.
 */
export function findComponentKinds(tree: ComponentTree, names: ComponentNames): Map<number, StrokeKind> {
  const kinds = new Map(tree.children.flatMap((child) => [...findComponentKinds(child, names)]));
  tree.strokeIndices.forEach((strokeIndex, index) => {
    const kind = names.get(`${tree.component}${index + 1}`);
    if (kind && STROKE_KINDS[kind].strokeClass === Number(tree.sequence[index])) kinds.set(strokeIndex, kind);
  });
  return kinds;
}
