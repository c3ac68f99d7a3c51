import type { Glyph } from '@inkgrid/core';

import type { Decomposer } from '../decomposition';
import { findOrderConflicts } from './componentOrder';
import { findGlyphFaults, type GlyphRule } from './findGlyphFaults';

export interface VerificationStandard {
  /** The standard's stroke class digits for each character. */
  sequences: ReadonlyMap<string, string>;
  decomposer: Decomposer;
  /** Each of these characters must have a glyph. */
  requiredCharacters: ReadonlySet<string>;
  minGlyphCount: number;
}

type Glyphs = ReadonlyMap<string, Glyph>;

const RULE_DESCRIPTIONS: Record<GlyphRule, string> = {
  strokeCount: 'the stroke count differs from the standard sequence',
  strokeClass: 'the class of the name differs from the standard sequence',
  medianOutsideOutline: 'the median leaves the outline',
  medianDirection: 'the median runs against the class',
  outsideBox: 'the geometry leaves the box',
  notCompletable: 'checkStroke does not accept the median',
};

function listGlyphFailures(glyphs: Glyphs, { sequences }: VerificationStandard): string[] {
  return [...glyphs].flatMap(([character, { strokes }]) => {
    const sequence = sequences.get(character);
    if (sequence === undefined) return [`${character}: the character has no standard sequence`];
    return findGlyphFaults(strokes, sequence).map(({ rule, strokeIndex }) => {
      const subject = strokeIndex === null ? character : `${character} stroke ${strokeIndex + 1}`;
      return `${subject}: ${RULE_DESCRIPTIONS[rule]}`;
    });
  });
}

/** Composed glyphs are skipped, because they take each component's order from a font glyph. */
function listOrderFailures(glyphs: Glyphs, { sequences, decomposer }: VerificationStandard): string[] {
  const partitionedGlyphs = [...glyphs]
    .filter(
      ([character, { origin, strokes }]) =>
        origin === 'font' && sequences.get(character)?.length === strokes.length,
    )
    .map(([character, { strokes }]) => ({
      tree: decomposer.partitionCharacter(character),
      medians: strokes.map((stroke) => stroke.median),
    }));
  return findOrderConflicts(partitionedGlyphs).map(
    ({ character, component, strokeIndices: [first, second] }) =>
      `${character} strokes ${first + 1} and ${second + 1}: other characters order ${component} the other way`,
  );
}

function listCoverageFailures(
  glyphs: Glyphs,
  { requiredCharacters, minGlyphCount }: VerificationStandard,
): string[] {
  const failures = [...requiredCharacters]
    .filter((character) => !glyphs.has(character))
    .map((character) => `${character}: the required character has no glyph`);
  if (glyphs.size < minGlyphCount) failures.push(`the glyph count ${glyphs.size} is under ${minGlyphCount}`);
  return failures;
}

/** Returns one message for each failure, and none when `glyphs` meet `standard`. */
export function verifyGlyphs(glyphs: Glyphs, standard: VerificationStandard): string[] {
  return [
    ...listGlyphFailures(glyphs, standard),
    ...listOrderFailures(glyphs, standard),
    ...listCoverageFailures(glyphs, standard),
  ];
}
