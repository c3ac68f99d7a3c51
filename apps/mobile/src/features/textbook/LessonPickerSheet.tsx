import type { ReactNode } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { LessonBrowser, type LessonHandler } from './LessonBrowser';

interface Props {
  onSelect: LessonHandler;
  /** Also called after a selection. */
  onClose: () => void;
}

export function LessonPickerSheet({ onSelect, onClose }: Props): ReactNode {
  const strings = useStrings(textbookStrings);
  return (
    <BottomSheet title={strings.pickerTitle} isTall onClose={onClose}>
      <LessonBrowser
        onSelect={(lessonId, lesson) => {
          onSelect(lessonId, lesson);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
