import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { spacing, typography } from '../../theme/tokens';

interface Props {
  correctCount: number;
  totalCount: number;
  detail?: string;
}

export function ResultSummary({ correctCount, totalCount, detail }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const failureCount = totalCount - correctCount;
  const label = strings.correctCount(correctCount, totalCount);
  useAnnouncement(label);
  return (
    <View style={styles.summary}>
      <Text
        preset="display"
        color={correctCount > 0 ? 'success' : 'error'}
        maxFontSizeMultiplier={1}
        aria-label={label}
      >
        {correctCount}
        <Text preset="headline" color="secondaryText" maxFontSizeMultiplier={1} style={styles.total}>
          {`/${totalCount}`}
        </Text>
      </Text>
      <View style={styles.texts}>
        <Text preset="title" role="heading" align="right">
          {failureCount === 0 ? strings.allCorrect : strings.failureCount(failureCount)}
        </Text>
        {detail !== undefined && (
          <Text preset="caption" color="secondaryText" align="right" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  // On Android a nested text's smaller line height would apply to the whole line, and clip the large digits.
  total: { lineHeight: typography.display.lineHeight },
  texts: { flex: 1 },
});
