import { noop } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ports';

export function createScreenReader(): ScreenReader {
  let on = false;
  const follow = (enabled: boolean) => {
    on = enabled;
  };
  AccessibilityInfo.isScreenReaderEnabled().then(follow, noop);
  AccessibilityInfo.addEventListener('screenReaderChanged', follow);
  return {
    isOn: () => on,
    announce: text => AccessibilityInfo.announceForAccessibility(text),
  };
}
