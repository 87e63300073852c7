import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Ports } from '../ports';
import { AudioSession } from './AudioSession';
import { findBilling } from './billing';
import { openDatabase } from './database';
import { foreground } from './foreground';
import { PhoneMicrophone } from './PhoneMicrophone';
import { createPhoneSpeaker } from './phoneSpeaker';
import { createScreenReader } from './screenReader';
import { textSize } from './textSize';

export function createPhonePorts(): Ports {
  const session = new AudioSession();
  const speaker = createPhoneSpeaker(session);
  return {
    microphone: new PhoneMicrophone(session, () => speaker.reportRestart()),
    speaker,
    openDatabase,
    // Of the library's stores, only the default one stays out of iCloud backups.
    preferences: AsyncStorage,
    billing: findBilling(),
    foreground,
    screenReader: createScreenReader(),
    textSize,
    shareTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    keepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
    openSystemSettings: () => Linking.openSettings(),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
