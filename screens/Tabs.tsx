import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { EarScreen } from './ear/EarScreen';
import { FingerboardScreen } from './fingerboard/FingerboardScreen';
import { MetronomeScreen } from './metronome/MetronomeScreen';
import type { TabRoutes } from './routes';
import { guardedLayout } from './shared/ScreenFault';
import { TabBar } from './TabBar';
import { TunerScreen } from './tuner/TunerScreen';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={guardedLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Tuner" component={TunerScreen} />
      <Tab.Screen name="Metronome" component={MetronomeScreen} />
      <Tab.Screen name="Fingerboard" component={FingerboardScreen} />
      <Tab.Screen name="EarTraining" component={EarScreen} />
    </Tab.Navigator>
  );
}
