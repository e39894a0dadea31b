import { screen } from '@testing-library/react-native';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { queryHeading } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

describe('renaming an item', () => {
  async function renameRedWine(newName: string) {
    const app = await launchApp({ attacks: [buildDraft({ triggers: ['Red wine', 'Wine'] })] });
    await pressControls('Settings', 'Manage lists', /^Red wine/, 'Rename');
    await enterText('Name', newName);
    await pressControls('Save');
    return app;
  }

  it('may change only the case', async () => {
    const { store } = await renameRedWine('RED WINE');
    expect(await store.listTriggers()).toMatchObject([{ name: 'RED WINE' }, { name: 'Wine' }]);
  });

  it('to an existing name offers a merge', async () => {
    await renameRedWine(' wine ');
    expect(queryHeading('Merge Red wine into Wine?')).toBeOnTheScreen();
  });

  it('to 41 characters shows an error and stores nothing', async () => {
    const { store } = await renameRedWine('x'.repeat(41));
    expect(screen.getByText('Too long: 41 characters. The limit is 40.')).toBeOnTheScreen();
    expect(await store.listTriggers()).toMatchObject([{ name: 'Red wine' }, { name: 'Wine' }]);
  });
});

describe('the confirmation of a treatment merge', () => {
  beforeEach(async () => {
    const names = ['Sumatriptan', 'Ibuprofen', 'Blue pill'];
    const treatments = names.map((name) => buildTreatmentUse(name));
    await launchApp({ attacks: [buildDraft({ treatments })] });
    await pressControls('Settings', 'Manage lists', 'Treatments');
  });

  it('names the type that stays when the types differ', async () => {
    await pressControls(/^Ibuprofen/, 'Merge', /^Sumatriptan/);
    expect(screen.getByText(/The type stays Triptan/)).toBeOnTheScreen();
  });

  it('names the type that an untyped target inherits', async () => {
    await pressControls(/^Sumatriptan/, 'Merge', /^Blue pill/);
    expect(screen.getByText(/Blue pill takes the type Triptan/)).toBeOnTheScreen();
  });
});
