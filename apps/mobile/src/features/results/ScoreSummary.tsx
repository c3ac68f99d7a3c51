import { PASSING_SCORE } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { resultStrings } from '../../locales/result';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';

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
    <View style={styles.summary}>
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
      <View style={styles.texts}>
        <Text preset="title" role="heading" align="right">
          {grade}
        </Text>
        <Text preset="caption" color="secondaryText" align="right">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tight },
  texts: { flex: 1 },
});
