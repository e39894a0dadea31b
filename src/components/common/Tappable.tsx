import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY, SIZE } from '../../constants/tokens';
import { useParts } from '../../contexts/PartsContext';
import { isStrayTap } from '../../state/taps';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  /** Counts a double tap as one. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a thumb, visibly pressed, and safe to double-tap. */
export function Tappable({
  role = 'button',
  onPress,
  once = false,
  style,
  ...props
}: TappableProps): ReactElement {
  const { device } = useParts();
  const control = useId();

  function handlePress(event?: GestureResponderEvent): void {
    if (event && isStrayTap(event, control, once)) return;
    if (props['aria-checked'] !== undefined) device.haptic('choice');
    onPress();
  }

  // Pressable answers Enter for every role, but the space bar only for a button.
  const keys = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      handlePress();
    },
  };

  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
