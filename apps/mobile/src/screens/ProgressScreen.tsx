import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { Screen, ScrollColumn } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppSelector } from '../features/appState/hooks';
import { selectCompletedCount } from '../features/history/historySelectors';
import { DailyChart } from '../features/progress/DailyChart';
import { MostMissed } from '../features/progress/MostMissed';
import { PastTests } from '../features/progress/PastTests';
import { Totals } from '../features/progress/Totals';
import { progressStrings } from '../locales/progress';
import { useStrings } from '../locales/stringTable';

export function ProgressScreen(): ReactNode {
  const strings = useStrings(progressStrings);
  const navigation = useNavigation();
  const hasAttempts = useAppSelector((state) => selectCompletedCount(state) > 0);
  return (
    <Screen title={strings.title}>
      <ScrollColumn>
        {hasAttempts ? (
          <>
            <Totals />
            <DailyChart />
            <MostMissed />
            <PastTests />
          </>
        ) : (
          <StateView
            icon={ChartColumn}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{
              label: strings.startWriting,
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
