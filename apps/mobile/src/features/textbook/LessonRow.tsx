import type { Lesson } from '@inkgrid/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Chevron } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { sizes, spacing } from '../../theme/tokens';
import { useListProgress } from '../lists/useListProgress';
import { getMainItems } from './lessons';

interface Props {
  lesson: Lesson;
  isCurrent: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, isCurrent, onPress }: Props): ReactNode {
  const strings = useStrings(textbookStrings);
  const common = useStrings(commonStrings);
  const items = getMainItems(lesson);
  const { wellWrittenCount, isFinished } = useListProgress(items);
  const lessonNumber = strings.lessonNumber(lesson);
  const hasProgress = wellWrittenCount > 0;
  const label = [
    lessonNumber,
    lesson.title,
    isCurrent && strings.current,
    hasProgress && common.wellWrittenCount(wellWrittenCount, items.length),
  ];
  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text preset="bodyStrong">
          {lessonNumber !== null && <Text preset="captionStrong" color="primary">{`${lessonNumber}  `}</Text>}
          {lesson.title}
        </Text>
        <Text preset="caption" color="secondaryText" numberOfLines={1}>
          {items.length > 0 ? items.map((item) => item.code).join(' ') : strings.noCharacters}
        </Text>
      </View>
      {isCurrent && <Tag label={strings.current} />}
      {hasProgress && isFinished && <Icon shape={CircleCheck} color="success" size={sizes.smallIcon} />}
      {hasProgress && !isFinished && !isCurrent && (
        <Text preset="small" color="secondaryText">{`${wellWrittenCount}/${items.length}`}</Text>
      )}
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.inset,
    paddingRight: spacing.medium,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 2 },
});
