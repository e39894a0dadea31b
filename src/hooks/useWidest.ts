import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The widest cell of each column, by which separate rows line up at any text size. */
export function useWidest(): [number[], (column: number, event: LayoutChangeEvent) => void] {
  const [widths, setWidths] = useState<number[]>([]);
  return [
    widths,
    (column, { nativeEvent: { layout } }) => {
      const width = Math.ceil(layout.width) + 1;
      setWidths((known) =>
        width > (known[column] ?? 0) ? Object.assign([...known], { [column]: width }) : known,
      );
    },
  ];
}
