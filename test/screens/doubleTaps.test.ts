import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Backdrop } from '../../src/components/common/Backdrop';
import { deferCalls, runAndFlush } from '../support/asyncUpdates';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import {
  getChip,
  getControl,
  getField,
  LOG_ROW,
  queryDialogs,
  type TestElement,
} from '../support/screenQueries';
import { enterText, pressControls, PRESS_EVENT } from '../support/userActions';

describe('repeated presses during a pending write cause one write', () => {
  /** Presses twice before the next render and once after it. */
  async function pressRepeatedly(name: string) {
    const control = getControl(name);
    await runAndFlush(() => {
      fireEvent.press(control, PRESS_EVENT);
      fireEvent.press(control, PRESS_EVENT);
    });
    await pressControls(name);
  }

  it('on Save', async () => {
    const { store } = await launchApp();
    const write = deferCalls(store, 'saveAttack');
    await pressControls('Log attack');
    await pressRepeatedly('Save');
    await write.resume();
    expect(store.saveAttack).toHaveBeenCalledTimes(1);
  });

  it('on End now', async () => {
    const { store } = await launchApp({ attacks: [buildOngoingDraft()] });
    const write = deferCalls(store, 'endAttack');
    await pressRepeatedly('End now');
    await write.resume();
    expect(store.endAttack).toHaveBeenCalledTimes(1);
  });

  it.each(['Sleep', '+ Add'])('on "%s" in the treatment sheet', async (name) => {
    const { store } = await launchApp({ attacks: [buildOngoingDraft()] });
    const write = deferCalls(store, 'addTreatmentUse');
    await pressControls('Add treatment');
    await enterText('Add treatment', 'Sleep');
    await pressRepeatedly(name);
    await write.resume();
    expect(store.addTreatmentUse).toHaveBeenCalledTimes(1);
  });
});

describe('a second touch', () => {
  // Increases across tests, because the app keeps the previous touch in module-level state.
  let timeStamp = 0;

  /** Creates an event with coordinates, time-stamped `delayMs` after the previous one. */
  function createTouchEvent({ delayMs = 10_000, pageX = 100 } = {}) {
    timeStamp += delayMs;
    return { timeStamp, nativeEvent: { pageX, pageY: 500 } };
  }

  function touchElement(element: TestElement, options?: { delayMs?: number; pageX?: number }) {
    return runAndFlush(() => fireEvent.press(element, createTouchEvent(options)));
  }

  async function doubleTapControl(name: string) {
    const control = getControl(name);
    await touchElement(control);
    await touchElement(control, { delayMs: 150 });
  }

  describe('on a treatment that the first touch revealed', () => {
    it.each([
      { outcome: 'ignored', delayMs: 150, distance: 5, expectedUseCount: 0 },
      { outcome: 'accepted', delayMs: 400, distance: 0, expectedUseCount: 1 },
      { outcome: 'accepted', delayMs: 150, distance: 100, expectedUseCount: 1 },
    ])(
      'is $outcome after $delayMs ms at a distance of $distance pt',
      async ({ delayMs, distance, expectedUseCount }) => {
        const { store } = await launchApp({ attacks: [buildOngoingDraft()] });
        await touchElement(getControl('Add treatment'), { pageX: 100 });
        await touchElement(getControl('Ibuprofen'), { delayMs, pageX: 100 + distance });
        expect((await store.getOngoing())?.treatments).toHaveLength(expectedUseCount);
      },
    );
  });

  describe('on the backdrop of a sheet that the first touch opened', () => {
    it.each([
      { outcome: 'is ignored', delayMs: 150, expectedDialogCount: 1 },
      { outcome: 'closes the sheet', delayMs: 400, expectedDialogCount: 0 },
    ])('$outcome after $delayMs ms', async ({ delayMs, expectedDialogCount }) => {
      await launchApp({ attacks: [buildOngoingDraft()] });
      await touchElement(getControl('Add treatment'));
      const backdrop = screen.UNSAFE_getByType(Backdrop).findByType(View);
      await runAndFlush(() =>
        fireEvent(backdrop, 'responderRelease', createTouchEvent({ delayMs })),
      );
      expect(queryDialogs().length).toBe(expectedDialogCount);
    });
  });

  it('steps the severity again', async () => {
    await launchApp();
    await pressControls('Log attack');
    await doubleTapControl('Increase severity');
    expect(getField('Severity')).toHaveAccessibilityValue({ now: 7 });
  });

  it('does not collapse More details', async () => {
    await launchApp();
    await pressControls('Log attack');
    await doubleTapControl('More details');
    expect(getControl('More details')).toBeExpanded();
  });

  it('does not deselect a treatment chip', async () => {
    await launchApp();
    await pressControls('Log attack', 'More details');
    await doubleTapControl('Ibuprofen');
    expect(getChip('Ibuprofen')).toBeChecked();
  });

  it('does not repeat Another dose', async () => {
    const use = buildTreatmentUse('Ibuprofen');
    const { readAttacks } = await launchApp({ attacks: [buildDraft({ treatments: [use] })] });
    await pressControls(LOG_ROW, 'Edit');
    await doubleTapControl('Another dose');
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([{ treatments: [use, use] }]);
  });
});
