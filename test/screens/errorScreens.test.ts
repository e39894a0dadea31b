import { screen } from '@testing-library/react-native';
import { JournalError, type JournalErrorCode } from '../../src/data/JournalError';
import type { Attack } from '../../src/types/journal';
import { buildDraft } from '../support/builders';
import { FakeSlider } from '../support/fakeParts';
import { launchApp, prepareApp } from '../support/launchApp';
import { getButton, getChip, LOG_ROW, queryHeading } from '../support/screenQueries';
import { enterText, pickDateTime, pressControls } from '../support/userActions';
import { WRITE_ERROR_MESSAGE } from '../support/writeFailures';

const RENDER_ERROR_TITLE = "This screen couldn't be shown";

/** Launches on a journal of one attack whose `open` rejects with `code` until `clearFault`. */
async function launchWithOpenError(code: JournalErrorCode) {
  const app = await prepareApp({ attacks: [buildDraft()] });
  app.journal.open.mockRejectedValue(new JournalError(code));
  await app.launch();
  return { ...app, clearFault: () => app.journal.open.mockResolvedValue(app.store) };
}

function expectErrorScreen(title: string) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/^No attacks/)).not.toBeOnTheScreen();
}

describe.each([
  ['open_failed', "Couldn't open your journal"],
  ['newer_version', 'Your journal is from a newer version'],
  ['damaged', 'Your journal file is damaged'],
] as const)('when opening the journal fails with %s', (code, title) => {
  it('Log and Patterns show the error instead of the empty state', async () => {
    await launchWithOpenError(code);
    expectErrorScreen(title);
    await pressControls('Patterns');
    expectErrorScreen(title);
  });

  it('a failed Retry does not discard the journal', async () => {
    const { journal } = await launchWithOpenError(code);
    await pressControls('Retry');
    expectErrorScreen(title);
    expect(journal.discard).not.toHaveBeenCalled();
  });

  it('a successful Retry shows the journal', async () => {
    const { clearFault } = await launchWithOpenError(code);
    clearFault();
    await pressControls('Retry');
    expect(getButton(LOG_ROW)).toBeOnTheScreen();
  });
});

it('recovers the Log after a successful Retry in Patterns', async () => {
  const { clearFault } = await launchWithOpenError('open_failed');
  await pressControls('Patterns');
  clearFault();
  await pressControls('Retry', 'Log');
  expect(getButton(LOG_ROW)).toBeOnTheScreen();
});

describe('Start a new journal', () => {
  async function openDiscardDialog(confirmationText: string) {
    const app = await launchWithOpenError('damaged');
    await pressControls('Start a new journal');
    await enterText('Type DELETE to confirm', confirmationText);
    return app;
  }

  async function failDiscard() {
    const { journal } = await openDiscardDialog('DELETE');
    journal.discard.mockRejectedValueOnce(new JournalError('write_failed'));
    await pressControls('Delete everything');
  }

  it.each(['open_failed', 'newer_version'] as const)('is not offered for %s', async (code) => {
    await launchWithOpenError(code);
    expect(screen.queryByText('Start a new journal')).not.toBeOnTheScreen();
  });

  it('requires DELETE to be typed', async () => {
    const { journal } = await openDiscardDialog('DELET');
    await pressControls('Delete everything');
    expect(journal.discard).not.toHaveBeenCalled();
  });

  it('replaces a damaged journal with an empty one', async () => {
    const { journal, store, clearFault } = await openDiscardDialog('DELETE');
    journal.discard.mockImplementation(async () => {
      await store.deleteAll();
      clearFault();
    });
    await pressControls('Delete everything');
    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });

  it('shows an error if the file cannot be removed', async () => {
    await failDiscard();
    expect(screen.getByText(WRITE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('reopens without the previous error', async () => {
    await failDiscard();
    await pressControls('Cancel', 'Start a new journal');
    expect(screen.queryByText(WRITE_ERROR_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  async function launchWithFailingRead(methodName: 'listAttacksTouching' | 'getAttack') {
    const { store } = await launchApp({ attacks: [buildDraft()] });
    return jest.spyOn(store, methodName).mockRejectedValue(new JournalError('read_failed'));
  }

  it('in Patterns shows an error until Retry succeeds', async () => {
    const read = await launchWithFailingRead('listAttacksTouching');
    await pressControls('Patterns');
    expectErrorScreen("Couldn't read your journal");

    read.mockRestore();
    await pressControls('Retry');
    expect(screen.getByLabelText('Attacks: 1')).toBeOnTheScreen();
  });

  it("of a form's overlap check does not discard the draft", async () => {
    const { store } = await launchApp();
    await pressControls('Log attack', 'Neck');
    jest.spyOn(store, 'listAttacksTouching').mockRejectedValue(new JournalError('read_failed'));
    await pickDateTime('Start', '2026-03-14 08:00');
    expect(getChip('Neck')).toBeChecked();
  });

  it("of a form's symptom list keeps the draft for Retry", async () => {
    const { store } = await launchApp();
    await pressControls('Log attack', 'Neck');
    jest.spyOn(store, 'listSymptoms').mockRejectedValueOnce(new JournalError('read_failed'));
    await pressControls('More details');
    await pressControls('Retry');
    expect(getChip('Neck')).toBeChecked();
  });

  it('in the attack detail shows an error with a Back button', async () => {
    await launchWithFailingRead('getAttack');
    await pressControls(LOG_ROW);
    expectErrorScreen("Couldn't read your journal");

    await pressControls('Back');
    expect(getButton(LOG_ROW)).toBeOnTheScreen();
  });
});

describe('a render error in the Log', () => {
  async function launchWithMalformedRow() {
    const app = await prepareApp({ attacks: [buildDraft()] });
    const read = jest.spyOn(app.store, 'pageAttacks');
    read.mockResolvedValue([{ id: 'malformed' } as Attack]);
    await app.launch();
    expectErrorScreen(RENDER_ERROR_TITLE);
  }

  it('leaves Patterns working', async () => {
    await launchWithMalformedRow();
    await pressControls('Patterns');
    expect(screen.getByLabelText('Attacks: 1')).toBeOnTheScreen();
  });

  it('leaves Settings working', async () => {
    await launchWithMalformedRow();
    await pressControls('Settings');
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});

describe('a render error in Quick log', () => {
  async function openQuickLogWithThrowingSlider() {
    const Slider = jest.fn(FakeSlider).mockImplementation(() => {
      throw new Error('Injected render error');
    });
    await launchApp({ attacks: [buildDraft()], Slider });
    await pressControls('Log attack');
    expectErrorScreen(RENDER_ERROR_TITLE);
    return Slider;
  }

  it('returns to the Log on Back', async () => {
    await openQuickLogWithThrowingSlider();
    await pressControls('Back');
    expect(getButton(LOG_ROW)).toBeOnTheScreen();
  });

  it('renders the form on a successful Retry', async () => {
    const Slider = await openQuickLogWithThrowingSlider();
    Slider.mockImplementation(FakeSlider);
    await pressControls('Retry');
    expect(getButton('Save')).toBeOnTheScreen();
  });
});
