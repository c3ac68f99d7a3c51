import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { typography } from '../../theme/tokens';
import { ResultHeadline } from '../results/ResultHeadline';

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
    <ResultHeadline
      title={failureCount === 0 ? strings.allCorrect : strings.failureCount(failureCount)}
      detail={detail}
    >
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
    </ResultHeadline>
  );
}

const styles = StyleSheet.create({
  // On Android a nested text's smaller line height would apply to the whole line, and clip the large digits.
  total: { lineHeight: typography.display.lineHeight },
});
