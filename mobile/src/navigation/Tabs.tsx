import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Tappable, Text } from '../components';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { themedStyles } from '../theme';
import { TAB_BACK_BEHAVIOR } from './place';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, [idle: IconName, active: IconName]> = {
  Home: ['home-outline', 'home'],
  Calendar: ['calendar-outline', 'calendar'],
  Notices: ['document-text-outline', 'document-text'],
  Family: ['people-outline', 'people'],
  Settings: ['settings-outline', 'settings'],
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const active = index === state.index;
          const tone = active ? 'accent' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!active) navigation.navigate(name, params);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={active}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={ICONS[name as keyof TabRoutes][active ? 1 : 0]} size={24} tone={tone} />
              <Text
                variant="small"
                weight="500"
                tone={tone}
                maxScale={1.25}
                numberOfLines={1}
                center
                style={styles.label}
              >
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Notices" component={NoticesScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  label: { alignSelf: 'stretch' },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 4,
  },
}));
