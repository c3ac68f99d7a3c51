import {
  getStrokeResults,
  type ListItem,
  type Prompt,
  scoreAttempt,
  type Stroke,
  type WritingSession,
} from '@inkgrid/core';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { DemonstrationGlyph, useDemonstration } from '../characters/Demonstration';
import type { AttemptOptions } from '../history/attemptThunks';
import { StrokeFeedback } from '../writing/StrokeFeedback';
import { useWritingAttempt } from '../writing/useWritingAttempt';
import { WritingCanvas } from '../writing/WritingCanvas';
import { WritingLayout } from '../writing/WritingLayout';
import type { Answer } from './answer';
import { AnswerNotice } from './AnswerNotice';
import { PromptView } from './PromptView';
import { DemonstrationButtons, GiveUpButton } from './QuestionControls';
import { SHRINK_DURATION_MS, ShrinkingGlyph } from './ShrinkingGlyph';
import { useMeaningCue } from './useMeaningCue';

/** The filled slot stays on screen this long before the next question. */
const ANSWER_PAUSE_MS = 450;

/** A finished character goes through `shrinking` and `placed`; a character given up is `demonstrating`. */
type Phase = 'writing' | 'shrinking' | 'placed' | 'demonstrating';

function createAnswer(item: ListItem, session: WritingSession): Answer {
  const strokeResults = getStrokeResults(session);
  const { score } = scoreAttempt(session.strokes, strokeResults);
  return { item, score, isGivenUp: !session.isComplete, strokeResults };
}

interface Props {
  prompt: Prompt;
  strokes: readonly Stroke[];
  record: AttemptOptions;
  progress: ReactNode;
  instruction: string;
  nextLabel: string;
  onReplay: (() => void) | null;
  /** Called once, as soon as the character is finished or given up. */
  onAnswered: (answer: Answer) => void;
  /** Called when the answer has been shown. */
  onNext: () => void;
}

/** One question, written from memory. Change its key to begin another. */
export function QuestionPad({ prompt, strokes, record, progress, ...props }: Props): ReactNode {
  const { instruction, nextLabel, onReplay, onAnswered, onNext } = props;
  const meaning = useMeaningCue(prompt);
  const [phase, setPhase] = useState<Phase>('writing');
  const targetRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const demonstration = useDemonstration(strokes, false);
  const attempt = useWritingAttempt({
    strokes,
    record,
    isModelVisible: false,
    onComplete: () => setPhase('shrinking'),
  });
  const { session } = attempt;
  const isDemonstrating = phase === 'demonstrating';
  const isAnswered = session.isComplete || isDemonstrating;

  const reportAnswer = useEffectEvent(() => onAnswered(createAnswer(prompt.item, session)));
  useEffect(() => {
    if (isAnswered) reportAnswer();
  }, [isAnswered]);

  const handlePhaseEnd = useEffectEvent(() => (phase === 'shrinking' ? setPhase('placed') : onNext()));
  useEffect(() => {
    if (phase !== 'shrinking' && phase !== 'placed') return;
    const timer = setTimeout(
      () => handlePhaseEnd(),
      phase === 'shrinking' ? SHRINK_DURATION_MS : ANSWER_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [phase]);

  function giveUp(): void {
    attempt.giveUp();
    setPhase('demonstrating');
    if (!isMotionReduced) demonstration.play();
  }

  const overlay = isDemonstrating ? <DemonstrationGlyph demonstration={demonstration} /> : <G />;
  return (
    <WritingLayout
      prompt={
        <>
          {progress}
          <PromptView
            prompt={prompt}
            instruction={instruction}
            meaning={meaning}
            isAnswered={phase === 'placed' || isDemonstrating}
            targetRef={targetRef}
            onReplay={onReplay}
          />
        </>
      }
      renderCanvas={(size) => (
        <View>
          <WritingCanvas
            size={size}
            attempt={attempt}
            guide="none"
            overlay={phase !== 'writing' && overlay}
          />
          {phase === 'shrinking' && (
            <ShrinkingGlyph
              strokes={strokes}
              color={attempt.inkColor}
              canvasSize={size}
              targetRef={targetRef}
            />
          )}
        </View>
      )}
      feedback={
        isAnswered ? (
          <AnswerNotice answer={createAnswer(prompt.item, session)} />
        ) : (
          <StrokeFeedback session={session} instruction={meaning ? instruction : undefined} />
        )
      }
      controls={
        isDemonstrating ? (
          <DemonstrationButtons
            nextAction={{ label: nextLabel, onPress: onNext }}
            onReplay={() => {
              if (!demonstration.isPlaying) demonstration.play();
            }}
          />
        ) : (
          <GiveUpButton isDisabled={session.isComplete} onPress={giveUp} />
        )
      }
    />
  );
}
