import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import type { Action } from '../../components/StateView';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function GiveUpButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const strings = useStrings(dictationStrings);
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <Button
      variant="secondary"
      icon={CircleQuestionMark}
      label={strings.giveUp}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}

interface DemonstrationButtonsProps {
  nextAction: Action;
  onReplay: () => void;
}

export function DemonstrationButtons({ nextAction, onReplay }: DemonstrationButtonsProps): ReactNode {
  const strings = useStrings(dictationStrings);
  const handleNext = useDoubleTapGuard(nextAction.onPress);
  return (
    <ButtonRow>
      <Button variant="secondary" icon={Play} label={strings.watchAgain} onPress={onReplay} />
      <Button label={nextAction.label} onPress={handleNext} />
    </ButtonRow>
  );
}
