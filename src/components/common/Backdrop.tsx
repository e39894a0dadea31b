import { useId, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { isStrayTap } from '../../state/taps';

interface BackdropProps {
  onPress: () => void;
}

/** Handles taps outside a dialog. It is not a Pressable, so it never receives keyboard focus. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const controlId = useId();

  function handleRelease(event: GestureResponderEvent): void {
    if (isStrayTap(event, controlId, true)) return;
    // With the keyboard open, closing the dialog would discard the text being typed.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onPress();
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={StyleSheet.absoluteFill}
    />
  );
}
