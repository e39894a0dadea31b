import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** One side of a view, which is 0 until the returned `onLayout` handler has measured it. */
export function useSize(side: 'width' | 'height'): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(0);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A hidden screen measures 0, and its last size is the one that it will come back with.
      if (layout[side] > 0) setSize(layout[side]);
    },
  ];
}
