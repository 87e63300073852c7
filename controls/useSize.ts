import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, zero until it is laid out, and the `onLayout` that reports it. */
export function useSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A covered screen may be laid out at nothing; it returns at the size it had.
      if (layout.width > 0) {
        setWidth(layout.width);
        setHeight(layout.height);
      }
    },
    [],
  );
  return { width, height, onLayout };
}
