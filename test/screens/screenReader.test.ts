import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { deferCalls } from '../support/asyncUpdates';
import { buildDraft } from '../support/builders';
import { launchApp, type TestApp } from '../support/launchApp';
import { getButton, getViewText, LOG_ROW, queryHeading } from '../support/screenQueries';
import {
  enterText,
  performAccessibilityAction,
  pickDateTime,
  pressControls,
} from '../support/userActions';
import { WRITE_ERROR_MESSAGE } from '../support/writeFailures';

const getAnnouncements = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

it.each([
  { path: ['Log attack', 'Increase severity'], expected: '6, Moderate' },
  { path: ['Log attack', 'Save'], expected: 'Attack saved' },
  { path: ['Patterns', 'Previous month'], expected: 'February 2026' },
])('announces "$expected"', async ({ path, expected }) => {
  await launchApp();
  await pressControls(...path);
  expect(getAnnouncements()).toEqual([expected]);
});

it('announces a failed save again when a pending retry fails', async () => {
  const { store } = await launchApp();
  store.failNextWrite();
  await pressControls('Log attack', 'Save');

  const retry = deferCalls(store, 'saveAttack');
  store.failNextWrite();
  await pressControls('Save');
  await retry.resume();
  expect(getAnnouncements()).toEqual([WRITE_ERROR_MESSAGE, WRITE_ERROR_MESSAGE]);
});

describe('a validation error', () => {
  const END_ERROR = 'The end must be after the start.';

  beforeEach(async () => {
    await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Edit');
    await pickDateTime('End', '2026-03-10 07:00');
  });

  it('is announced once while other fields change', async () => {
    await enterText('Notes', 'On the train');
    expect(getAnnouncements()).toEqual([END_ERROR]);
  });

  it('is announced again when it blocks a save', async () => {
    await pressControls('Save');
    expect(getAnnouncements()).toEqual([END_ERROR, END_ERROR]);
  });
});

describe('focus', () => {
  /** Returns the text of the view that was last passed to `device.focus`. */
  function getFocusedText({ device }: TestApp): string {
    const [view] = device.focus.mock.lastCall;
    return getViewText(view);
  }

  it('moves to the title of a dialog', async () => {
    const app = await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Delete');
    expect(getFocusedText(app)).toBe('Delete this attack?');
  });

  it('moves to the new title when a sheet changes step', async () => {
    const app = await launchApp({ attacks: [buildDraft({ triggers: ['Wine'] })] });
    await pressControls('Settings', 'Manage lists', /^Wine/);
    app.device.focus.mockClear();
    await pressControls('Delete');
    expect(getFocusedText(app)).toBe('Delete Wine?');
  });

  it('is not taken from the auto-focused Rename field', async () => {
    const { device } = await launchApp({ attacks: [buildDraft({ triggers: ['Wine'] })] });
    await pressControls('Settings', 'Manage lists', /^Wine/);
    device.focus.mockClear();
    await pressControls('Rename');
    expect(device.focus).not.toHaveBeenCalled();
  });
});

describe('a Log row', () => {
  const attacks = [buildDraft({ severity: 5 }), buildDraft({ severity: 8 })];

  it('exposes no Delete button until it is swiped', async () => {
    await launchApp({ attacks });
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  it('is deleted through its accessibility action after confirmation', async () => {
    const { readAttacks } = await launchApp({ attacks });
    await performAccessibilityAction(getButton(/^Severity 8/), 'delete');
    expect(queryHeading('Delete this attack?')).toBeOnTheScreen();

    await pressControls('Delete');
    expect(await readAttacks()).toMatchObject([{ severity: 5 }]);
  });
});
