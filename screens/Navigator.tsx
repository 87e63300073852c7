import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PracticeRunScreen } from './practiceRun/PracticeRunScreen';
import { PracticeSetupScreen } from './practiceSetup/PracticeSetupScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { guardedLayout } from './shared/ScreenFault';
import { Tabs } from './Tabs';
import { TakeDetailScreen } from './takeDetail/TakeDetailScreen';
import { TakesScreen } from './takes/TakesScreen';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator({ onReady }: { onReady(): void }) {
  const theme = useTheme();
  const still = useReducedMotion();
  const colors = {
    ...DefaultTheme.colors,
    background: theme.ground,
    card: theme.surface,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: theme.isDark, colors }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenLayout={guardedLayout}
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Takes" component={TakesScreen} />
        <Stack.Screen name="TakeDetail" component={TakeDetailScreen} />
        <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
        <Stack.Screen name="PracticeRun" component={PracticeRunScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        {/* Modal in manner only: iOS could not open a sheet while a true modal was closing. */}
        <Stack.Group
          screenOptions={{
            animation: still ? 'none' : 'slide_from_bottom',
            gestureDirection: 'vertical',
          }}
        >
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
