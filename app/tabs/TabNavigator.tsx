import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../../src/components/common/TabBar';
import type { TabRoutes } from '../routes';
import { ScreenBoundary } from '../ScreenBoundary';
import { LogScreen } from './LogScreen';
import { PatternsScreen } from './PatternsScreen';
import { SettingsScreen } from './SettingsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Log', icon: 'journal-outline', activeIcon: 'journal' },
  { name: 'Patterns', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
] as const;

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          activeIndex={state.index}
          onSelect={(name) => {
            // useScrollToTop subscribes to tabPress.
            const target = state.routes.find((route) => route.name === name)?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      )}
    >
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Patterns" component={PatternsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
