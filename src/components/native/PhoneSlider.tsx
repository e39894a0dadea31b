import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../constants/tokens';
import type { SliderProps } from '../../contexts/PartsContext';
import { useTheme } from '../../contexts/ThemeContext';

export function PhoneSlider({
  label,
  value,
  min,
  max,
  color,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      // Without these a screen reader says a percentage. It looks the words up by the value.
      accessibilityUnits="points"
      accessibilityIncrements={Array.from({ length: max + 1 }, (_, step) => String(step))}
      tapToSeek
      step={1}
      value={value}
      minimumValue={min}
      maximumValue={max}
      thumbTintColor={color}
      minimumTrackTintColor={color}
      maximumTrackTintColor={colors.outline}
      onValueChange={onChange}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.target },
});
