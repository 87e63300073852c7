import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ExerciseSetup } from '../practice/exercise/setup';
import type { ProFeature } from '../practice/pro/features';

export type TabRoutes = {
  Tuner: undefined;
  Metronome: undefined;
  Fingerboard: undefined;
  EarTraining: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Takes: undefined;
  TakeDetail: { id: string; note?: number };
  PracticeSetup: undefined;
  PracticeRun: { setup: ExerciseSetup };
  Settings: undefined;
  /** With a feature, it stands in the way of that feature and closes once the player has Pro. */
  Paywall: { feature: ProFeature } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
