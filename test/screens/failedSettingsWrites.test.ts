import { screen } from '@testing-library/react-native';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { enterText, pressControls } from '../support/userActions';
import {
  pressAndExpectFailure,
  pressAndExpectSuccess,
  WRITE_ERROR_MESSAGE,
} from '../support/writeFailures';

describe('in Manage lists, a failed write shows the error and succeeds on retry', () => {
  async function openManageLists() {
    const app = await launchApp({
      attacks: [
        buildDraft({
          triggers: ['Red wine', 'Wine'],
          treatments: [buildTreatmentUse('Blue pill')],
        }),
      ],
    });
    await pressControls('Settings', 'Manage lists');
    return app;
  }

  it('for a rename', async () => {
    const app = await openManageLists();
    await pressControls(/^Red wine/, 'Rename');
    await enterText('Name', 'Merlot');
    await pressAndExpectFailure(app, 'Save');
    await pressAndExpectSuccess('Save');
    expect(await app.store.listTriggers()).toMatchObject([{ name: 'Merlot' }, { name: 'Wine' }]);
  });

  it('for a merge', async () => {
    const app = await openManageLists();
    await pressControls(/^Red wine/, 'Merge', /^Wine/);
    await pressAndExpectFailure(app, 'Merge');
    await pressAndExpectSuccess('Merge');
    expect(await app.store.listTriggers()).toMatchObject([{ name: 'Wine' }]);
  });

  it('for hiding an item', async () => {
    const app = await openManageLists();
    await pressControls(/^Red wine/);
    await pressAndExpectFailure(app, 'Hide');
    await pressAndExpectSuccess('Hide');
    expect(await app.store.listTriggers()).toMatchObject([{ hidden: true }, { hidden: false }]);
  });

  it('for deleting an item', async () => {
    const app = await openManageLists();
    await pressControls(/^Red wine/, 'Delete');
    await pressAndExpectFailure(app, 'Delete');
    await pressAndExpectSuccess('Delete');
    expect(await app.store.listTriggers()).toMatchObject([{ name: 'Wine' }]);
  });

  it('for setting a treatment type', async () => {
    const app = await openManageLists();
    await pressControls('Treatments', /^Blue pill/, 'Change type');
    await pressAndExpectFailure(app, 'Triptan');
    await pressAndExpectSuccess('Triptan');
    expect(await app.store.listTreatments()).toMatchObject([{ type: 'triptan' }]);
  });
});

describe('a failed Delete all data', () => {
  async function failDeleteAll() {
    const app = await launchApp({ attacks: [buildDraft()] });
    await pressControls('Settings', 'Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressAndExpectFailure(app, 'Delete everything');
  }

  it('succeeds on retry', async () => {
    await failDeleteAll();
    await pressAndExpectSuccess('Delete everything');
    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });

  it('leaves no error in the reopened dialog', async () => {
    await failDeleteAll();
    await pressControls('Cancel', 'Delete all data');
    expect(screen.queryByText(WRITE_ERROR_MESSAGE)).not.toBeOnTheScreen();
  });
});
