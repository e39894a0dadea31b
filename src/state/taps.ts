import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 16;

let previousTap: { controlId: string; timeStamp: number; x: number; y: number } | undefined;

/**
 * Records a tap and returns true if it is the unintended second half of a double tap. That half
 * lands on whichever control the first half revealed, such as a tab after Save. A second tap on
 * the same `controlId` is intended, unless `once` is true.
 */
export function isStrayTap(
  { nativeEvent, timeStamp = 0 }: Partial<GestureResponderEvent>,
  controlId: string,
  once: boolean,
): boolean {
  // A keyboard or screen reader press has no coordinates.
  if (!nativeEvent?.pageX && !nativeEvent?.pageY) return false;

  const { pageX: x, pageY: y } = nativeEvent;
  const isStray =
    previousTap !== undefined &&
    (once || previousTap.controlId !== controlId) &&
    Math.abs(timeStamp - previousTap.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS;

  if (!isStray) previousTap = { controlId, timeStamp, x, y };
  return isStray;
}
