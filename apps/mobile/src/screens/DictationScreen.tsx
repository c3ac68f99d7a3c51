import { createItemQuestions, createWordQuestions, type ListItem, type Word } from '@inkgrid/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { type ReactNode, useState } from 'react';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import type { Answer } from '../features/dictation/answer';
import { DictationRunner } from '../features/dictation/DictationRunner';
import { ResultView } from '../features/dictation/ResultView';
import { SingleResultView } from '../features/dictation/SingleResultView';
import { commonStrings } from '../locales/common';
import { dictationStrings } from '../locales/dictation';
import { useStrings } from '../locales/stringTable';

type Params = { items: readonly ListItem[] } | { words: readonly Word[] };

export function DictationScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const strings = useStrings(dictationStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const [questions] = useState(() =>
    'words' in params ? createWordQuestions(params.words) : createItemQuestions(params.items),
  );
  const [outcomes, setOutcomes] = useState<readonly (Answer | null)[] | null>(null);

  if (!outcomes && questions.length > 0)
    return <DictationRunner title={common.dictation} questions={questions} onFinish={setOutcomes} />;

  const answers = outcomes?.filter((answer) => answer !== null) ?? [];
  if (answers.length === 0) {
    return (
      <Screen title={common.dictation} leading="close">
        <StateView
          icon={PencilOff}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: common.back, onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (questions.length === 1)
    return <SingleResultView answer={answers[0]} onRetry={() => setOutcomes(null)} />;

  const skippedCodes = questions
    .filter((_, index) => outcomes?.[index] === null)
    .map(({ item }) => item.code);
  return (
    <ResultView title={strings.resultTitle} answers={answers} skippedCodes={[...new Set(skippedCodes)]} />
  );
}
