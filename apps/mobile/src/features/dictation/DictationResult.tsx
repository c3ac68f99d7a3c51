import type { Question } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { commonStrings } from '../../locales/common';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import type { Outcomes } from './answer';
import { ResultView } from './ResultView';
import { SingleResultView } from './SingleResultView';

interface Props {
  questions: readonly Question[];
  /** Fewer than `questions` when the dictation was finished early. */
  outcomes: Outcomes;
  onRetry: () => void;
}

export function DictationResult({ questions, outcomes, onRetry }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const answers = outcomes.filter((answer) => answer !== null);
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
  if (questions.length === 1) return <SingleResultView answer={answers[0]} onRetry={onRetry} />;

  const unansweredCount = questions.length - outcomes.length;
  const skippedCodes = questions.filter((_, index) => outcomes[index] === null).map(({ item }) => item.code);
  return (
    <ResultView
      title={strings.resultTitle}
      answers={answers}
      detail={unansweredCount > 0 ? strings.unansweredCount(unansweredCount) : undefined}
      skippedCodes={[...new Set(skippedCodes)]}
    />
  );
}
