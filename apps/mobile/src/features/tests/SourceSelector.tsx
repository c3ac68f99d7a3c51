import type { LessonId } from '@inkgrid/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { createOptions } from '../../components/option';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { textbookStrings } from '../../locales/textbook';
import { useAppSelector } from '../appState/hooks';
import { LevelSelector } from '../levels/LevelSelector';
import { describeLesson } from '../textbook/describeLesson';
import { LessonPickerSheet } from '../textbook/LessonPickerSheet';
import { useLesson } from '../textbook/useVolume';
import { WordListRow } from '../wordLists/WordListRow';
import { selectWordLists } from '../wordLists/wordListsSlice';
import type { SourceSelection } from './useTestPool';

function SelectedLessonRow({ lessonId, onPress }: { lessonId: LessonId; onPress: () => void }): ReactNode {
  const strings = useStrings(testStrings);
  const textbook = useStrings(textbookStrings);
  const resource = useLesson(lessonId);
  const lesson = resource.status === 'ready' ? resource.value : null;
  return (
    <Row
      icon={BookOpen}
      title={lesson?.title ?? strings.chooseLesson}
      subtitle={lesson ? describeLesson(lessonId, lesson, textbook) : textbook.volumeName(lessonId)}
      value={strings.changeLesson}
      onPress={onPress}
    />
  );
}

interface Props {
  selection: SourceSelection;
  onChange: (changes: Partial<SourceSelection>) => void;
}

function LessonField({ selection: { lessonId }, onChange }: Props): ReactNode {
  const strings = useStrings(testStrings);
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  return (
    <>
      <RowGroup>
        {lessonId ? (
          <SelectedLessonRow lessonId={lessonId} onPress={openPicker} />
        ) : (
          <Row icon={BookOpen} title={strings.chooseLesson} onPress={openPicker} />
        )}
      </RowGroup>
      {isPicking && (
        <LessonPickerSheet
          onSelect={(nextId) => onChange({ lessonId: nextId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function WordListField({ selection: { wordList }, onChange }: Props): ReactNode {
  const strings = useStrings(testStrings);
  const [isPicking, setIsPicking] = useState(false);
  const wordLists = useAppSelector(selectWordLists);
  if (!wordList) return null;
  return (
    <>
      <RowGroup>
        <WordListRow wordList={wordList} onPress={() => setIsPicking(true)} />
      </RowGroup>
      {isPicking && (
        <BottomSheet title={strings.chooseWordList} onClose={() => setIsPicking(false)}>
          <RowGroup>
            {wordLists.map((candidate) => (
              <WordListRow
                key={candidate.id}
                wordList={candidate}
                onPress={() => {
                  onChange({ wordList: candidate });
                  setIsPicking(false);
                }}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

export function SourceSelector({ selection, onChange }: Props): ReactNode {
  const strings = useStrings(testStrings);
  return (
    <Section title={strings.sourceLabel}>
      <SegmentedControl
        label={strings.sourceLabel}
        options={createOptions(strings.sourceTypes)}
        value={selection.type}
        onChange={(type) => onChange({ type })}
      />
      {selection.type === 'lesson' && <LessonField selection={selection} onChange={onChange} />}
      {selection.type === 'level' && (
        <LevelSelector levelId={selection.levelId} onChange={(levelId) => onChange({ levelId })} />
      )}
      {selection.type === 'wordList' && <WordListField selection={selection} onChange={onChange} />}
    </Section>
  );
}
