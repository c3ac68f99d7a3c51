import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { joinStyles } from '../../components/joinStyles';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { dateStrings } from '../../locales/dates';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { colors, radii, spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { selectDailyCounts } from '../history/historySelectors';
import { useToday } from '../history/useToday';

const PERIODS = [7, 30] as const;
const MAX_BAR_HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 3;
const COUNT_LABEL_WIDTH = 36;

function AxisLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text preset="small" color="secondaryText" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

export function DailyChart(): ReactNode {
  const strings = useStrings(progressStrings);
  const dates = useStrings(dateStrings);
  const today = useToday();
  const [dayCount, setDayCount] = useState<(typeof PERIODS)[number]>(7);
  const days = useAppSelector((state) => selectDailyCounts(state, today, dayCount));
  const counts = days.map(({ count }) => count);
  const maxCount = Math.max(1, ...counts);
  const isWeek = dayCount === 7;

  function renderDay({ localDay, count }: (typeof days)[number], index: number): ReactNode {
    // A month has room for one figure, which gives the scale.
    const hasCountLabel = count > 0 && (isWeek || index === counts.lastIndexOf(maxCount));
    const height = Math.max(EMPTY_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
    return (
      <View
        key={localDay}
        accessible
        aria-label={`${dates.date(localDay, today)}, ${strings.attemptCount(count)}`}
        style={styles.day}
      >
        <View style={styles.countLabel}>{hasCountLabel && <AxisLabel>{count}</AxisLabel>}</View>
        <View
          style={[joinStyles(styles, 'bar', { today: localDay === today, empty: count === 0 }), { height }]}
        />
        {isWeek && <AxisLabel>{dates.weekday(localDay)}</AxisLabel>}
      </View>
    );
  }

  return (
    <Section title={strings.attemptsPerDay}>
      <Card>
        <View style={styles.header}>
          <Text preset="title" style={styles.sum}>
            {strings.attemptCount(counts.reduce((sum, count) => sum + count, 0))}
          </Text>
          <View style={styles.period}>
            <SegmentedControl
              label={strings.periodLabel}
              options={PERIODS.map((value) => ({ value, label: strings.period(value) }))}
              value={dayCount}
              onChange={setDayCount}
            />
          </View>
        </View>
        <View style={styles.plot}>
          <View style={styles.days}>{days.map(renderDay)}</View>
          {!isWeek && (
            <View aria-hidden style={styles.axis}>
              <AxisLabel>{dates.date(days[0].localDay, today)}</AxisLabel>
              <AxisLabel>{dates.date(today, today)}</AxisLabel>
            </View>
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  sum: { flex: 1, paddingLeft: spacing.tight },
  period: { minWidth: 148 },
  plot: { minHeight: MAX_BAR_HEIGHT + 40, justifyContent: 'flex-end', gap: spacing.tight },
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.tight },
  countLabel: { width: COUNT_LABEL_WIDTH },
  bar: { width: '62%', maxWidth: 36, backgroundColor: colors.gridLine, borderRadius: radii.frame },
  today: { backgroundColor: colors.accent },
  empty: { backgroundColor: colors.ghost },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
