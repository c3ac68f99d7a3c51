import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import {
  selectAverageScore,
  selectCompletedCount,
  selectWellWrittenCodes,
} from '../history/historySelectors';

function Total({ label, value }: { label: string; value: number | null }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.total}>
      <Text preset="headline" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text preset="small" color="secondaryText" align="center">
        {label}
      </Text>
    </View>
  );
}

export function Totals(): ReactNode {
  const strings = useStrings(progressStrings);
  return (
    <Card style={styles.totals}>
      <Total label={strings.attemptTotal} value={useAppSelector(selectCompletedCount)} />
      <Total label={strings.averageScore} value={useAppSelector(selectAverageScore)} />
      <Total label={strings.wellWritten} value={useAppSelector(selectWellWrittenCodes).size} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.tight },
  total: { flex: 1, alignItems: 'center' },
});
