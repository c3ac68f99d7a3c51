import {
  type Character,
  findStructureRemarks,
  type Grid,
  scoreAttempt,
  type Stroke,
  type StrokeResult,
  type Structure,
} from '@inkgrid/core';
import Columns2 from 'lucide-react-native/icons/columns-2';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Square from 'lucide-react-native/icons/square';
import SquareSquare from 'lucide-react-native/icons/square-square';
import type { ReactNode } from 'react';
import type { IconShape } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { ScrollColumn } from '../../components/Screen';
import { Section } from '../../components/Section';
import { resultStrings } from '../../locales/result';
import { useStrings } from '../../locales/stringTable';
import { useStructureTitle } from '../characters/useStructureTitle';
import { describeRemark } from './describeRemark';
import { InkComparison } from './InkComparison';
import { ScoreSummary } from './ScoreSummary';
import { StrokeResults } from './StrokeResults';

const STRUCTURE_ICONS: Record<Structure, IconShape> = {
  single: Square,
  'left-right': Columns2,
  'top-bottom': Rows2,
  enclosing: SquareSquare,
  other: LayoutDashboard,
};

interface Props {
  character: Character;
  strokes: readonly Stroke[];
  results: readonly StrokeResult[];
  grid: Grid;
  /** A stored attempt passes its own scores, which came from its ink before simplification. */
  scores?: { score: number; structureScore: number };
}

/** The score, the learner's ink, the structure remarks and each stroke's outcome. */
export function AttemptResult({ character, strokes, results, grid, scores }: Props): ReactNode {
  const strings = useStrings(resultStrings);
  const structureTitle = useStructureTitle(character);
  const { score, structureScore } = scores ?? scoreAttempt(strokes, results);
  const firstTries = strings.firstTries(results.filter((result) => result.ok).length, strokes.length);
  const isFullyWritten = results.filter((result) => result.points.length > 0).length === strokes.length;
  const remarks = findStructureRemarks(strokes, results, character)
    .map((remark) => describeRemark(remark, character.components, strings))
    .join(strings.remarkSeparator);

  return (
    <ScrollColumn>
      <ScoreSummary score={score} detail={`${firstTries} · ${strings.structureScore(structureScore)}`} />
      <InkComparison
        strokes={strokes}
        radicalStrokeIndices={character.radicalStrokeIndices}
        results={results}
        grid={grid}
      />
      {isFullyWritten && (
        <Section title={strings.structure}>
          <RowGroup>
            <Row
              icon={STRUCTURE_ICONS[character.structure]}
              title={structureTitle}
              subtitle={remarks || strings.soundStructure}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={strings.strokes}>
        <StrokeResults strokes={strokes} results={results} />
      </Section>
    </ScrollColumn>
  );
}
