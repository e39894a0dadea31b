import { fireEvent, screen } from '@testing-library/react-native';
import { PhoneSlider } from '../../src/components/native/PhoneSlider';
import { runAndFlush } from '../support/asyncUpdates';
import { buildDraft } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { getNativeView, LOG_ROW } from '../support/screenQueries';
import { performAccessibilityAction, pressControls } from '../support/userActions';

const getNativeSlider = () => getNativeView('RNCSlider');
const getAdjustable = () => screen.getByRole('adjustable', { name: 'Severity' });

const dragSlider = (value: number) =>
  runAndFlush(() =>
    fireEvent(getNativeSlider(), 'onRNCSliderValueChange', { nativeEvent: { value } }),
  );

async function openEditForm(severity: number) {
  const app = await launchApp({ attacks: [buildDraft({ severity })], Slider: PhoneSlider });
  await pressControls(LOG_ROW, 'Edit');
  return app;
}

it('configures the native slider for taps and whole steps from 1 to 10', async () => {
  await openEditForm(5);
  const { minimumValue, maximumValue, step, tapToSeek } = getNativeSlider().props;
  expect({ minimumValue, maximumValue, step, tapToSeek }).toEqual({
    minimumValue: 1,
    maximumValue: 10,
    step: 1,
    tapToSeek: true,
  });
});

it('saves the severity set by dragging', async () => {
  const { readAttacks } = await openEditForm(5);
  await dragSlider(8);
  await pressControls('Save');
  expect(await readAttacks()).toMatchObject([{ severity: 8 }]);
});

it('moves the thumb when a step button changes the severity', async () => {
  await openEditForm(5);
  await pressControls('Decrease severity');
  expect(getNativeSlider()).toHaveProp('value', 4);
});

describe('with a screen reader', () => {
  it.each([
    ['increment', '6 of 10'],
    ['decrement', '4 of 10'],
  ])('%s changes 5 to "%s"', async (actionName, expectedText) => {
    await openEditForm(5);
    await performAccessibilityAction(getAdjustable(), actionName);
    expect(getAdjustable()).toHaveAccessibilityValue({ text: expectedText });
  });

  it.each([
    ['increment', 10],
    ['decrement', 1],
  ])('%s has no effect at %i', async (actionName, severity) => {
    const { device } = await openEditForm(severity);
    await performAccessibilityAction(getAdjustable(), actionName);
    expect(getNativeSlider()).toHaveProp('value', severity);
    expect(device.haptic).not.toHaveBeenCalled();
  });
});
