import type { Question } from '@inkgrid/core';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { type ReactNode, useState } from 'react';
import { ResourceView } from '../../components/Resource';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { characterStrings } from '../../locales/character';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { useSettings } from '../settings/useSettings';
import type { Answer, Outcomes } from './answer';
import { countEntries, EntryProgress, type Scores } from './EntryProgress';
import { FinishGuard } from './FinishGuard';
import { QuestionPad } from './QuestionPad';
import { type IndexedPrompt, usePrompt } from './usePrompt';
import { usePromptSpeech } from './usePromptSpeech';

interface Props {
  title: string;
  /** Not empty, and the same array on every render. */
  questions: readonly Question[];
  /** Makes each attempt an item of this test. `scores` are those of the items that it resumes after. */
  test?: { id: string; scores: Scores };
  /** Receives the outcomes of this run. A dictation can finish before its last question. */
  onFinish: (outcomes: Outcomes) => void;
}

/** The screen of a dictation or a test, from its next question to its last. */
export function DictationRunner({ title, questions, test, onFinish }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const { strokeDataUnavailable } = useStrings(characterStrings);
  const { grid } = useSettings();
  const previousScores = test?.scores ?? [];
  const [dueIndex, setDueIndex] = useState(previousScores.length);
  const [outcomes, setOutcomes] = useState<Outcomes>([]);
  const scores = [...previousScores, ...outcomes.map((answer) => answer?.score ?? null)];
  const isComplete = scores.length === questions.length;
  const resource = usePrompt(questions, dueIndex);
  const shown = resource.status === 'ready' ? resource.value : null;
  const { entryIndex } = questions[shown?.questionIndex ?? dueIndex];
  const replay = usePromptSpeech(shown?.prompt.character?.glyph ? shown.prompt.spokenText : null, entryIndex);
  const entryCount = countEntries(questions);

  function renderQuestion({ prompt, questionIndex }: IndexedPrompt): ReactNode {
    const isLast = questionIndex === questions.length - 1;

    function recordOutcome(outcome: Answer | null): Outcomes {
      // A question stays on screen while the next one loads, so its index is written, not appended to.
      const nextOutcomes = [...outcomes.slice(0, questionIndex - previousScores.length), outcome];
      setOutcomes(nextOutcomes);
      return nextOutcomes;
    }

    function advanceQuestion(currentOutcomes: Outcomes): void {
      if (isLast) onFinish(currentOutcomes);
      else setDueIndex(questionIndex + 1);
    }

    const strokes = prompt.character?.glyph?.strokes;
    if (!strokes) {
      return (
        <StateView
          icon={PencilOff}
          title={strokeDataUnavailable}
          message={strings.skippedMessage(prompt.item.code)}
          action={{ label: strings.skip, onPress: () => advanceQuestion(recordOutcome(null)) }}
        />
      );
    }
    const testItem = test && { testId: test.id, itemIndex: questionIndex };
    return (
      <QuestionPad
        key={questionIndex}
        prompt={prompt}
        strokes={strokes}
        record={{ ...prompt.item, grid, kind: test ? 'test' : 'dictation', testItem }}
        progress={<EntryProgress questions={questions} scores={scores} entryIndex={entryIndex} />}
        instruction={
          questions[questionIndex].characterIndex === null ? strings.instruction : strings.wordInstruction
        }
        nextLabel={isLast ? strings.seeResult : strings.next}
        onReplay={replay}
        onAnswered={recordOutcome}
        onNext={() => advanceQuestion(outcomes)}
      />
    );
  }

  return (
    <Screen
      title={title}
      leading="close"
      trailing={entryCount > 1 ? `${entryIndex + 1} / ${entryCount}` : undefined}
    >
      <ResourceView resource={resource}>{renderQuestion}</ResourceView>
      <FinishGuard
        // An unfinished test loses nothing, since it resumes.
        isActive={test ? isComplete : outcomes.some((outcome) => outcome !== null)}
        isComplete={isComplete}
        onFinish={() => onFinish(outcomes)}
      />
    </Screen>
  );
}
