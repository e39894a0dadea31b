import { screen } from '@testing-library/react-native';
import { buildDraft, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildOngoingDraft, launchApp, NOW } from '../support/launchApp';
import { getChip, getControl, getField, LOG_ROW, queryHeading } from '../support/screenQueries';
import { enterText, pickDateTime, pressControls } from '../support/userActions';
import { pressAndExpectFailure, pressAndExpectSuccess } from '../support/writeFailures';

describe('after a failed save, Quick log', () => {
  async function failQuickLogSave() {
    const app = await launchApp();
    await pressControls('Log attack', 'Increase severity', 'Neck', 'Stress', 'More details');
    await enterText('Notes', 'On the train');
    await enterText('Add symptom', 'Yawning');
    await pressAndExpectFailure(app, 'Save');
    return app;
  }

  it('keeps every field', async () => {
    await failQuickLogSave();
    expect(getField('Severity')).toHaveAccessibilityValue({ now: 6 });
    expect(getChip('Neck')).toBeChecked();
    expect(getChip('Stress')).toBeChecked();
    expect(getField('Notes')).toHaveDisplayValue('On the train');
    expect(getField('Add symptom')).toHaveDisplayValue('Yawning');
  });

  it('stores one attack on retry', async () => {
    const app = await failQuickLogSave();
    await pressAndExpectSuccess('Save');
    expect(await app.readAttacks()).toMatchObject([
      { severity: 6, locations: ['neck'], symptoms: [{ name: 'Yawning' }], notes: 'On the train' },
    ]);
  });

  it('still asks before discarding the changes', async () => {
    await failQuickLogSave();
    await pressControls('Cancel');
    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a failed write shows the error and succeeds on retry', () => {
  it('for an edit', async () => {
    const app = await launchApp({ attacks: [buildDraft({ notes: 'Before' })] });
    await pressControls(LOG_ROW, 'Edit');
    await enterText('Notes', 'After');
    await pressAndExpectFailure(app, 'Save');
    await pressAndExpectSuccess('Save');
    expect(screen.getByText('After')).toBeOnTheScreen();
  });

  it('for deleting an attack', async () => {
    const app = await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Delete');
    await pressAndExpectFailure(app, 'Delete');
    await pressAndExpectSuccess('Delete');
    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });

  it.each([
    { title: 'End now in the Log', path: [], name: 'End now' },
    { title: 'End now in the detail', path: [LOG_ROW], name: 'End now' },
    { title: 'End and continue', path: ['Log attack'], name: 'End and continue' },
  ])('for $title', async ({ path, name }) => {
    const app = await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls(...path);
    await pressAndExpectFailure(app, name);
    await pressAndExpectSuccess(name);
    expect(await app.readAttacks()).toMatchObject([{ endAt: NOW }]);
  });

  it('for a treatment taken now', async () => {
    const app = await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls('Add treatment');
    await enterText('Add treatment', 'Ginger tea');
    await pressAndExpectFailure(app, '+ Add');
    await pressAndExpectSuccess('+ Add');
    expect(await app.readAttacks()).toMatchObject([
      { treatments: [{ name: 'Ginger tea', takenAt: NOW }] },
    ]);
  });

  it('for undoing a treatment', async () => {
    const app = await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls('Add treatment', 'Ibuprofen');
    await pressAndExpectFailure(app, 'Undo');
    await pressAndExpectSuccess('Undo');
    expect(await app.readAttacks()).toMatchObject([{ treatments: [] }]);
  });
});

describe('on the Ended card', () => {
  async function launchWithEndedCard() {
    const app = await launchApp({
      attacks: [buildOngoingDraft({ treatments: [buildTreatmentUse('Sleep')] })],
    });
    await pressControls('End now');
    return app;
  }

  it.each([
    { name: 'Partly', expected: { treatments: [{ helped: 'partly' }] } },
    { name: 'Increase severity', expected: { severity: 6 } },
    { name: 'Not over yet', expected: { endAt: null } },
  ])('a failed "$name" succeeds on retry', async ({ name, expected }) => {
    const app = await launchWithEndedCard();
    await pressAndExpectFailure(app, name);
    await pressAndExpectSuccess(name);
    expect(await app.readAttacks()).toMatchObject([expected]);
  });

  it('a failed "Dismiss" succeeds on retry', async () => {
    const app = await launchWithEndedCard();
    await pressAndExpectFailure(app, 'Dismiss');
    await pressAndExpectSuccess('Dismiss');
    expect(queryHeading('Ended')).not.toBeOnTheScreen();
  });

  it('a failed change of the end succeeds on retry', async () => {
    const app = await launchWithEndedCard();
    await pressControls('Change end');
    await pickDateTime('End', '2026-03-15 11:00');
    await pressAndExpectFailure(app, 'Save');
    await pressAndExpectSuccess('Save');
    expect(await app.readAttacks()).toMatchObject([{ endAt: parseInstant('2026-03-15 11:00') }]);
  });

  it('a failed rating is not shown as selected', async () => {
    const app = await launchWithEndedCard();
    await pressAndExpectFailure(app, 'Partly');
    expect(getControl('Partly')).not.toBeChecked();
  });
});
