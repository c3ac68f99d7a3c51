import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import type { Clock } from '../../services/appServices';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { selectTodayCount } from '../history/historySelectors';
import { subscribeToClock, useToday } from '../history/useToday';
import { selectActiveProfile } from '../profiles/profilesSlice';

function getPartOfDay(clock: Clock): keyof typeof homeStrings.zh.greetings {
  const now = clock.now();
  const hour = new Date(now + clock.getUtcOffsetMinutes(now) * 60_000).getUTCHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ trailing }: { trailing?: ReactNode }): ReactNode {
  const strings = useStrings(homeStrings);
  const { clock } = useServices();
  const partOfDay = useSyncExternalStore(subscribeToClock, () => getPartOfDay(clock));
  const today = useToday();
  const name = useAppSelector((state) => selectActiveProfile(state)?.name ?? '');
  const todayCount = useAppSelector((state) => selectTodayCount(state, today));
  return (
    <View style={styles.greeting}>
      <View style={styles.texts}>
        <Text preset="headline" role="heading" numberOfLines={2}>
          {strings.greetings[partOfDay](name)}
        </Text>
        <Text preset="caption" color="secondaryText">
          {strings.todayCount(todayCount)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.tight,
  },
  texts: { flex: 1 },
});
