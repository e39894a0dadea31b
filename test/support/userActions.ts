import { fireEvent } from '@testing-library/react-native';
import { runAndFlush } from './asyncUpdates';
import { parseInstant } from './builders';
import { getControl, getField, type AccessibleName, type TestElement } from './screenQueries';

/** A press without coordinates, as a screen reader sends. The double-tap filter ignores it. */
export const PRESS_EVENT = { nativeEvent: {} };

export function pressElement(element: TestElement): Promise<void> {
  return runAndFlush(() => fireEvent.press(element, PRESS_EVENT));
}

/** Presses the controls named `names` in order, flushing updates after each. */
export async function pressControls(...names: AccessibleName[]): Promise<void> {
  for (const name of names) await pressElement(getControl(name));
}

/** Replaces the text of the field labelled `label`. */
export function enterText(label: string, text: string): Promise<void> {
  return runAndFlush(() => fireEvent.changeText(getField(label), text));
}

/** Sets the date-time field labelled `label` through `FakeDateTimeEditor`. */
export async function pickDateTime(label: string, dateTime: string): Promise<void> {
  await pressControls(label);
  const editor = getField(`${label} editor`);
  await runAndFlush(() => fireEvent(editor, 'change', parseInstant(dateTime)));
  await runAndFlush(() => fireEvent(editor, 'done'));
}

/** Fails unless `element` declares `actionName`: a screen reader offers declared actions only. */
export function performAccessibilityAction(element: TestElement, actionName: string) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  return runAndFlush(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
