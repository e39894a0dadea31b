import { screen } from '@testing-library/react-native';
import { JournalError } from '../../src/data/JournalError';
import { buildDraft } from '../support/builders';
import { launchApp, prepareApp } from '../support/launchApp';
import { getChip } from '../support/screenQueries';
import { pressControls } from '../support/userActions';

const READ_ERROR = new JournalError('read_failed');

it('opens Quick log after the trigger prefetch has failed', async () => {
  const app = await prepareApp({ attacks: [buildDraft({ triggers: ['Wine'] })] });
  jest.spyOn(app.store, 'listTriggers').mockRejectedValueOnce(READ_ERROR);
  await app.launch();
  await pressControls('Log attack');
  expect(getChip('Wine')).toBeOnTheScreen();
});

it('keeps the 3-month summary when the 12-month prefetch fails', async () => {
  const { store, readAttacks } = await launchApp({ attacks: [buildDraft()] });
  const attacks = await readAttacks();
  await pressControls('Patterns');
  jest
    .spyOn(store, 'listAttacksTouching')
    .mockResolvedValueOnce(attacks)
    .mockRejectedValue(READ_ERROR);
  await pressControls('Visit summary');
  expect(screen.getByLabelText('Median duration: 2:00')).toBeOnTheScreen();
});
