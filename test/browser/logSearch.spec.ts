import { buildAttackOnDay } from './support/builders';
import { test } from './support/fixtures';

const CAFE_ROW = /3 Jun/;
const OTHER_ROW = /5 Jun/;

test.beforeEach(async ({ app }) => {
  await app.openJournal([
    buildAttackOnDay(3, { notes: 'Café, 100% awful' }),
    buildAttackOnDay(5, { notes: '100 steps', symptoms: ['Тошнота'] }),
  ]);
  await app.tapButtons('Search');
});

test('"cafe" matches "Café" in notes', async ({ app }) => {
  await app.getTextbox('Search').fill('cafe');
  await app.expectRowNames(CAFE_ROW);
});

test('"ТОШНОТА" matches the symptom "Тошнота"', async ({ app }) => {
  await app.getTextbox('Search').fill('ТОШНОТА');
  await app.expectRowNames(OTHER_ROW);
});

test('"100%" matches only a literal percent sign', async ({ app }) => {
  await app.getTextbox('Search').fill('100%');
  await app.expectRowNames(CAFE_ROW);
});

test('"_" is not a wildcard and matches nothing', async ({ app }) => {
  await app.getTextbox('Search').fill('_');
  await app.expectTexts('No attacks match your search');
});

test('Close search restores the full list', async ({ app }) => {
  await app.getTextbox('Search').fill('steps');
  await app.expectRowNames(OTHER_ROW);
  await app.tapButtons('Close search');
  await app.expectRowNames(OTHER_ROW, CAFE_ROW);
});
