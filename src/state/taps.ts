import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 16;

let last: { control: string; at: number; x: number; y: number } | undefined;

/**
 * Notes a tap, and tells whether it is the unwanted half of a double tap. The app answers faster
 * than a finger bounces, so that half lands on whatever has just appeared: a tab after Save, a
 * medicine after "Add treatment". On the same control it is wanted, unless that acts only `once`.
 */
export function isStrayTap(event: GestureResponderEvent, control: string, once: boolean): boolean {
  const { pageX: x, pageY: y } = event.nativeEvent;
  // A press by keyboard or screen reader has no position.
  if (!x && !y) return false;

  const at = event.timeStamp;
  const isStray =
    last !== undefined &&
    (once || last.control !== control) &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;

  if (!isStray) last = { control, at, x, y };
  return isStray;
}
