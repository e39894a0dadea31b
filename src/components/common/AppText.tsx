import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../constants/themes';
import { TYPE, WEIGHT } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  size?: keyof typeof TYPE;
  weight?: keyof typeof WEIGHT;
  tone?: Tone | 'onPrimary';
  align?: 'center' | 'right';
}

export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const look = {
    color: colors[tone],
    fontSize: TYPE[size],
    fontWeight: WEIGHT[weight],
    textAlign: align,
  };
  return <Text {...props} style={[styles.text, look, style]} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
});
