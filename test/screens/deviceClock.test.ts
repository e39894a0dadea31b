import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../src/utils/time';
import { deferCalls } from '../support/asyncUpdates';
import { buildDraft, parseInstant } from '../support/builders';
import { buildOngoingDraft, launchApp, NOW, type TestApp } from '../support/launchApp';
import { getButton, getTextContent, LOG_ROW, queryHeading } from '../support/screenQueries';
import { advanceTime, advanceTimeInBackground, runInBackground } from '../support/systemEvents';
import { pressControls } from '../support/userActions';

const launchInUsRegion = (uses24Hour: boolean) =>
  launchApp({
    attacks: [buildDraft({ startAt: parseInstant('2026-03-10 00:17') })],
    clock: { region: 'US', uses24Hour },
  });

describe.each([
  { uses24Hour: true, expectedTime: '00:17' },
  { uses24Hour: false, expectedTime: '12:17 AM' },
])('in the US with uses24Hour $uses24Hour', ({ uses24Hour, expectedTime }) => {
  beforeEach(() => launchInUsRegion(uses24Hour));

  it(`a row shows ${expectedTime}`, () => {
    expect(screen.getByText(`Tue, Mar 10 · ${expectedTime}`)).toBeOnTheScreen();
  });

  it(`the detail shows ${expectedTime}`, async () => {
    await pressControls(LOG_ROW);
    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it(`the form shows ${expectedTime}`, async () => {
    await pressControls(LOG_ROW, 'Edit');
    expect(getButton('Start')).toHaveAccessibilityValue({ text: `Tue, Mar 10 · ${expectedTime}` });
  });
});

it('reads the 24-hour switch again on return to the foreground', async () => {
  const { device } = await launchInUsRegion(true);
  await runInBackground(() => (device.clock.uses24Hour = false));
  expect(getButton(LOG_ROW)).toHaveAccessibleName(/12:17 AM/);
});

it.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
  [6, 'SSMTWTF'],
] as const)('orders the calendar for firstWeekday %i as %s', async (firstWeekday, expected) => {
  await launchApp({ attacks: [buildDraft()], clock: { firstWeekday } });
  await pressControls('Patterns');
  const weekdays = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(weekdays.map(getTextContent).join('')).toBe(expected);
});

it('does not reload on return to the foreground in the same time zone', async () => {
  const { device } = await launchApp();
  await runInBackground(() => (device.clock.uses24Hour = false));
  expect(device.reload).not.toHaveBeenCalled();
});

describe('a time zone change in the background', () => {
  const changeTimeZone = (device: TestApp['device']) =>
    runInBackground(() => (device.clock.timeZone = 'Asia/Tokyo'));

  it('reloads immediately with no open form and no pending write', async () => {
    const { device } = await launchApp();
    await changeTimeZone(device);
    expect(device.reload).toHaveBeenCalledTimes(1);
  });

  it.each([
    { outcome: 'saved', exitPath: ['Save'] },
    { outcome: 'discarded', exitPath: ['Cancel', 'Discard'] },
  ])('reloads only after an open form is $outcome', async ({ exitPath }) => {
    const { device } = await launchApp();
    await pressControls('Log attack', 'Neck');
    await changeTimeZone(device);
    expect(device.reload).not.toHaveBeenCalled();

    await pressControls(...exitPath);
    expect(device.reload).toHaveBeenCalledTimes(1);
  });

  it('reloads only after an open sheet is closed', async () => {
    const { device } = await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls('Add treatment');
    await changeTimeZone(device);
    expect(device.reload).not.toHaveBeenCalled();

    await pressControls('Close');
    expect(device.reload).toHaveBeenCalledTimes(1);
  });

  it('reloads only after a pending write completes', async () => {
    const { device, store } = await launchApp({ attacks: [buildOngoingDraft()] });
    const write = deferCalls(store, 'endAttack');
    await pressControls('End now');
    await changeTimeZone(device);
    expect(device.reload).not.toHaveBeenCalled();

    await write.resume();
    expect(device.reload).toHaveBeenCalledTimes(1);
  });

  it('leaves the draft of an open form unchanged', async () => {
    const { device, readAttacks } = await launchApp();
    await pressControls('Log attack', 'Neck');
    await changeTimeZone(device);
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([{ startAt: NOW, locations: ['neck'] }]);
  });
});

describe.each([
  ['in the foreground', advanceTime],
  ['in the background', advanceTimeInBackground],
])('time passing %s', (_, advanceClock) => {
  describe("over midnight at a month's end", () => {
    beforeEach(() =>
      launchApp({
        now: parseInstant('2026-07-31 23:59'),
        attacks: [buildDraft({ startAt: parseInstant('2026-07-31 08:00') })],
      }),
    );

    it('changes Today to Yesterday', async () => {
      expect(getButton(LOG_ROW)).toHaveAccessibleName(/Today/);
      await advanceClock(MINUTE);
      expect(getButton(LOG_ROW)).toHaveAccessibleName(/Yesterday/);
    });

    it('moves Patterns to the new month', async () => {
      await pressControls('Patterns');
      expect(queryHeading('July 2026')).toBeOnTheScreen();
      await advanceClock(MINUTE);
      expect(queryHeading('August 2026')).toBeOnTheScreen();
    });

    it('makes the new month reachable from an earlier one', async () => {
      await pressControls('Patterns', 'Previous month');
      await advanceClock(MINUTE);
      expect(queryHeading('June 2026')).toBeOnTheScreen();
      await pressControls('Next month', 'Next month');
      expect(queryHeading('August 2026')).toBeOnTheScreen();
    });
  });

  it('increases the duration of an ongoing attack', async () => {
    await launchApp({ attacks: [buildOngoingDraft()] });
    await advanceClock(HOUR + MINUTE);
    expect(getButton(LOG_ROW)).toHaveAccessibleName(/Ongoing, 3:01/);
  });

  it('does not move the start of an open Quick log', async () => {
    const { readAttacks } = await launchApp();
    await pressControls('Log attack');
    await advanceClock(10 * MINUTE);
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([{ startAt: NOW }]);
  });
});
