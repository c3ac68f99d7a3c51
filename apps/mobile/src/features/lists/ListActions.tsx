import type { ListItem, Word } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { commonStrings } from '../../locales/common';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import { useListProgress } from './useListProgress';

/** A list longer than any lesson's is dictated a few characters at a time, from where the learner is. */
const LONG_LIST_LENGTH = 40;
const LONG_LIST_DICTATION_COUNT = 10;

interface Props {
  items: readonly ListItem[];
  /** Dictated whole, when the list is one of words. */
  words?: readonly Word[];
}

/** Practice from the first character not yet written well, and dictation. */
export function ListActions({ items, words }: Props): ReactNode {
  const strings = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { resumeIndex, wellWrittenCount, isFinished } = useListProgress(items);
  const dictatedItems =
    items.length > LONG_LIST_LENGTH
      ? items.slice(resumeIndex, resumeIndex + LONG_LIST_DICTATION_COUNT)
      : items;
  return (
    <ButtonRow>
      <Button
        icon={PenLine}
        label={wellWrittenCount > 0 && !isFinished ? strings.continuePractice : strings.startPractice}
        onPress={() => navigation.navigate('Practice', { items, index: resumeIndex })}
      />
      <Button
        variant="secondary"
        icon={Volume2}
        label={common.dictation}
        onPress={() => navigation.navigate('Dictation', words ? { words } : { items: dictatedItems })}
      />
    </ButtonRow>
  );
}
