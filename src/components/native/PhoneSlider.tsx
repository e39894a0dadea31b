import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { SIZE } from '../../constants/tokens';
import type { SliderProps } from '../../contexts/PartsContext';
import { useTheme } from '../../contexts/ThemeContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PhoneSlider({
  label,
  value,
  min,
  max,
  color,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextValue >= min && nextValue <= max) onChange(nextValue);
  }

  // The wrapper is the accessibility element: on iOS the library's container view takes VoiceOver
  // focus but forwards neither the value nor the increment and decrement actions to its UISlider.
  return (
    <View
      accessible
      // role="slider" maps to no accessibility trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${value} of ${max}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        importantForAccessibility="no"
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
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.target },
});
