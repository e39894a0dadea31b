import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { TYPE, WEIGHT } from '../../constants/tokens';

interface ChartTextProps {
  /** The middle of the text. */
  x: number;
  y: number;
  color: string;
  children: string | number;
}

export function ChartText({ x, y, color, children }: ChartTextProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontFamily="sans-serif"
      fontSize={TYPE.caption}
      fontWeight={WEIGHT.medium}
      textAnchor="middle"
      alignmentBaseline="central"
    >
      {children}
    </Text>
  );
}
