import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { TextbookScreen } from '../screens/TextbookScreen';
import { colors, sizes } from '../theme/tokens';

const TAB_ICONS = { Home: House, Textbook: BookOpen, Favorites: Star, Progress: ChartColumn };

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tabs } = useStrings(commonStrings);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={tabs[name]}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon shape={TAB_ICONS[name]} color={color} />
            <Text preset="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Textbook: TextbookScreen,
    Favorites: FavoritesScreen,
    Progress: ProgressScreen,
  },
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.listWidth / 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
});
