import { buildAttack, buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { test } from './support/fixtures';

const MAY_ROW = /20 May/;
const OVERNIGHT_ROW = /3 Jun/;
const WINE_ROW = /4 Jun/;
const ONGOING_ROW = /Ongoing/;

test.beforeEach(async ({ app }) => {
  await app.openJournal([
    buildAttack('2026-05-20T08:00:00Z', { triggers: ['Stress'] }),
    buildAttackOnDay(3, { end: '2026-06-04T03:00:00Z', triggers: ['Stress'] }),
    buildAttackOnDay(4, { triggers: ['Wine'] }),
    buildOngoingAttack(1, { triggers: ['Stress'] }),
  ]);
  await app.openTab('Patterns');
});

test("a trigger filter lists the month's matching attacks below the pinned one", async ({
  app,
}) => {
  await app.tapButtons('Stress: 2 (67%)');
  await app.expectTexts('Stress · June 2026');
  await app.expectRowNames(ONGOING_ROW, ONGOING_ROW, OVERNIGHT_ROW);
});

test('a day filter lists every attack that overlaps the day', async ({ app }) => {
  await app.tapButtons('4 Jun, Moderate attack');
  await app.expectTexts('Attacks on Thu 4 Jun 2026');
  await app.expectRowNames(ONGOING_ROW, WINE_ROW, OVERNIGHT_ROW);
});

test.describe('a trigger filter is cleared', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButtons('Wine: 1 (33%)');
    await app.expectRowNames(ONGOING_ROW, WINE_ROW);
  });

  test('by Clear filter', async ({ app }) => {
    await app.tapButtons('Clear filter');
    await app.expectRowNames(ONGOING_ROW, WINE_ROW, OVERNIGHT_ROW, MAY_ROW);
  });

  test('by saving a new attack', async ({ app }) => {
    await app.tapButtons('Log attack', 'End and continue', 'Save');
    await app.expectRowNames(ONGOING_ROW, /Today, 11:00/, WINE_ROW, OVERNIGHT_ROW, MAY_ROW);
  });

  test('by deleting the trigger', async ({ app }) => {
    await app.openManageLists();
    await app.tapButtons('Wine 1 use', 'Delete');
    await app.submitForm('Delete');
    await app.tapButtons('Back');
    await app.openTab('Log');
    await app.expectRowNames(ONGOING_ROW, WINE_ROW, OVERNIGHT_ROW, MAY_ROW);
  });
});
