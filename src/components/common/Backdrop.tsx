import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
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
    // React Native's Keyboard module does not observe a Modal's window on Android.
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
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
