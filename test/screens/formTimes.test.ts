import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../src/utils/time';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { launchApp, NOW } from '../support/launchApp';
import { getButton, getField, LOG_ROW, queryHeading } from '../support/screenQueries';
import { advanceTime } from '../support/systemEvents';
import { pickDateTime, pressControls, pressElement } from '../support/userActions';

async function openQuickLog(start?: string) {
  const app = await launchApp();
  await pressControls('Log attack');
  if (start) await pickDateTime('Start', start);
  return app;
}

describe('the End field of Quick log', () => {
  it('appears once the start is moved back', async () => {
    await openQuickLog();
    expect(queryHeading('End')).not.toBeOnTheScreen();
    await pressControls('30 min ago');
    expect(getButton('End')).toHaveAccessibilityValue({ text: 'Add end' });
  });

  it('defaults to now for a start less than a day ago', async () => {
    await openQuickLog('2026-03-14 12:01');
    await pressControls('End');
    expect(getButton('End')).toHaveAccessibilityValue({ text: 'Today · 12:00' });
  });

  it('defaults to 4 hours after a start that is a day ago', async () => {
    await openQuickLog('2026-03-14 12:00');
    await pressControls('End');
    expect(getButton('End')).toHaveAccessibilityValue({ text: 'Yesterday · 16:00' });
  });

  it('gives a whole-minute duration when the form was opened mid-minute', async () => {
    await launchApp({ now: NOW + 44_000 });
    await pressControls('Log attack', 'More details');
    await pickDateTime('End', '2026-03-15 13:30');
    expect(screen.getByText('Duration 1:30')).toBeOnTheScreen();
  });
});

describe('the "saved as ongoing" notice', () => {
  it('is absent for a start exactly 12 hours ago', async () => {
    await openQuickLog('2026-03-15 00:00');
    expect(screen.queryByText(/saved as ongoing/)).not.toBeOnTheScreen();
  });

  it('gives the duration for a start over 12 hours ago', async () => {
    await openQuickLog('2026-03-14 23:59');
    expect(screen.getByText(/saved as ongoing.* 12:01/)).toBeOnTheScreen();
  });

  it('has a button that adds the end', async () => {
    const { readAttacks } = await openQuickLog('2026-03-14 23:59');
    // The empty End field, which comes first, has the same text.
    await pressElement(screen.getAllByText('Add end').at(-1)!);
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([{ endAt: NOW }]);
  });
});

describe('Save as ongoing with an end entered', () => {
  async function pressSaveAsOngoing() {
    const app = await openQuickLog();
    await pressControls('1 h ago', 'Just ended', 'Save as ongoing');
    return app;
  }

  it('asks before saving', async () => {
    const { readAttacks } = await pressSaveAsOngoing();
    expect(queryHeading('Drop the end time?')).toBeOnTheScreen();
    expect(await readAttacks()).toEqual([]);
  });

  it('drops the end when confirmed', async () => {
    const { readAttacks } = await pressSaveAsOngoing();
    await pressControls('Drop and save');
    expect(await readAttacks()).toMatchObject([{ startAt: NOW - HOUR, endAt: null }]);
  });

  it('keeps the end when cancelled', async () => {
    await pressSaveAsOngoing();
    await pressControls('Cancel');
    expect(getButton('End')).toHaveAccessibilityValue({ text: 'Today · 12:00' });
  });
});

describe('the edit form', () => {
  const { startAt, endAt } = buildDraft();

  it("opens an empty Time taken at the attack's start", async () => {
    await launchApp({ attacks: [buildDraft({ treatments: [buildTreatmentUse('Sleep')] })] });
    await pressControls(LOG_ROW, 'Edit', 'Time taken');
    expect(getField('Time taken editor')).toHaveProp('value', startAt);
  });

  it('keeps the instants of unchanged times', async () => {
    const treatments = [buildTreatmentUse('Sleep', { takenAt: startAt + HOUR })];
    const { readAttacks } = await launchApp({ attacks: [buildDraft({ treatments })] });
    await pressControls(LOG_ROW, 'Edit', 'Neck', 'End');
    await advanceTime(10 * MINUTE);
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([
      { startAt, endAt, treatments, locations: ['neck'] },
    ]);
  });

  it('makes the attack ongoing when the end is cleared', async () => {
    const { readAttacks } = await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Edit', 'Not over yet', 'Save');
    expect(await readAttacks()).toMatchObject([{ endAt: null }]);
  });

  it('closes without confirmation once a changed time is restored', async () => {
    await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Edit');
    await pickDateTime('Start', '2026-03-10 07:00');
    await pickDateTime('Start', '2026-03-10 08:00:44');
    await pressControls('Cancel');
    expect(queryHeading('Attack')).toBeOnTheScreen();
  });
});
