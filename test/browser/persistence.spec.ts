import { unloadApp } from './support/databaseFile';
import { test } from './support/fixtures';

test('every field of an attack persists across a reload', async ({ app, page }) => {
  await app.openJournal();
  await app.tapButtons('Log attack', 'Increase severity', 'More details');
  await app.getRadio('2 h ago').click();
  await app.getRadio('Just ended').click();
  for (const name of ['Left', 'Neck', 'Stress', 'Aura', 'Naproxen']) {
    await app.getCheckbox(name).click();
  }
  await app.getTextbox('Dose').fill('250 mg');
  await app.setDateTime('Time taken', '2026-06-17T10:20');
  await app.getByRole('combobox', 'Helped').selectOption('Partly');
  await app.getTextbox('Notes').fill('Began on the train.');
  await app.submitForm();

  await page.reload();
  await app.tapButtons('Severity 6, Today, 10:00, 2:00, Stress');
  await app.expectFigures(
    'Started, 10:00',
    'Naproxen 250 mg, 10:20, Partly helped',
    'Ended, 12:00',
  );
  await app.expectTexts('Left, Neck', 'Stress', 'Aura', 'Began on the train.');
});

test('a saved attack is ongoing at 2:00 when the app restarts 2 hours later', async ({
  app,
  page,
}) => {
  await app.openJournal();
  await app.tapButtons('Log attack');
  await app.submitForm();
  await unloadApp(page);

  await page.clock.setFixedTime('2026-06-17T14:00:00Z');
  await app.loadPage();
  await app.expectRowNames('Severity 5, Today, 12:00, Ongoing, 2:00');
});
