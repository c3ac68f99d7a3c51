import { createItemQuestions } from '@inkgrid/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { DictationRunner } from '../dictation/DictationRunner';
import { findNextItemIndex, type Test } from './testsSlice';

/** Runs an unfinished `test` from its next item, and is replaced by its result. */
export function TestRun({ test }: { test: Test }): ReactNode {
  const strings = useStrings(testStrings);
  const navigation = useNavigation();
  // The stored test advances as soon as an attempt is saved; the screen follows only after its animations.
  const [{ questions, scores }] = useState(() => ({
    questions: createItemQuestions(test.items),
    scores: test.items.slice(0, findNextItemIndex(test)).map(({ result }) => result?.score ?? null),
  }));
  return (
    <DictationRunner
      title={strings.runningTitle}
      questions={questions}
      test={{ id: test.id, scores }}
      onFinish={() => navigation.dispatch(StackActions.replace('TestResult', { testId: test.id }))}
    />
  );
}
