import { screen } from '@testing-library/react-native';
import type { AttackDraft } from '../../src/types/journal';
import { deferCalls } from '../support/asyncUpdates';
import { buildOngoingDraft, launchApp, NOW, prepareApp } from '../support/launchApp';
import { getButton, getChip, queryDialogs, queryHeading } from '../support/screenQueries';
import { pressControls } from '../support/userActions';

async function launchWithPendingOpen(attacks: AttackDraft[] = []) {
  const app = await prepareApp({ attacks });
  const { resume } = deferCalls(app.journal, 'open');
  await app.launch();
  return { ...app, finishOpening: resume };
}

it('shows the empty state only after the journal has opened', async () => {
  const { finishOpening } = await launchWithPendingOpen();
  expect(screen.queryByText('No attacks logged yet')).not.toBeOnTheScreen();
  await finishOpening();
  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
});

it('confirms a save made before the journal opens only after it is stored', async () => {
  const { finishOpening, readAttacks } = await launchWithPendingOpen();
  await pressControls('Log attack', 'Neck', 'Save');
  expect(screen.queryByText('Attack saved')).not.toBeOnTheScreen();

  await finishOpening();
  expect(screen.getByText('Attack saved')).toBeOnTheScreen();
  expect(await readAttacks()).toMatchObject([{ locations: ['neck'] }]);
});

describe('when an ongoing attack is loaded after Quick log has opened', () => {
  async function openQuickLogBeforeLoad(...chipNames: string[]) {
    const app = await launchWithPendingOpen([buildOngoingDraft()]);
    await pressControls('Log attack', ...chipNames);
    await app.finishOpening();
    return app;
  }

  it('End and continue keeps the draft', async () => {
    const { readAttacks } = await openQuickLogBeforeLoad('Neck');
    await pressControls('End and continue', 'Save');
    expect(await readAttacks()).toMatchObject([
      { endAt: null, locations: ['neck'] },
      { endAt: NOW },
    ]);
  });

  it('Cancel returns to the Log if the form is unchanged', async () => {
    await openQuickLogBeforeLoad();
    expect(queryHeading('End the ongoing attack first?')).toBeOnTheScreen();
    await pressControls('Cancel');
    expect(getButton('End now')).toBeOnTheScreen();
  });

  // iOS cannot present a modal while another is presented or being dismissed.
  it('Cancel returns to a changed form without opening a second dialog', async () => {
    await openQuickLogBeforeLoad('Neck');
    await pressControls('Cancel');
    expect(queryDialogs().length).toBe(0);
    expect(getChip('Neck')).toBeChecked();
  });

  it('Save after Cancel does not store a second ongoing attack', async () => {
    const { readAttacks } = await openQuickLogBeforeLoad('Neck');
    await pressControls('Cancel', 'Save');
    expect(screen.getByText(/Another attack is already ongoing/)).toBeOnTheScreen();
    expect(await readAttacks()).toHaveLength(1);
  });
});

it('keeps the ongoing card until the Ended card can replace it', async () => {
  const { store } = await launchApp({ attacks: [buildOngoingDraft()] });
  const endedRead = deferCalls(store, 'getJustEnded');
  const pageRead = deferCalls(store, 'pageAttacks');
  await pressControls('End now');
  expect(screen.getByText('Ongoing')).toBeOnTheScreen();

  await endedRead.resume();
  await pageRead.resume();
  expect(queryHeading('Ended')).toBeOnTheScreen();
});
