import { screen, within } from '@testing-library/react-native';
import { LOCATIONS } from '../../src/constants/labels';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { launchApp, prepareApp } from '../support/launchApp';
import { getField, getTextContent, LOG_ROW } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

const LOCATION_COUNT = Object.keys(LOCATIONS).length;

const buildNames = (count: number) => [...'ABCDEFGHIJKLMN'].slice(0, count);

/** While More details is collapsed, every chip after the locations is a trigger. */
const getTriggerLabels = () =>
  screen.getAllByRole('checkbox').slice(LOCATION_COUNT).map(getTextContent);

const getSuggestionLabels = () =>
  within(getField('Suggestions')).getAllByRole('checkbox').map(getTextContent);

const getSelectedLabels = () =>
  screen.getAllByRole('checkbox', { checked: true }).map(getTextContent);

/** Opens Quick log on a journal with one attack for each of `triggerLists`. */
async function openQuickLog(...triggerLists: string[][]) {
  const attacks = triggerLists.map((triggers) => buildDraft({ triggers }));
  const app = await launchApp({ attacks });
  await pressControls('Log attack');
  return app;
}

async function addTrigger(text: string) {
  await enterText('Add trigger', text);
  await pressControls('+ Add');
}

describe('chips', () => {
  it('are ordered by use count, then by name ignoring case', async () => {
    await openQuickLog(['Wine', 'Noise', 'heat'], ['Wine']);
    expect(getTriggerLabels().slice(0, 3)).toEqual(['Wine', 'heat', 'Noise']);
  });

  it('keep their order when selected', async () => {
    await openQuickLog(['Heat', 'Noise']);
    const labelsBefore = getTriggerLabels();
    await pressControls('Noise', 'Weather');
    expect(getTriggerLabels()).toEqual(labelsBefore);
  });

  it('need no Show all for 12 items', async () => {
    await openQuickLog(buildNames(12));
    expect(getTriggerLabels()).toEqual(buildNames(12));
    expect(screen.queryByText('Show all')).not.toBeOnTheScreen();
  });

  it('after the 12th appear on Show all', async () => {
    await openQuickLog(buildNames(14));
    expect(getTriggerLabels()).toEqual(buildNames(12));
    await pressControls('Show all');
    expect(getTriggerLabels()).toEqual(buildNames(14));
  });

  it('after the 12th stay visible when selected', async () => {
    await openQuickLog(buildNames(14));
    await pressControls('Show all', 'N', 'Show fewer');
    expect(getTriggerLabels()).toEqual([...buildNames(12), 'N']);
  });

  it('are filtered by the typed text', async () => {
    await openQuickLog(['Night shift', 'Wine']);
    await enterText('Add trigger', 'IGHT');
    expect(getTriggerLabels()).toEqual(['Night shift', 'Bright light']);
  });

  it('clear the typed text when selected', async () => {
    await openQuickLog(['Night shift']);
    await enterText('Add trigger', 'Nig');
    await pressControls('Night shift');
    expect(getField('Add trigger')).toHaveDisplayValue('');
  });
});

describe('suggestions', () => {
  it('extend a list of 7 items without repeating one', async () => {
    await openQuickLog([...buildNames(6), 'Stress']);
    expect(getSuggestionLabels()).toContain('Weather');
    expect(getSuggestionLabels()).not.toContain('Stress');
  });

  it('are omitted for a list of 8 items', async () => {
    await openQuickLog(buildNames(8));
    expect(getTriggerLabels()).toEqual(buildNames(8));
  });

  it('become items only if selected at the time of saving', async () => {
    const { store } = await openQuickLog();
    await pressControls('Weather', 'Alcohol', 'Alcohol', 'Save');
    expect(await store.listTriggers()).toMatchObject([{ name: 'Weather' }]);
  });

  it('provide the spelling of matching typed text', async () => {
    await openQuickLog();
    await addTrigger(' sleep   LOSS');
    expect(getSelectedLabels()).toEqual(['Sleep loss']);
  });
});

describe('a hidden item', () => {
  async function launchWithStressHidden() {
    const app = await prepareApp({ attacks: [buildDraft({ triggers: ['Stress'] })] });
    const [stress] = await app.store.listTriggers();
    await app.store.hideItem('trigger', stress!.id, true);
    await app.launch();
    return app;
  }

  it('is neither a chip nor a suggestion', async () => {
    await launchWithStressHidden();
    await pressControls('Log attack');
    expect(getTriggerLabels()).toContain('Weather');
    expect(getTriggerLabels()).not.toContain('Stress');
  });

  it('is reused when typed, and stays hidden', async () => {
    const { store } = await launchWithStressHidden();
    await pressControls('Log attack');
    await addTrigger('stress');
    await pressControls('Save');
    expect(await store.listTriggers()).toMatchObject([{ hidden: true, useCount: 2 }]);
  });

  it('stays on its attack through an edit', async () => {
    const { readAttacks } = await launchWithStressHidden();
    await pressControls(LOG_ROW, 'Edit', 'Neck', 'Save');
    expect(await readAttacks()).toMatchObject([
      { locations: ['neck'], triggers: [{ name: 'Stress' }] },
    ]);
  });
});

describe('"+ Add"', () => {
  it('saves the text that is left in each field', async () => {
    const { readAttacks } = await openQuickLog();
    await pressControls('More details');
    await enterText('Add trigger', ' Long  drive ');
    await enterText('Add symptom', 'Yawning');
    await enterText('Add treatment', 'Ginger tea');
    await pressControls('Save');
    expect(await readAttacks()).toMatchObject([
      {
        triggers: [{ name: 'Long drive' }],
        symptoms: [{ name: 'Yawning' }],
        treatments: [{ name: 'Ginger tea' }],
      },
    ]);
  });

  it('leaves an already selected name selected', async () => {
    await openQuickLog(['Übermüdung']);
    await pressControls('Übermüdung');
    await addTrigger(' übermüdung ');
    expect(getSelectedLabels()).toEqual(['Übermüdung']);
  });

  it('treats a name that differs by an accent as new', async () => {
    await openQuickLog(['Rose']);
    await addTrigger('Rosé');
    expect(getSelectedLabels()).toEqual(['Rosé']);
  });

  it('creates no item if the form is discarded', async () => {
    const { store } = await openQuickLog();
    await addTrigger('Long drive');
    await pressControls('Cancel', 'Discard');
    expect(await store.listTriggers()).toEqual([]);
  });
});

describe('a new treatment use', () => {
  const previousUse = buildTreatmentUse('Sumatriptan', {
    dose: '50 mg',
    takenAt: buildDraft().startAt,
    helped: 'no',
  });
  const expectedUse = { name: 'Sumatriptan', dose: '50 mg', takenAt: null, helped: 'unknown' };
  const attacks = [buildDraft({ treatments: [previousUse] })];

  it('starts as Not sure, with no time and no dose', async () => {
    const { readAttacks } = await openQuickLog();
    await pressControls('More details', 'Ibuprofen', 'Save');
    expect(await readAttacks()).toMatchObject([
      { treatments: [{ name: 'Ibuprofen', dose: null, takenAt: null, helped: 'unknown' }] },
    ]);
  });

  it('copies only the dose from the previous use', async () => {
    const { store } = await launchApp({ attacks });
    await pressControls('Log attack', 'More details', 'Sumatriptan', 'Save');
    expect(await store.getOngoing()).toMatchObject({ treatments: [expectedUse] });
  });

  it('is added by Another dose, with its own rating', async () => {
    const { readAttacks } = await launchApp({ attacks });
    await pressControls(LOG_ROW, 'Edit', 'Another dose', 'Save');
    expect(await readAttacks()).toMatchObject([{ treatments: [previousUse, expectedUse] }]);
  });
});
