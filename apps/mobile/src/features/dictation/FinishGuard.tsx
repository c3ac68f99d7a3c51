import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';

interface Props {
  /** Whether leaving now would lose a result. */
  isActive: boolean;
  /** Whether every question is answered, so that there is nothing to ask. */
  isComplete: boolean;
  onFinish: () => void;
}

/** Turns ✕ and Android's back button into the way to the result. */
export function FinishGuard({ isActive, isComplete, onFinish }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const [isAsking, setIsAsking] = useState(false);
  usePreventRemove(isActive, () => (isComplete ? onFinish() : setIsAsking(true)));
  if (!isAsking) return null;
  return (
    <Dialog
      title={strings.finishTitle}
      message={strings.finishMessage}
      cancelLabel={strings.keepGoing}
      confirmLabel={strings.finish}
      onCancel={() => setIsAsking(false)}
      onConfirm={onFinish}
    />
  );
}
