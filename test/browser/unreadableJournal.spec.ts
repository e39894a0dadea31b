import type { Page } from '@playwright/test';
import type { Buffer } from 'node:buffer';
import { AppDriver } from './support/AppDriver';
import { buildAttackOnDay } from './support/builders';
import {
  corruptHeader,
  corruptPages,
  modifyDatabaseFile,
  readDatabaseFile,
  setNewerSchemaVersion,
  waitForUnlockedFiles,
} from './support/databaseFile';
import { expect, test } from './support/fixtures';

async function expectDatabaseBytes(page: Page, expectedBytes: Buffer): Promise<void> {
  const { bytes } = await readDatabaseFile(page);
  expect(bytes.equals(expectedBytes), 'the database file equals expectedBytes').toBe(true);
}

test.beforeEach(async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3, { severity: 8 })]);
  app.expectsJournalError = true;
});

const CORRUPTIONS = [
  { description: 'a corrupt header', corruptBytes: corruptHeader },
  { description: 'corrupt pages', corruptBytes: corruptPages },
];

for (const { description, corruptBytes } of CORRUPTIONS) {
  test.describe(`a file with ${description}`, () => {
    test('is reported as damaged and left unmodified', async ({ app, page }) => {
      const corruptedBytes = await modifyDatabaseFile(page, corruptBytes);
      await app.loadPage();
      await app.tapButtons('Retry', 'Start a new journal', 'Cancel');
      await app.expectTexts('Your journal file is damaged');
      await expectDatabaseBytes(page, corruptedBytes);
    });

    test('is replaced by a working journal once DELETE is typed', async ({ app, page }) => {
      await modifyDatabaseFile(page, corruptBytes);
      // Otherwise the preview would seed the replacement file.
      await page.addInitScript('delete globalThis.previewJournal;');
      await app.loadPage();
      await app.tapButtons('Start a new journal');
      await expect(app.getButton('Delete everything')).toBeDisabled();
      await app.confirmTypedDelete();

      await app.tapButtons('Log attack');
      await app.submitForm();
      await page.reload();
      await app.expectRowNames('Severity 5, Today, 12:00, Ongoing, 0:00');
    });
  });
}

test('a file from a newer version is reported and cannot be replaced', async ({ app, page }) => {
  const newerBytes = await modifyDatabaseFile(page, setNewerSchemaVersion);
  await app.loadPage();
  await app.tapButtons('Retry');
  await app.expectTexts('Your journal is from a newer version');
  await expect(app.getButton('Start a new journal')).toBeHidden();
  await expectDatabaseBytes(page, newerBytes);
});

test.describe('a second tab', () => {
  const IN_USE_MESSAGE = 'Your journal is open in another tab';

  test('reports that the journal is in use and cannot replace it', async ({ page, context }) => {
    const { bytes } = await readDatabaseFile(page);
    const secondTab = new AppDriver(await context.newPage());
    await secondTab.loadPage();
    await secondTab.expectTexts(IN_USE_MESSAGE);
    await expect(secondTab.getButton('Start a new journal')).toBeHidden();
    await expectDatabaseBytes(page, bytes);
  });

  test('opens the journal on Retry after the first tab has closed', async ({ page, context }) => {
    const secondTab = new AppDriver(await context.newPage());
    await secondTab.loadPage();
    await secondTab.expectTexts(IN_USE_MESSAGE);

    await page.close();
    await waitForUnlockedFiles(secondTab.page);
    await secondTab.tapButtons('Retry');
    await secondTab.expectRowNames(/^Severity 8, /);
  });
});
