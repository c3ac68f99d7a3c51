import { createItemQuestions, createWordQuestions, type ListItem, type Word } from '@inkgrid/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { Outcomes } from '../features/dictation/answer';
import { DictationResult } from '../features/dictation/DictationResult';
import { DictationRunner } from '../features/dictation/DictationRunner';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';

type Params = { items: readonly ListItem[] } | { words: readonly Word[] };

export function DictationScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const common = useStrings(commonStrings);
  const [questions] = useState(() =>
    'words' in params ? createWordQuestions(params.words) : createItemQuestions(params.items),
  );
  const [outcomes, setOutcomes] = useState<Outcomes | null>(questions.length === 0 ? [] : null);
  return outcomes ? (
    <DictationResult questions={questions} outcomes={outcomes} onRetry={() => setOutcomes(null)} />
  ) : (
    <DictationRunner title={common.dictation} questions={questions} onFinish={setOutcomes} />
  );
}
