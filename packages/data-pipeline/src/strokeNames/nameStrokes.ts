import type { Stroke, StrokeClass, StrokeKind } from '@inkgrid/core';

import type { ComponentTree } from '../decomposition';
import { getCncharKinds } from './cncharNames';
import { type ComponentNames, findComponentKinds } from './componentNames';
import { ShapeClassifier } from './shapeClassifier';
import { getShapeFeatures } from './shapeFeatures';

export interface UnnamedGlyph {
  tree: ComponentTree;
  strokes: readonly Omit<Stroke, 'kind'>[];
}

interface StrokeEvidence {
  strokeClass: StrokeClass;
  features: Float32Array;
  componentKind: StrokeKind | undefined;
  cncharKinds: readonly StrokeKind[];
}

function collectEvidence({ tree, strokes }: UnnamedGlyph, componentNames: ComponentNames): StrokeEvidence[] {
  const componentKinds = findComponentKinds(tree, componentNames);
  const cncharKinds = getCncharKinds(tree.component, tree.sequence);
  return strokes.map((stroke, index) => ({
    strokeClass: Number(tree.sequence[index]) as StrokeClass,
    features: getShapeFeatures(stroke),
    componentKind: componentKinds.get(index),
    cncharKinds: cncharKinds[index],
  }));
}

function getExampleKind({ componentKind, cncharKinds }: StrokeEvidence): StrokeKind | undefined {
  return componentKind ?? (cncharKinds.length === 1 ? cncharKinds[0] : undefined);
}

function findCommonestKind(votes: StrokeKind[]): StrokeKind {
  const countVotes = (kind: StrokeKind): number => votes.filter((vote) => vote === kind).length;
  return votes.reduce((best, kind) => (countVotes(kind) > countVotes(best) ? kind : best));
}

function chooseKind(evidence: StrokeEvidence, classifier: ShapeClassifier): StrokeKind {
  if (evidence.componentKind) return evidence.componentKind;
  const votes = classifier.getVotes(evidence.features, evidence.strokeClass);
  if (votes.length === 0) return evidence.cncharKinds[0];
  // The font ends the 横折 of 回 and 田 in a hook that is not taught, so its shape cannot refute cnchar.
  if (evidence.cncharKinds.includes('横折') && votes.includes('横折钩')) return '横折';
  const supportingVotes = votes.filter((vote) => evidence.cncharKinds.includes(vote));
  return findCommonestKind(supportingVotes.length > 0 ? supportingVotes : votes);
}

/**
 * Gives each stroke one name of its standard class: the name that a component prescribes, or else
 * cnchar's if strokes of a similar shape have it too, or else the commonest among those strokes.
 */
export function nameStrokes(glyphs: readonly UnnamedGlyph[], componentNames: ComponentNames): StrokeKind[][] {
  const evidenceByGlyph = glyphs.map((glyph) => collectEvidence(glyph, componentNames));
  const classifier = new ShapeClassifier(
    evidenceByGlyph.flat().flatMap((evidence) => {
      const kind = getExampleKind(evidence);
      return kind ? [{ kind, features: evidence.features }] : [];
    }),
  );
  return evidenceByGlyph.map((strokes) => strokes.map((evidence) => chooseKind(evidence, classifier)));
}
