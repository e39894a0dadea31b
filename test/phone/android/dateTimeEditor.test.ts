import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { AndroidDateTimeEditor } from '../../../src/components/native/AndroidDateTimeEditor';
import type { ClockSettings } from '../../../src/types/device';
import { runAndFlush } from '../../support/asyncUpdates';
import { parseInstant } from '../../support/builders';
import { launchApp, NOW } from '../../support/launchApp';
import { getButton } from '../../support/screenQueries';
import { pressControls } from '../../support/userActions';

interface PickerModule {
  open: jest.Mock;
  dismiss: jest.Mock;
}

/** Settles `open` with the results of the library's DatePickerModule and TimePickerModule. */
function mockDialog({ open, dismiss }: PickerModule, confirmAction: string) {
  let pending: { resolve: (result: object) => void; reject: (error: Error) => void };
  open.mockImplementation(() => new Promise((resolve, reject) => (pending = { resolve, reject })));
  return {
    open,
    dismiss,
    confirm: (dateTime: string) =>
      runAndFlush(() =>
        pending.resolve({ action: confirmAction, timestamp: parseInstant(dateTime) }),
      ),
    cancel: () => runAndFlush(() => pending.resolve({ action: 'dismissedAction' })),
    fail: () => runAndFlush(() => pending.reject(new Error('E_NO_ACTIVITY'))),
  };
}

const dateDialog = mockDialog(NativeModules.RNCDatePicker, 'dateSetAction');
const timeDialog = mockDialog(NativeModules.RNCTimePicker, 'timeSetAction');

async function openEditor(label: 'Start' | 'End', clock?: Partial<ClockSettings>) {
  const app = await launchApp({ DateTimeEditor: AndroidDateTimeEditor, clock });
  await pressControls('Log attack', 'More details', label);
  return app;
}

describe('the date dialog', () => {
  it("opens first, at the field's value", async () => {
    await openEditor('Start');
    expect(dateDialog.open.mock.calls).toEqual([[expect.objectContaining({ value: NOW })]]);
    expect(timeDialog.open).not.toHaveBeenCalled();
  });

  it("uses the device's first weekday", async () => {
    await openEditor('Start', { firstWeekday: 6 });
    expect(dateDialog.open).toHaveBeenCalledWith(expect.objectContaining({ firstDayOfWeek: 6 }));
  });

  it('is not reopened when the form re-renders', async () => {
    await openEditor('Start');
    await pressControls('30 min ago');
    expect(dateDialog.open).toHaveBeenCalledTimes(1);
  });
});

describe('the time dialog', () => {
  it('opens on the confirmed date', async () => {
    await openEditor('Start');
    await dateDialog.confirm('2026-03-14 12:00');
    const value = parseInstant('2026-03-14 12:00');
    expect(timeDialog.open.mock.calls).toEqual([[expect.objectContaining({ value })]]);
  });

  it.each([true, false])("uses the device's 24-hour switch, %s", async (is24Hour) => {
    await openEditor('Start', { uses24Hour: is24Hour });
    await dateDialog.confirm('2026-03-14 12:00');
    expect(timeDialog.open).toHaveBeenCalledWith(expect.objectContaining({ is24Hour }));
  });
});

describe('confirming both dialogs', () => {
  async function confirmBothDialogs() {
    const app = await openEditor('Start');
    await dateDialog.confirm('2026-03-14 12:00');
    await timeDialog.confirm('2026-03-14 21:15');
    return app;
  }

  it('sets the date and time that are saved', async () => {
    const { readAttacks } = await confirmBothDialogs();
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([{ startAt: parseInstant('2026-03-14 21:15') }]);
  });

  it('closes the editor, so that one press reopens it', async () => {
    await confirmBothDialogs();
    await pressControls('Start');
    expect(dateDialog.open).toHaveBeenCalledTimes(2);
  });
});

async function cancelTimeDialog() {
  await dateDialog.confirm('2026-03-14 12:00');
  await timeDialog.cancel();
}

describe.each([
  ['cancelling the date dialog', dateDialog.cancel],
  ['cancelling the time dialog', cancelTimeDialog],
  ['a native error', dateDialog.fail],
])('%s', (_, abortEditing) => {
  it('keeps the previous value', async () => {
    await openEditor('Start');
    await abortEditing();
    expect(getButton('Start')).toHaveAccessibilityValue({ text: 'Today · 12:00' });
    expect(getButton('Start')).toBeCollapsed();
  });

  it('leaves an empty field empty', async () => {
    await openEditor('End');
    await abortEditing();
    expect(getButton('End')).toHaveAccessibilityValue({ text: 'Add end' });
  });
});

describe('unmounting the editor', () => {
  it('dismisses an open date dialog', async () => {
    await openEditor('Start');
    screen.unmount();
    expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
  });

  it('dismisses an open time dialog', async () => {
    await openEditor('Start');
    await dateDialog.confirm('2026-03-14 12:00');
    screen.unmount();
    expect(timeDialog.dismiss).toHaveBeenCalledTimes(1);
  });

  it('ignores a date that is confirmed afterwards', async () => {
    await openEditor('Start');
    screen.unmount();
    await dateDialog.confirm('2026-03-14 12:00');
    expect(timeDialog.open).not.toHaveBeenCalled();
  });
});
