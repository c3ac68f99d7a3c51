import type { Lesson, LessonId, Volume, VolumeId } from '@inkgrid/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ResourceView } from '../../components/Resource';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { useAppSelector } from '../appState/hooks';
import { selectActiveProfile, selectCurrentLesson } from '../profiles/profilesSlice';
import { LessonRow } from './LessonRow';
import { isSameLesson } from './lessons';
import { useVolume } from './useVolume';
import { VolumeSelector } from './VolumeSelector';

export type LessonHandler = (lessonId: LessonId, lesson: Lesson) => void;

function VolumeContents({ volume, onSelect }: { volume: Volume; onSelect: LessonHandler }): ReactNode {
  const strings = useStrings(textbookStrings);
  const currentLessonId = useAppSelector(selectCurrentLesson);
  const { system, grade, term, lessons } = volume;
  const units = [...new Set(lessons.map((lesson) => lesson.unit))];

  function renderLesson(lesson: Lesson): ReactNode {
    const lessonId = { system, grade, term, order: lesson.order };
    return (
      <LessonRow
        key={lesson.order}
        lesson={lesson}
        isCurrent={isSameLesson(lessonId, currentLessonId)}
        onPress={() => onSelect(lessonId, lesson)}
      />
    );
  }

  return (
    <>
      <View>
        <Text preset="subhead" role="heading">
          {strings.volumeName(volume)}
        </Text>
        <Text preset="small" color="secondaryText">
          {strings.edition(volume.edition)}
        </Text>
        {volume.sourceSystem !== system && (
          <Text preset="small" color="hint">
            {strings.inferredVolume}
          </Text>
        )}
      </View>
      {units.map((unit) => (
        <Section key={unit} title={unit === null ? undefined : strings.unit(unit)}>
          <RowGroup>{lessons.filter((lesson) => lesson.unit === unit).map(renderLesson)}</RowGroup>
        </Section>
      ))}
    </>
  );
}

function useHomeVolumeId(): VolumeId {
  const system = useAppSelector((state) => selectActiveProfile(state)?.system ?? '6-3');
  return useAppSelector(selectCurrentLesson) ?? { system, grade: 1, term: 1 };
}

/** The volume selector over that volume's lessons. It returns to the current lesson's book when that changes. */
export function LessonBrowser({ onSelect }: { onSelect: LessonHandler }): ReactNode {
  const homeVolumeId = useHomeVolumeId();
  const homeKey = [homeVolumeId.system, homeVolumeId.grade, homeVolumeId.term].join();
  const [selection, setSelection] = useState<{ homeKey: string; volumeId: VolumeId } | null>(null);
  const volumeId = selection?.homeKey === homeKey ? selection.volumeId : homeVolumeId;
  const resource = useVolume(volumeId);
  return (
    <>
      <VolumeSelector
        volumeId={volumeId}
        onChange={(nextId) => setSelection({ homeKey, volumeId: nextId })}
      />
      <ResourceView resource={resource}>
        {(volume) => <VolumeContents volume={volume} onSelect={onSelect} />}
      </ResourceView>
    </>
  );
}
