import type { AppDriver } from './support/AppDriver';
import { expectVisible } from './support/assertions';
import { buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';

test.describe('with an invalid end and overlong notes, Save', () => {
  const END_ERROR = 'The end must be after the start.';
  const NOTES_ERROR = /^Too long/;

  test.beforeEach(async ({ app }) => {
    await app.openJournal([buildAttackOnDay(10)]);
    await app.openEditForm();
    await app.setDateTime('End', '2026-06-10T07:00');
    await app.getTextbox('Notes').fill('x'.repeat(2001));
  });

  test('scrolls the first error into view', async ({ app }) => {
    await app.getText(NOTES_ERROR).scrollIntoViewIfNeeded();
    await expect(app.getText(END_ERROR)).not.toBeInViewport();
    await app.tapButtons('Save');
    await expect(app.getText(END_ERROR)).toBeInViewport({ ratio: 1 });
  });

  test('scrolls the second error into view once the first is corrected', async ({ app }) => {
    await app.setDateTime('End', '2026-06-10T09:00');
    await expect(app.getText(NOTES_ERROR)).not.toBeInViewport();
    await app.tapButtons('Save');
    await expect(app.getText(NOTES_ERROR)).toBeInViewport({ ratio: 1 });
  });
});

test('clearing the end makes an attack ongoing again', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(17)]);
  await app.openEditForm();
  await app.getRadio('Not over yet').click();
  await app.submitForm();
  await app.expectFigures(/, Ongoing$/, 'Duration: 4:00');
});

test('clearing the end is rejected while another attack is ongoing', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(10), buildOngoingAttack(1)]);
  await app.tapButtons(/10 Jun/, 'Edit');
  await app.getRadio('Not over yet').click();
  await expect(app.getByRole('alert')).toContainText('Another attack is already ongoing.');
  await expect(app.getText(/^Will be saved as ongoing/)).toBeHidden();
});

test('a discarded form creates no trigger', async ({ app }) => {
  await app.openJournal();
  await app.tapButtons('Log attack');
  await app.addItem('trigger', 'Long drive');
  await app.tapButtons('Cancel', 'Discard');
  await app.openManageLists();
  await app.expectTexts('No triggers yet');
});

const EXIT_ACTIONS = [
  { name: 'Cancel', leaveForm: (app: AppDriver) => app.tapButtons('Cancel') },
  { name: 'system Back', leaveForm: (app: AppDriver) => app.page.evaluate(() => history.back()) },
];

for (const { name, leaveForm } of EXIT_ACTIONS) {
  test.describe(name, () => {
    test.beforeEach(async ({ app }) => {
      await app.openJournal([buildAttackOnDay(10, { notes: 'Original notes' })]);
      await app.openEditForm();
      await expectVisible(app.getHeading('Edit attack'));
    });

    test('closes an unchanged form without a prompt', async ({ app }) => {
      await leaveForm(app);
      await expectVisible(app.getButton('Edit'));
    });

    test('then Keep editing preserves the changes', async ({ app }) => {
      await app.getTextbox('Notes').fill('Edited notes');
      await leaveForm(app);
      await app.submitForm('Keep editing');
      await expect(app.getTextbox('Notes')).toHaveValue('Edited notes');
    });

    test('then Discard returns to the unchanged attack', async ({ app }) => {
      await app.getTextbox('Notes').fill('Edited notes');
      await leaveForm(app);
      await app.tapButtons('Discard');
      await app.expectTexts('Original notes');
    });
  });
}
