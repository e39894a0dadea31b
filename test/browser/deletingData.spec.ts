import type { Page } from '@playwright/test';
import { expectVisible } from './support/assertions';
import { buildAttack, buildAttackOnDay } from './support/builders';
import { readPoolFiles } from './support/databaseFile';
import { expect, test } from './support/fixtures';

test('Delete all data is disabled until DELETE is typed', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3)]);
  await app.openTab('Settings');
  await app.tapButtons('Delete all data');
  await app.getTextbox('Type DELETE to confirm').fill('DELET');
  await expect(app.getButton('Delete everything')).toBeDisabled();
  await app.getTextbox('Type DELETE to confirm').fill('DELETE');
  await expect(app.getButton('Delete everything')).toBeEnabled();
});

test('Delete all data resets the Log filter and the selected month', async ({ app }) => {
  await app.openJournal([buildAttack('2026-05-20T08:00:00Z', { triggers: ['Wine'] })]);
  await app.openTab('Patterns');
  await app.tapButtons('Previous month', 'Wine: 1 (100%)');
  await expectVisible(app.getButton('Clear filter'));
  await app.deleteAllData();

  await app.expectTexts('No attacks logged yet');
  await expect(app.getButton('Clear filter')).toBeHidden();
  await app.openTab('Patterns');
  await expectVisible(app.getHeading('June 2026'));
});

test.describe('the bytes of the database files contain no trace of', () => {
  const MARKERS = ['zqnote', 'zqdose', 'zqtrigger', 'zqsymptom', 'zqtreatment'];

  async function findMarkersInFiles(page: Page): Promise<string[]> {
    const files = await readPoolFiles(page);
    return MARKERS.filter((marker) => files.some(({ bytes }) => bytes.includes(marker)));
  }

  test.beforeEach(async ({ app, page }) => {
    await app.openJournal([buildAttackOnDay(3)]);
    await app.tapButtons('Log attack', 'More details');
    await app.addItem('trigger', 'zqtrigger');
    await app.addItem('symptom', 'zqsymptom');
    await app.addItem('treatment', 'zqtreatment');
    await app.getTextbox('Dose').fill('zqdose');
    await app.getTextbox('Notes').fill('zqnote 🤕🤕🤕'.repeat(200));
    await app.submitForm();
    expect(await findMarkersInFiles(page)).toEqual(MARKERS);
  });

  test("a deleted attack's notes and dose", async ({ app, page }) => {
    await app.tapButtons(/Ongoing/, 'Delete');
    await expectVisible(app.getDialog('Delete this attack?'));
    await app.tapButtons('Delete');
    await app.expectRowNames(/3 Jun/);
    expect(await findMarkersInFiles(page)).toEqual(['zqtrigger', 'zqsymptom', 'zqtreatment']);
  });

  test("a deleted treatment's name and dose", async ({ app, page }) => {
    await app.openManageLists();
    await app.getRadio('Treatments').click();
    await app.tapButtons(/^zqtreatment/, 'Delete', 'Delete');
    await app.expectTexts('No treatments yet');
    expect(await findMarkersInFiles(page)).toEqual(['zqnote', 'zqtrigger', 'zqsymptom']);
  });

  test('any entered text after Delete all data', async ({ app, page }) => {
    await app.deleteAllData();
    expect(await findMarkersInFiles(page)).toEqual([]);
  });
});
