import type { Locator } from '@playwright/test';
import { expectVisible } from './support/assertions';
import { buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';

async function tapWithoutScrolling(control: Locator): Promise<void> {
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.click();
}

test('two taps save an attack from a first launch, without scrolling', async ({ app }) => {
  await app.openJournal();
  await tapWithoutScrolling(app.getButton('Log attack'));
  await tapWithoutScrolling(app.getButton('Save'));
  await app.expectRowNames('Severity 5, Today, 12:00, Ongoing, 0:00');
});

test('six taps start, treat, end and rate an attack, without typing or scrolling', async ({
  app,
}) => {
  const treatments = [{ name: 'Sumatriptan', dose: '50 mg' }, { name: 'Ibuprofen' }];
  await app.openJournal([buildAttackOnDay(3, { treatments })]);

  await tapWithoutScrolling(app.getButton('Log attack'));
  await tapWithoutScrolling(app.getButton('Save'));
  await tapWithoutScrolling(app.getButton('Add treatment'));
  await tapWithoutScrolling(app.getButton(/^Sumatriptan 50 mg/));
  await app.expectTexts('Sumatriptan 50 mg ×1, last just now');
  await app.advanceClockTo('2026-06-17T15:10:00Z');
  await tapWithoutScrolling(app.getButton('End now'));
  await tapWithoutScrolling(app.getRadio('Yes'));

  await app.tapButtons('Severity 5, Today, 12:00, 3:10');
  await app.expectFigures('Sumatriptan 50 mg, 12:00, Helped');
});

test('a first attack gets a start, a location and a trigger without typing', async ({ app }) => {
  await app.openJournal();
  await app.tapButtons('Log attack');
  await app.getRadio('30 min ago').click();
  await app.getCheckbox('Temples').click();
  await app.getByRole('group', 'Suggestions').locator(app.getCheckbox('Sleep loss')).click();
  await app.submitForm();

  await app.tapButtons('Severity 5, Today, 11:30, Ongoing, 0:30, Sleep loss');
  await app.expectTexts('Temples');
});

test('unsubmitted text in "+ Add" is saved as a trigger', async ({ app }) => {
  await app.openJournal();
  await app.tapButtons('Log attack');
  await app.getTextbox('Add trigger').fill('Long drive');
  await app.submitForm();
  await app.expectRowNames(/, Long drive$/);
});

test('Save shows the "Attack saved" toast', async ({ app }) => {
  await app.openJournal();
  await app.tapButtons('Log attack', 'Save');
  await expectVisible(app.getToast('Attack saved'));
});

test.describe('the "End the ongoing attack first?" prompt', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal([buildOngoingAttack(3, { severity: 7 })]);
    await app.tapButtons('Log attack');
  });

  test('leaves the attack ongoing on Cancel', async ({ app }) => {
    await app.submitForm('Cancel');
    await app.getRows().click();
    await app.expectFigures(/^Severity 7, .*, Ongoing$/);
  });

  test('records the stated duration on End and continue', async ({ app }) => {
    await expect(app.getDialog()).toContainText('duration of 3:00');
    await app.tapButtons('End and continue', 'Save');
    await app.expectRowNames(
      'Severity 5, Today, 12:00, Ongoing, 0:00',
      'Severity 7, Today, 09:00, 3:00',
    );
  });
});
