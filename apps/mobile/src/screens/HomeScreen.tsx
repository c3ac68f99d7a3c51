import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, ScrollColumn } from '../components/Screen';
import { SearchButton } from '../components/SearchField';
import { homeStrings } from '../locales/home';
import { useStrings } from '../locales/stringTable';
import { Greeting } from '../features/home/Greeting';
import { Shortcuts } from '../features/home/Shortcuts';

export function HomeScreen(): ReactNode {
  const strings = useStrings(homeStrings);
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollColumn>
        <Greeting />
        <SearchButton label={strings.search} onPress={() => navigation.navigate('Search')} />
        <Shortcuts />
      </ScrollColumn>
    </Screen>
  );
}
