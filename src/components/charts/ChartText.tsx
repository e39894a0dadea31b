import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { TYPE, WEIGHT } from '../../constants/tokens';

interface ChartTextProps {
  /** The middle of the text. */
  x: number;
  baseline: number;
  color: string;
  children: string | number;
}

export function ChartText({ x, baseline, color, children }: ChartTextProps): ReactElement {
  return (
    <Text
      x={x}
      y={baseline}
      fill={color}
      fontFamily="sans-serif"
      fontSize={TYPE.caption}
      fontWeight={WEIGHT.medium}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
