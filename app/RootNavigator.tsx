import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useParts } from '../src/contexts/PartsContext';
import { useTheme } from '../src/contexts/ThemeContext';
import { useReducedMotion } from '../src/hooks/useReducedMotion';
import { AttackDetailScreen } from './attack/AttackDetailScreen';
import { EditAttackScreen } from './attack/EditAttackScreen';
import { QuickLogScreen } from './attack/QuickLogScreen';
import type { StackRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { AboutScreen } from './settings/AboutScreen';
import { LicencesScreen } from './settings/LicencesScreen';
import { ManageListsScreen } from './settings/ManageListsScreen';
import { TabNavigator } from './tabs/TabNavigator';
import { VisitSummaryScreen } from './VisitSummaryScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { linking } = useParts();
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Forms rise like modals but are pushed: on iOS a native modal can lock up when a dialog closes
  // together with it. They take no swipe, which a drag on the slider would set off.
  const formOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: false,
  } as const;

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ route, navigation, children }) =>
          route.name === 'Tabs' ? (
            children
          ) : (
            <ScreenBoundary onBack={() => navigation.goBack()}>{children}</ScreenBoundary>
          )
        }
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AttackDetail" component={AttackDetailScreen} />
        <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} />
        <Stack.Screen name="ManageLists" component={ManageListsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={formOptions}>
          <Stack.Screen name="QuickLog" component={QuickLogScreen} />
          <Stack.Screen name="EditAttack" component={EditAttackScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
