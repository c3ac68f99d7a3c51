import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import type { Action } from '../../components/StateView';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';

export function GiveUpButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const strings = useStrings(dictationStrings);
  return (
    <Button
      variant="secondary"
      icon={CircleQuestionMark}
      label={strings.giveUp}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

interface DemonstrationButtonsProps {
  nextAction: Action;
  onReplay: () => void;
}

export function DemonstrationButtons({ nextAction, onReplay }: DemonstrationButtonsProps): ReactNode {
  const strings = useStrings(dictationStrings);
  return (
    <ButtonRow>
      <Button variant="secondary" icon={Play} label={strings.watchAgain} onPress={onReplay} />
      <Button {...nextAction} />
    </ButtonRow>
  );
}
