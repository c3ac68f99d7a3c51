import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { type Answer, isPassingAnswer } from './answer';

function describeAnswer(
  answer: Answer,
  strings: typeof dictationStrings.zh,
): { title: string; message: string } {
  if (answer.isGivenUp) return { title: strings.demonstrationTitle, message: strings.demonstrationMessage };
  if (isPassingAnswer(answer)) return { title: strings.passedTitle, message: strings.score(answer.score) };
  return { title: strings.failedTitle, message: strings.failedMessage(answer.score) };
}

export function AnswerNotice({ answer }: { answer: Answer }): ReactNode {
  const texts = describeAnswer(answer, useStrings(dictationStrings));
  useAnnouncement(`${texts.title}, ${texts.message}`);
  return isPassingAnswer(answer) ? (
    <Notice tone="success" {...texts} />
  ) : (
    <Notice tone="info" icon={Star} {...texts} />
  );
}
