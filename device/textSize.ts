import { Dimensions } from 'react-native';
import type { TextSize } from '../ports';

export const textSize: TextSize = {
  scale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
