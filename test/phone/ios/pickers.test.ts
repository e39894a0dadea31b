import { fireEvent } from '@testing-library/react-native';
import { IosDateTimeEditor } from '../../../src/components/native/IosDateTimeEditor';
import { THEMES } from '../../../src/constants/themes';
import { runAndFlush } from '../../support/asyncUpdates';
import { buildDraft, buildTreatmentUse, parseInstant } from '../../support/builders';
import { launchApp, type TestApp } from '../../support/launchApp';
import { getButton, getNativeView, LOG_ROW, queryNativeViews } from '../../support/screenQueries';
import { pressControls } from '../../support/userActions';

const ATTACK = buildDraft({ treatments: [buildTreatmentUse('Sleep')] });

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({ attacks: [ATTACK], DateTimeEditor: IosDateTimeEditor });
});

describe('the date-time editor', () => {
  const getPicker = () => getNativeView('RNDateTimePicker');
  const countPickers = () => queryNativeViews('RNDateTimePicker').length;

  function selectDateTime(dateTime: string) {
    const nativeEvent = { timestamp: parseInstant(dateTime) };
    return runAndFlush(() => fireEvent(getPicker(), 'change', { nativeEvent }));
  }

  it("opens in datetime mode at the field's value", async () => {
    await pressControls(LOG_ROW, 'Edit', 'Start');
    expect(getPicker()).toHaveProp('mode', 'datetime');
    expect(getPicker()).toHaveProp('date', ATTACK.startAt);
  });

  it('has no minimum or maximum date', async () => {
    await pressControls(LOG_ROW, 'Edit', 'End');
    expect(getPicker().props.minimumDate).toBeUndefined();
    expect(getPicker().props.maximumDate).toBeUndefined();
  });

  it('updates the field after each change', async () => {
    await pressControls(LOG_ROW, 'Edit', 'Start');
    await selectDateTime('2026-03-09 08:00');
    expect(getButton('Start')).toHaveAccessibilityValue({ text: 'Mon 9 Mar · 08:00' });
    await selectDateTime('2026-03-09 21:00');
    expect(getButton('Start')).toHaveAccessibilityValue({ text: 'Mon 9 Mar · 21:00' });
  });

  it('saves the selected minute without being closed first', async () => {
    await pressControls(LOG_ROW, 'Edit', 'Start');
    await selectDateTime('2026-03-09 21:15:44');
    await pressControls('Save');
    expect(await app.readAttacks()).toMatchObject([{ startAt: parseInstant('2026-03-09 21:15') }]);
  });

  it.each([
    ['its field is pressed again', 'End'],
    ['its value is cleared', 'Not over yet'],
  ])('closes when %s', async (_, controlName) => {
    await pressControls(LOG_ROW, 'Edit', 'End');
    expect(countPickers()).toBe(1);
    await pressControls(controlName);
    expect(countPickers()).toBe(0);
  });

  it.each([
    ['Dim', THEMES.dim],
    ['Light', THEMES.light],
  ])('follows the %s theme', async (name, theme) => {
    await pressControls('Settings', name, 'Log', LOG_ROW, 'Edit', 'Start');
    expect(getPicker()).toHaveProp('themeVariant', theme.scheme);
    expect(getPicker()).toHaveProp('textColor', theme.colors.text);
  });
});

describe('the Helped picker', () => {
  const getPicker = () => getNativeView('RNCPicker');

  beforeEach(() => pressControls(LOG_ROW, 'Edit', 'Helped: Not sure'));

  it('saves the selected rating', async () => {
    const nativeEvent = { newValue: 'partly', newIndex: 1 };
    await runAndFlush(() => fireEvent(getPicker(), 'change', { nativeEvent }));
    await pressControls('Save');
    expect(await app.readAttacks()).toMatchObject([{ treatments: [{ helped: 'partly' }] }]);
  });

  it("uses the theme's text colour instead of the default black", () => {
    expect(getPicker()).toHaveStyle({ color: THEMES.dark.colors.text });
  });
});
