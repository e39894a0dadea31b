import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { buildDraft, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import { getButton, getField, getViewText, queryHeading } from '../support/screenQueries';
import { enterText, pickDateTime, pressControls } from '../support/userActions';

/** Runs from 08:00 to 10:00 on 10 March 2026. */
const EDITED_ATTACK = buildDraft({ severity: 2, treatments: [buildTreatmentUse('Sleep')] });

async function openEditForm(
  otherAttack = buildDraft({ startAt: parseInstant('2026-03-10 14:00') }),
) {
  const { store } = await launchApp({ attacks: [EDITED_ATTACK, otherAttack] });
  await pressControls(/^Severity 2, /, 'Edit');
  return { saveAttack: jest.spyOn(store, 'saveAttack') };
}

describe('an error blocks the save', () => {
  it('for a start more than 5 minutes ahead', async () => {
    const { readAttacks } = await launchApp();
    await pressControls('Log attack');
    await pickDateTime('Start', '2026-03-15 12:06');
    await pressControls('Save');
    expect(screen.getByText(/more than 5 minutes in the future/)).toBeOnTheScreen();
    expect(await readAttacks()).toEqual([]);
  });

  it('for an end equal to the start', async () => {
    const { saveAttack } = await openEditForm();
    await pickDateTime('End', '2026-03-10 08:00');
    await pressControls('Save');
    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(saveAttack).not.toHaveBeenCalled();
  });

  it('for a second ongoing attack', async () => {
    const { saveAttack } = await openEditForm(buildOngoingDraft());
    await pressControls('Not over yet', 'Save');
    expect(screen.getByText(/Another attack is already ongoing/)).toBeOnTheScreen();
    expect(saveAttack).not.toHaveBeenCalled();
  });

  it.each([
    ['Add trigger', 41, 'Too long: 41 characters. The limit is 40.'],
    ['Dose', 41, 'Too long: 41 characters. The limit is 40.'],
    ['Notes', 2001, 'Too long: 2,001 characters. The limit is 2,000.'],
  ])('for %s with %i code points, which are not truncated', async (label, length, message) => {
    const { saveAttack } = await openEditForm();
    const text = '🌙'.repeat(length);
    await enterText(label, text);
    await pressControls('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getField(label)).toHaveDisplayValue(text);
    expect(saveAttack).not.toHaveBeenCalled();
  });
});

describe('with an invalid start, the form', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControls('Log attack');
    await pickDateTime('Start', '2026-03-15 12:06');
    await pressControls('Save');
  });

  it('does not correct the time', () => {
    expect(getButton('Start')).toHaveAccessibilityValue({ text: 'Today · 12:06' });
  });

  it('keeps Save enabled', () => {
    expect(getButton('Save')).toBeEnabled();
  });

  it('saves once the start is exactly 5 minutes ahead', async () => {
    await pickDateTime('Start', '2026-03-15 12:05');
    await pressControls('Save');
    expect(screen.getByText('Attack saved')).toBeOnTheScreen();
  });
});

describe.each([
  [/over 7 days/, 'Start', '2026-03-03 10:00', '2026-03-03 09:59'],
  [/end is in the future/, 'End', '2026-03-15 12:06', '2026-03-15 12:07'],
  [/overlaps another attack/, 'End', '2026-03-10 14:06', '2026-03-10 14:07'],
  [/more than a day outside/, 'Time taken', '2026-03-11 10:00', '2026-03-11 10:01'],
])('the notice %s', (notice, label, timeAtLimit, timePastLimit) => {
  it('appears one minute past its limit', async () => {
    await openEditForm();
    await pickDateTime(label, timeAtLimit);
    expect(screen.queryByText(notice)).not.toBeOnTheScreen();
    await pickDateTime(label, timePastLimit);
    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it('does not block the save', async () => {
    await openEditForm();
    await pickDateTime(label, timePastLimit);
    await pressControls('Save');
    expect(screen.getByText('Attack saved')).toBeOnTheScreen();
  });
});

it('scrolls to the topmost error when Save is blocked', async () => {
  const END_ERROR_TOP = 400;
  const NOTES_ERROR_TOP = 1500;
  jest.mocked(View.prototype.measureLayout).mockImplementation(function (this: View, _, onSuccess) {
    const top = getViewText(this).includes('Too long') ? NOTES_ERROR_TOP : END_ERROR_TOP;
    onSuccess(0, top, 300, 20);
  });
  await openEditForm();
  await enterText('Notes', 'x'.repeat(2001));
  await pickDateTime('End', '2026-03-10 07:00');
  await pressControls('Save');

  const [{ y }] = (ScrollView.prototype.scrollTo as jest.Mock).mock.lastCall;
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(END_ERROR_TOP);
});

it('keeps More details expanded while it contains an error', async () => {
  await launchApp();
  await pressControls('Log attack', 'More details');
  await enterText('Add symptom', 'x'.repeat(41));
  await pressControls('More details');
  expect(screen.getByText(/^Too long/)).toBeOnTheScreen();
});

it('counts text left in "+ Add" as an unsaved change', async () => {
  await launchApp();
  await pressControls('Log attack');
  await enterText('Add trigger', 'Long drive');
  await pressControls('Cancel');
  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

it('omits the saved-as-ongoing notice while another attack is ongoing', async () => {
  await openEditForm(buildOngoingDraft());
  await pressControls('Not over yet');
  expect(screen.queryByText(/^Will be saved as ongoing/)).not.toBeOnTheScreen();
});
