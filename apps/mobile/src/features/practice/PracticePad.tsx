import type { ListItem, Stroke, WritingSession } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { createOptions } from '../../components/option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { commonStrings } from '../../locales/common';
import { practiceStrings } from '../../locales/practice';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch } from '../appState/hooks';
import { DemonstrationGlyph, useDemonstration } from '../characters/Demonstration';
import { type Settings, updateSettings } from '../settings/settingsSlice';
import { useSettings } from '../settings/useSettings';
import { StrokeFeedback } from '../writing/StrokeFeedback';
import { useWritingAttempt } from '../writing/useWritingAttempt';
import { WritingCanvas } from '../writing/WritingCanvas';
import { WritingLayout } from '../writing/WritingLayout';
import { PracticePrompt } from './PracticePrompt';
import { PracticeToolbar } from './PracticeToolbar';

/** These start from the profile's defaults, and last until the learner leaves Practice. */
export type PracticeOptions = Pick<Settings, 'grid' | 'mode'>;

interface Props {
  item: ListItem;
  reading: string;
  strokes: readonly Stroke[];
  options: PracticeOptions;
  onChangeOptions: (options: PracticeOptions) => void;
  onComplete: (session: WritingSession) => void;
  onRestart: () => void;
}

export function PracticePad({ item, reading, strokes, options, ...handlers }: Props): ReactNode {
  const { onChangeOptions, onComplete, onRestart } = handlers;
  const strings = useStrings(practiceStrings);
  const { modes } = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const { showModel } = useSettings();
  const demonstration = useDemonstration(strokes, false);
  const attempt = useWritingAttempt({
    strokes,
    record: { ...item, ...options, kind: 'practice' },
    isModelVisible: showModel,
    onComplete,
  });
  const { grid, mode } = options;
  const isDemonstrating = demonstration.isPlaying;
  const stopDemonstration = (): void => demonstration.showStroke(null);
  const instruction = strings.instructions[showModel ? mode : 'hidden'];

  return (
    <WritingLayout
      prompt={
        <>
          <SegmentedControl
            label={strings.modeLabel}
            options={createOptions(modes)}
            value={mode}
            onChange={(nextMode) => onChangeOptions({ grid, mode: nextMode })}
          />
          <PracticePrompt
            item={item}
            reading={reading}
            session={attempt.session}
            isModelVisible={showModel}
          />
        </>
      }
      renderCanvas={(size) => (
        <WritingCanvas
          size={size}
          attempt={attempt}
          guide={showModel ? mode : 'none'}
          overlay={isDemonstrating && <DemonstrationGlyph demonstration={demonstration} />}
          onTouchStart={isDemonstrating ? stopDemonstration : undefined}
        />
      )}
      feedback={
        <StrokeFeedback
          session={attempt.session}
          instruction={isDemonstrating ? strings.instructions.demonstration : instruction}
        />
      }
      controls={
        <PracticeToolbar
          grid={grid}
          isModelVisible={showModel}
          isDemonstrating={isDemonstrating}
          onToggleModel={() => dispatch(updateSettings({ showModel: !showModel }))}
          onToggleGrid={() => onChangeOptions({ mode, grid: grid === 'mi' ? 'tian' : 'mi' })}
          onToggleDemonstration={isDemonstrating ? stopDemonstration : demonstration.play}
          onRestart={onRestart}
        />
      }
    />
  );
}
