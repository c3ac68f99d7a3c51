import { createItemQuestions } from '@inkgrid/core';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { DictationRunner } from '../dictation/DictationRunner';
import { TestResultView } from './TestResultView';
import { findNextItemIndex, type Test } from './testsSlice';

/** Runs `test` from its next item, then shows its result. */
export function TestRun({ test }: { test: Test }): ReactNode {
  const strings = useStrings(testStrings);
  // The stored test advances as soon as an attempt is saved; the screen follows only after its animations.
  const [isFinished, setIsFinished] = useState(test.state === 'done');
  const [{ questions, scores }] = useState(() => ({
    questions: createItemQuestions(test.items),
    scores: test.items.slice(0, findNextItemIndex(test)).map(({ result }) => result?.score ?? null),
  }));
  if (isFinished) return <TestResultView test={test} />;
  return (
    <DictationRunner
      title={strings.runningTitle}
      questions={questions}
      test={{ id: test.id, scores }}
      onFinish={() => setIsFinished(true)}
    />
  );
}
