import type { Lesson, LessonId, ListType } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { createOptions } from '../../components/option';
import { Row, RowGroup } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { useWindowLayout } from '../../components/useWindowLayout';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { spacing } from '../../theme/tokens';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { CharacterCell } from '../lists/CharacterCell';
import { ListActions } from '../lists/ListActions';
import { ListProgressBar } from '../lists/ListProgressBar';
import { selectCurrentLesson } from '../profiles/profilesSlice';
import { setCurrentLesson } from '../profiles/profileThunks';
import { describeLesson } from './describeLesson';
import { findMainListType, getLessonItems, isSameLesson } from './lessons';
import { WordCells } from './WordCells';

const MIN_TILE_SIZE = 66;

interface MissingListProps {
  listType: ListType;
  availableType: ListType | undefined;
  onShow: (listType: ListType) => void;
}

function MissingList({ listType, availableType, onShow }: MissingListProps): ReactNode {
  const strings = useStrings(textbookStrings);
  const navigation = useNavigation();
  if (!availableType) {
    return (
      <StateView
        icon={BookOpen}
        title={strings.noLists}
        action={{ label: strings.chooseAnother, onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <StateView
      icon={BookOpen}
      title={strings.missingList(listType)}
      action={{ label: strings.showList(availableType), onPress: () => onShow(availableType) }}
    />
  );
}

function CurrentLessonRow({ lessonId }: { lessonId: LessonId }): ReactNode {
  const strings = useStrings(textbookStrings);
  const dispatch = useAppDispatch();
  const isCurrent = isSameLesson(lessonId, useAppSelector(selectCurrentLesson));
  if (isCurrent) return <Row icon={BookmarkCheck} title={strings.isCurrent} />;
  return (
    <Row
      icon={Bookmark}
      title={strings.setCurrent}
      trailing={<View />}
      onPress={() => dispatch(setCurrentLesson(lessonId))}
    />
  );
}

export function LessonView({ lessonId, lesson }: { lessonId: LessonId; lesson: Lesson }): ReactNode {
  const strings = useStrings(textbookStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { tileScale } = useWindowLayout();
  const mainListType = findMainListType(lesson);
  const [listType, setListType] = useState(mainListType ?? 'writing');
  const items = getLessonItems(lesson, listType);
  const words = listType === 'words' ? lesson.words : undefined;
  const hasItems = items.length > 0;

  function makeSheet(): void {
    navigation.navigate('SheetBuilder', {
      prefill: { title: lesson.title, ...(words ? { words } : { items }) },
    });
  }

  const cells = words ? (
    <WordCells words={words} />
  ) : (
    <TileGrid minTileSize={MIN_TILE_SIZE * tileScale}>
      {(size) =>
        items.map((_, index) => <CharacterCell key={index} items={items} index={index} size={size} />)
      }
    </TileGrid>
  );

  return (
    <Screen title={lesson.title} footer={hasItems && <ListActions items={items} words={words} />}>
      <ScrollColumn style={{ gap: spacing.medium }}>
        <Text preset="caption" color="secondaryText" align="center">
          {describeLesson(lessonId, lesson, strings)}
        </Text>
        <SegmentedControl
          label={strings.listTypeLabel}
          options={createOptions(strings.listTypes)}
          value={listType}
          onChange={setListType}
        />
        {hasItems ? (
          <>
            {cells}
            <ListProgressBar items={items} />
            <RowGroup>
              <Row icon={Printer} title={common.makeSheet} onPress={makeSheet} />
              <CurrentLessonRow lessonId={lessonId} />
            </RowGroup>
          </>
        ) : (
          <MissingList listType={listType} availableType={mainListType} onShow={setListType} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
