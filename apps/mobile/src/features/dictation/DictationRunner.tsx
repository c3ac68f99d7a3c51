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
import type { Answer } from './answer';
import { countEntries, EntryProgress, type Scores } from './EntryProgress';
import { QuestionPad } from './QuestionPad';
import { type IndexedPrompt, usePrompt } from './usePrompt';
import { usePromptSpeech } from './usePromptSpeech';

interface Props {
  title: string;
  /** Not empty, and the same array on every render. */
  questions: readonly Question[];
  /** Makes each attempt an item of this test. `scores` are those of the items that it resumes after. */
  test?: { id: string; scores: Scores };
  /** Receives one answer for each question of this run; null for a character without stroke data. */
  onFinish: (answers: readonly (Answer | null)[]) => void;
}

/** The screen of a dictation or a test, from its next question to its last. */
export function DictationRunner({ title, questions, test, onFinish }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const { strokeDataUnavailable } = useStrings(characterStrings);
  const { grid } = useSettings();
  const [answers, setAnswers] = useState<readonly (Answer | null)[]>([]);
  const scores = [...(test?.scores ?? []), ...answers.map((answer) => answer?.score ?? null)];
  const resource = usePrompt(questions, scores.length);
  const shown = resource.status === 'ready' ? resource.value : null;
  const { entryIndex } = questions[shown?.questionIndex ?? scores.length];
  const replay = usePromptSpeech(shown?.prompt.character?.glyph ? shown.prompt.spokenText : null, entryIndex);
  const entryCount = countEntries(questions);

  function renderQuestion({ prompt, questionIndex }: IndexedPrompt): ReactNode {
    const isLast = questionIndex === questions.length - 1;
    function recordAnswer(answer: Answer | null): void {
      // An answered question stays on screen while the next one loads.
      if (questionIndex !== scores.length) return;
      (isLast ? onFinish : setAnswers)([...answers, answer]);
    }

    const strokes = prompt.character?.glyph?.strokes;
    if (!strokes) {
      return (
        <StateView
          icon={PencilOff}
          title={strokeDataUnavailable}
          message={strings.skippedMessage(prompt.item.code)}
          action={{ label: strings.skip, onPress: () => recordAnswer(null) }}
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
        onAnswered={recordAnswer}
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
    </Screen>
  );
}
