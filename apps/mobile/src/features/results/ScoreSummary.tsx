import { PASSING_SCORE } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { resultStrings } from '../../locales/result';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { ResultHeadline } from './ResultHeadline';

const EXCELLENT_SCORE = 95;
const GOOD_SCORE = 80;

function getGrade(score: number): keyof typeof resultStrings.zh.grades {
  if (score >= EXCELLENT_SCORE) return 'excellent';
  if (score >= GOOD_SCORE) return 'good';
  return score >= PASSING_SCORE ? 'passed' : 'failed';
}

export function ScoreSummary({ score, detail }: { score: number; detail: string }): ReactNode {
  const strings = useStrings(resultStrings);
  const grade = strings.grades[getGrade(score)];
  useAnnouncement(`${grade}, ${score} ${strings.scoreUnit}`);
  return (
    <ResultHeadline title={grade} detail={detail}>
      <View accessible style={styles.score}>
        <Text
          preset="display"
          color={score >= PASSING_SCORE ? 'success' : 'error'}
          maxFontSizeMultiplier={1}
          testID="score"
        >
          {score}
        </Text>
        <Text preset="caption" color="secondaryText">
          {strings.scoreUnit}
        </Text>
      </View>
    </ResultHeadline>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tight },
});
