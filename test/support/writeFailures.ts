import { screen } from '@testing-library/react-native';
import type { TestApp } from './launchApp';
import { getActiveScope, type AccessibleName } from './screenQueries';
import { pressControls } from './userActions';

export const WRITE_ERROR_MESSAGE = "Couldn't save. Try again.";

/** Fails the write behind the control `name`, and asserts that no dialog covers the message. */
export async function pressAndExpectFailure({ store }: TestApp, name: AccessibleName) {
  store.failNextWrite();
  await pressControls(name);
  expect(getActiveScope().getByText(WRITE_ERROR_MESSAGE)).toBeOnTheScreen();
}

/** Presses the control `name`, and asserts that the failure message is gone. */
export async function pressAndExpectSuccess(name: AccessibleName) {
  await pressControls(name);
  expect(screen.queryByText(WRITE_ERROR_MESSAGE)).not.toBeOnTheScreen();
}
